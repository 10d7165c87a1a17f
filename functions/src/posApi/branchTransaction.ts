import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import type { BranchDocument } from '@contract/branch';

import { getBranches } from '../database';
import { PosError } from '../posError';

/** Half of the 60 s after which a POS retries, so a late request cannot overwrite a newer one. */
const DEADLINE_MS = 30_000;

/** An authenticated request of a POS. */
export interface PosContext {
  firestore: Firestore;
  branchId: string;
  /** Unix milliseconds. */
  receivedAt: number;
}

export function requireBranch(snapshot: DocumentSnapshot<BranchDocument>): BranchDocument {
  const branch = snapshot.data();
  if (!branch) throw new PosError('not-found', `Branch "${snapshot.id}" does not exist`);
  return branch;
}

/** Runs `updateBranch` under the lock on the branch document, and stores the `branch` that it returns. */
export function runBranchTransaction<Result extends { branch: BranchDocument }>(
  { firestore, branchId, receivedAt }: PosContext,
  updateBranch: (branch: BranchDocument, transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  const reference = getBranches(firestore).doc(branchId);
  return firestore.runTransaction(async (transaction) => {
    const branch = requireBranch(await transaction.get(reference));
    // Checked after the read, because the wait for the lock counts too.
    if (Date.now() - receivedAt > DEADLINE_MS) {
      throw new PosError('unavailable', `The request waited over ${DEADLINE_MS} ms; retry it`);
    }
    const result = await updateBranch(branch, transaction);
    transaction.set(reference, result.branch);
    return result;
  });
}
