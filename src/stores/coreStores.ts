import type { Services } from '@/services';
import type { SyncContext } from '@/sync/syncContext';

import { createBranchStore, findActiveBranch, findBranch, type PairedBranch } from './branchStore';
import { createDeviceStore } from './deviceStore';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';

export type CoreStores = ReturnType<typeof createCoreStores>;

/** Creates the stores on which sync and alerts both depend. */
export function createCoreStores(services: Services) {
  const toasts = createToastStore();
  return {
    services,
    toasts,
    device: createDeviceStore(),
    settings: createSettingsStore(services.keyValueStore, toasts),
    branches: createBranchStore(services),
  };
}

export function getPairedBranch(
  { branches }: CoreStores,
  branchId: string,
): PairedBranch | undefined {
  return findBranch(branches.getState(), branchId);
}

export function getActiveBranch({ branches, settings }: CoreStores): PairedBranch | undefined {
  return findActiveBranch(branches.getState(), settings.getState().activeBranchId);
}

export async function createSyncContext(
  { services }: CoreStores,
  { cache, connection }: PairedBranch,
): Promise<SyncContext> {
  const session = await connection.getSession();
  return { session, cache, signal: connection.signal, appVersion: services.device.appVersion };
}

export function markRevoked({ branches }: CoreStores, { id, connection }: PairedBranch): void {
  // Pairing again deletes the previous device, whose requests are then refused as revoked.
  if (connection.signal.aborted) return;
  // When the flag cannot be saved, the first request after the next launch sets it again.
  branches
    .getState()
    .updatePairing(id, { isRevoked: true })
    .catch(() => undefined);
}
