import { StyleSheet } from 'react-native';

import { formatDate } from '@/domain/dateFormat';
import { snapshotQuery } from '@/queries/dashboard';
import { useBusinessToday } from '@/stores/branchHooks';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { SPACING } from '@/theme/layout';

import { Amount } from '../Amount';
import { SplitRow } from '../SplitRow';
import { Typography } from '../Typography';

/** Repeats the figure of the Dashboard's Expenses card, which opens this view. */
export function ExpensesLine() {
  const result = useCacheQuery(snapshotQuery, undefined);
  const today = useBusinessToday();
  if (result.status !== 'ready' || !result.data) return null;
  const { date, expenses } = result.data;
  return (
    <SplitRow accessible style={styles.line}>
      <Typography tone="textMuted">
        Expenses {date === today ? 'today' : `on ${formatDate(date)}`}
      </Typography>
      <Amount value={expenses} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'flex-start', columnGap: SPACING.sm } });
