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
 * Infers the days that a report covers, because it has no date field. The period ends on
 * `desktopDate`, unless the ascending `pointDates` reach outside that period.
 */
function inferDateRange(period: ReportPeriod, pointDates: IsoDate[], desktopDate: IsoDate) {
  const lastDate = pointDates.at(-1) ?? desktopDate;
  // Without this limit, a null date such as 1970-01-01 would add thousands of zero days.
  const minDate = addDays(lastDate, -RETENTION_DAY_COUNT);
  const firstDate = pointDates.find((date) => date >= minDate) ?? desktopDate;

  const isWithinPeriod =
    firstDate >= getPeriodStart(period, desktopDate) && lastDate <= desktopDate;
  const endDate = isWithinPeriod ? desktopDate : lastDate;
  const periodStart = getPeriodStart(period, endDate);
  return { startDate: firstDate < periodStart ? firstDate : periodStart, endDate };
}

function listDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  const dayCount = moment.utc(endDate).diff(moment.utc(startDate), 'days') + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns the days that `report` covers, with one point for each day or hour. */
export function getReportTimeline(
  report: Pick<ReportSummary, 'period' | 'series' | 'updatedAt'>,
  calendar: BusinessCalendar,
  snapshotDate?: IsoDate,
): ReportTimeline {
  const receivedDate = getBusinessDate(report.updatedAt, calendar);
  const desktopDate = snapshotDate && snapshotDate < receivedDate ? snapshotDate : receivedDate;
  const getPointDate = (point: ReportPoint) =>
    hasTime(point) ? getBusinessDate(point.date, calendar) : point.date;

  // A point after the day of publication is padding or misdated.
  const series = report.series.filter((point) => getPointDate(point) <= receivedDate);
  const dailyPoints = series.map((point) => ({ ...point, date: getPointDate(point) }));
  const pointDates = dailyPoints.map(({ date }) => date).sort();
  const range = inferDateRange(report.period, pointDates, desktopDate);
  if (series.length === 0) return { ...range, isHourly: false, points: [] };

  const isSingleDay = pointDates[0] === pointDates.at(-1);
  const isHourly = report.period === 'today' && isSingleDay && series.every(hasTime);
  const points = isHourly
    ? getHourlyPoints(series, calendar.timeZone)
    : sumByDate(listDates(range.startDate, range.endDate), dailyPoints);
  return { ...range, isHourly, points };
}
