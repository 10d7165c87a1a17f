import { View } from 'react-native';

import { formatDate, formatRecordDate, formatTime } from '@/domain/dateFormat';
import { useBranch } from '@/stores/branchHooks';
import { getCalendarDate } from '@contract/businessDate';
import type { Sale } from '@contract/documents';

import { Amount } from '../Amount';
import { PaymentStatusChip } from '../sales/PaymentStatusChip';
import { SectionHeading } from '../SectionHeading';
import { Typography } from '../Typography';
import { useCalendarToday } from './useCalendarToday';

export function SaleHeading({ sale }: { sale: Sale }) {
  const { timeZone } = useBranch().profile;
  const today = useCalendarToday();
  const calendarDate = getCalendarDate(sale.createdAt, timeZone);
  return (
    <View>
      <SectionHeading
        title={`Sale ${sale.number}`}
        trailing={<PaymentStatusChip status={sale.paymentStatus} />}
      />
      <Amount value={sale.total} variant="display" />
      <Typography variant="label" weight="medium" tone="textMuted">
        {formatRecordDate(calendarDate, today)} · {formatTime(sale.createdAt, timeZone)}
        {calendarDate !== sale.businessDate && ` · counts towards ${formatDate(sale.businessDate)}`}
      </Typography>
    </View>
  );
}
