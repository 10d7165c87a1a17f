import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';

import { Amount } from '../Amount';
import { SplitRow } from '../SplitRow';
import { Typography } from '../Typography';
import type { ChartSeries } from './chartData';
import { LegendLabel } from './LegendLabel';

interface ChartTooltipProps {
  label: string;
  index: number;
  series: readonly ChartSeries[];
  side: 'left' | 'right';
}

/** Lists the exact amounts at `index`. The library's tooltip has only their rounded doubles. */
export function ChartTooltip({ label, index, series, side }: ChartTooltipProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tooltip, styles[side]]}>
      <Typography variant="label" weight="semibold">
        {label}
      </Typography>
      {series.map(({ values, ...legendItem }) => {
        const value = values[index];
        if (!value) return null;
        return (
          <SplitRow key={legendItem.label}>
            <LegendLabel {...legendItem} />
            <Amount variant="label" weight="semibold" value={value} />
          </SplitRow>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  tooltip: {
    position: 'absolute',
    top: SPACING.xs,
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.selected,
    backgroundColor: colors.control,
    pointerEvents: 'none',
  },
  left: { left: 0 },
  right: { right: 0 },
}));
