import { findRecord } from '@/cache/reading';
import { getReportTimeline, type ReportTimeline } from '@/domain/reportTimeline';
import type { BusinessCalendar } from '@contract/businessDate';
import { compareDecimals } from '@contract/decimal';
import type { DashboardSnapshot, ReportSummary } from '@contract/documents';
import type { ReportPeriod } from '@contract/records';

import type { CacheQuery } from './cacheQuery';
import { readSnapshot } from './dashboard';

export type Report = ReportSummary & { timeline: ReportTimeline };

/** `report` is null when the desktop has not published `period`. */
export const reportQuery: CacheQuery<
  BusinessCalendar & { period: ReportPeriod },
  { period: ReportPeriod; report: Report | null; snapshot: DashboardSnapshot | null }
> = {
  collections: ['reports', 'snapshot'],
  async load(cache, { period, ...calendar }) {
    const [summary, snapshot] = await Promise.all([
      findRecord(cache, 'reports', period),
      readSnapshot(cache),
    ]);
    const report = summary && {
      ...summary,
      topProducts: [...summary.topProducts].sort((left, right) =>
        compareDecimals(right.qty, left.qty),
      ),
      timeline: getReportTimeline(summary, calendar, snapshot?.date),
    };
    return { period, report, snapshot };
  },
};
