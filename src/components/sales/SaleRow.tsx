import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatTime } from '@/domain/dateFormat';
import { formatCount } from '@/domain/numberFormat';
import { getCustomerLabel, type SaleSummary } from '@/domain/saleSummary';
import { useBranch } from '@/stores/branchHooks';
import { SPACING } from '@/theme/layout';
import { TEXT_VARIANTS } from '@/theme/typography';

import { Amount } from '../Amount';
import { useMoneyFormat } from '../FormatProvider';
import { ListRow } from '../ListRow';
import { getSaleHref } from '../navigation/recordLinks';
import { Typography } from '../Typography';
import { PaymentStatusChip } from './PaymentStatusChip';

export function SaleRow({ sale, customerName }: { sale: SaleSummary; customerName?: string }) {
  const { timeZone } = useBranch().profile;
  const { locale } = useMoneyFormat();
  const { fontScale } = useWindowDimensions();
  // Separate texts keep a right-to-left name from reordering the rest.
  const subtitle = (
    <View style={[styles.details, { maxHeight: TEXT_VARIANTS.label.lineHeight * fontScale }]}>
      <View style={styles.timeAndCustomer}>
        <Typography variant="label" tone="textMuted">
          {formatTime(sale.createdAt, timeZone)}&nbsp;·&nbsp;
        </Typography>
        <Typography variant="label" tone="textMuted" numberOfLines={1} style={styles.customer}>
          {getCustomerLabel(sale.customerId, customerName)}
        </Typography>
      </View>
      <Typography variant="label" tone="textMuted">
        &nbsp;· {formatCount(sale.productCount, 'product', locale)}
      </Typography>
    </View>
  );
  return (
    <ListRow
      title={sale.number}
      subtitle={subtitle}
      onPress={() => router.navigate(getSaleHref(sale.id, sale.businessDate))}
      trailing={
        <>
          <PaymentStatusChip status={sale.paymentStatus} />
          <View style={styles.total}>
            <Amount
              value={sale.total}
              tone={sale.paymentStatus === 'refunded' ? 'textMuted' : 'text'}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // A product count that does not fit beside the name wraps out of view.
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xxl,
    overflow: 'hidden',
  },
  timeAndCustomer: { flexDirection: 'row', maxWidth: '100%' },
  customer: { flexShrink: 1 },
  // The minimum width aligns the chips of most rows.
  total: { minWidth: 68, alignItems: 'flex-end' },
});
