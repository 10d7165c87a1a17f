import { addDays, getBusinessDate, type BusinessCalendar } from '@contract/businessDate';
import type { Instant, IsoDate } from '@contract/fields';

export const RETENTION_DAY_COUNT = 90;

/** Returns the oldest day that the cache keeps. The phone's clock can be wrong, so it has no say. */
export function getCutoffDate(lastPublishedAt: Instant, calendar: BusinessCalendar): IsoDate {
  return addDays(getBusinessDate(lastPublishedAt, calendar), -RETENTION_DAY_COUNT);
}
