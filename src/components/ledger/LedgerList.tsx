import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RETENTION_DAY_COUNT } from '@/domain/retention';
import { ledgerQuery } from '@/queries/ledger';
import { useBusinessToday } from '@/stores/branchHooks';
import { SPACING } from '@/theme/layout';
import { isZero } from '@contract/decimal';

import { useMoneyFormat } from '../FormatProvider';
import { CollectionNotice } from '../sync/CollectionNotice';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { SyncedList } from '../sync/SyncedList';
import { Typography } from '../Typography';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { CARD_INSET, CardSegment } from '../CardSegment';
import { getColumnWidths } from './ledgerColumns';
import { LedgerHeaderRow, LedgerRow, type LedgerItem } from './LedgerRow';
import { LedgerSummary, type LedgerProps } from './LedgerSummary';

/** No entry has an empty `id`. */
const OPENING_ITEM = { id: '', memo: 'Opening balance', debit: '0', credit: '0' };

function getFooterText({ ledger, isComplete }: LedgerProps): string {
  if (!isComplete) return 'Some entries have not synced yet. Pull down to load them.';
  if (ledger.entries.length > 0) return `Showing the last ${RETENTION_DAY_COUNT} days`;
  return `No entries in the last ${RETENTION_DAY_COUNT} days. See the desktop for earlier ones.`;
}

export function LedgerList({ ledger, isComplete }: LedgerProps) {
  const { party, entries, openingBalance } = ledger;
  const format = useMoneyFormat();
  const today = useBusinessToday();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth();
  const widths = getColumnWidths(ledger, format, { rowWidth: width - CARD_INSET, fontScale });
  const items: LedgerItem[] =
    isComplete && !isZero(openingBalance)
      ? [...entries, { ...OPENING_ITEM, runningBalance: openingBalance }]
      : entries;

  return (
    <SyncedList
      data={items}
      // Anchoring would hide a new first entry.
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={(item) => `entry:${item.id}`}
      renderItem={({ item, index }) => (
        <CardSegment isLast={index === items.length - 1}>
          <LedgerRow item={item} kind={party.kind} widths={widths} today={today} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header} onLayout={onLayout}>
          <ConnectionBanner />
          <LedgerSummary ledger={ledger} isComplete={isComplete} />
          <CollectionNotice collections={ledgerQuery.collections} />
          {items.length > 0 && (
            <CardSegment isFirst>
              <LedgerHeaderRow widths={widths} />
            </CardSegment>
          )}
        </View>
      }
      ListFooterComponent={
        <Typography variant="label" tone="textMuted" align="center" style={styles.footer}>
          {getFooterText({ ledger, isComplete })}
        </Typography>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  footer: { padding: SPACING.md },
});
