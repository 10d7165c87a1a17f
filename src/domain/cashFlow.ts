import { addDays, getCalendarDate } from '@contract/businessDate';
import { subtractDecimals, sumDecimals } from '@contract/decimal';
import type { CashFlowDay } from '@contract/documents';
import type { Decimal, IsoDate } from '@contract/fields';

export const CASH_FLOW_DAY_COUNT = 30;

export interface CashFlow {
  startDate: IsoDate;
  endDate: IsoDate;
  /** Oldest first. A day without a record has zero amounts. */
  days: Pick<CashFlowDay, 'date' | 'inflow' | 'outflow'>[];
  inflow: Decimal;
  outflow: Decimal;
  net: Decimal;
}

/** Skips postdated records, because the days before them would be drawn as zero days. */
function findEndDate(records: readonly CashFlowDay[], timeZone: string): IsoDate | undefined {
  const lastUpdatedAt = records
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  if (!lastUpdatedAt) return undefined;
  // A POS can start its cash-flow day at midnight, whatever the branch's `dayStartHour`.
  const maxDate = getCalendarDate(lastUpdatedAt, timeZone);
  const dates = records.map(({ date }) => date).filter((date) => date <= maxDate);
  return dates.sort().at(-1);
}

/** Returns the period that ends on the latest day of `records`, or null when there is none. */
export function summarizeCashFlow(
  records: readonly CashFlowDay[],
  timeZone: string,
): CashFlow | null {
  const endDate = findEndDate(records, timeZone);
  if (!endDate) return null;
  const startDate = addDays(endDate, 1 - CASH_FLOW_DAY_COUNT);
  const days = Array.from({ length: CASH_FLOW_DAY_COUNT }, (_, index) => {
    const date = addDays(startDate, index);
    return records.find((record) => record.date === date) ?? { date, inflow: '0', outflow: '0' };
  });
  const inflow = sumDecimals(days.map((day) => day.inflow));
  const outflow = sumDecimals(days.map((day) => day.outflow));
  return { startDate, endDate, days, inflow, outflow, net: subtractDecimals(inflow, outflow) };
}
