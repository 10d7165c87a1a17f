import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import type { SaleFilter } from '@/domain/saleFilter';
import { saleListQuery } from '@/queries/saleList';
import { useCacheQuery } from '@/stores/useCacheQuery';
import type { IsoDate } from '@contract/fields';

/** Loads the sales that match `filter`, one page ahead of the oldest day that was on screen. */
export function useSaleList(filter: SaleFilter) {
  const [pageCursor, setPageCursor] = useState<{ filter: SaleFilter; date: IsoDate } | null>(null);
  if (pageCursor && !isEqual(pageCursor.filter, filter)) setPageCursor(null);
  const result = useCacheQuery(saleListQuery, {
    filter,
    oldestViewedDate: pageCursor?.date ?? null,
  });

  function markDateViewed(date: IsoDate) {
    if (result.status !== 'ready' || (pageCursor && pageCursor.date <= date)) return;
    setPageCursor({ filter: result.data.filter, date });
  }

  return { result, markDateViewed };
}
