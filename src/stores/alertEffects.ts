import { retainIds } from '@/domain/alertLog';
import { loadAlerts } from '@/queries/alertHistory';

import type { AlertChecker } from './alertChecker';
import { findBranch } from './branchStore';
import type { CoreStores } from './coreStores';
import { runStoreEffect } from './storeEffect';

/** Calls `onChange` after each change of a paired branch's cached alerts. */
export function subscribeToCachedAlerts(
  { branches }: CoreStores,
  onChange: (branchId: string) => void,
): () => void {
  return runStoreEffect(
    [branches],
    () => branches.getState().branches.map(({ cache }) => cache),
    () => {
      const subscriptions = branches.getState().branches.map(({ id, cache }) => {
        let collection = cache.getCollection('alerts');
        return cache.subscribe(() => {
          const previous = collection;
          collection = cache.getCollection('alerts');
          if (collection !== previous) onChange(id);
        });
      });
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  );
}

/** Drops the ids of expired and deleted alerts, so that the bell counts only listed ones. */
export async function pruneAlertLog({ branches }: CoreStores, branchId: string): Promise<void> {
  const branch = findBranch(branches.getState(), branchId);
  if (!branch || branch.alertLog.unreadIds.length === 0) return;
  const collection = branch.cache.getCollection('alerts');
  if (!collection.isComplete) return;
  try {
    const cachedIds = (await loadAlerts(branch.cache)).map(({ id }) => id);
    if (branch.cache.getCollection('alerts') !== collection) return;
    await branches.getState().updateAlertLog(branchId, (log) => retainIds(log, cachedIds));
  } catch {
    // The next change of the cached alerts prunes again.
  }
}

/** Checks the alerts that arrive through a sync or a push message. */
export function checkIncomingAlerts(stores: CoreStores, checker: AlertChecker): () => void {
  const subscriptions = [
    stores.services.push.onMessage(({ branchId }) => void checker.checkServer(branchId)),
    subscribeToCachedAlerts(stores, (branchId) => {
      void checker.checkCache(branchId);
      void pruneAlertLog(stores, branchId);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
