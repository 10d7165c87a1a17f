import { deriveFromPartition } from '@/cache/reading';
import {
  getBaselineDate,
  getPace,
  getRunningTotals,
  type Pace,
  type PaceParams,
} from '@/domain/pace';
import { startTimeSlice } from '@/lib/timeSlice';

import type { CacheQuery } from './cacheQuery';

const readRunningTotals = deriveFromPartition('sales', getRunningTotals);

/** Reads two partitions: `date` and its baseline day. */
export const paceQuery: CacheQuery<PaceParams, Pace | null> = {
  collections: ['sales'],
  async load(cache, params) {
    const slice = startTimeSlice();
    const day = await readRunningTotals(cache, params.date);
    await slice.yieldIfElapsed();
    const baselineDay = await readRunningTotals(cache, getBaselineDate(params.date));
    return getPace(day, baselineDay, params);
  },
};
