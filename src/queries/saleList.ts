import type { SaleFilter } from '@/domain/saleFilter';
import type { CustomerIndex } from '@/domain/saleSearch';
import { startTimeSlice } from '@/lib/timeSlice';
import type { IsoDate } from '@contract/fields';

import type { CacheQuery } from './cacheQuery';
import { listSaleDates, loadCustomerIndex, loadSaleDay, type SaleDay } from './saleDays';

const PAGE_SALE_COUNT = 30;
/** A scan that ends sooner replaces the previous rows with no placeholder in between. */
const EMPTY_PARTIAL_DELAY_MS = 200;

interface SaleListParams {
  filter: SaleFilter;
  /** The oldest day that has been on screen. The result extends one page of whole days past it. */
  oldestViewedDate: IsoDate | null;
}

export interface SaleListData {
  filter: SaleFilter;
  days: SaleDay[];
  customers: CustomerIndex;
  /** True while the range has older days that were not scanned. */
  hasOlderDays: boolean;
}

export const saleListQuery: CacheQuery<SaleListParams, SaleListData> = {
  collections: ['sales', 'parties'],
  async load(cache, { filter, oldestViewedDate }, { signal, emitPartial }) {
    const startTime = performance.now();
    const slice = startTimeSlice();
    const customers = await loadCustomerIndex(cache);
    let data: SaleListData = { filter, days: [], customers, hasOlderDays: true };
    let pageSaleCount = 0;

    for (const date of listSaleDates(cache, filter.range)) {
      if (pageSaleCount >= PAGE_SALE_COUNT) return data;
      // A partial result that ends before `oldestViewedDate` would remove rows from the screen.
      const isSlow = !oldestViewedDate && performance.now() - startTime > EMPTY_PARTIAL_DELAY_MS;
      if (pageSaleCount > 0 || isSlow) emitPartial(data);
      await slice.yieldIfElapsed();
      if (signal.aborted) return data;

      const day = await loadSaleDay(cache, date, filter);
      if (day.sales.length > 0) data = { ...data, days: [...data.days, day] };
      if (!oldestViewedDate || date < oldestViewedDate) pageSaleCount += day.sales.length;
    }
    return { ...data, hasOlderDays: false };
  },
};
