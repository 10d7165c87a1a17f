import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Card } from '../Card';
import { SplitRow } from '../SplitRow';
import { TextSlot } from '../TextSlot';
import { Typography } from '../Typography';
import type { LegendItem } from './chartData';
import { LegendLabel } from './LegendLabel';

interface ChartCardProps {
  title: string;
  legend?: readonly LegendItem[];
  /** Follows the legend, as for the unit of the values. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, legend, trailing, children }: ChartCardProps) {
  return (
    <Card style={styles.card}>
      <SplitRow>
        <Typography variant="row" weight="semibold" isHeader>
          {title}
        </Typography>
        <SplitRow style={styles.legend}>
          {legend?.map(({ label, tone }) => (
            <LegendLabel key={label} label={label} tone={tone} />
          ))}
          <TextSlot variant="label" tone="textMuted">
            {trailing}
          </TextSlot>
        </SplitRow>
      </SplitRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  legend: { justifyContent: 'flex-start', maxWidth: '100%' },
});
