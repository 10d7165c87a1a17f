import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatMoney } from '@/domain/numberFormat';
import { MIN_PHONE_WIDTH } from '@/theme/layout';
import type { Decimal } from '@contract/fields';

import { useMoneyFormat } from './FormatProvider';
import { estimateEmWidth } from './textFit';
import { useIsCompact } from './useIsCompact';

const CELL_GAP = 10;
/** The width that the gutter, the gap and a card's padding take from half of the window. */
const COLUMN_INSET = 51;
const MIN_AMOUNT_FONT_SIZE = 13;

interface StatGridProps {
  /** The amounts that the cards show, which must stay legible in a column. */
  amounts?: readonly Decimal[];
  children: ReactNode;
}

/** Lays out its direct children in two columns, or in one for large text or long `amounts`. */
export function StatGrid({ amounts = [], children }: StatGridProps) {
  const format = useMoneyFormat();
  const maxEmWidth = (useWindowDimensions().width / 2 - COLUMN_INSET) / MIN_AMOUNT_FONT_SIZE;
  const hasLongAmount = amounts.some(
    (amount) => estimateEmWidth(formatMoney(amount, format)) > maxEmWidth,
  );
  const width = useIsCompact(MIN_PHONE_WIDTH) || hasLongAmount ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_GAP / 2 },
  cell: { padding: CELL_GAP / 2 },
});
