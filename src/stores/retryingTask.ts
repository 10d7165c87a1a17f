import { isRevocation } from '@/pairing/branchConnection';
import { getRetryDelayMs } from '@/sync/retryDelay';

import type { PairedBranch } from './branchStore';
import { createBranchTask, type BranchTask } from './branchTask';
import { markRevoked, type CoreStores } from './coreStores';

const MAX_RETRY_DELAY_MS = 60_000;

interface Retry {
  failureCount: number;
  timer: ReturnType<typeof setTimeout>;
}

/** Creates a task that retries a rejected `runAttempt` with backoff while the phone is online. */
export function createRetryingTask(
  stores: CoreStores,
  runAttempt: (branch: PairedBranch) => Promise<void>,
): BranchTask {
  const retryByBranchId = new Map<string, Retry>();
  const requestRun = createBranchTask(stores, { runTask, resetState });

  function resetState(branchId: string): void {
    clearTimeout(retryByBranchId.get(branchId)?.timer);
    retryByBranchId.delete(branchId);
  }

  function scheduleRetry(branchId: string): void {
    const failureCount = (retryByBranchId.get(branchId)?.failureCount ?? 0) + 1;
    const delayMs = getRetryDelayMs(failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => requestRun(branchId), delayMs);
    retryByBranchId.set(branchId, { failureCount, timer });
  }

  async function runTask(branch: PairedBranch): Promise<void> {
    const { id, connection } = branch;
    clearTimeout(retryByBranchId.get(id)?.timer);
    try {
      await runAttempt(branch);
      if (!connection.signal.aborted) resetState(id);
    } catch (error) {
      if (connection.signal.aborted) return;
      if (isRevocation(error)) markRevoked(stores, branch);
      else if (stores.device.getState().isOnline) scheduleRetry(id);
    }
  }

  return requestRun;
}
