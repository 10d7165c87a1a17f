import { addDays, getBusinessDate, type BusinessCalendar } from '@contract/businessDate';
import type { Instant, IsoDate } from '@contract/fields';

export const RETENTION_DAY_COUNT = 90;

/** Returns the oldest day that the cache keeps. It ignores the phone's clock, which can be wrong. */
export function getCutoffDate(lastPublishedAt: Instant, calendar: BusinessCalendar): IsoDate {
  return addDays(getBusinessDate(lastPublishedAt, calendar), -RETENTION_DAY_COUNT);
}
