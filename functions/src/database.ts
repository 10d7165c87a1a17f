import { GrpcStatus, type CollectionReference, type Firestore } from 'firebase-admin/firestore';

import type { BranchDocument } from '@contract/branch';
import type { CollectionName } from '@contract/collections';

import type { DeviceDocument, PairingCodeState } from './pairingRules';
import { encodeDocumentId } from './publish/documentId';

function getCollection<Data>(firestore: Firestore, path: string) {
  // Only this server writes to Firestore, so documents are read without validation.
  return firestore.collection(path) as CollectionReference<Data>;
}

export function getBranches(firestore: Firestore) {
  return getCollection<BranchDocument>(firestore, 'branches');
}

/** The document id is the hash of the API key. */
export function getApiKeys(firestore: Firestore) {
  return getCollection<{ branchId: string }>(firestore, 'apiKeys');
}

/** The document id, which is also the device id, is the hash of the device token. */
export function getDevices(firestore: Firestore, branchId: string) {
  return getCollection<DeviceDocument>(firestore, `branches/${branchId}/devices`);
}

/** The document id is the hash of the code. */
export function getPairingCodes(firestore: Firestore, branchId: string) {
  const path = `branches/${branchId}/pairingCodes`;
  return getCollection<PairingCodeState & { expiresAt: Date }>(firestore, path);
}

export function getRecordReference(
  firestore: Firestore,
  branchId: string,
  collection: CollectionName,
  id: string,
) {
  return firestore.doc(`branches/${branchId}/${collection}/${encodeDocumentId(id)}`);
}

/** Creates a rejection handler that replaces a Firestore error of `status` and rethrows any other. */
export function mapFirestoreError(status: keyof typeof GrpcStatus, createError: () => Error) {
  return (error: { code?: unknown }): never => {
    throw error.code === GrpcStatus[status] ? createError() : error;
  };
}
