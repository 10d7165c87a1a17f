import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { isRevocation } from '@/pairing/branchConnection';
import { runSyncPass } from '@/sync/runSyncPass';
import type { LoadProgress } from '@/sync/syncContext';
import { branchProfileSchema } from '@contract/branch';
import type { CollectionName } from '@contract/collections';

import type { PairedBranch } from './branchStore';
import { createBranchTask, type BranchTask } from './branchTask';
import {
  createSyncContext,
  getActiveBranch,
  getPairedBranch,
  markRevoked,
  type CoreStores,
} from './coreStores';

export interface SyncActivity {
  isSyncing: boolean;
  /** The number of passes that failed consecutively while the phone was online. */
  failureCount: number;
  progress: Partial<Record<CollectionName, LoadProgress>>;
}

interface SyncState {
  activityByBranchId: Record<string, SyncActivity>;
  syncBranch: BranchTask;
}

export type SyncStore = ReturnType<typeof createSyncStore>;

const IDLE_ACTIVITY: SyncActivity = { isSyncing: false, failureCount: 0, progress: {} };

export function getSyncActivity(state: SyncState, branchId: string): SyncActivity {
  return state.activityByBranchId[branchId] ?? IDLE_ACTIVITY;
}

export function createSyncStore(stores: CoreStores) {
  const { branches, device, settings, toasts } = stores;

  return createStore<SyncState>()((set, get) => {
    function updateActivity(branchId: string, changes: Partial<SyncActivity>): void {
      const activity = { ...getSyncActivity(get(), branchId), ...changes };
      set({ activityByBranchId: { ...get().activityByBranchId, [branchId]: activity } });
    }

    const resetActivity = (branchId: string) => updateActivity(branchId, IDLE_ACTIVITY);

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
      const isSameProfile = shallow(profile, getPairedBranch(stores, id)?.pairing.profile);
      await branches.getState().updatePairing(id, {
        lastSyncAt,
        lastPublishedAt: document.lastPublishedAt,
        ...(!isSameProfile && { profile }),
      });
    }

    /** Tells the user of `error` where needed, and returns the branch's new `failureCount`. */
    function reportFailure(branch: PairedBranch, error: unknown): number {
      if (isRevocation(error)) markRevoked(stores, branch);
      // A revoked branch and an offline phone each have a banner, so they need no toast.
      if (isRevocation(error) || !device.getState().isOnline) return 0;

      const { failureCount } = getSyncActivity(get(), branch.id);
      const { showToast } = toasts.getState();
      const isActive = getActiveBranch(stores)?.id === branch.id;
      const isRetried = isActive && settings.getState().syncMode !== 'manual';
      if (!isRetried) showToast('Sync failed — try again');
      else if (failureCount === 0) showToast('Sync failed, retrying');
      return failureCount + 1;
    }

    async function runTrackedPass(branch: PairedBranch): Promise<void> {
      const { id, connection } = branch;
      updateActivity(id, { isSyncing: true });
      try {
        await runPass(branch);
        if (!connection.signal.aborted) resetActivity(id);
      } catch (error) {
        if (connection.signal.aborted) return;
        updateActivity(id, { ...IDLE_ACTIVITY, failureCount: reportFailure(branch, error) });
      }
    }

    return {
      activityByBranchId: {},
      syncBranch: createBranchTask(stores, { runTask: runTrackedPass, resetState: resetActivity }),
    };
  });
}
