import { z } from 'zod';

import { serializeWithVersion } from '@/lib/formatVersion';
import { parseJson } from '@/lib/parseJson';
import type { KeyValueStore } from '@/services/storage';
import { branchProfileSchema, type BranchDocument } from '@contract/branch';
import { instantSchema, thresholdSchema } from '@contract/fields';

const KEY_PREFIX = 'pairing.';

const pairingSchema = z.object({
  profile: branchProfileSchema,
  pairedAt: instantSchema,
  isRevoked: z.boolean().catch(false),
  /** By the phone's clock: the start of the last sync that finished. */
  lastSyncAt: instantSchema.nullable().catch(null),
  /** The desktop's last request, as of the last sync. */
  lastPublishedAt: instantSchema.nullable().catch(null),
  /** This phone's threshold. "0" uses the desktop's. */
  largeSaleThreshold: thresholdSchema.catch('0'),
  /** The threshold that the server holds for this device, or null before `registerPush`. */
  registeredThreshold: thresholdSchema.nullable().catch(null),
  /** The branch's `updatedAt` at the latest pairing. Older alerts cause no notification. */
  pairedUpdatedAt: instantSchema,
  /** Alerts up to this `updatedAt` cause no further notification. */
  notifiedUpdatedAt: instantSchema,
});

export type Pairing = z.infer<typeof pairingSchema>;

/** Creates the pairing of a redeemed code. A `previous` pairing keeps its settings and sync time. */
export function createPairing(branch: BranchDocument, previous: Pairing | undefined): Pairing {
  return {
    pairedAt: new Date().toISOString(),
    lastSyncAt: null,
    lastPublishedAt: branch.lastPublishedAt,
    largeSaleThreshold: '0',
    ...previous,
    profile: branchProfileSchema.parse(branch),
    isRevoked: false,
    registeredThreshold: null,
    pairedUpdatedAt: branch.updatedAt,
    notifiedUpdatedAt: branch.updatedAt,
  };
}

/** Resolves with the pairings in the order in which they were made. */
export async function loadPairings(store: KeyValueStore): Promise<Pairing[]> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const texts = await Promise.all(keys.map((key) => store.getItem(key)));
  return texts
    .flatMap((text) => pairingSchema.safeParse(parseJson(text)).data ?? [])
    .sort((left, right) => Date.parse(left.pairedAt) - Date.parse(right.pairedAt));
}

export function savePairing(store: KeyValueStore, pairing: Pairing): Promise<void> {
  const text = serializeWithVersion(pairing);
  return store.setItem(KEY_PREFIX + pairing.profile.id, text);
}

export function deletePairing(store: KeyValueStore, branchId: string): Promise<void> {
  return store.removeItem(KEY_PREFIX + branchId);
}
