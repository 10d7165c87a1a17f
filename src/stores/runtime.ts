import { memoizeSuccess } from '@/lib/memoizeSuccess';
import type { Services } from '@/services';

import { createAlertChecker } from './alertChecker';
import { checkIncomingAlerts } from './alertEffects';
import { runBackgroundJob, scheduleBackgroundJob } from './backgroundJob';
import { listenToBranches } from './branchListeners';
import { createCoreStores, type CoreStores } from './coreStores';
import { runClock } from './deviceStore';
import { createRegistrationTask, registerPushWhenOnline } from './pushRegistration';
import { combineCleanups, runStoreEffect } from './storeEffect';
import { syncIfLive, syncOnActivation, syncOnTimer } from './syncScheduler';
import { createSyncStore } from './syncStore';

export type Runtime = ReturnType<typeof createRuntime>;

function flushUnpairQueueWhenOnline({ branches, device }: CoreStores): () => void {
  return runStoreEffect(
    [device],
    () => device.getState().isOnline && device.getState().isForeground,
    (isActive) => {
      if (isActive) void branches.getState().flushUnpairQueue();
    },
  );
}

/** Creates the stores of one process. It uses no view, so the background job can run on it too. */
export function createRuntime(services: Services) {
  const stores = createCoreStores(services);
  const sync = createSyncStore(stores);
  const alertChecker = createAlertChecker(stores);
  const registerBranch = createRegistrationTask(stores);
  const setOnline = (isOnline: boolean) => stores.device.setState({ isOnline });

  const loadState = memoizeSuccess(async () => {
    await Promise.all([
      stores.settings.getState().loadSettings(),
      stores.branches.getState().loadBranches(),
      services.network.isOnline().then(setOnline),
    ]);
  });

  /** Starts the timers and listeners of the open app, after `loadState`. Returns their cleanup. */
  function startEffects(): () => void {
    return combineCleanups([
      runClock(stores.device),
      syncOnActivation(stores, sync),
      syncOnTimer(stores, sync),
      listenToBranches(stores, (branchId, document) => {
        void alertChecker.checkDocument(branchId, document);
        syncIfLive(stores, sync, branchId);
      }),
      checkIncomingAlerts(stores, alertChecker),
      registerPushWhenOnline(stores, registerBranch),
      flushUnpairQueueWhenOnline(stores),
      scheduleBackgroundJob(stores),
    ]);
  }

  services.network.onChange(setOnline);
  services.background.defineJob(async () => {
    await loadState();
    await runBackgroundJob(stores, sync, alertChecker, registerBranch);
  });

  return { ...stores, sync, loadState, startEffects };
}
