import { isDisplayedAsEqual } from '@/domain/numberFormat';
import type { DashboardSnapshot, ReportSummary } from '@contract/documents';

import { Amount } from '../Amount';
import { useValueAfterSync } from '../dashboard/useValueAfterSync';
import { useMoneyFormat } from '../FormatProvider';
import { KeyValueRow } from '../KeyValueRow';
import { ListCard } from '../ListCard';

interface DashboardFiguresProps {
  snapshot: DashboardSnapshot;
  report: ReportSummary | null;
}

/** Repeats the figures of the Dashboard cards that open today's report, when it lacks them. */
export function DashboardFigures({ snapshot: { revenue, profit }, report }: DashboardFiguresProps) {
  const format = useMoneyFormat();
  const isDifferent = useValueAfterSync(
    !report ||
      !isDisplayedAsEqual(revenue, report.revenue, format) ||
      !isDisplayedAsEqual(profit, report.profit, format),
  );
  if (!isDifferent) return null;
  return (
    <ListCard>
      <KeyValueRow label="Revenue on the Dashboard" value={<Amount value={revenue} />} />
      <KeyValueRow label="Profit on the Dashboard" value={<Amount value={profit} />} />
    </ListCard>
  );
}
