import type { BranchCache } from '@/cache/branchCache';
import type { AlertTarget } from '@/services/push';
import { isCollectionCurrent } from '@/sync/cursorRules';
import type { AlertEvent } from '@contract/documents';

export const RECORD_COLLECTIONS = {
  lowStock: 'products',
  dueOpened: 'parties',
  dueSettled: 'parties',
  largeSale: 'sales',
} as const;

export function createAlertTarget(branchId: string, alert: AlertEvent): AlertTarget {
  const { id, type, refId, updatedAt, businessDate } = alert;
  return { branchId, alertId: id, type, refId, updatedAt, businessDate };
}

/** Returns true when `cache` holds the publish that caused the alert. */
export function isRecordCurrent(cache: BranchCache, { type, updatedAt }: AlertTarget): boolean {
  return isCollectionCurrent(cache.getCollection(RECORD_COLLECTIONS[type]), updatedAt);
}
