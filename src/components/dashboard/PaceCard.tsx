import { StyleSheet, View } from 'react-native';

import { formatDate, formatShortDate, formatTime } from '@/domain/dateFormat';
import { getBaselineDate, type Pace } from '@/domain/pace';
import { SPACING } from '@/theme/layout';

import { Button } from '../Button';
import { ChartCard } from '../charts/ChartCard';
import { CHART_LAYOUT_HEIGHT } from '../charts/ChartFrame';
import { TrendChart, type TrendSeries } from '../charts/TrendChart';
import { Icon } from '../Icon';
import { Skeleton } from '../Skeleton';
import { Typography } from '../Typography';
import type { PaceState, PaceViewProps } from './usePace';

const TITLE = 'Through the day';

const FALLBACK_MESSAGES = {
  incomplete: 'The chart appears when the sales have loaded.',
  empty: 'The chart starts when the desktop sends the day’s first sale.',
  error: 'Could not open the saved sales.',
};

export function PaceCard({ state, snapshot: { date }, isToday }: PaceViewProps) {
  if (state.status !== 'ready') {
    return (
      <ChartCard title={TITLE}>
        <ChartFallback state={state} />
      </ChartCard>
    );
  }

  const { hours, totals, baseline, timeZone } = state.pace;
  const dayLabel = isToday ? 'Today' : formatShortDate(date);
  const series: TrendSeries[] = [
    { label: dayLabel, tone: 'accent', variant: 'area', values: totals },
  ];
  if (baseline) {
    const baselineDate = getBaselineDate(date);
    const label = isToday ? formatDate(baselineDate, '[Last] ddd') : formatShortDate(baselineDate);
    series.push({ label, tone: 'textMuted', variant: 'dashed', values: baseline.totals });
  }

  return (
    <ChartCard title={TITLE} legend={series}>
      <TrendChart
        title="Sales through the day"
        labels={hours.map((hour) => formatTime(hour, timeZone))}
        detailLabels={listDetailLabels(state.pace, dayLabel)}
        series={series}
      />
    </ChartCard>
  );
}

/** The day's last point is plotted at a full hour, so its label states where the data ends. */
function listDetailLabels({ hours, totals, cutoffTime, timeZone }: Pace, dayLabel: string) {
  return hours.map((hour, index) => {
    const label = `By ${formatTime(hour, timeZone)}`;
    const isPartial = index === totals.length - 1 && cutoffTime < hour;
    return isPartial ? `${label} · ${dayLabel} until ${formatTime(cutoffTime, timeZone)}` : label;
  });
}

/** Has the height of the chart, so that the cards below stay still when the chart replaces it. */
function ChartFallback({ state }: { state: Exclude<PaceState, { status: 'ready' }> }) {
  if (state.status === 'loading') return <Skeleton height={CHART_LAYOUT_HEIGHT} />;
  return (
    <View style={styles.fallback}>
      <Icon name="analytics-outline" size={28} />
      <Typography tone="textMuted" align="center">
        {FALLBACK_MESSAGES[state.status]}
      </Typography>
      {state.status === 'error' && (
        <Button variant="link" label="Try again" onPress={state.retryQuery} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: {
    minHeight: CHART_LAYOUT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
});
