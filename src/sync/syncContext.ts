import type { BranchCache } from '@/cache/branchCache';
import type { BranchSession } from '@/services/backend';
import type { CollectionName } from '@contract/collections';

export interface LoadProgress {
  loadedCount: number;
  totalCount: number;
}

export interface SyncContext {
  session: BranchSession;
  cache: BranchCache;
  /** Aborted when the branch is unpaired or paired again, or its cache is cleared. */
  signal: AbortSignal;
  appVersion: string;
  pageSize?: number;
  /** Called only during a load of more than one page. */
  onProgress?: (name: CollectionName, progress: LoadProgress) => void;
}

/**
 * Returns the cache for one write, or throws when the sync is cancelled. Writes run in call order,
 * so none can follow the deletion that comes after a cancellation.
 */
export function getWritableCache({ cache, signal }: SyncContext): BranchCache {
  if (signal.aborted) throw new Error('The sync was cancelled: signal.aborted is true');
  return cache;
}
