import { retainIds } from '@/domain/alertLog';
import { loadAlerts } from '@/queries/alertHistory';

import type { AlertChecker } from './alertChecker';
import { subscribeToCachedAlerts } from './alertSubscriptions';
import { getPairedBranch, type CoreStores } from './coreStores';
import { combineCleanups } from './storeEffect';

/** Drops the ids of expired and deleted alerts, so that the unread count matches the list. */
export async function pruneAlertLog(stores: CoreStores, branchId: string): Promise<void> {
  const branch = getPairedBranch(stores, branchId);
  if (!branch || branch.alertLog.unreadIds.length === 0) return;
  const collection = branch.cache.getCollection('alerts');
  if (!collection.isComplete) return;
  try {
    const cachedIds = (await loadAlerts(branch.cache)).map(({ id }) => id);
    if (branch.cache.getCollection('alerts') !== collection) return;
    await stores.branches.getState().updateAlertLog(branchId, (log) => retainIds(log, cachedIds));
  } catch {
    // The next change of the cached alerts prunes again.
  }
}

/** Checks the alerts that arrive through a sync or a push message. */
export function checkIncomingAlerts(stores: CoreStores, checker: AlertChecker): () => void {
  return combineCleanups([
    stores.services.push.onMessage(({ branchId }) => void checker.checkServer(branchId)),
    subscribeToCachedAlerts(stores, (branchId) => {
      void checker.checkCache(branchId);
      void pruneAlertLog(stores, branchId);
    }),
  ]);
}
