import { deleteApp } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore/lite';

import { branchDocumentSchema } from '@contract/branch';
import type { CollectionName } from '@contract/collections';

import type { BranchSession, Cursor, RemoteDocument } from '../backend';
import { createAuthenticator } from './authenticator';
import { callFunction } from './callFunction';
import type { FirebaseClients } from './clients';
import { createBranchWatcher } from './watchBranch';

export function createFirebaseSession(
  { app, auth, functions, firestore, listenerFirestore }: FirebaseClients,
  branchId: string,
  getCustomToken: () => Promise<string>,
): BranchSession {
  const authenticator = createAuthenticator(auth, getCustomToken);
  const { sendRequest } = authenticator;
  const branchReference = doc(firestore, 'branches', branchId);

  function buildChangesQuery(name: CollectionName, after: Cursor | null): Query {
    const ordered = query(
      collection(branchReference, name),
      orderBy('updatedAt'),
      orderBy(documentId()),
    );
    return after ? query(ordered, startAfter(after.updatedAt, after.documentId)) : ordered;
  }

  async function getDocuments(documentQuery: Query): Promise<RemoteDocument[]> {
    const { docs } = await sendRequest(() => getDocs(documentQuery));
    return docs.map((document) => {
      const data = document.data();
      return { documentId: document.id, updatedAt: data.updatedAt, data };
    });
  }

  return {
    async getBranch() {
      const snapshot = await sendRequest(() => getDoc(branchReference));
      return branchDocumentSchema.parse(snapshot.data());
    },
    getPage: (name, after, pageSize) =>
      getDocuments(query(buildChangesQuery(name, after), limit(pageSize))),
    async countDocuments(name, after) {
      const snapshot = await sendRequest(() => getCount(buildChangesQuery(name, after)));
      return snapshot.data().count;
    },
    getSalesOfDay: (businessDate) =>
      getDocuments(
        query(collection(branchReference, 'sales'), where('businessDate', '==', businessDate)),
      ),
    watchBranch: createBranchWatcher(listenerFirestore, authenticator, branchId),
    async registerPush(registration) {
      await sendRequest(() => callFunction(functions, 'registerPush', registration));
    },
    async unregisterPush() {
      await sendRequest(() => callFunction(functions, 'unregisterPush', {}));
    },
    close: () => deleteApp(app),
  };
}
