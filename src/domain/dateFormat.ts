import moment from 'moment-timezone';

import { addDays } from '@contract/businessDate';
import type { Instant, IsoDate } from '@contract/fields';

import { RETENTION_DAY_COUNT } from './retention';

/** Formats the wall-clock time in `timeZone`: "15:31". */
export function formatTime(time: Instant, timeZone: string): string {
  return moment.tz(new Date(time), timeZone).format('HH:mm');
}

/** Formats `date` with a moment `pattern`, independently of the phone's time zone. */
export function formatDate(date: IsoDate, pattern = 'ddd D MMM'): string {
  return moment.utc(new Date(date)).format(pattern);
}

/** Formats `date` without its weekday: "8 Jan". */
export function formatShortDate(date: IsoDate): string {
  return formatDate(date, 'D MMM');
}

/** Formats an inclusive range: "2 Jan – 8 Jan", or "Fri 8 Jan" for a single day. */
export function formatDateRange(startDate: IsoDate, endDate: IsoDate): string {
  if (startDate === endDate) return formatDate(startDate);
  return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}

/** Adds the year to a `date` outside the cached window, which ends on `today`. */
export function formatRecordDate(date: IsoDate, today: IsoDate, pattern?: string): string {
  const text = formatDate(date, pattern);
  const isInWindow = date <= today && date >= addDays(today, -RETENTION_DAY_COUNT);
  return isInWindow ? text : `${text} ${date.slice(0, 4)}`;
}

/** Formats `date` as "Today", "Yesterday" or "Fri 8 Jan". `today` is the store's current day. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return 'Today';
  return date === addDays(today, -1) ? 'Yesterday' : formatRecordDate(date, today);
}

/** Formats `date` for use within a sentence: "today", "yesterday" or "on Fri 8 Jan". */
export function formatDatePhrase(date: IsoDate, today: IsoDate): string {
  const text = formatRelativeDate(date, today);
  return [today, addDays(today, -1)].includes(date) ? text.toLowerCase() : `on ${text}`;
}
