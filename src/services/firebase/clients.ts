import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore as getListenerFirestore } from 'firebase/firestore';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@contract/callables';

export type FirebaseClients = ReturnType<typeof createFirebaseClients>;

let appCount = 0;

/** Creates a Firebase app with its own identity, which lasts only as long as the process. */
export function createFirebaseClients(options: FirebaseOptions) {
  const app = initializeApp(options, `tillsight-${++appCount}`);
  return {
    app,
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    /** The lite SDK does every read: it takes a fraction of the CPU and never answers from a cache. */
    firestore: getFirestore(app),
    listenerFirestore: getListenerFirestore(app),
  };
}
