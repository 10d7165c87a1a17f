import { z } from 'zod';

import type { AlertLog } from '@/domain/alertLog';
import { serializeWithVersion } from '@/lib/formatVersion';
import { parseJson } from '@/lib/parseJson';
import type { KeyValueStore } from '@/services/storage';

const alertLogSchema = z
  .object({ unreadIds: z.array(z.string()), readIds: z.array(z.string()) })
  .catch({ unreadIds: [], readIds: [] });

/** Separate from the pairing, which every poll rewrites, and from the cache, which can be cleared. */
const getStorageKey = (branchId: string) => `alert-log.${branchId}`;

export async function loadAlertLog(store: KeyValueStore, branchId: string): Promise<AlertLog> {
  return alertLogSchema.parse(parseJson(await store.getItem(getStorageKey(branchId))));
}

export function saveAlertLog(store: KeyValueStore, branchId: string, log: AlertLog): Promise<void> {
  const text = serializeWithVersion(log);
  return store.setItem(getStorageKey(branchId), text);
}

export function deleteAlertLog(store: KeyValueStore, branchId: string): Promise<void> {
  return store.removeItem(getStorageKey(branchId));
}
