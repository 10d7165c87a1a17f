import { createContext, use, useSyncExternalStore, type Context } from 'react';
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

// Separate contexts, because the pairing changes with every sync and lists must not render again.
export const PairingContext = createContext<Pairing | undefined>(undefined);
export const ProfileContext = createContext<BranchProfile | undefined>(undefined);
export const BranchCacheContext = createContext<BranchCache | undefined>(undefined);

function useScopedValue<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (!value) throw new Error('A branch hook requires a BranchScope ancestor with a branch');
  return value;
}

export function useActiveBranch(): PairedBranch | undefined {
  const activeBranchId = useSettings((state) => state.activeBranchId);
  return useBranches((state) => findActiveBranch(state, activeBranchId));
}

/** Returns the branch of the enclosing BranchScope. The hooks below read that branch too. */
export function useBranch(): { profile: BranchProfile; cache: BranchCache } {
  return { profile: useScopedValue(ProfileContext), cache: useScopedValue(BranchCacheContext) };
}

export function usePairing(): Pairing {
  return useScopedValue(PairingContext);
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
