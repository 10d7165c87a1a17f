import type { BranchCache } from '@/cache/branchCache';
import { formatCsvHeader, formatCsvRows } from '@/domain/saleCsv';
import type { SaleFilter } from '@/domain/saleFilter';
import { sortNewestFirst } from '@/domain/saleSummary';
import { startTimeSlice } from '@/lib/timeSlice';
import type { BranchProfile } from '@contract/branch';

import { listSaleDates, loadCustomerIndex, loadSaleDay } from './saleDays';

const CHUNK_ROW_COUNT = 200;

/** Yields the CSV of every sale that matches `filter`, in the order of the list. */
export async function* generateSalesCsv(
  cache: BranchCache,
  filter: SaleFilter,
  { currency, timeZone }: BranchProfile,
): AsyncGenerator<string> {
  const slice = startTimeSlice();
  const context = { currency, timeZone, customers: await loadCustomerIndex(cache) };
  yield formatCsvHeader();

  for (const date of listSaleDates(cache, filter.range)) {
    await slice.yieldIfElapsed();
    const day = await loadSaleDay(cache, date, filter);
    const ids = new Set(day.sales.map(({ id }) => id));
    const records = ids.size > 0 ? await cache.readPartition('sales', date) : [];
    // A damaged or cleared partition reads as empty, which would leave out sales unnoticed.
    if (!cache.getCollection('sales').isComplete) {
      throw new Error(`Collection "sales" is incomplete at date ${date}`);
    }
    const sales = sortNewestFirst(records.filter(({ id }) => ids.has(id)));
    for (let index = 0; index < sales.length; index += CHUNK_ROW_COUNT) {
      await slice.yieldIfElapsed();
      yield formatCsvRows(sales.slice(index, index + CHUNK_ROW_COUNT), context);
    }
  }
}
