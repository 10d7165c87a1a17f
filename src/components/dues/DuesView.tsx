import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PartyKind } from '@/domain/ledger';
import { formatQuantity } from '@/domain/numberFormat';
import { duesQuery } from '@/queries/dues';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { SPACING } from '@/theme/layout';

import { FilterChip } from '../FilterChip';
import { useMoneyFormat } from '../FormatProvider';
import { SearchField } from '../SearchField';
import { SkeletonList } from '../SkeletonList';
import { QueryFallback } from '../sync/QueryFallback';
import { SyncedScrollContent } from '../sync/SyncedScrollContent';
import { DuesEmptyState } from './DuesEmptyState';
import { PartyList } from './PartyList';

const KIND_OPTIONS = [
  { value: 'customer', label: 'Customers' },
  { value: 'supplier', label: 'Suppliers' },
] as const;

interface DuesViewProps {
  kind: PartyKind;
  /** A change clears the search and scrolls to the top. */
  resetKey: number;
  onKindChange: (kind: PartyKind) => void;
}

export function DuesView({ kind, resetKey, onKindChange }: DuesViewProps) {
  const { locale } = useMoneyFormat();
  const [search, setSearch] = useState({ resetKey, text: '' });
  const searchText = search.resetKey === resetKey ? search.text : '';
  const setSearchText = (text: string) => setSearch({ resetKey, text });
  const result = useCacheQuery(duesQuery, { kind, searchText });

  if (result.status !== 'ready') {
    return (
      <SyncedScrollContent collections={duesQuery.collections}>
        <QueryFallback result={result} skeleton={<SkeletonList label="Loading dues" />} />
      </SyncedScrollContent>
    );
  }

  const listProps = { listing: result.data, isComplete: result.isComplete };
  const controls = (
    <View style={styles.controls}>
      <View style={styles.chips}>
        {KIND_OPTIONS.map(({ value, label }) => {
          const count = formatQuantity(result.data.sections[value].owed.items.length, locale);
          return (
            <FilterChip
              key={value}
              label={result.isComplete ? `${label} · ${count}` : label}
              isSelected={value === kind}
              onPress={() => onKindChange(value)}
            />
          );
        })}
      </View>
      <SearchField
        label={`Search ${kind}s`}
        placeholder="Search by name"
        value={searchText}
        onChangeText={setSearchText}
      />
    </View>
  );
  return (
    <PartyList
      {...listProps}
      filterKey={`${resetKey}:${result.data.searchText}`}
      controls={controls}
      emptyState={<DuesEmptyState {...listProps} onClearSearch={() => setSearchText('')} />}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
