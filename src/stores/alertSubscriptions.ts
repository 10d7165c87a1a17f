import type { BranchCache } from '@/cache/branchCache';
import { loadAlertDays, type AlertDay } from '@/queries/alertHistory';
import { getBusinessDate } from '@contract/businessDate';

import type { CoreStores } from './coreStores';
import { combineCleanups, runStoreEffect } from './storeEffect';

export type AlertHistory =
  | { status: 'loading' | 'error' }
  /** `isComplete` is false while the alerts of some branch have not been synced. */
  | { status: 'ready'; days: AlertDay[]; isComplete: boolean };

function subscribeToAlertCollection(cache: BranchCache, onChange: () => void): () => void {
  let collection = cache.getCollection('alerts');
  return cache.subscribe(() => {
    const previousCollection = collection;
    collection = cache.getCollection('alerts');
    if (collection !== previousCollection) onChange();
  });
}

/** Calls `onChange` after each change of a paired branch's cached alerts. */
export function subscribeToCachedAlerts(
  { branches }: CoreStores,
  onChange: (branchId: string) => void,
): () => void {
  const listBranches = () => branches.getState().branches;
  return runStoreEffect(
    [branches],
    () => listBranches().map(({ cache }) => cache),
    () =>
      combineCleanups(
        listBranches().map(({ id, cache }) =>
          subscribeToAlertCollection(cache, () => onChange(id)),
        ),
      ),
  );
}

/** Calls `onChange` after each change of the cached alerts, the alert logs or the pairings. */
export function subscribeToAlerts(stores: CoreStores, onChange: () => void): () => void {
  return combineCleanups([
    stores.branches.subscribe(onChange),
    subscribeToCachedAlerts(stores, onChange),
  ]);
}

/** Loads the alerts of all branches now and after each change, and drops a superseded result. */
export function watchAlertHistory(stores: CoreStores, onChange: (history: AlertHistory) => void) {
  const { branches, device, settings } = stores;
  // Leaves out the rest of the pairing, which changes with every poll.
  const selectInputs = () =>
    branches
      .getState()
      .branches.flatMap(({ pairing, alertLog, cache }) => [
        pairing.profile,
        pairing.largeSaleThreshold,
        alertLog,
        cache.getCollection('alerts'),
        getBusinessDate(device.getState().now, pairing.profile),
        settings.getState().alerts,
      ]);

  return runStoreEffect(
    [device, settings, { subscribe: (listener) => subscribeToAlerts(stores, listener) }],
    selectInputs,
    () => {
      const controller = new AbortController();
      const sources = branches.getState().branches;
      const isComplete = sources.every(({ cache }) => cache.getCollection('alerts').isComplete);
      function publishHistory(history: AlertHistory): void {
        if (!controller.signal.aborted) onChange(history);
      }
      loadAlertDays(sources, settings.getState().alerts, device.getState().now).then(
        (days) => publishHistory({ status: 'ready', days, isComplete }),
        () => publishHistory({ status: 'error' }),
      );
      return () => controller.abort();
    },
  );
}
