import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '@/domain/numberFormat';
import { SPACING } from '@/theme/layout';
import type { Decimal } from '@contract/fields';

import { useMoneyFormat } from '../FormatProvider';
import { ProgressBar } from '../ProgressBar';
import { SplitRow } from '../SplitRow';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface RankedBarsProps {
  /** In display order. */
  items: readonly { label: string; value: Decimal; onPress: () => void }[];
}

/** Horizontal bars below their labels. In the library's layout, long labels shrink the plot. */
export function RankedBars({ items }: RankedBarsProps) {
  const { locale } = useMoneyFormat();
  const maxValue = Math.max(0, ...items.map(({ value }) => Number(value)));
  return (
    <View>
      {items.map(({ label, value, onPress }, index) => (
        <Touchable key={index} onPress={onPress} style={styles.item}>
          <SplitRow>
            <Typography style={styles.label}>{label}</Typography>
            <Typography variant="mono" tone="textMuted">
              {formatQuantity(value, locale)}
            </Typography>
          </SplitRow>
          <ProgressBar fraction={Number(value) / maxValue} height={6} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { justifyContent: 'center', gap: SPACING.xs, paddingVertical: 5 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', maxWidth: '100%' },
});
