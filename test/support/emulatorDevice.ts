import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDoc, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { FUNCTIONS_REGION, redeemPairingResponseSchema } from '@contract/callables';

import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulatorSettings';
import type { EmulatorPos } from './emulatorPos';

/** Creates a signed-out client on the plain Firebase SDK, independent of the app's backend module. */
export function createClient() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);
  return {
    auth,
    firestore,
    signIn: (customToken: string) => signInWithCustomToken(auth, customToken),
    callFunction: async (name: string, data: unknown) =>
      (await httpsCallable(functions, name)(data)).data,
    readBranch: async (id: string) => (await getDoc(doc(firestore, 'branches', id))).data(),
  };
}

export async function pairDevice(pos: EmulatorPos, deviceName?: string) {
  const client = createClient();
  const request = { ...(await pos.createPairingCode()), deviceName };
  const response = await client.callFunction('redeemPairing', request);
  const { deviceToken, customToken } = redeemPairingResponseSchema.parse(response);
  const { user } = await client.signIn(customToken);
  return {
    ...client,
    id: user.uid,
    code: request.code,
    credentials: { branchId: pos.branchId, deviceToken },
  };
}

export function closeClients() {
  return Promise.all(getApps().map(deleteApp));
}
