import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDevice, useRuntime, useSettings } from '@/stores/hooks';
import type { Runtime } from '@/stores/runtime';

function syncAllBranches({ branches, sync }: Runtime): Promise<unknown> {
  return Promise.all(branches.getState().branches.map(({ id }) => sync.getState().syncBranch(id)));
}

/**
 * Returns the function that syncs every branch. Except in manual mode, it also runs when the
 * screen becomes visible and when the phone reconnects.
 */
export function useSyncAllBranches(): () => Promise<unknown> {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isManual = useSettings((state) => state.syncMode === 'manual');
  const canSync = useDevice((state) => state.isOnline && state.isForeground);

  useEffect(() => {
    if (isFocused && canSync && !isManual) void syncAllBranches(runtime);
  }, [runtime, isFocused, canSync, isManual]);

  return () => syncAllBranches(runtime);
}
