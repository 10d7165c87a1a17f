import type { PairingPayload } from '@contract/callables';
import { deviceSummarySchema } from '@contract/pos/responses';

import { getDevices, getPairingCodes, mapFirestoreError } from '../database';
import { createPairingPayload } from '../pairingRules';
import { PosError } from '../posError';
import { createSecret, hashSecret } from '../secrets';
import { DAY_MS } from '../time';
import type { PosContext } from './branchTransaction';

export async function createPairingCode({
  firestore,
  branchId,
}: PosContext): Promise<PairingPayload> {
  const payload = createPairingPayload(branchId, createSecret(), Date.now());
  // The document outlives the code, so that a late scan is reported as expired and not as invalid.
  const expiresAt = new Date(Date.now() + DAY_MS);
  await getPairingCodes(firestore, branchId)
    .doc(hashSecret(payload.code))
    .create({ exp: payload.exp, isUsed: false, expiresAt });
  return payload;
}

export async function listDevices({ firestore, branchId }: PosContext) {
  const { docs } = await getDevices(firestore, branchId).orderBy('pairedAt').get();
  return { devices: docs.map((device) => deviceSummarySchema.parse(device.data())) };
}

export async function revokeDevice({ firestore, branchId }: PosContext, deviceId: string) {
  const message = `The branch has no device "${deviceId}"`;
  await getDevices(firestore, branchId)
    .doc(deviceId)
    .delete({ exists: true })
    .catch(mapFirestoreError('NOT_FOUND', () => new PosError('not-found', message)));
  return {};
}
