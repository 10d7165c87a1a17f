import { useEffect, useState, useSyncExternalStore } from 'react';

import { getUnreadIds } from '@/queries/alertHistory';

import { subscribeToAlerts, watchAlertHistory, type AlertHistory } from './alertSubscriptions';
import { useRuntime } from './hooks';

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

/** Returns the alerts of all branches. A result stays on screen until the next is ready. */
export function useAlertHistory() {
  const runtime = useRuntime();
  const [history, setHistory] = useState<AlertHistory>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  useEffect(() => watchAlertHistory(runtime, setHistory), [runtime, retryCount]);
  return { history, reloadHistory: () => setRetryCount(retryCount + 1) };
}
