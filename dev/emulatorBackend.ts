import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator as connectListenerEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Backend } from '@/services/backend';
import { createFirebaseBackend } from '@/services/firebase/backend';

import { EMULATOR_PORTS, PROJECT_ID } from './emulatorSettings';

type Ports = Record<keyof typeof EMULATOR_PORTS, number>;

/** Creates the production backend with its endpoints moved to the emulators on `host`. */
export function createEmulatorBackend(host: string, ports: Ports = EMULATOR_PORTS): Backend {
  return createFirebaseBackend({
    options: { projectId: PROJECT_ID, apiKey: 'emulator' },
    connectApp({ auth, functions, firestore, listenerFirestore }) {
      connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
      connectFunctionsEmulator(functions, host, ports.functions);
      connectFirestoreEmulator(firestore, host, ports.firestore);
      connectListenerEmulator(listenerFirestore, host, ports.firestore);
    },
  });
}
