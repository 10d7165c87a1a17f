import Big from 'big.js';
import moment from 'moment-timezone';

import { addDays, getHourStart, type BusinessCalendar } from '@contract/businessDate';
import type { DashboardSnapshot, Sale } from '@contract/documents';
import type { Decimal, Instant, IsoDate } from '@contract/fields';

import { compareStrings } from './compareStrings';
import { getChangePercent } from './percent';
import { getNetTotal } from './saleTotals';

const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;
/** A POS can truncate `generatedAt` to the second or the minute, but not the time of a sale. */
const CUTOFF_TOLERANCE_MS = 60_000;

/** The total of one day after each of its sales, oldest first. */
type RunningTotals = readonly { time: Instant; total: Big }[];

export interface PaceParams extends BusinessCalendar {
  date: IsoDate;
  /** The time up to which the sales of `date` are known. */
  cutoffTime: Instant;
}

export interface Pace extends PaceParams {
  /** The number of cached sales of `date`, those after `cutoffTime` too. */
  cachedSaleCount: number;
  /** The full hours of `date` that span the sales of both days. */
  hours: Instant[];
  /** The cumulative total at each of `hours`. It ends with the total at `cutoffTime`. */
  totals: Decimal[];
  /** Null when the baseline day has no sales. */
  baseline: { totals: Decimal[]; changePercent: Decimal | null } | null;
}

const getEarlierTime = (left: Instant, right: Instant) => (left < right ? left : right);
const getLaterTime = (left: Instant, right: Instant) => (left > right ? left : right);

/** Returns the day that `date` is compared with: the same weekday, one week earlier. */
export function getBaselineDate(date: IsoDate): IsoDate {
  return addDays(date, -DAYS_PER_WEEK);
}

/**
 * Returns the time up to which the day's sales are cached. `lastPublishedAt` is from the last
 * finished sync, so a newer snapshot came with an unfinished one, which may lack its sales.
 */
export function getCutoffTime(
  { generatedAt, updatedAt }: Pick<DashboardSnapshot, 'generatedAt' | 'updatedAt'>,
  lastPublishedAt: Instant | null,
): Instant {
  const isAheadOfSales = lastPublishedAt !== null && updatedAt > lastPublishedAt;
  return isAheadOfSales ? getEarlierTime(generatedAt, lastPublishedAt) : generatedAt;
}

export function getRunningTotals(
  sales: readonly Pick<Sale, 'createdAt' | 'total' | 'paymentStatus'>[],
): RunningTotals {
  let total = new Big(0);
  return [...sales]
    .sort((left, right) => compareStrings(left.createdAt, right.createdAt))
    .map((sale) => {
      total = total.plus(getNetTotal(sale));
      return { time: sale.createdAt, total };
    });
}

function getTotalAt(runningTotals: RunningTotals, endTime: Instant): Decimal {
  return runningTotals.findLast(({ time }) => time <= endTime)?.total.toFixed() ?? '0';
}

/**
 * Returns the 25 full wall-clock hours from the start of `date` to its end, so that an index is the
 * same time of day on every date. An hour that daylight saving skips equals the next one.
 */
function listHours(date: IsoDate, calendar: BusinessCalendar): Instant[] {
  return Array.from({ length: HOURS_PER_DAY + 1 }, (_, index) =>
    getHourStart(date, index, calendar),
  );
}

/** Returns the index of the first of `hours` whose total includes a sale at `time`. */
function getHourIndex(hours: readonly Instant[], time: Instant): number {
  const index = hours.findIndex((hour) => hour >= time);
  return index === -1 ? HOURS_PER_DAY : index;
}

/** Returns the hour indexes of the first and the last sale, or none for a day without sales. */
function getSalesSpan(runningTotals: RunningTotals, hours: readonly Instant[]): number[] {
  return [runningTotals[0], runningTotals.at(-1)].flatMap((entry) =>
    entry ? getHourIndex(hours, entry.time) : [],
  );
}

/** Returns the same wall-clock time one week before `time`, and at most `hourEnd`. */
function getBaselineTime(time: Instant, timeZone: string, hourEnd: Instant | undefined): Instant {
  const baselineTime = moment
    .tz(new Date(time), timeZone)
    .subtract(DAYS_PER_WEEK, 'days')
    .toISOString();
  // moment moves a time in a daylight-saving gap forward, past the end of its hour.
  return getEarlierTime(baselineTime, hourEnd ?? baselineTime);
}

/** Compares a day with its baseline day by wall-clock time. Returns null when neither has sales. */
export function getPace(
  day: RunningTotals,
  baselineDay: RunningTotals,
  params: PaceParams,
): Pace | null {
  const { date, timeZone } = params;
  const timeLimit = new Date(Date.parse(params.cutoffTime) + CUTOFF_TOLERANCE_MS).toISOString();
  const includedTotals = day.filter(({ time }) => time < timeLimit);
  const cutoffTime = getLaterTime(
    params.cutoffTime,
    includedTotals.at(-1)?.time ?? params.cutoffTime,
  );
  const hours = listHours(date, params);
  const baselineHours = listHours(getBaselineDate(date), params);
  const span = [
    ...getSalesSpan(includedTotals, hours),
    ...getSalesSpan(baselineDay, baselineHours),
  ];
  if (span.length === 0) return null;

  const cutoffIndex = getHourIndex(hours, cutoffTime);
  const startIndex = Math.max(0, Math.min(...span) - 1);
  const endIndex = Math.max(...span, cutoffIndex);
  const sliceHours = (dayHours: Instant[], lastIndex: number) =>
    dayHours.slice(startIndex, Math.max(startIndex, lastIndex) + 1);

  const baselineCutoffTime = getBaselineTime(cutoffTime, timeZone, baselineHours[cutoffIndex]);
  const baseline = {
    totals: sliceHours(baselineHours, endIndex).map((hour) => getTotalAt(baselineDay, hour)),
    changePercent: getChangePercent(
      getTotalAt(includedTotals, cutoffTime),
      getTotalAt(baselineDay, baselineCutoffTime),
    ),
  };

  return {
    ...params,
    cutoffTime,
    cachedSaleCount: day.length,
    hours: sliceHours(hours, endIndex),
    totals: sliceHours(hours, cutoffIndex).map((hour) => getTotalAt(includedTotals, hour)),
    baseline: baselineDay.length > 0 ? baseline : null,
  };
}

/**
 * Returns true when `snapshot` counts sales that `pace` lacks. During a sync, `pace` ends before the
 * snapshot, whose `salesCount` then includes later sales, so only a day without any is rejected.
 */
export function hasMissingSales(
  { cutoffTime, cachedSaleCount }: Pace,
  { generatedAt, salesCount }: DashboardSnapshot,
): boolean {
  return cachedSaleCount < salesCount && (cutoffTime >= generatedAt || cachedSaleCount === 0);
}
