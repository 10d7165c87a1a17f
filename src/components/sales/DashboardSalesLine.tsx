import { formatCount, isDisplayedAsEqual } from '@/domain/numberFormat';
import { selectsWholeDay } from '@/domain/saleFilter';
import { snapshotQuery } from '@/queries/dashboard';
import type { SaleDay } from '@/queries/saleDays';
import type { SaleListData } from '@/queries/saleList';
import { useCacheQuery } from '@/stores/useCacheQuery';
import type { DashboardSnapshot } from '@contract/documents';

import { Amount } from '../Amount';
import { Card } from '../Card';
import { useValueAfterSync } from '../dashboard/useValueAfterSync';
import { useMoneyFormat } from '../FormatProvider';
import { SplitRow } from '../SplitRow';
import { Typography } from '../Typography';
import { useIsCompact } from '../useIsCompact';

/** Repeats the figures of the Dashboard cards that open this list, when the list's own differ. */
export function DashboardSalesLine({ data: { filter, days } }: { data: SaleListData }) {
  const result = useCacheQuery(snapshotQuery, undefined);
  const snapshot = result.status === 'ready' ? result.data : null;
  if (!snapshot || !selectsWholeDay(filter, snapshot.date)) return null;
  return <SnapshotFigures snapshot={snapshot} day={days[0]} />;
}

function SnapshotFigures({ snapshot, day }: { snapshot: DashboardSnapshot; day?: SaleDay }) {
  const { salesCount, salesTotal } = snapshot;
  const format = useMoneyFormat();
  const isCompact = useIsCompact();
  const isDifferent = useValueAfterSync(
    salesCount !== (day?.sales.length ?? 0) ||
      !isDisplayedAsEqual(salesTotal, day?.total ?? '0', format),
  );
  if (!isDifferent) return null;
  return (
    <Card accessible>
      <SplitRow>
        <Typography variant="callout" tone="textMuted">
          On the Dashboard
        </Typography>
        <Typography variant="callout" weight="semibold">
          {formatCount(salesCount, 'sale', format.locale)} ·{' '}
          <Amount variant="callout" weight="semibold" value={salesTotal} />
        </Typography>
      </SplitRow>
      {!isCompact && (
        <Typography variant="label" tone="textMuted">
          The list adds up the synced sales, after refunds.
        </Typography>
      )}
    </Card>
  );
}
