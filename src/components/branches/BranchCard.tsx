import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { snapshotQuery } from '@/queries/dashboard';
import { useBranch, useBusinessToday } from '@/stores/branchHooks';
import { useDevice } from '@/stores/hooks';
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

/** The status moves to its own line when it would leave the name less than this width. */
const MIN_NAME_WIDTH = 120;
/** By the status of a query that has no sales to show. */
const NO_SALES_MESSAGES = {
  loading: 'Loading…',
  noCache: 'No data synced yet',
  ready: 'No figures from the desktop yet',
  error: 'Could not read the saved figures',
};

/** The name, status and sales of the scoped branch. */
export function BranchCard({ isActive }: { isActive: boolean }) {
  const { fontScale } = useWindowDimensions();
  const { profile } = useBranch();
  const today = useBusinessToday();
  const isOnline = useDevice((state) => state.isOnline);
  const result = useCacheQuery(snapshotQuery, undefined);
  const sales = result.status === 'ready' ? result.data : null;

  return (
    <Card isHighlighted={isActive}>
      <SplitRow style={styles.header}>
        <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Typography variant="row" weight="semibold" style={styles.shrinkable}>
            {profile.name}
          </Typography>
          {isActive && <Icon name="checkmark-circle" size={16} tone="accent" />}
        </View>
        <BranchStatusChip />
      </SplitRow>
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
            {result.status === 'noCache' && !isOnline && ' — connect to the internet'}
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
  header: { rowGap: SPACING.xs, marginBottom: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkable: { flexShrink: 1 },
  footer: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
