import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { SaleSummary } from '@/domain/saleSummary';
import type { SaleDay } from '@/queries/saleDays';
import type { SaleListData } from '@/queries/saleList';
import { SPACING } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';
import type { IsoDate } from '@contract/fields';

import { Divider } from '../Divider';
import { SyncedList } from '../sync/SyncedList';
import { Typography } from '../Typography';
import { useHasLargeText } from '../useIsCompact';
import { DayHeading } from './DayHeading';
import { SaleRow } from './SaleRow';

type Row = SaleDay | SaleSummary;

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface SaleListProps {
  data: SaleListData;
  hasTotals: boolean;
  onDateViewed: (date: IsoDate) => void;
}

const isDay = (row: Row) => 'sales' in row;

function flattenDays(days: SaleDay[]) {
  const rows: Row[] = [];
  const headingIndices: number[] = [];
  for (const day of days) {
    headingIndices.push(rows.length);
    rows.push(day, ...day.sales);
  }
  return { rows, headingIndices };
}

function getRowKey(row: Row, index: number): string {
  // FlashList holds the first visible key in position, which would hide a new day above the top.
  if (index === 0) return 'first';
  return isDay(row) ? `day:${row.businessDate}` : `sale:${row.id}`;
}

export function SaleList({ data, hasTotals, onDateViewed }: SaleListProps) {
  const { filter, days, customers, hasOlderDays } = data;
  const { rows, headingIndices } = flattenDays(days);
  const hasLargeText = useHasLargeText();
  const footerLabel = filter.searchText ? 'Searching older days…' : 'Loading older days…';
  return (
    <SyncedList
      filterKey={JSON.stringify(filter)}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={(row) => (isDay(row) ? 'day' : 'sale')}
      // With large text, a sticky heading would cover a third of the list.
      stickyHeaderIndices={hasLargeText ? undefined : headingIndices}
      renderItem={({ item, target }) =>
        isDay(item) ? (
          <DayHeading day={item} hasTotals={hasTotals} isSticky={target === 'StickyHeader'} />
        ) : (
          <SaleRow sale={item} customerName={customers.get(item.customerId)?.name} />
        )
      }
      ItemSeparatorComponent={RowSeparator}
      ListFooterComponent={hasOlderDays ? <ProgressFooter label={footerLabel} /> : null}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) => {
        const lastRow = viewableItems.at(-1)?.item;
        if (lastRow) onDateViewed(lastRow.businessDate);
      }}
    />
  );
}

function RowSeparator({ leadingItem, trailingItem }: { leadingItem: Row; trailingItem: Row }) {
  return isDay(leadingItem) || isDay(trailingItem) ? null : <Divider />;
}

function ProgressFooter({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.footer}>
      <ActivityIndicator aria-hidden color={colors.textMuted} />
      <Typography variant="callout" tone="textMuted" align="center" aria-live="polite">
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm, paddingVertical: SPACING.xl } });
