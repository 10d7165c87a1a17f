import moment from 'moment-timezone';

import { addDays, getBusinessDate } from '@contract/businessDate';

import { getDayStartTime, HOUR_MS } from '../books/days';
import { HISTORY_DAY_COUNT, type DemoBranch } from '../demoBranches';
import { getCyclicItem, type Random } from '../random';

/** Relative traffic by local hour. The stores never close, and peak at lunch and after work. */
const HOUR_WEIGHTS = [
  6, 3, 2, 2, 2, 5, 15, 40, 65, 60, 65, 90, 125, 110, 75, 70, 90, 120, 110, 75, 45, 28, 16, 10,
];
/** Relative traffic from Sunday to Saturday. */
const WEEKDAY_WEIGHTS = [1, 0.78, 0.85, 0.9, 0.98, 1.18, 1.32];
const GROWTH_OVER_HISTORY = 0.15;
const LATEST_SALE_AGE_MS = 120_000;

/** Returns the ascending times of all `size.saleCount` sales in the history that ends at `now`. */
export function createSaleTimes(branch: DemoBranch, now: number, random: Random): number[] {
  const today = getBusinessDate(now, branch);
  const firstTime = getDayStartTime(addDays(today, 1 - HISTORY_DAY_COUNT), branch);
  const intervals = [];
  let totalWeight = 0;
  for (let startTime = firstTime; startTime < now; startTime += HOUR_MS) {
    const localTime = moment.tz(startTime, branch.timeZone);
    const durationMs = Math.min(HOUR_MS, now - startTime);
    totalWeight +=
      durationMs *
      getCyclicItem(HOUR_WEIGHTS, localTime.hour()) *
      getCyclicItem(WEEKDAY_WEIGHTS, localTime.day()) *
      (1 + (GROWTH_OVER_HISTORY * (startTime - firstTime)) / (now - firstTime)) *
      random.getFloat(0.6, 1.4);
    intervals.push({ startTime, durationMs, cumulativeWeight: totalWeight });
  }

  // One sale is fixed just before `now`, so that today has a sale at any hour.
  const times = [Math.max(getDayStartTime(today, branch), now - LATEST_SALE_AGE_MS)];
  for (const { startTime, durationMs, cumulativeWeight } of intervals) {
    const cumulativeCount = Math.round((branch.size.saleCount * cumulativeWeight) / totalWeight);
    while (times.length < cumulativeCount) {
      times.push(startTime + random.getInteger(0, durationMs - 1));
    }
  }
  return times.sort((left, right) => left - right);
}
