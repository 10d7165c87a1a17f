import { StyleSheet, View } from 'react-native';

import { formatDatePhrase, formatTime } from '@/domain/dateFormat';
import { formatPercent } from '@/domain/numberFormat';
import { formatWithUnit, getMarginPercent, getStockValue } from '@/domain/stock';
import { useBranch } from '@/stores/branchHooks';
import { SPACING } from '@/theme/layout';
import { getCalendarDate } from '@contract/businessDate';
import { isNegative } from '@contract/decimal';
import type { Product } from '@contract/documents';

import { Amount } from '../Amount';
import { useMoneyFormat } from '../FormatProvider';
import { KeyValueRow } from '../KeyValueRow';
import { ListCard } from '../ListCard';
import { StatCard } from '../StatCard';
import { StatGrid } from '../StatGrid';
import { RecordTitle } from '../RecordTitle';
import { Typography } from '../Typography';
import { useCalendarToday } from '../sale/useCalendarToday';
import { StockCard } from './StockCard';

export function ProductDetails({ product }: { product: Product }) {
  const { locale } = useMoneyFormat();
  const { profile } = useBranch();
  const today = useCalendarToday();
  const { name, sku, barcode, unit, isStockTracked, updatedAt } = product;
  const updateDay = formatDatePhrase(getCalendarDate(updatedAt, profile.timeZone), today);

  return (
    <>
      <View style={styles.header}>
        <RecordTitle name={name} />
        <Typography variant="mono" tone="textMuted" selectable>
          {[sku, barcode].filter(Boolean).join(' · ')}
        </Typography>
      </View>
      {isStockTracked && <StockCard product={product} />}
      <StatGrid amounts={[product.price, product.cost]}>
        <StatCard label="Price" icon="pricetag-outline" amount={product.price} isUnitPrice />
        <StatCard label="Cost" icon="cart-outline" amount={product.cost} isUnitPrice />
      </StatGrid>
      <ListCard>
        <KeyValueRow label="Sold in 7 days" value={formatWithUnit(product.sold7d, unit, locale)} />
        {isStockTracked && (
          <KeyValueRow
            label="Reorder level"
            value={formatWithUnit(product.reorderLevel, unit, locale)}
          />
        )}
        <KeyValueRow label="Margin" value={<Margin product={product} />} />
        {isStockTracked ? (
          <KeyValueRow
            label="Stock value at cost"
            value={<Amount value={getStockValue(product)} />}
          />
        ) : (
          <KeyValueRow label="Stock" value="Not tracked" />
        )}
      </ListCard>
      <Typography variant="label" tone="textMuted" align="center">
        Updated {updateDay} at {formatTime(updatedAt, profile.timeZone)}
      </Typography>
    </>
  );
}

function Margin({ product }: { product: Product }) {
  const { locale } = useMoneyFormat();
  const percent = getMarginPercent(product);
  const tone = percent !== null && isNegative(percent) ? 'negative' : 'text';
  return (
    <Typography variant="row" weight="semibold" tone={tone} isTabular>
      {percent === null ? '—' : formatPercent(percent, locale)}
    </Typography>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.xs } });
