import type { BranchCache } from '@/cache/branchCache';
import type { DaySales } from '@/domain/branchTotals';

import { readSnapshot } from './dashboard';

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
    const request = readSnapshot(cache).catch(() => null);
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
