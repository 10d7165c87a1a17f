import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';

import {
  deviceCredentialsSchema,
  pushRegistrationSchema,
  redeemPairingRequestSchema,
  type FailureReason,
  type RedeemPairingResponse,
} from '@contract/callables';
import { branchIdSchema } from '@contract/fields';

import { getBranches, getDevices, getPairingCodes, mapFirestoreError } from './database';
import { createDeviceDocument, isRedeemable, type DeviceDocument } from './pairingRules';
import { createSecret, hashSecret } from './secrets';
import { toInstant } from './time';

const deviceClaimsSchema = z.object({ branchId: branchIdSchema, deviceId: z.string() });

type DeviceClaims = z.infer<typeof deviceClaimsSchema>;
type Request = CallableRequest<unknown>;

const ERROR_CODE_BY_REASON: Record<FailureReason, FunctionsErrorCode> = {
  invalid: 'invalid-argument',
  expired: 'failed-precondition',
  revoked: 'permission-denied',
};

export async function redeemPairing({ data }: Request): Promise<RedeemPairingResponse> {
  const { branchId, code, deviceName } = parseData(redeemPairingRequestSchema, data);
  const firestore = getFirestore();
  // Read outside the transaction, whose lock on the branch would delay a publish.
  const branch = (await getBranches(firestore).doc(branchId).get()).data();
  const codeReference = getPairingCodes(firestore, branchId).doc(hashSecret(code));

  return firestore.runTransaction(async (transaction) => {
    const codeState = (await transaction.get(codeReference)).data();
    if (!branch || !codeState) throw createRefusal('invalid', 'The pairing code is unknown');
    if (!isRedeemable(codeState, Date.now())) {
      throw createRefusal('expired', 'The pairing code is expired or used');
    }
    const deviceToken = createSecret();
    const device = createDeviceDocument(hashSecret(deviceToken), deviceName, Date.now());
    // Signing precedes the commit, so that its failure leaves the code unused.
    const customToken = await createCustomToken({ branchId, deviceId: device.id });
    transaction.update(codeReference, { isUsed: true });
    transaction.create(getDevices(firestore, branchId).doc(device.id), device);
    return { deviceToken, customToken, branch };
  });
}

export async function exchangeDeviceToken({ data }: Request) {
  const claims = parseCredentials(data);
  await updateDevice(claims, { lastSignInAt: toInstant(Date.now()) });
  return { customToken: await createCustomToken(claims) };
}

export async function registerPush({ auth, data }: Request) {
  const claims = getCallerClaims(auth);
  await updateDevice(claims, { pushRegistration: parseData(pushRegistrationSchema, data) });
  return {};
}

export async function unregisterPush({ auth }: Request) {
  await updateDevice(getCallerClaims(auth), { pushRegistration: null });
  return {};
}

export async function unpairDevice({ data }: Request) {
  await getDeviceReference(parseCredentials(data)).delete();
  return {};
}

function createRefusal(reason: FailureReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODE_BY_REASON[reason], message, { reason });
}

function parseData<Output>(schema: z.ZodType<Output>, data: unknown): Output {
  const result = schema.safeParse(data);
  if (!result.success) throw createRefusal('invalid', z.prettifyError(result.error));
  return result.data;
}

function parseCredentials(data: unknown): DeviceClaims {
  const { branchId, deviceToken } = parseData(deviceCredentialsSchema, data);
  return { branchId, deviceId: hashSecret(deviceToken) };
}

function getCallerClaims(auth: Request['auth']): DeviceClaims {
  const result = deviceClaimsSchema.safeParse(auth?.token);
  if (!result.success) {
    throw new HttpsError('unauthenticated', 'The caller is not a signed-in device');
  }
  return result.data;
}

function createCustomToken(claims: DeviceClaims): Promise<string> {
  return getAuth().createCustomToken(claims.deviceId, claims);
}

function getDeviceReference({ branchId, deviceId }: DeviceClaims) {
  return getDevices(getFirestore(), branchId).doc(deviceId);
}

/** `update` fails on a missing document, so a concurrent revocation is never undone. */
async function updateDevice(claims: DeviceClaims, fields: Partial<DeviceDocument>): Promise<void> {
  await getDeviceReference(claims)
    .update(fields)
    .catch(
      mapFirestoreError('NOT_FOUND', () => createRefusal('revoked', 'The device is not paired')),
    );
}
