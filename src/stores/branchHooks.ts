import { createContext, use, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { BranchCache } from '@/cache/branchCache';
import type { CacheIndex } from '@/cache/cacheIndex';
import { getBranchStatus, type BranchStatus } from '@/domain/freshness';
import type { Pairing } from '@/pairing/pairingStorage';
import type { BranchProfile } from '@contract/branch';
import { getBusinessDate } from '@contract/businessDate';
import type { IsoDate } from '@contract/fields';

import { findActiveBranch, type PairedBranch } from './branchStore';
import { useBranches, useDevice, useSettings, useSync } from './hooks';
import { getSyncActivity, type SyncActivity } from './syncStore';

/** Two contexts, because the pairing changes with every sync and lists must not render again. */
export const BranchContext = createContext<{ profile: BranchProfile; cache: BranchCache } | null>(
  null,
);
export const PairingContext = createContext<Pairing | null>(null);

export function useActiveBranch(): PairedBranch | undefined {
  const activeBranchId = useSettings((state) => state.activeBranchId);
  return useBranches((state) => findActiveBranch(state, activeBranchId));
}

/** Returns the branch of the enclosing BranchScope. The hooks below read that branch too. */
export function useBranch() {
  const branch = use(BranchContext);
  if (!branch) throw new Error('useBranch was called outside BranchScope');
  return branch;
}

export function usePairing(): Pairing {
  const pairing = use(PairingContext);
  if (!pairing) throw new Error('usePairing was called outside BranchScope');
  return pairing;
}

export function useBranchStatus(): BranchStatus {
  const pairing = usePairing();
  const intervalSec = useSettings((state) => state.intervalSec);
  return useDevice((state) => getBranchStatus(pairing, intervalSec, state.now));
}

export function useSyncActivity(): SyncActivity {
  const { profile } = useBranch();
  return useSync((state) => getSyncActivity(state, profile.id));
}

/** Returns the function that syncs the branch at the user's request. */
export function useSyncAction(): () => Promise<void> {
  const { profile } = useBranch();
  const syncBranch = useSync((state) => state.syncBranch);
  return () => syncBranch(profile.id);
}

/** Returns the store's current day, which can be later than the day of the cached figures. */
export function useBusinessToday(): IsoDate {
  const { profile } = useBranch();
  return useDevice((state) => getBusinessDate(state.now, profile));
}

/** Selects from the cache index. The result keeps its identity while it is shallowly equal. */
export function useCacheIndex<Value>(selector: (index: CacheIndex) => Value): Value {
  const { cache } = useBranch();
  const selectStableValue = useShallow(selector);
  return useSyncExternalStore(cache.subscribe, () => selectStableValue(cache.getIndex()));
}
