import { router } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { createRange, type DateRange, type SaleFilter } from '@/domain/saleFilter';
import { dateSchema } from '@contract/fields';
import { PAYMENT_STATUSES, type PaymentStatus } from '@contract/records';

import { useRouteParams } from '../navigation/useRouteParams';

const paramsSchema = z.object({
  from: dateSchema.nullable().catch(null),
  to: dateSchema.nullable().catch(null),
  status: z.enum(PAYMENT_STATUSES).nullable().catch(null),
  hasSearch: z.stringbool().catch(false),
});

export type SaleFilterControls = ReturnType<typeof useSaleFilter>;

/** Keeps the filter in the route's parameters, so that a link to the tab replaces all of it. */
export function useSaleFilter() {
  const { from, to, status, hasSearch } = useRouteParams(paramsSchema);
  // The route holds only `hasSearch`, because each change to it renders the navigators again.
  const [typedText, setTypedText] = useState('');
  const filter: SaleFilter = {
    range: from && to ? createRange(from, to) : null,
    status,
    searchText: hasSearch ? typedText : '',
  };

  function setSearchText(text: string) {
    setTypedText(text);
    if (!hasSearch) router.setParams({ hasSearch: 'true' });
  }

  return {
    filter,
    setSearchText,
    setRange: (range: DateRange | null) => router.setParams({ from: range?.from, to: range?.to }),
    setStatus: (value: PaymentStatus | null) => router.setParams({ status: value ?? undefined }),
  };
}
