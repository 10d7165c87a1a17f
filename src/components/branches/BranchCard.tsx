import { StyleSheet, View } from 'react-native';

import { daySalesQuery } from '@/queries/branches';
import { useBranch, useBusinessToday } from '@/stores/branchHooks';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { SPACING } from '@/theme/layout';

import { Amount } from '../Amount';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { SplitRow } from '../SplitRow';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { Typography } from '../Typography';
import { BranchStatusChip } from './BranchStatusChip';
import { SalesCountLabel } from './SalesCountLabel';

/** By the status of a query that has no sales to show. */
const NO_SALES_MESSAGES = {
  loading: 'Loading…',
  noCache: 'No data synced yet',
  ready: 'No figures from the desktop yet',
  error: 'Could not read the saved figures',
};

/** The name, status and sales of the scoped branch. */
export function BranchCard({ isActive }: { isActive: boolean }) {
  const { profile } = useBranch();
  const today = useBusinessToday();
  const result = useCacheQuery(daySalesQuery, null);
  const sales = result.status === 'ready' ? result.data : null;

  return (
    <Card isHighlighted={isActive}>
      <View style={styles.header}>
        <Typography variant="row" weight="semibold" style={styles.shrinkable}>
          {profile.name}
        </Typography>
        {isActive && <Icon name="checkmark-circle" size={16} tone="accent" />}
        <View style={styles.chip}>
          <BranchStatusChip />
        </View>
      </View>
      {sales ? (
        <Amount variant="figure" value={sales.salesTotal} />
      ) : (
        <Typography aria-hidden variant="figure" tone="textMuted">
          —
        </Typography>
      )}
      <SplitRow style={styles.footer}>
        {sales ? (
          <SalesCountLabel sales={sales} isToday={sales.date === today} />
        ) : (
          <Typography variant="label" tone="textMuted">
            {NO_SALES_MESSAGES[result.status]}
          </Typography>
        )}
        <View style={styles.shrinkable}>
          <SyncStatusLine />
        </View>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: SPACING.sm },
  shrinkable: { flexShrink: 1 },
  chip: { marginLeft: 'auto' },
  footer: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
