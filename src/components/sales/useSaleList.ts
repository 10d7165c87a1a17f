import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import type { SaleFilter } from '@/domain/saleFilter';
import { saleListQuery } from '@/queries/saleList';
import { useCacheQuery } from '@/stores/useCacheQuery';
import type { IsoDate } from '@contract/fields';

/** Loads the sales that match `filter`, one page ahead of the oldest day that was on screen. */
export function useSaleList(filter: SaleFilter) {
  const [viewed, setViewed] = useState<{ filter: SaleFilter; date: IsoDate } | null>(null);
  if (viewed && !isEqual(viewed.filter, filter)) setViewed(null);
  const result = useCacheQuery(saleListQuery, { filter, oldestViewedDate: viewed?.date ?? null });

  function markDateViewed(date: IsoDate) {
    if (result.status !== 'ready' || (viewed && viewed.date <= date)) return;
    setViewed({ filter: result.data.filter, date });
  }

  return { result, markDateViewed };
}
