import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '@/domain/numberFormat';
import { formatDaysLeft } from '@/domain/reorder';
import { getStockStatus } from '@/domain/stock';
import { SPACING } from '@/theme/layout';
import { isNegative } from '@contract/decimal';
import type { Product } from '@contract/documents';

import { Card } from '../Card';
import { FittedText } from '../FittedText';
import { useMoneyFormat } from '../FormatProvider';
import { StockChip } from '../inventory/StockChip';
import { ProgressBar } from '../ProgressBar';
import { SectionHeading } from '../SectionHeading';
import { SplitRow } from '../SplitRow';
import { Typography } from '../Typography';
import { useMeasuredWidth } from '../useMeasuredWidth';

export function StockCard({ product }: { product: Product }) {
  const { locale } = useMoneyFormat();
  const { width, onLayout } = useMeasuredWidth();
  const { stock, unit, reorderLevel } = product;
  const status = getStockStatus(product);
  const isOversold = isNegative(stock);

  return (
    <Card accessible style={styles.card}>
      <View>
        <SectionHeading title="In stock" trailing={<StockChip status={status} />} />
        <View style={styles.quantity} onLayout={onLayout}>
          <FittedText variant="display" tone={isOversold ? 'negative' : 'text'} width={width}>
            {formatQuantity(stock, locale)}
          </FittedText>
          <Typography variant="heading" tone="textMuted" style={styles.unit}>
            {unit}
          </Typography>
        </View>
      </View>
      <ProgressBar
        height={6}
        tone={status === 'low' ? 'warning' : 'positive'}
        fraction={Number(stock) / Math.max(0, Number(reorderLevel))}
      />
      <SplitRow>
        <Typography variant="label" tone="textMuted">
          {isOversold ? 'More sold than was recorded in stock' : formatDaysLeft(product, locale)}
        </Typography>
        <Typography variant="label" tone="textMuted">
          Reorder at {formatQuantity(reorderLevel, locale)}
        </Typography>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  quantity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  unit: { flexShrink: 1 },
});
