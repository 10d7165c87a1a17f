import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { getYDomain, Y_TICK_COUNT, type ChartSeries } from './chartData';
import { ChartFrame, type ChartProps } from './ChartFrame';

/** The distance of each bar from the zero line. */
const BASELINE_GAP = 1;

interface FlowChartProps extends ChartProps {
  inflow: ChartSeries;
  /** Positive amounts, which are drawn below the axis. */
  outflow: ChartSeries;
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
          series={[
            { yKey: 'inflow', color: colors[inflow.tone] },
            { yKey: 'outflow', color: colors[outflow.tone] },
          ]}
          yDomain={getYDomain(barEnds)}
          yTickCount={Y_TICK_COUNT}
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
