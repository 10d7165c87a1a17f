import moment from 'moment-timezone';

import type { BranchProfile } from './branch';
import type { Instant, IsoDate } from './fields';

export type BusinessCalendar = Pick<BranchProfile, 'timeZone' | 'dayStartHour'>;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the store's day that contains `time`. Hours before `dayStartHour` count as the day before. */
export function getBusinessDate(time: Instant | number, calendar: BusinessCalendar): IsoDate {
  const localTime = moment.tz(new Date(time), calendar.timeZone);
  const date = localTime.format(DATE_FORMAT);
  return localTime.hour() < calendar.dayStartHour ? addDays(date, -1) : date;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return moment.utc(new Date(date)).add(dayCount, 'days').format(DATE_FORMAT);
}
