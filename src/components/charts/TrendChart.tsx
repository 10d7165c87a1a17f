import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { getYDomain, type ChartSeries } from './chartData';
import { ChartFrame, type ChartProps } from './ChartFrame';

const LINE_STYLES = {
  line: { strokeWidth: 2.5 },
  area: { strokeWidth: 2.5, area: true, areaFill: { fromOpacity: 0.16, toOpacity: 0.1 } },
  dashed: { strokeWidth: 1.5, strokeDasharray: [3, 5] },
};

export interface TrendSeries extends ChartSeries {
  /** Use "dashed" for a comparison series. */
  variant?: keyof typeof LINE_STYLES;
}

/** A dot marks the end of a solid series, and any point that has no line segment. */
function hasDot({ values, variant }: TrendSeries, index: number): boolean {
  const isIsolated = !values[index - 1] && !values[index + 1];
  const isLast = values.slice(index + 1).every((value) => value === null);
  return isIsolated || (isLast && variant !== 'dashed');
}

/** A line chart of amounts over time. */
export function TrendChart(props: ChartProps & { series: readonly TrendSeries[] }) {
  const { colors } = useTheme();
  const { labels, series } = props;
  const rows = labels.map((_label, index): Record<string, string | number | null> => ({
    ...Object.fromEntries(
      series.map(({ label, values }) => [label, values[index] ? Number(values[index]) : null]),
    ),
    // Labels can repeat, and the library merges points with equal x values.
    x: String(index),
  }));
  const lines = series.map(({ label, tone, variant = 'line' }) => ({
    yKey: label,
    color: colors[tone],
    ...LINE_STYLES[variant],
  }));
  const dotOutline = { stroke: colors.surface, strokeWidth: 2 };

  return (
    <ChartFrame
      {...props}
      scale="point"
      renderCanvas={(canvasProps, selectedIndex) => (
        <LineChart
          {...canvasProps}
          data={rows}
          xKey="x"
          series={lines}
          yDomain={getYDomain(series.flatMap(({ values }) => values.map(Number)))}
          selectedIndex={selectedIndex}
          crosshair
          activeDot={{ radius: 5, fill: 'series', ...dotOutline }}
          renderDot={({ seriesKey, dataIndex, x, y, color }) =>
            series.some((item) => item.label === seriesKey && hasDot(item, dataIndex)) && (
              <Circle cx={x} cy={y} r={4.5} fill={color} {...dotOutline} />
            )
          }
        />
      )}
    />
  );
}
