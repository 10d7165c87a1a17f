import { StyleSheet, View } from 'react-native';

import { CASH_FLOW_DAY_COUNT, type CashFlow } from '@/domain/cashFlow';
import { formatDate, formatDateRange, formatShortDate } from '@/domain/dateFormat';
import { cashFlowQuery } from '@/queries/accounts';
import { useBranch, useBusinessToday } from '@/stores/branchHooks';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { SPACING } from '@/theme/layout';

import { Amount } from '../Amount';
import { ChartCard } from '../charts/ChartCard';
import { FlowChart } from '../charts/FlowChart';
import { Divider } from '../Divider';
import { Skeleton } from '../Skeleton';
import { SplitRow } from '../SplitRow';
import { QueryFallback } from '../sync/QueryFallback';
import { Typography } from '../Typography';

const CARD_HEIGHT = 272;
const INFLOW_LEGEND = { label: 'In', tone: 'positive' } as const;
const OUTFLOW_LEGEND = { label: 'Out', tone: 'accent' } as const;
const TOTALS = [
  { field: 'inflow', label: 'Money in' },
  { field: 'outflow', label: 'Money out' },
  { field: 'net', label: 'Net' },
] as const;

export function CashFlowCard() {
  const result = useCacheQuery(cashFlowQuery, { timeZone: useBranch().profile.timeZone });
  if (result.status === 'loading' || result.status === 'error')
    return <QueryFallback result={result} skeleton={<Skeleton height={CARD_HEIGHT} />} />;

  const isComplete = result.status === 'ready' && result.isComplete;
  if (isComplete && result.data) return <CashFlowChart cashFlow={result.data} />;
  return (
    <ChartCard title="Cash flow">
      <Typography tone="textMuted">
        {isComplete
          ? 'Money in and out appears here once the desktop sends it.'
          : 'The chart appears once the sync has finished.'}
      </Typography>
    </ChartCard>
  );
}

function CashFlowChart({ cashFlow }: { cashFlow: CashFlow }) {
  const { days, startDate, endDate } = cashFlow;
  const endsToday = endDate === useBusinessToday();
  const period = endsToday ? `${CASH_FLOW_DAY_COUNT} days` : formatDateRange(startDate, endDate);
  return (
    <ChartCard title={`Cash flow, ${period}`} legend={[INFLOW_LEGEND, OUTFLOW_LEGEND]}>
      <FlowChart
        title="Money in and out by day"
        labels={days.map(({ date }) => formatShortDate(date))}
        detailLabels={days.map(({ date }) => formatDate(date))}
        inflow={{ ...INFLOW_LEGEND, values: days.map(({ inflow }) => inflow) }}
        outflow={{ ...OUTFLOW_LEGEND, values: days.map(({ outflow }) => outflow) }}
      />
      <View style={styles.footer}>
        <Divider />
        <SplitRow style={styles.totals}>
          {TOTALS.map(({ field, label }) => (
            <View key={field} accessible>
              <Typography variant="label" tone="textMuted">
                {label}
              </Typography>
              <Amount variant="body" weight="semibold" value={cashFlow[field]} />
            </View>
          ))}
        </SplitRow>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10, marginTop: SPACING.xs },
  totals: { rowGap: SPACING.sm },
});
