import { addDays } from '@contract/businessDate';
import type { IsoDate } from '@contract/fields';
import type { PaymentStatus } from '@contract/records';

import { formatDate, formatDateRange } from './dateFormat';

/** Inclusive business dates. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** A null field matches every sale. */
export interface SaleFilter {
  range: DateRange | null;
  status: PaymentStatus | null;
  searchText: string;
}

/** Accepts the two dates in either order. */
export function createRange(first: IsoDate, second: IsoDate): DateRange {
  return first <= second ? { from: first, to: second } : { from: second, to: first };
}

export function isInRange(date: IsoDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

/** Returns true when the filter matches every sale of `date` and no other. */
export function selectsWholeDay({ range, status, searchText }: SaleFilter, date: IsoDate): boolean {
  return range?.from === date && range.to === date && status === null && searchText.trim() === '';
}

export function listRangePresets(today: IsoDate): { label: string; range: DateRange | null }[] {
  const yesterday = addDays(today, -1);
  return [
    { label: 'All dates', range: null },
    { label: 'Today', range: createRange(today, today) },
    { label: 'Yesterday', range: createRange(yesterday, yesterday) },
    { label: 'Last 7 days', range: createRange(addDays(today, -6), today) },
    { label: 'Last 30 days', range: createRange(addDays(today, -29), today) },
    { label: 'This month', range: createRange(formatDate(today, 'YYYY-MM-01'), today) },
  ];
}

/** Returns the label of the first preset that equals `range`, or else its dates. */
export function getRangeLabel(range: DateRange | null, today: IsoDate): string {
  if (!range) return 'All dates';
  const preset = listRangePresets(today).find(
    (candidate) => candidate.range?.from === range.from && candidate.range.to === range.to,
  );
  return preset?.label ?? formatDateRange(range.from, range.to);
}
