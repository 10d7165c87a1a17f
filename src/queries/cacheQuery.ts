import type { BranchCache } from '@/cache/branchCache';
import type { CollectionName } from '@contract/collections';

export interface QueryContext<Result> {
  /** Aborted when the result is no longer needed. A long query checks it and returns early. */
  signal: AbortSignal;
  /** Shows an intermediate result while a long query continues. */
  emitPartial: (result: Result) => void;
}

/** The data of one view. `Params` must be JSON, because its text identifies a result. */
export interface CacheQuery<Params, Result> {
  /** The query runs again when one of these changes. Without the first, it has nothing to show. */
  collections: readonly [CollectionName, ...CollectionName[]];
  load(cache: BranchCache, params: Params, context: QueryContext<Result>): Promise<Result>;
}
