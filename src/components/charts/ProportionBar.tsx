import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';
import { isPositive } from '@contract/decimal';
import type { Decimal } from '@contract/fields';

import { Amount } from '../Amount';
import { SplitRow } from '../SplitRow';
import type { LegendItem } from './chartData';
import { LegendLabel } from './LegendLabel';

/** One bar divided among the positive `parts`, above the label and amount of every part. */
export function ProportionBar({ parts }: { parts: readonly (LegendItem & { value: Decimal })[] }) {
  const { colors } = useTheme();
  const positiveParts = parts.filter(({ value }) => isPositive(value));
  const maxValue = Math.max(...positiveParts.map(({ value }) => Number(value)));
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {positiveParts.map(({ label, tone, value }) => (
          <View
            key={label}
            style={[
              styles.segment,
              { flexGrow: Number(value) / maxValue, backgroundColor: colors[tone] },
            ]}
          />
        ))}
      </View>
      <SplitRow style={styles.legend}>
        {parts.map(({ value, ...legendItem }) => (
          <View key={legendItem.label} accessible>
            <LegendLabel {...legendItem} />
            <Amount variant="body" weight="medium" value={value} />
          </View>
        ))}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 4, height: 8, borderRadius: 2 },
  legend: { rowGap: SPACING.sm },
});
