import { StyleSheet } from 'react-native';

import { formatQuantity } from '@/domain/numberFormat';
import { useCacheIndex, useSyncAction, useSyncActivity } from '@/stores/branchHooks';
import type { LoadProgress } from '@/sync/syncContext';
import { SPACING } from '@/theme/layout';
import type { CollectionName } from '@contract/collections';

import { Banner } from '../Banner';
import { Card } from '../Card';
import { useMoneyFormat } from '../FormatProvider';
import { ProgressBar } from '../ProgressBar';
import { SplitRow } from '../SplitRow';
import { Typography } from '../Typography';

const PROGRESS_LABELS: Partial<Record<CollectionName, string>> = {
  sales: 'Loading sales history',
  products: 'Loading products',
  parties: 'Loading customers and suppliers',
  ledger: 'Loading ledgers',
};

/** Says when one of a screen's `collections` is loading, unfinished or missing records. */
export function CollectionNotice({ collections }: { collections: readonly CollectionName[] }) {
  const { isSyncing, progress } = useSyncActivity();
  const syncBranch = useSyncAction();
  const indexes = useCacheIndex((index) => collections.map((name) => index.collections[name]));

  for (const [index, name] of collections.entries()) {
    if (progress[name] && !indexes[index]?.isComplete) {
      return (
        <ProgressCard label={PROGRESS_LABELS[name] ?? 'Loading history'} {...progress[name]} />
      );
    }
  }
  if (indexes.some(({ skippedInAppVersion }) => skippedInAppVersion !== null)) {
    const message = 'Some records are missing — update Tillsight to see them';
    return <Banner icon="alert-circle-outline" tone="warning" message={message} />;
  }
  const isUnfinished = indexes.some(
    ({ isComplete, partitions }) => !isComplete && Object.keys(partitions).length > 0,
  );
  if (isSyncing || !isUnfinished) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="warning"
      message="Some records have not loaded yet"
      action={{ label: 'Resume', onPress: syncBranch }}
    />
  );
}

function ProgressCard({ label, loadedCount, totalCount }: LoadProgress & { label: string }) {
  const { locale } = useMoneyFormat();
  return (
    <Card style={styles.card}>
      <SplitRow>
        <Typography variant="callout">{label}</Typography>
        <Typography variant="mono" tone="textMuted">
          {formatQuantity(loadedCount, locale)} of {formatQuantity(totalCount, locale)}
        </Typography>
      </SplitRow>
      <ProgressBar label={label} fraction={loadedCount / totalCount} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, padding: SPACING.md } });
