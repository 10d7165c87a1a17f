import type { Response } from 'express';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { HTTP_STATUS_BY_ERROR_CODE } from '@contract/pos/responses';

import { getApiKeys } from '../database';
import { PosError } from '../posError';
import { hashSecret } from '../secrets';
import { getBranchProfile, updateBranchProfile } from './branchProfile';
import type { PosContext } from './branchTransaction';
import { createPairingCode, listDevices, revokeDevice } from './devices';
import { parseJsonBody } from './jsonBody';
import { publishRecords } from './publishRecords';

export async function servePosRequest(request: Request, response: Response): Promise<void> {
  const receivedAt = Date.now();
  const firestore = getFirestore();
  try {
    const branchId = await authenticateBranch(firestore, request.get('Authorization'));
    response.json(await routeRequest(request, { firestore, branchId, receivedAt }));
  } catch (error) {
    const { code, message, issues } = toPosError(error);
    if (code === 'unauthenticated') response.set('WWW-Authenticate', 'Bearer');
    response.status(HTTP_STATUS_BY_ERROR_CODE[code]).json({ error: { code, message, issues } });
  }
}

async function authenticateBranch(firestore: Firestore, authorization = ''): Promise<string> {
  const [, apiKey] = /^Bearer +(\S+)$/i.exec(authorization) ?? [];
  if (!apiKey) {
    throw new PosError('unauthenticated', 'Expected the header "Authorization: Bearer <apiKey>"');
  }
  const keyDocument = (await getApiKeys(firestore).doc(hashSecret(apiKey)).get()).data();
  if (!keyDocument) throw new PosError('unauthenticated', 'The API key is unknown or was rotated');
  return keyDocument.branchId;
}

function routeRequest({ method, path, rawBody }: Request, context: PosContext): Promise<object> {
  const route = `${method} ${path}`;
  switch (route) {
    case 'POST /v1/records':
      return publishRecords(context, parseJsonBody(rawBody));
    case 'GET /v1/branch':
      return getBranchProfile(context);
    case 'PATCH /v1/branch':
      return updateBranchProfile(context, parseJsonBody(rawBody));
    case 'POST /v1/pairing-codes':
      return createPairingCode(context);
    case 'GET /v1/devices':
      return listDevices(context);
  }
  const [, deviceId] = /^DELETE \/v1\/devices\/([\da-f]{64})$/.exec(route) ?? [];
  if (deviceId) return revokeDevice(context, deviceId);
  throw new PosError('not-found', `No resource matches ${route}`);
}

/** Every write is atomic and idempotent, so a POS may retry after an unexpected error. */
function toPosError(error: unknown): PosError {
  if (error instanceof PosError) return error;
  logger.error('The POS request failed', error);
  return new PosError('unavailable', 'The server could not complete the request; retry it');
}
