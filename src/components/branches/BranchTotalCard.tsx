import { StyleSheet, View } from 'react-native';

import type { BranchTotal } from '@/domain/branchTotals';
import { formatPercent } from '@/domain/numberFormat';
import { SPACING } from '@/theme/layout';

import { Amount } from '../Amount';
import { Card } from '../Card';
import { useMoneyFormat } from '../FormatProvider';
import { ProgressBar } from '../ProgressBar';
import { SectionHeading } from '../SectionHeading';
import { Typography } from '../Typography';
import { SalesCountLabel } from './SalesCountLabel';

export function BranchTotalCard({ total }: { total: BranchTotal }) {
  const { locale } = useMoneyFormat();
  const { currency, shares, outdatedNames, exclusions } = total;
  return (
    <Card style={styles.card}>
      <View style={styles.group}>
        <SectionHeading title={`Total of ${shares.length} branches`} trailing={currency} />
        <Amount variant="title" value={total.salesTotal} currency={currency} />
        <SalesCountLabel sales={total} isToday={total.isToday} />
      </View>
      {shares.map(({ id, name, percent }) => (
        <View key={id} accessible style={styles.group}>
          <View style={styles.shareLabel}>
            <Typography style={styles.name}>{name}</Typography>
            <Typography variant="mono" tone="textMuted">
              {percent === null ? '—' : formatPercent(percent, locale)}
            </Typography>
          </View>
          <ProgressBar fraction={Number(percent) / 100} height={6} />
        </View>
      ))}
      {outdatedNames.length > 0 && (
        <Typography variant="label" tone="warning">
          May be missing recent sales: {outdatedNames.join(', ')}
        </Typography>
      )}
      {exclusions.length > 0 && (
        <Typography variant="label" tone="textMuted">
          Not included: {exclusions.map(({ name, reason }) => `${name} (${reason})`).join(', ')}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  group: { gap: SPACING.xs },
  shareLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
