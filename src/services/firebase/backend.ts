import type { FirebaseOptions } from 'firebase/app';

import {
  exchangeDeviceTokenResponseSchema,
  redeemPairingResponseSchema,
  type DeviceCredentials,
} from '@contract/callables';

import type { Backend } from '../backend';
import { callFunction } from './callFunction';
import { createFirebaseClients, type FirebaseClients } from './clients';
import { createFirebaseSession } from './session';

interface FirebaseBackendSettings {
  options: FirebaseOptions;
  /** Called for each new Firebase app before its first request, to change its endpoints. */
  connectApp?: (clients: FirebaseClients) => void;
}

/** Each session has its own Firebase app, so a branch switch cannot change a request's identity. */
export function createFirebaseBackend({ options, connectApp }: FirebaseBackendSettings): Backend {
  let signedOutClients: FirebaseClients | undefined;

  function createClients(): FirebaseClients {
    const clients = createFirebaseClients(options);
    connectApp?.(clients);
    return clients;
  }

  /** A callable rejects an expired ID token even when it needs none, so these calls carry none. */
  function callSignedOut(name: string, request: object): Promise<unknown> {
    signedOutClients ??= createClients();
    return callFunction(signedOutClients.functions, name, request);
  }

  async function exchangeDeviceToken(credentials: DeviceCredentials): Promise<string> {
    const response = await callSignedOut('exchangeDeviceToken', credentials);
    return exchangeDeviceTokenResponseSchema.parse(response).customToken;
  }

  return {
    async redeemPairing(request) {
      return redeemPairingResponseSchema.parse(await callSignedOut('redeemPairing', request));
    },
    async unpairDevice(credentials) {
      await callSignedOut('unpairDevice', credentials);
    },
    openSession(credentials, customToken) {
      let unusedToken = customToken;
      return createFirebaseSession(createClients(), credentials.branchId, async () => {
        const token = unusedToken ?? (await exchangeDeviceToken(credentials));
        unusedToken = undefined;
        return token;
      });
    },
  };
}
