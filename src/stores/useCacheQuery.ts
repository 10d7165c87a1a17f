import { useEffect, useState } from 'react';

import type { BranchCache } from '@/cache/branchCache';
import type { CacheQuery } from '@/queries/cacheQuery';

import { useBranch, useCacheIndex } from './branchHooks';

export type QueryResult<Data> =
  /** The query's first collection has not been synced. */
  | { status: 'noCache' }
  | { status: 'loading' }
  | { status: 'error'; retryQuery: () => void }
  | {
      status: 'ready';
      data: Data;
      /** False while `data` comes from a partly loaded collection, whose totals would be wrong. */
      isComplete: boolean;
      /** True while `data` is a partial result, or the result of earlier `params`. */
      isPending: boolean;
    };

interface Outcome<Data> {
  cache: BranchCache;
  paramsText: string;
  /** Null when the query failed. */
  value: { data: Data; isComplete: boolean; isPartial: boolean } | null;
}

/** Runs `query` on the scoped branch's cache. A result stays on screen until the next is ready. */
export function useCacheQuery<Params, Data>(
  query: CacheQuery<Params, Data>,
  params: Params,
): QueryResult<Data> {
  const { cache } = useBranch();
  // Callers build `params` on every render, so the effect depends on its JSON text instead.
  const paramsText = JSON.stringify({ params });
  const versions = useCacheIndex(({ collections }) =>
    query.collections.flatMap((name) => [
      collections[name].partitions,
      collections[name].isComplete,
    ]),
  );
  const hasCache = useCacheIndex(({ collections }) => {
    const { partitions, isComplete } = collections[query.collections[0]];
    return isComplete || Object.keys(partitions).length > 0;
  });
  const [outcome, setOutcome] = useState<Outcome<Data> | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  // A cleared cache discards the result, which would otherwise reappear with the next sync.
  if (!hasCache && outcome) setOutcome(null);

  useEffect(() => {
    if (!hasCache) return;
    const controller = new AbortController();
    const { signal } = controller;
    const isComplete = query.collections.every((name) => cache.getCollection(name).isComplete);

    function publishValue(value: Outcome<Data>['value']): void {
      if (signal.aborted) return;
      setOutcome((previous) => {
        // A sync must not shrink a finished list to the first part of its next result.
        const isRefresh = previous?.cache === cache && previous.paramsText === paramsText;
        const keepsPrevious = isRefresh && value?.isPartial && previous.value?.isPartial === false;
        return keepsPrevious ? previous : { cache, paramsText, value };
      });
    }

    query
      .load(cache, JSON.parse(paramsText).params, {
        signal,
        emitPartial: (data) => publishValue({ data, isComplete, isPartial: true }),
      })
      .then(
        (data) => publishValue({ data, isComplete, isPartial: false }),
        () => publishValue(null),
      );
    return () => controller.abort();
  }, [cache, query, paramsText, versions, hasCache, retryCount]);

  if (!hasCache) return { status: 'noCache' };
  if (outcome?.cache !== cache) return { status: 'loading' };
  if (!outcome.value) return { status: 'error', retryQuery: () => setRetryCount(retryCount + 1) };
  const { data, isComplete, isPartial } = outcome.value;
  return {
    status: 'ready',
    data,
    isComplete,
    isPending: isPartial || outcome.paramsText !== paramsText,
  };
}
