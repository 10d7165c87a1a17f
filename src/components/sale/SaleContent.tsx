import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { layOutReceipt } from '@/domain/saleReceipt';
import type { SaleDetailData } from '@/queries/saleDetail';
import { GUTTER, SPACING } from '@/theme/layout';
import type { SaleLine } from '@contract/documents';

import { EmptyState } from '../EmptyState';
import { SegmentedControl } from '../SegmentedControl';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { SyncedList } from '../sync/SyncedList';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { CustomerCard } from './CustomerCard';
import { ReceiptLine } from './ReceiptLine';
import { getReceiptMetrics } from './receiptMetrics';
import { SaleHeading } from './SaleHeading';
import { SaleLineRow } from './SaleLineRow';
import { TotalsCard } from './TotalsCard';

const SEGMENTS = [
  { value: 'details', label: 'Details' },
  { value: 'receipt', label: 'Receipt' },
];

/** A longer sale shows its totals first, because they would be several screens away. */
const MAX_LINE_COUNT_ABOVE_TOTALS = 15;

export function SaleContent({ sale, customer, units }: SaleDetailData) {
  const [segment, setSegment] = useState('details');
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth();
  const isDetails = segment === 'details';
  const receipt = layOutReceipt(isDetails ? '' : sale.receiptText);
  const metrics = getReceiptMetrics(receipt.columnCount, width, fontScale);
  const rows: (SaleLine | string)[] = isDetails ? sale.lines : receipt.lines;
  const hasTotalsFirst = rows.length === 0 || rows.length > MAX_LINE_COUNT_ABOVE_TOTALS;

  const header = (
    <View style={[styles.header, { width }]}>
      <ConnectionBanner />
      <SaleHeading sale={sale} />
      <SegmentedControl
        label="Sale view"
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
      />
      {isDetails && <CustomerCard customerId={sale.customerId} customer={customer} />}
      {isDetails && hasTotalsFirst && <TotalsCard sale={sale} />}
      {!isDetails && rows.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title="No receipt"
          message="The desktop sent this sale without a receipt."
          action={{ label: 'Show details', onPress: () => setSegment('details') }}
        />
      )}
    </View>
  );

  function renderRow({ item, index }: { item: SaleLine | string; index: number }) {
    const position = { isFirst: index === 0, isLast: index === rows.length - 1 };
    if (typeof item === 'string')
      return <ReceiptLine text={item} metrics={metrics} {...position} />;
    return <SaleLineRow line={item} unit={units.get(item.productId)} {...position} />;
  }

  return (
    <View style={styles.column} onLayout={onLayout}>
      {/* Scrolls only for a receipt that is wider than the screen. */}
      <ScrollView horizontal bounces={false} style={styles.viewport}>
        <View style={{ width: metrics.paperWidth + 2 * GUTTER }}>
          <SyncedList
            data={rows}
            getItemType={(row) => typeof row}
            renderItem={renderRow}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            ListFooterComponent={isDetails && !hasTotalsFirst ? <TotalsCard sale={sale} /> : null}
            ListFooterComponentStyle={styles.footer}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, marginHorizontal: GUTTER },
  viewport: { marginHorizontal: -GUTTER },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
