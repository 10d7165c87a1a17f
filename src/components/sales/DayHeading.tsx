import { View } from 'react-native';

import { formatRelativeDate } from '@/domain/dateFormat';
import { formatCount } from '@/domain/numberFormat';
import type { SaleDay } from '@/queries/saleDays';
import { useBusinessToday } from '@/stores/branchHooks';
import { defineStyles } from '@/theme/defineStyles';
import { GUTTER, SPACING } from '@/theme/layout';

import { Amount } from '../Amount';
import { useMoneyFormat } from '../FormatProvider';
import { SectionHeading } from '../SectionHeading';
import { Typography } from '../Typography';

interface DayHeadingProps {
  day: SaleDay;
  hasTotals: boolean;
  /** Set for the copy that the list draws over its top edge, outside its gutter. */
  isSticky: boolean;
}

export function DayHeading({ day, hasTotals, isSticky }: DayHeadingProps) {
  const styles = useStyles();
  const today = useBusinessToday();
  const { locale } = useMoneyFormat();
  const totals = hasTotals && (
    <View accessible style={styles.totals}>
      <Typography variant="mono" tone="textMuted">
        {`${formatCount(day.sales.length, 'sale', locale)} ·\u00a0`}
      </Typography>
      <Amount value={day.total} variant="mono" tone="textMuted" />
    </View>
  );
  return (
    <View aria-hidden={isSticky} style={[styles.heading, isSticky && styles.sticky]}>
      <SectionHeading title={formatRelativeDate(day.businessDate, today)} trailing={totals} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  sticky: { paddingHorizontal: GUTTER, backgroundColor: colors.background },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
}));
