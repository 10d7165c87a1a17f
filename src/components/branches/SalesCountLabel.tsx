import type { DaySales } from '@/domain/branchTotals';
import { formatDate } from '@/domain/dateFormat';
import { formatCount } from '@/domain/numberFormat';

import { useMoneyFormat } from '../FormatProvider';
import { Typography } from '../Typography';

/** Shows "142 sales today" or "96 sales on Thu 7 Jan". */
export function SalesCountLabel({ sales, isToday }: { sales: DaySales; isToday: boolean }) {
  const { locale } = useMoneyFormat();
  const dayText = isToday ? 'today' : `on ${formatDate(sales.date)}`;
  return (
    <Typography variant="label" tone="textMuted">
      {formatCount(sales.salesCount, 'sale', locale)} {dayText}
    </Typography>
  );
}
