import { getRetryDelayMs } from '@/sync/retryDelay';

import type { PairedBranch } from './branchStore';
import { getActiveBranch, type CoreStores } from './coreStores';
import { runStoreEffect } from './storeEffect';
import { getSyncActivity, type SyncStore } from './syncStore';

/** An idle POS publishes every five minutes, so a longer gap means that it or the listener is down. */
const LIVE_TIMEOUT_MS = 6 * 60_000;

/** Returns the active branch while it syncs without the user's action. */
function getScheduledBranch(stores: CoreStores): PairedBranch | undefined {
  const { isForeground, isOnline } = stores.device.getState();
  if (!isForeground || !isOnline || stores.settings.getState().syncMode === 'manual') return;
  const branch = getActiveBranch(stores);
  return branch?.pairing.isRevoked ? undefined : branch;
}

/** Syncs on launch, foreground, reconnection, a branch switch and a change of mode. */
export function syncOnActivation(stores: CoreStores, sync: SyncStore): () => void {
  return runStoreEffect(
    [stores.branches, stores.device, stores.settings],
    () => {
      const branch = getScheduledBranch(stores);
      const { syncMode } = stores.settings.getState();
      return { branchId: branch?.id, connection: branch?.connection, syncMode };
    },
    ({ branchId }) => {
      if (branchId) void sync.getState().syncBranch(branchId);
    },
  );
}

/** Retries a failed pass with backoff and schedules the next poll after a successful one. */
export function syncOnTimer(stores: CoreStores, sync: SyncStore): () => void {
  function getNextPass(): { branchId: string; delayMs: number } | null {
    const branchId = getScheduledBranch(stores)?.id;
    if (!branchId) return null;
    const { isSyncing, failureCount } = getSyncActivity(sync.getState(), branchId);
    if (isSyncing) return null;
    const { syncMode, intervalSec } = stores.settings.getState();
    const intervalMs = intervalSec * 1000;
    if (failureCount > 0) return { branchId, delayMs: getRetryDelayMs(failureCount, intervalMs) };
    return { branchId, delayMs: syncMode === 'live' ? LIVE_TIMEOUT_MS : intervalMs };
  }

  return runStoreEffect(
    [stores.branches, stores.device, stores.settings, sync],
    getNextPass,
    (pass) => {
      if (!pass) return;
      const timer = setTimeout(() => sync.getState().syncBranch(pass.branchId), pass.delayMs);
      return () => clearTimeout(timer);
    },
  );
}

/** Handles a change of the branch document. The sync store coalesces a burst of them. */
export function syncIfLive(stores: CoreStores, sync: SyncStore, branchId: string): void {
  const isLive = stores.settings.getState().syncMode === 'live';
  if (isLive && getScheduledBranch(stores)?.id === branchId) {
    void sync.getState().syncBranch(branchId);
  }
}
