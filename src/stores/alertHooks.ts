import { useEffect, useState, useSyncExternalStore } from 'react';

import { getUnreadIds, loadAlertDays, type AlertDay } from '@/queries/alertHistory';
import { getBusinessDate } from '@contract/businessDate';

import { subscribeToCachedAlerts } from './alertEffects';
import type { CoreStores } from './coreStores';
import { useRuntime } from './hooks';
import { runStoreEffect } from './storeEffect';

export type AlertHistory =
  | { status: 'loading' | 'error' }
  /** `isComplete` is false while the alerts of some branch have not been synced. */
  | { status: 'ready'; days: AlertDay[]; isComplete: boolean };

function subscribeToAlerts(stores: CoreStores, onChange: () => void): () => void {
  const subscriptions = [
    stores.branches.subscribe(onChange),
    subscribeToCachedAlerts(stores, onChange),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function useUnreadAlertCount(): number {
  const runtime = useRuntime();
  return useSyncExternalStore(
    (onChange) => subscribeToAlerts(runtime, onChange),
    () =>
      runtime.branches
        .getState()
        .branches.reduce((count, branch) => count + getUnreadIds(branch).length, 0),
  );
}

function watchAlertHistory(stores: CoreStores, onChange: (history: AlertHistory) => void) {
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

/** Returns the alerts of all branches. A result stays on screen until the next is ready. */
export function useAlertHistory() {
  const runtime = useRuntime();
  const [history, setHistory] = useState<AlertHistory>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  useEffect(() => watchAlertHistory(runtime, setHistory), [runtime, retryCount]);
  return { history, reloadHistory: () => setRetryCount(retryCount + 1) };
}
