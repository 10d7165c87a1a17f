import { router } from 'expo-router';

import { formatDate } from '@/domain/dateFormat';
import { formatCount, formatPercent, formatQuantity } from '@/domain/numberFormat';
import { getAverageSale, getProfitMargin } from '@/domain/reportRatios';
import { debtorCountQuery } from '@/queries/dashboard';
import { useCacheQuery } from '@/stores/useCacheQuery';
import type { DashboardSnapshot } from '@contract/documents';

import { Amount } from '../Amount';
import { useMoneyFormat } from '../FormatProvider';
import { StatCard } from '../StatCard';
import { StatGrid } from '../StatGrid';
import { Typography } from '../Typography';

interface FigureCardsProps {
  snapshot: DashboardSnapshot;
  isToday: boolean;
  onOpenSales: () => void;
}

const openReport = () => router.navigate('/reports?period=today');

export function FigureCards({ snapshot, isToday, onOpenSales }: FigureCardsProps) {
  const { locale } = useMoneyFormat();
  const debtorCount = useCacheQuery(debtorCountQuery, undefined);
  const dayLabel = isToday ? 'Today' : formatDate(snapshot.date);
  const averageSale = getAverageSale(snapshot.salesTotal, snapshot.salesCount);
  const margin = getProfitMargin(snapshot);
  const averageCaption = averageSale && (
    <Typography variant="label" tone="textMuted">
      <Amount variant="label" tone="textMuted" value={averageSale} /> average
    </Typography>
  );
  const hasDebtors =
    debtorCount.status === 'ready' && debtorCount.isComplete && debtorCount.data > 0;

  return (
    <StatGrid
      amounts={[snapshot.revenue, snapshot.profit, snapshot.expenses, snapshot.customerDuesTotal]}
    >
      <StatCard
        icon="receipt-outline"
        label="Sales count"
        value={formatQuantity(snapshot.salesCount, locale)}
        caption={averageCaption ?? dayLabel}
        onPress={onOpenSales}
      />
      <StatCard
        icon="trending-up-outline"
        label="Revenue"
        amount={snapshot.revenue}
        caption={dayLabel}
        onPress={openReport}
      />
      <StatCard
        icon="pie-chart-outline"
        label="Profit"
        amount={snapshot.profit}
        caption={margin ? `${formatPercent(margin, locale)} margin` : dayLabel}
        onPress={openReport}
      />
      <StatCard
        icon="card-outline"
        label="Expenses"
        amount={snapshot.expenses}
        caption={dayLabel}
        onPress={() => router.navigate('/accounts?view=balances')}
      />
      <StatCard
        icon="people-outline"
        label="Customer dues"
        amount={snapshot.customerDuesTotal}
        caption={hasDebtors ? formatCount(debtorCount.data, 'customer', locale) : 'Owed to you'}
        onPress={() => router.navigate('/accounts?view=customers')}
      />
      <StatCard
        icon="clipboard-outline"
        label="Purchase orders"
        value={formatQuantity(snapshot.pendingPoCount, locale)}
        caption="Pending"
        onPress={() => router.navigate('/accounts?view=suppliers')}
      />
    </StatGrid>
  );
}
