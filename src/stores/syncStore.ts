import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { coalesceCalls } from '@/lib/coalesceCalls';
import { isRevocation, type BranchConnection } from '@/pairing/branchConnection';
import { runSyncPass } from '@/sync/runSyncPass';
import type { LoadProgress } from '@/sync/syncContext';
import { branchProfileSchema } from '@contract/branch';
import type { CollectionName } from '@contract/collections';

import { findBranch, type PairedBranch } from './branchStore';
import { createSyncContext, getActiveBranch, markRevoked, type CoreStores } from './coreStores';

export interface SyncActivity {
  isSyncing: boolean;
  /** The number of passes that failed in a row while the phone was online. */
  failureCount: number;
  progress: Partial<Record<CollectionName, LoadProgress>>;
}

export interface SyncState {
  activityByBranchId: Record<string, SyncActivity>;
  /** Resolves when a pass that started after this call has ended. Never rejects. */
  syncBranch(branchId: string): Promise<void>;
}

export type SyncStore = ReturnType<typeof createSyncStore>;

const IDLE_ACTIVITY: SyncActivity = { isSyncing: false, failureCount: 0, progress: {} };

export function getSyncActivity(state: SyncState, branchId: string): SyncActivity {
  return state.activityByBranchId[branchId] ?? IDLE_ACTIVITY;
}

export function createSyncStore(stores: CoreStores) {
  const { branches, device, settings, toasts } = stores;
  const passRunners = new WeakMap<BranchConnection, () => Promise<void>>();

  return createStore<SyncState>()((set, get) => {
    function updateActivity(branchId: string, changes: Partial<SyncActivity>): void {
      const activity = { ...getSyncActivity(get(), branchId), ...changes };
      set({ activityByBranchId: { ...get().activityByBranchId, [branchId]: activity } });
    }

    async function runPass(branch: PairedBranch): Promise<void> {
      const { id, connection } = branch;
      const lastSyncAt = new Date().toISOString();
      const document = await runSyncPass({
        ...(await createSyncContext(stores, branch)),
        onProgress(name, progress) {
          if (connection.signal.aborted) return;
          updateActivity(id, {
            progress: { ...getSyncActivity(get(), id).progress, [name]: progress },
          });
        },
      });
      if (connection.signal.aborted) return;

      // An unchanged profile keeps its identity, so that an idle poll renders no list again.
      const profile = branchProfileSchema.parse(document);
      const isSameProfile = shallow(profile, findBranch(branches.getState(), id)?.pairing.profile);
      await branches.getState().updatePairing(id, {
        lastSyncAt,
        lastPublishedAt: document.lastPublishedAt,
        ...(!isSameProfile && { profile }),
      });
    }

    /** Tells the user of `error` where needed, and returns the branch's new `failureCount`. */
    function reportFailure(branch: PairedBranch, error: unknown): number {
      if (isRevocation(error)) markRevoked(stores, branch);
      // A banner already explains both of these.
      if (isRevocation(error) || !device.getState().isOnline) return 0;

      const { failureCount } = getSyncActivity(get(), branch.id);
      const { showToast } = toasts.getState();
      const isActive = getActiveBranch(stores)?.id === branch.id;
      const isRetried = isActive && settings.getState().syncMode !== 'manual';
      if (!isRetried) showToast('Sync failed — try again');
      else if (failureCount === 0) showToast('Sync failed, retrying');
      return failureCount + 1;
    }

    function createPassRunner(branch: PairedBranch): () => Promise<void> {
      const { signal } = branch.connection;
      signal.addEventListener('abort', () => updateActivity(branch.id, IDLE_ACTIVITY));
      return coalesceCalls(async () => {
        if (signal.aborted) return;
        updateActivity(branch.id, { isSyncing: true });
        const failureCount = await runPass(branch).then(
          () => 0,
          (error: unknown) => (signal.aborted ? 0 : reportFailure(branch, error)),
        );
        if (!signal.aborted) updateActivity(branch.id, { ...IDLE_ACTIVITY, failureCount });
      });
    }

    return {
      activityByBranchId: {},

      async syncBranch(branchId) {
        const branch = findBranch(branches.getState(), branchId);
        if (!branch || branch.pairing.isRevoked) return;
        const runCoalescedPass = passRunners.get(branch.connection) ?? createPassRunner(branch);
        passRunners.set(branch.connection, runCoalescedPass);
        await runCoalescedPass();
      },
    };
  });
}
