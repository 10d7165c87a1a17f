import type { Firestore } from 'firebase-admin/firestore';

import type { BranchProfile } from '@contract/branch';

import { createBranchDocument } from './branchDocument';
import { getApiKeys, getBranches, mapFirestoreError } from './database';
import { createSecret, hashSecret } from './secrets';

interface BranchCredentials {
  branchId: string;
  apiKey: string;
}

type NewBranch = Partial<BranchProfile> & Pick<BranchProfile, 'name' | 'currency' | 'timeZone'>;

/** Creates a branch and its API key. Without `profile.id`, the id is random. */
export async function createBranch(
  firestore: Firestore,
  profile: NewBranch,
): Promise<BranchCredentials> {
  const branchId = profile.id ?? getBranches(firestore).doc().id;
  const branch = createBranchDocument({ ...profile, id: branchId }, Date.now());
  // The currency can never change, so a well-formed typo such as "UDS" must fail too.
  if (!Intl.supportedValuesOf('currency').includes(branch.currency)) {
    throw new Error(`currency: "${branch.currency}" is not an ISO 4217 code`);
  }
  const apiKey = createSecret();
  await firestore
    .batch()
    .create(getBranches(firestore).doc(branchId), branch)
    .create(getApiKeys(firestore).doc(hashSecret(apiKey)), { branchId })
    .commit()
    .catch(
      mapFirestoreError('ALREADY_EXISTS', () => new Error(`Branch "${branchId}" already exists`)),
    );
  return { branchId, apiKey };
}

/** Replaces the API key. Paired devices are unaffected. */
export function rotateApiKey(firestore: Firestore, branchId: string): Promise<BranchCredentials> {
  return firestore.runTransaction(async (transaction) => {
    const oldKeys = await transaction.get(getApiKeys(firestore).where('branchId', '==', branchId));
    const branch = await transaction.get(getBranches(firestore).doc(branchId));
    if (!branch.exists) throw new Error(`Branch "${branchId}" does not exist`);
    const apiKey = createSecret();
    oldKeys.forEach((oldKey) => transaction.delete(oldKey.ref));
    transaction.create(getApiKeys(firestore).doc(hashSecret(apiKey)), { branchId });
    return { branchId, apiKey };
  });
}
