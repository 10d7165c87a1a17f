import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { getYDomain, type ChartSeries } from './chartData';
import { ChartFrame, type ChartProps } from './ChartFrame';

/** The distance of each bar from the zero line. */
const BASELINE_GAP = 1;
/** Moves the last label, which is centered on its bar, away from the card's edge. */
const LAST_LABEL_PADDING = '\u00a0'.repeat(4);

interface FlowChartProps extends ChartProps {
  inflow: ChartSeries;
  /** Positive amounts, which are drawn below the axis. */
  outflow: ChartSeries;
}

/** Labels only the first, the middle and the last bar. */
function getAxisLabel(labels: readonly string[], index: number): string {
  const label = labels[index] ?? '';
  if (index === labels.length - 1) return label + LAST_LABEL_PADDING;
  return index === 0 || index === Math.floor(labels.length / 2) ? label : '';
}

/** A bar chart of inflow against outflow. Stacking keeps thirty bars wide enough to read. */
export function FlowChart({ inflow, outflow, ...chartProps }: FlowChartProps) {
  const { colors } = useTheme();
  const rows = chartProps.labels.map((_label, index) => ({
    x: String(index),
    inflow: Number(inflow.values[index] ?? 0),
    outflow: -Number(outflow.values[index] ?? 0),
  }));
  const barEnds = rows.flatMap((row) => [row.inflow, row.outflow, row.inflow + row.outflow]);

  return (
    <ChartFrame
      {...chartProps}
      series={[inflow, outflow]}
      scale="band"
      renderCanvas={(canvasProps, selectedIndex) => (
        <BarChart
          {...canvasProps}
          data={rows}
          xKey="x"
          mode="stacked"
          labelStrategy="show"
          formatXLabel={(_value, index) => getAxisLabel(chartProps.labels, index)}
          series={[
            { yKey: 'inflow', color: colors[inflow.tone] },
            { yKey: 'outflow', color: colors[outflow.tone] },
          ]}
          yDomain={getYDomain(barEnds)}
          yTickCount={4}
          renderBar={({ bar }) => (
            <Rect
              x={bar.x}
              y={bar.y - Math.sign(bar.value) * BASELINE_GAP}
              width={bar.width}
              height={bar.height}
              rx={2}
              fill={bar.color}
              opacity={selectedIndex === undefined || selectedIndex === bar.dataIndex ? 1 : 0.35}
            />
          )}
        />
      )}
    />
  );
}
