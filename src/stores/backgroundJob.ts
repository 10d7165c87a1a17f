import { getActiveBranch, type CoreStores } from './coreStores';
import { runStoreEffect } from './storeEffect';
import type { SyncStore } from './syncStore';

/** Keeps the background job scheduled for as long as a branch is paired. */
export function scheduleBackgroundJob({ branches, services }: CoreStores): () => void {
  return runStoreEffect(
    [branches],
    () => branches.getState().branches.length > 0,
    (hasBranch) => {
      // Background runs are best-effort: the user or a battery saver can forbid them.
      services.background.setEnabled(hasBranch).catch(() => undefined);
    },
  );
}

export async function runBackgroundJob(stores: CoreStores, sync: SyncStore): Promise<void> {
  const branch = getActiveBranch(stores);
  if (branch && stores.settings.getState().syncMode !== 'manual') {
    await sync.getState().syncBranch(branch.id);
  }
}
