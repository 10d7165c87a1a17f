import { coalesceCalls } from '@/lib/coalesceCalls';
import type { BranchConnection } from '@/pairing/branchConnection';

import type { PairedBranch } from './branchStore';
import { getPairedBranch, type CoreStores } from './coreStores';

/** Resolves when a run that started after this call has ended. Never rejects. */
export type BranchTask = (branchId: string) => Promise<void>;

interface TaskHandlers {
  /** Must not reject. */
  runTask(branch: PairedBranch): Promise<void>;
  /** Called when the branch's connection closes. */
  resetState(branchId: string): void;
}

/**
 * Creates a task that has one run at a time for each branch, and skips a revoked or unpaired one.
 * Runs are queued by connection, so that a new connection never waits for a run on a closed one.
 */
export function createBranchTask(
  stores: CoreStores,
  { runTask, resetState }: TaskHandlers,
): BranchTask {
  const runners = new WeakMap<BranchConnection, () => Promise<void>>();

  function createRunner({ id, connection: { signal } }: PairedBranch) {
    signal.addEventListener('abort', () => resetState(id));
    return coalesceCalls(async () => {
      const branch = getPairedBranch(stores, id);
      if (branch && !branch.pairing.isRevoked && !signal.aborted) await runTask(branch);
    });
  }

  return async (branchId) => {
    const branch = getPairedBranch(stores, branchId);
    if (!branch) return;
    const requestRun = runners.get(branch.connection) ?? createRunner(branch);
    runners.set(branch.connection, requestRun);
    await requestRun();
  };
}
