import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DuesRow } from '@/domain/dues';
import { ageingQuery } from '@/queries/ageing';
import type { DuesListing } from '@/queries/dues';
import { useBusinessToday } from '@/stores/branchHooks';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { SPACING } from '@/theme/layout';

import { Divider } from '../Divider';
import { SectionHeading } from '../SectionHeading';
import { CollectionNotice } from '../sync/CollectionNotice';
import { SyncedList } from '../sync/SyncedList';
import { AgeingBar } from './AgeingBar';
import { DuesSummary } from './DuesSummary';
import { PartyRow } from './PartyRow';

const SECTION_TITLES = { credit: 'In credit', settled: 'Settled' };

interface PartyListProps {
  listing: DuesListing;
  isComplete: boolean;
  filterKey: string;
  /** They scroll with the list, because with large text they would leave it no room. */
  controls: ReactElement;
  emptyState: ReactElement;
}

export function PartyList({
  listing,
  isComplete,
  filterKey,
  controls,
  emptyState,
}: PartyListProps) {
  const { kind, rows, searchText, sections } = listing;
  const today = useBusinessToday();
  const ageingResult = useCacheQuery(ageingQuery, undefined);
  const ageing = ageingResult.status === 'ready' ? ageingResult.data?.[kind] : undefined;

  function renderRow({ item }: { item: DuesRow }) {
    if (typeof item === 'string')
      return <SectionHeading title={SECTION_TITLES[item]} style={styles.heading} />;
    const charges = ageing?.chargesByParty.get(item.party.id);
    return <PartyRow party={item.party} charges={charges} today={today} />;
  }

  return (
    <SyncedList
      data={rows}
      filterKey={filterKey}
      // Anchoring would follow a row when a new balance or search moves it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={(row) => (typeof row === 'string' ? row : `party:${row.party.id}`)}
      getItemType={(row) => typeof row}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <View style={styles.header}>
          {controls}
          {isComplete && searchText === '' && (
            <DuesSummary
              kind={kind}
              sections={sections[kind]}
              ageingBar={
                <AgeingBar
                  result={ageingResult}
                  kind={kind}
                  owedTotal={sections[kind].owed.total}
                  today={today}
                />
              }
            />
          )}
          <CollectionNotice collections={ageingQuery.collections} />
        </View>
      }
    />
  );
}

function RowSeparator({
  leadingItem,
  trailingItem,
}: {
  leadingItem: DuesRow;
  trailingItem: DuesRow;
}) {
  return typeof leadingItem === 'string' || typeof trailingItem === 'string' ? null : <Divider />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
