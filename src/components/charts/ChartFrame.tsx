import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/typography';

import { useMoneyFormat } from '../FormatProvider';
import { useMeasuredWidth } from '../useMeasuredWidth';
import {
  formatAxisValue,
  getNearestIndex,
  selectAxisLabels,
  summarizeSeries,
  type ChartSeries,
  type XScale,
} from './chartData';
import { ChartTooltip } from './ChartTooltip';
import { usePointSelection } from './usePointSelection';

const CHART_HEIGHT = 172;
/** Padding y labels to this length aligns them left and makes `PLOT_INSET.left` constant. */
const Y_LABEL_LENGTH = 5;
/** Moves the last x label away from the card's edge, so that it ends with the plot. */
const LAST_LABEL_PADDING = { point: '\u00a0'.repeat(2), band: '\u00a0'.repeat(4) };
/** The distance that the library leaves between the edges of its canvas and the plot. */
const PLOT_INSET = { left: 46, right: 15 };
/** The canvas extends into the card's padding, so that its content aligns with the title. */
const CANVAS_OUTSET = { left: 8, right: 14, bottom: 12 };
/** The height that a chart takes in its card. */
export const CHART_LAYOUT_HEIGHT = CHART_HEIGHT - CANVAS_OUTSET.bottom;

/** The props that the library's line and bar charts share. */
interface CanvasProps {
  width: number;
  height: number;
  theme: CartesianChartTheme;
  legend: false;
  labelStrategy: 'show';
  showHorizontalGridLines: true;
  formatXLabel: (value: unknown, index: number) => string;
  formatYLabel: (value: number) => string;
}

export interface ChartProps {
  /** Opens the summary for screen readers. */
  title: string;
  /** The x label of each point. The axis skips those that do not fit. */
  labels: readonly string[];
  /** Longer labels for the tooltip and the summary. */
  detailLabels?: readonly string[];
}

interface ChartFrameProps extends ChartProps {
  series: readonly ChartSeries[];
  scale: XScale;
  renderCanvas: (canvasProps: CanvasProps, selectedIndex: number | undefined) => ReactNode;
}

/** Gives a chart its size, theme, axes, text summary and touch selection. */
export function ChartFrame({
  title,
  labels,
  detailLabels,
  series,
  scale,
  renderCanvas,
}: ChartFrameProps) {
  const { colors } = useTheme();
  const format = useMoneyFormat();
  const { width, onLayout } = useMeasuredWidth();
  const pointLabels = detailLabels ?? labels;
  const plotWidth = width - PLOT_INSET.left - PLOT_INSET.right;
  const { selection, gesture } = usePointSelection(pointLabels, (x) =>
    getNearestIndex((x - PLOT_INSET.left) / plotWidth, labels.length, scale),
  );
  const axisLabels = selectAxisLabels(labels, plotWidth);
  const summaries = series.map((item) => summarizeSeries(item, pointLabels, format));

  const canvasProps: CanvasProps = {
    width,
    height: CHART_HEIGHT,
    theme: {
      background: 'transparent',
      plotBackground: 'transparent',
      grid: colors.border,
      axis: colors.textMuted,
      mutedText: colors.textMuted,
      typography: { fontFamily: FONT_FAMILIES.mono, axisLabelSize: 10 },
    },
    legend: false,
    labelStrategy: 'show',
    showHorizontalGridLines: true,
    formatXLabel: (_value, index) =>
      `${axisLabels[index]}${index === labels.length - 1 ? LAST_LABEL_PADDING[scale] : ''}`,
    formatYLabel: (value) => formatAxisValue(value, format.locale).padEnd(Y_LABEL_LENGTH, '\u00a0'),
  };

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={`${title}. ${summaries.join(' ')}`}
          onLayout={onLayout}
          style={styles.target}
        >
          <View aria-hidden style={styles.canvas}>
            {renderCanvas(canvasProps, selection?.index)}
          </View>
        </View>
      </GestureDetector>
      {selection && (
        <ChartTooltip
          {...selection}
          series={series}
          side={selection.index < labels.length / 2 ? 'right' : 'left'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    marginLeft: -CANVAS_OUTSET.left,
    marginRight: -CANVAS_OUTSET.right,
    marginBottom: -CANVAS_OUTSET.bottom,
    overflow: 'hidden',
  },
  canvas: { pointerEvents: 'none' },
});
