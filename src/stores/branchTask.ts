import { coalesceCalls } from '@/lib/coalesceCalls';
import { isRevocation, type BranchConnection } from '@/pairing/branchConnection';
import { getRetryDelayMs } from '@/sync/retryDelay';

import { findBranch, type PairedBranch } from './branchStore';
import { markRevoked, type CoreStores } from './coreStores';

const MAX_RETRY_DELAY_MS = 60_000;

/** Resolves when a run that started after this call has ended. Never rejects. */
export type BranchTask = (branchId: string) => Promise<void>;

/**
 * Wraps `task` so that it has one run at a time for each branch. A failed run is retried with
 * backoff while the phone is online and the branch's connection is open.
 */
export function createBranchTask(
  stores: CoreStores,
  task: (branch: PairedBranch) => Promise<void>,
): BranchTask {
  const runners = new WeakMap<BranchConnection, () => Promise<void>>();

  function createRunner({ id, connection: { signal } }: PairedBranch) {
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    signal.addEventListener('abort', () => clearTimeout(retryTimer));

    const runTask = coalesceCalls(async () => {
      clearTimeout(retryTimer);
      const branch = findBranch(stores.branches.getState(), id);
      if (!branch || branch.pairing.isRevoked || signal.aborted) return;
      try {
        await task(branch);
        failureCount = 0;
      } catch (error) {
        if (isRevocation(error)) return markRevoked(stores, branch);
        if (signal.aborted || !stores.device.getState().isOnline) return;
        retryTimer = setTimeout(runTask, getRetryDelayMs(++failureCount, MAX_RETRY_DELAY_MS));
      }
    });
    return runTask;
  }

  return async (branchId) => {
    const branch = findBranch(stores.branches.getState(), branchId);
    if (!branch) return;
    const runTask = runners.get(branch.connection) ?? createRunner(branch);
    runners.set(branch.connection, runTask);
    await runTask();
  };
}
