import { View } from 'react-native';

import { formatDate, formatTime } from '@/domain/dateFormat';
import { useBranch } from '@/stores/branchHooks';
import { getBusinessDate } from '@contract/businessDate';
import type { Sale } from '@contract/documents';

import { Amount } from '../Amount';
import { PaymentStatusChip } from '../sales/PaymentStatusChip';
import { SectionHeading } from '../SectionHeading';
import { Typography } from '../Typography';

export function SaleHeading({ sale }: { sale: Sale }) {
  const { timeZone } = useBranch().profile;
  const calendarDate = getBusinessDate(sale.createdAt, { timeZone, dayStartHour: 0 });
  return (
    <View>
      <SectionHeading
        title={`Sale ${sale.number}`}
        trailing={<PaymentStatusChip status={sale.paymentStatus} />}
      />
      <Amount value={sale.total} variant="display" />
      <Typography variant="label" weight="medium" tone="textMuted">
        {formatDate(calendarDate)} · {formatTime(sale.createdAt, timeZone)}
        {calendarDate !== sale.businessDate && ` · counts towards ${formatDate(sale.businessDate)}`}
      </Typography>
    </View>
  );
}
