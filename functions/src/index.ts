import { initializeApp } from 'firebase-admin/app';
import { onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';

import { FUNCTIONS_REGION } from '@contract/callables';

import * as callables from './callables';
import { servePosRequest } from './posApi/server';

initializeApp();

// Every function is public, so the instance limit bounds the cost of unwanted traffic.
setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });

export const handlePosRequest = onRequest(
  // A request ends before the POS retries it at 60 s, and each one may hold a 5 MB body in memory.
  { timeoutSeconds: 55, memory: '1GiB', concurrency: 16, maxInstances: 20 },
  servePosRequest,
);

export const redeemPairing = onCall(callables.redeemPairing);
export const exchangeDeviceToken = onCall(callables.exchangeDeviceToken);
export const registerPush = onCall(callables.registerPush);
export const unregisterPush = onCall(callables.unregisterPush);
export const unpairDevice = onCall(callables.unpairDevice);
