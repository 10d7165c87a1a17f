import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '@/domain/dateFormat';
import { formatCount } from '@/domain/numberFormat';
import { getCustomerLabel, type SaleSummary } from '@/domain/saleSummary';
import { useBranch } from '@/stores/branchHooks';

import { Amount } from '../Amount';
import { useMoneyFormat } from '../FormatProvider';
import { ListRow } from '../ListRow';
import { getSaleHref } from '../navigation/recordLinks';
import { Typography } from '../Typography';
import { PaymentStatusChip } from './PaymentStatusChip';

export function SaleRow({ sale, customerName }: { sale: SaleSummary; customerName?: string }) {
  const { timeZone } = useBranch().profile;
  const { locale } = useMoneyFormat();
  const details = [
    `${formatTime(sale.createdAt, timeZone)} ·`,
    getCustomerLabel(sale.customerId, customerName),
    `· ${formatCount(sale.productCount, 'product', locale)}`,
  ];
  // Separate texts keep a long name to one line, and a right-to-left name from reordering the rest.
  const subtitle = (
    <View style={styles.details}>
      {details.map((text, index) => (
        <Typography key={index} variant="label" tone="textMuted" numberOfLines={1}>
          {text}
        </Typography>
      ))}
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
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  // The minimum width aligns the chips of most rows.
  total: { minWidth: 68, alignItems: 'flex-end' },
});
