import type { AlertChecker } from './alertChecker';
import { pruneAlertLog } from './alertEffects';
import type { BranchTask } from './branchTask';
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

/** Checks alerts first, because the system can end the job before a long sync has finished. */
export async function runBackgroundJob(
  stores: CoreStores,
  sync: SyncStore,
  alertChecker: AlertChecker,
  registerBranch: BranchTask,
): Promise<void> {
  const { branches } = stores.branches.getState();
  await Promise.all(
    branches.flatMap(({ id }) => [alertChecker.checkServer(id), registerBranch(id)]),
  );
  const branch = getActiveBranch(stores);
  if (branch && stores.settings.getState().syncMode !== 'manual') {
    await sync.getState().syncBranch(branch.id);
    // A failure's toast would otherwise appear when the app is next opened, perhaps hours later.
    stores.toasts.getState().dismissToast();
    await alertChecker.checkCache(branch.id);
    await pruneAlertLog(stores, branch.id);
  }
}
