import { branchProfileSchema, type BranchProfile } from '@contract/branch';

import { applyBranchPatch } from '../branchDocument';
import { getBranches } from '../database';
import { requireBranch, runBranchTransaction, type PosContext } from './branchTransaction';

export async function getBranchProfile({
  firestore,
  branchId,
}: PosContext): Promise<BranchProfile> {
  const branch = requireBranch(await getBranches(firestore).doc(branchId).get());
  return branchProfileSchema.parse(branch);
}

export async function updateBranchProfile(
  context: PosContext,
  body: unknown,
): Promise<BranchProfile> {
  const { branch } = await runBranchTransaction(context, (previous) => ({
    branch: applyBranchPatch(previous, body, Date.now()),
  }));
  return branchProfileSchema.parse(branch);
}
