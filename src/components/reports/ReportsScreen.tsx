import { reportQuery } from '@/queries/report';
import { useBranch } from '@/stores/branchHooks';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { REPORT_PERIODS, type ReportPeriod } from '@contract/records';

import { UnpublishedState } from '../sync/UnpublishedState';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { QueryFallback } from '../sync/QueryFallback';
import { SyncedScrollContent } from '../sync/SyncedScrollContent';
import { useIsCompact } from '../useIsCompact';
import { DashboardFigures } from './DashboardFigures';
import { ReportContent } from './ReportContent';
import { ReportSkeleton } from './ReportSkeleton';

const PERIOD_LABELS = { today: 'Today', d7: '7 days', d30: '30 days', month: 'This month' };
const COMPACT_PERIOD_LABELS = { ...PERIOD_LABELS, month: 'Month' };

interface ReportsScreenProps {
  period: ReportPeriod;
  onPeriodChange: (period: ReportPeriod) => void;
}

export function ReportsScreen({ period, onPeriodChange }: ReportsScreenProps) {
  const { timeZone, dayStartHour } = useBranch().profile;
  const labels = useIsCompact() ? COMPACT_PERIOD_LABELS : PERIOD_LABELS;
  const result = useCacheQuery(reportQuery, { period, timeZone, dayStartHour });
  return (
    <Screen edges={[]}>
      <SyncedScrollContent collections={['reports']}>
        <SegmentedControl
          label="Period"
          options={REPORT_PERIODS.map((value) => ({ value, label: labels[value] }))}
          value={period}
          onChange={onPeriodChange}
        />
        {result.status === 'ready' && result.data.period === 'today' && result.data.snapshot && (
          <DashboardFigures snapshot={result.data.snapshot} report={result.data.report} />
        )}
        {result.status !== 'ready' ? (
          <QueryFallback result={result} skeleton={<ReportSkeleton />} />
        ) : result.data.report ? (
          <ReportContent report={result.data.report} />
        ) : (
          <UnpublishedState
            title={`No report for ${PERIOD_LABELS[result.data.period].toLowerCase()}`}
            subject="this report"
          />
        )}
      </SyncedScrollContent>
    </Screen>
  );
}
