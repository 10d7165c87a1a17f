import type { BranchCache } from '@/cache/branchCache';
import { deriveFromCollection, findRecord } from '@/cache/reading';
import type { DaySales } from '@/domain/branchTotals';
import { SNAPSHOT_ID } from '@contract/collections';

import type { CacheQuery } from './cacheQuery';

const loadDaySales = deriveFromCollection('snapshot', (cache) =>
  findRecord(cache, 'snapshot', SNAPSHOT_ID),
);

export const daySalesQuery: CacheQuery<null, DaySales | null> = {
  collections: ['snapshot'],
  load: loadDaySales,
};

/**
 * Calls `onChange` with the sales in `cache`, now and after each commit; with null when they are
 * missing or unreadable. Returns the function that unsubscribes.
 */
export function watchDaySales(
  cache: BranchCache,
  onChange: (sales: DaySales | null) => void,
): () => void {
  let latestRequest: Promise<DaySales | null> | null = null;

  async function reloadSales(): Promise<void> {
    const request = loadDaySales(cache).catch(() => null);
    latestRequest = request;
    const sales = await request;
    if (request === latestRequest) onChange(sales);
  }

  void reloadSales();
  const unsubscribe = cache.subscribe(reloadSales);
  return () => {
    latestRequest = null;
    unsubscribe();
  };
}
