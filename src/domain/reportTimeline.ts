import moment from 'moment-timezone';

import { addDays, getBusinessDate, type BusinessCalendar } from '@contract/businessDate';
import { isZero, sumDecimals } from '@contract/decimal';
import type { ReportSummary } from '@contract/documents';
import type { IsoDate } from '@contract/fields';
import type { ReportPeriod } from '@contract/records';

import { RETENTION_DAY_COUNT } from './retention';

const HOUR_MS = 3_600_000;
const PERIOD_DAY_COUNTS = { today: 1, d7: 7, d30: 30 };

type ReportPoint = ReportSummary['series'][number];

export interface ReportTimeline {
  startDate: IsoDate;
  endDate: IsoDate;
  /** True when each point's `date` is the instant at which an hour starts. */
  isHourly: boolean;
  /** Oldest first and without gaps. Empty when the report has no series. */
  points: ReportPoint[];
}

const hasTime = ({ date }: ReportPoint) => date.includes('T');

function getPeriodStart(period: ReportPeriod, endDate: IsoDate): IsoDate {
  if (period === 'month') return `${endDate.slice(0, 7)}-01`;
  return addDays(endDate, 1 - PERIOD_DAY_COUNTS[period]);
}

/** Returns one point for each of `dates`: the sum of the `points` with that date. */
function sumByDate(dates: string[], points: ReportPoint[]): ReportPoint[] {
  return dates.map((date) => {
    const matches = points.filter((point) => point.date === date);
    return {
      date,
      revenue: sumDecimals(matches.map(({ revenue }) => revenue)),
      profit: sumDecimals(matches.map(({ profit }) => profit)),
    };
  });
}

/** Groups one day's `points` by the store's hours, starting at most one hour before the first sale. */
function getHourlyPoints(points: ReportPoint[], timeZone: string): ReportPoint[] {
  const times = points.map(({ date }) => Date.parse(date));
  const startTime = moment
    .tz(Math.min(...times), timeZone)
    .startOf('hour')
    .valueOf();
  const getIndex = (time: number) => Math.floor((time - startTime) / HOUR_MS);
  const getHour = (index: number) => new Date(startTime + index * HOUR_MS).toISOString();
  const hourlyPoints = sumByDate(
    Array.from({ length: getIndex(Math.max(...times)) + 1 }, (_, index) => getHour(index)),
    points.map((point) => ({ ...point, date: getHour(getIndex(Date.parse(point.date))) })),
  );
  const firstSaleIndex = hourlyPoints.findIndex(
    ({ revenue, profit }) => !isZero(revenue) || !isZero(profit),
  );
  return hourlyPoints.slice(Math.max(0, firstSaleIndex - 1));
}

/**
 * Infers the days that `report` covers, because it has no date field. It ends on the desktop's day
 * at publication, unless its series reaches outside the period that ends on that day. Points after
 * the day of publication are padding or misdated, and are dropped.
 */
export function getReportTimeline(
  {
    period,
    series: publishedSeries,
    updatedAt,
  }: Pick<ReportSummary, 'period' | 'series' | 'updatedAt'>,
  calendar: BusinessCalendar,
  snapshotDate?: IsoDate,
): ReportTimeline {
  const receivedDate = getBusinessDate(updatedAt, calendar);
  const desktopDate = snapshotDate && snapshotDate < receivedDate ? snapshotDate : receivedDate;
  const getPointDate = (point: ReportPoint) =>
    hasTime(point) ? getBusinessDate(point.date, calendar) : point.date;
  const series = publishedSeries.filter((point) => getPointDate(point) <= receivedDate);
  const dailyPoints = series.map((point) => ({ ...point, date: getPointDate(point) }));
  const pointDates = dailyPoints.map(({ date }) => date).sort();
  const lastDate = pointDates.at(-1) ?? desktopDate;
  // Without this limit, a null date such as 1970-01-01 would add thousands of zero days.
  const minDate = addDays(lastDate, -RETENTION_DAY_COUNT);
  const firstDate = pointDates.find((date) => date >= minDate) ?? desktopDate;

  const isWithinPeriod =
    firstDate >= getPeriodStart(period, desktopDate) && lastDate <= desktopDate;
  const endDate = isWithinPeriod ? desktopDate : lastDate;
  const periodStart = getPeriodStart(period, endDate);
  const startDate = firstDate < periodStart ? firstDate : periodStart;

  if (series.length === 0) return { startDate, endDate, isHourly: false, points: [] };
  if (period === 'today' && pointDates[0] === lastDate && series.every(hasTime)) {
    return {
      startDate,
      endDate,
      isHourly: true,
      points: getHourlyPoints(series, calendar.timeZone),
    };
  }
  const dayCount = moment.utc(endDate).diff(moment.utc(startDate), 'days') + 1;
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
  return { startDate, endDate, isHourly: false, points: sumByDate(dates, dailyPoints) };
}
