import { createStore } from 'zustand/vanilla';

import { loadAlertLog, saveAlertLog } from '@/alerts/alertLogStorage';
import { openBranchCache, type BranchCache } from '@/cache/branchCache';
import { createMemoryCache } from '@/cache/partitionStorage';
import type { AlertLog } from '@/domain/alertLog';
import { createBranchConnection, type BranchConnection } from '@/pairing/branchConnection';
import { deleteBranchData } from '@/pairing/deleteBranchData';
import { createDeviceTokens } from '@/pairing/deviceTokens';
import { createPairing, loadPairings, savePairing, type Pairing } from '@/pairing/pairingStorage';
import { redeemCode, type PairingFailure } from '@/pairing/redeemCode';
import type { Services } from '@/services';
import type { BranchProfile } from '@contract/branch';

export interface PairedBranch {
  id: string;
  pairing: Pairing;
  alertLog: AlertLog;
  cache: BranchCache;
  connection: BranchConnection;
}

interface BranchState {
  branches: PairedBranch[];
  loadBranches(): Promise<void>;
  /** Adds the branch, or replaces its token. Rejects when the phone cannot store the pairing. */
  pairBranch(codeText: string): Promise<{ profile: BranchProfile } | { failure: PairingFailure }>;
  /** Rejects, and keeps the branch listed, when its data cannot be deleted. */
  unpairBranch(branchId: string): Promise<void>;
  /** Applies `changes` at once and then saves them. Does nothing for an unpaired branch. */
  updatePairing(branchId: string, changes: Partial<Pairing>): Promise<void>;
  /** Applies and saves the edit in the same way as `updatePairing`. */
  updateAlertLog(branchId: string, editLog: (log: AlertLog) => AlertLog): Promise<void>;
  clearCaches(): Promise<void>;
  flushUnpairQueue(): Promise<void>;
}

export function findBranch(state: BranchState, branchId: string | null): PairedBranch | undefined {
  return state.branches.find(({ id }) => id === branchId);
}

/** The first branch is active until the user chooses one, and after the chosen one is unpaired. */
export function findActiveBranch(state: BranchState, activeBranchId: string | null) {
  return findBranch(state, activeBranchId) ?? state.branches[0];
}

export function createBranchStore(services: Services) {
  const { backend, keyValueStore } = services;
  const memoryCache = createMemoryCache();
  const tokens = createDeviceTokens(services);
  const createConnection = (branchId: string, customToken?: string) =>
    createBranchConnection(backend, tokens, branchId, customToken);

  async function openBranch(pairing: Pairing, customToken?: string): Promise<PairedBranch> {
    const { id } = pairing.profile;
    const cache = await openBranchCache(services, memoryCache, id);
    const alertLog = await loadAlertLog(keyValueStore, id);
    return { id, pairing, alertLog, cache, connection: createConnection(id, customToken) };
  }

  return createStore<BranchState>()((set, get) => {
    const addBranch = (branch: PairedBranch) => set({ branches: [...get().branches, branch] });

    function updateBranch(id: string, changes: Partial<PairedBranch>): void {
      const { branches } = get();
      set({
        branches: branches.map((branch) => (branch.id === id ? { ...branch, ...changes } : branch)),
      });
    }

    return {
      branches: [],
      flushUnpairQueue: tokens.flushUnpairQueue,

      async loadBranches() {
        const pairings = await loadPairings(keyValueStore);
        set({ branches: await Promise.all(pairings.map((pairing) => openBranch(pairing))) });
      },

      async pairBranch(codeText) {
        const result = await redeemCode(services, codeText);
        if ('failure' in result) return result;

        const { branch, deviceToken, customToken } = result;
        await tokens.replaceToken({ branchId: branch.id, deviceToken });
        const pairing = createPairing(branch, findBranch(get(), branch.id)?.pairing);
        await savePairing(keyValueStore, pairing);

        // Looked up again, because the list can change during the save.
        const existingBranch = findBranch(get(), branch.id);
        if (existingBranch) {
          existingBranch.connection.close();
          updateBranch(branch.id, {
            pairing,
            connection: createConnection(branch.id, customToken),
          });
        } else {
          addBranch(await openBranch(pairing, customToken));
        }
        void tokens.flushUnpairQueue();
        return { profile: pairing.profile };
      },

      async unpairBranch(branchId) {
        const branch = findBranch(get(), branchId);
        if (!branch) return;
        branch.connection.close();
        set({ branches: get().branches.filter(({ id }) => id !== branchId) });
        try {
          await deleteBranchData(services, tokens, branchId, branch.cache);
        } catch (error) {
          addBranch({ ...branch, connection: createConnection(branchId) });
          throw error;
        }
      },

      async updatePairing(branchId, changes) {
        const branch = findBranch(get(), branchId);
        if (!branch) return;
        const pairing = { ...branch.pairing, ...changes };
        updateBranch(branchId, { pairing });
        await savePairing(keyValueStore, pairing);
      },

      async updateAlertLog(branchId, editLog) {
        const branch = findBranch(get(), branchId);
        if (!branch) return;
        const alertLog = editLog(branch.alertLog);
        updateBranch(branchId, { alertLog });
        await saveAlertLog(keyValueStore, branchId, alertLog);
      },

      async clearCaches() {
        for (const { id, cache, connection } of get().branches) {
          connection.close();
          try {
            await cache.deleteAll();
            await services.sharing.deleteSharedFiles(id);
            await get().updatePairing(id, { lastSyncAt: null });
          } finally {
            updateBranch(id, { connection: createConnection(id) });
          }
        }
      },
    };
  });
}
