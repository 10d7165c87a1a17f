import moment from 'moment-timezone';

import type { BranchProfile } from './branch';
import type { Instant, IsoDate } from './fields';

export type BusinessCalendar = Pick<BranchProfile, 'timeZone' | 'dayStartHour'>;

const DATE_FORMAT = 'YYYY-MM-DD';
const MINUTE_MS = 60_000;

/** Returns the store's day that contains `time`. Hours before `dayStartHour` count as the day before. */
export function getBusinessDate(time: Instant | number, calendar: BusinessCalendar): IsoDate {
  const localTime = moment.tz(new Date(time), calendar.timeZone);
  const date = localTime.format(DATE_FORMAT);
  return localTime.hour() < calendar.dayStartHour ? addDays(date, -1) : date;
}

/** Returns the date on the store's wall clock, which is the one to show beside a time of day. */
export function getCalendarDate(time: Instant | number, timeZone: string): IsoDate {
  return getBusinessDate(time, { timeZone, dayStartHour: 0 });
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return moment.utc(new Date(date)).add(dayCount, 'days').format(DATE_FORMAT);
}

/** For callers that run in loops and apply the offset directly, because creating a moment is slow. */
function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`timeZone "${timeZone}" is unknown`);
  return zone;
}

/** Returns the wall-clock time in `timeZone`: "2027-01-08 15:31:00". */
export function formatLocalTime(time: Instant, timeZone: string): string {
  const timeMs = Date.parse(time);
  const wallClock = new Date(timeMs - getZone(timeZone).utcOffset(timeMs) * MINUTE_MS);
  return wallClock.toISOString().slice(0, 19).replace('T', ' ');
}

/** Returns the start of the wall-clock hour `hourIndex` of the store's day `date`, counted from 0. */
export function getHourStart(
  date: IsoDate,
  hourIndex: number,
  calendar: BusinessCalendar,
): Instant {
  const wallClockMs = new Date(date).setUTCHours(calendar.dayStartHour + hourIndex);
  const offsetMs = getZone(calendar.timeZone).parse(wallClockMs) * MINUTE_MS;
  return new Date(wallClockMs + offsetMs).toISOString();
}
