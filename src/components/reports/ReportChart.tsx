import { formatDate, formatShortDate, formatTime } from '@/domain/dateFormat';
import { formatCount } from '@/domain/numberFormat';
import type { ReportTimeline } from '@/domain/reportTimeline';
import { useBranch } from '@/stores/branchHooks';

import { ChartCard } from '../charts/ChartCard';
import { TrendChart, type TrendSeries } from '../charts/TrendChart';
import { useMoneyFormat } from '../FormatProvider';
import { Typography } from '../Typography';

/** Beyond this number of points, weekday names would repeat. */
const MAX_WEEKDAY_LABEL_COUNT = 7;

function getPointLabels({ points, isHourly }: ReportTimeline, timeZone: string) {
  if (isHourly) {
    const labels = points.map(({ date }) => formatTime(date, timeZone));
    return { labels, detailLabels: labels.map((label) => `Hour from ${label}`) };
  }
  const usesWeekdays = points.length <= MAX_WEEKDAY_LABEL_COUNT;
  return {
    labels: points.map(({ date }) =>
      usesWeekdays ? formatDate(date, 'ddd') : formatShortDate(date),
    ),
    detailLabels: points.map(({ date }) => formatDate(date)),
  };
}

interface ReportChartProps {
  timeline: ReportTimeline;
  salesCount: number;
}

export function ReportChart({ timeline, salesCount }: ReportChartProps) {
  const { timeZone } = useBranch().profile;
  const title = formatCount(salesCount, 'sale', useMoneyFormat().locale);
  const { points, isHourly } = timeline;
  if (points.length === 0) {
    return (
      <ChartCard title={title}>
        <Typography tone="textMuted">The desktop sent no chart for this period.</Typography>
      </ChartCard>
    );
  }

  const series: TrendSeries[] = [
    {
      label: 'Revenue',
      tone: 'accent',
      variant: 'area',
      values: points.map(({ revenue }) => revenue),
    },
    { label: 'Profit', tone: 'positive', values: points.map(({ profit }) => profit) },
  ];
  return (
    <ChartCard title={title} legend={series}>
      <TrendChart
        title={`Revenue and profit by ${isHourly ? 'hour' : 'day'}`}
        series={series}
        {...getPointLabels(timeline, timeZone)}
      />
    </ChartCard>
  );
}
