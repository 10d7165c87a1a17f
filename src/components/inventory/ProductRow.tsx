import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '@/domain/numberFormat';
import { formatDaysLeft } from '@/domain/reorder';
import { formatWithUnit, getStockStatus } from '@/domain/stock';
import type { InventorySegment } from '@/queries/inventory';
import { isNegative, isPositive } from '@contract/decimal';
import type { Product } from '@contract/documents';

import { useMoneyFormat } from '../FormatProvider';
import { ListRow } from '../ListRow';
import { getProductHref } from '../navigation/recordLinks';
import { Typography } from '../Typography';
import { useHasLargeText } from '../useIsCompact';
import { StockChip } from './StockChip';

interface ProductRowProps {
  product: Product;
  /** Selects the subtitle, which explains the segment's order. */
  segment: InventorySegment;
}

function formatSubtitle({ product, segment }: ProductRowProps, locale: string): string {
  if (segment === 'all') return product.sku;
  if (segment === 'lowStock' && isPositive(product.stock)) return formatDaysLeft(product, locale);
  return `${formatWithUnit(product.sold7d, product.unit, locale)} sold in 7 days`;
}

export function ProductRow({ product, segment }: ProductRowProps) {
  const { locale } = useMoneyFormat();
  const hasLargeText = useHasLargeText();
  const status = getStockStatus(product);
  const stockLevel = (
    <>
      <StockChip status={status} isShort />
      <View style={hasLargeText ? styles.inlineStock : styles.stock}>
        <Typography
          variant="row"
          weight="semibold"
          tone={isNegative(product.stock) ? 'negative' : 'text'}
          align="right"
          isTabular
        >
          {formatQuantity(product.stock, locale)}
        </Typography>
        <Typography variant="label" tone="textMuted" align="right">
          {product.unit}
        </Typography>
      </View>
    </>
  );
  return (
    <ListRow
      title={product.name}
      subtitle={formatSubtitle({ product, segment }, locale)}
      subtitleVariant={segment === 'all' ? 'mono' : 'label'}
      trailing={status === 'untracked' ? 'Not tracked' : stockLevel}
      onPress={() => router.navigate(getProductHref(product.id))}
    />
  );
}

const styles = StyleSheet.create({
  stock: { flexShrink: 1, minWidth: 52, gap: 2 },
  inlineStock: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
});
