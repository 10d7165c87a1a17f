import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatQuantity } from '@/domain/numberFormat';
import { inventoryQuery, type InventoryFilter } from '@/queries/inventory';
import { useCacheQuery } from '@/stores/useCacheQuery';
import { GUTTER, SPACING } from '@/theme/layout';

import { useMoneyFormat } from '../FormatProvider';
import { HeaderBar } from '../HeaderBar';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';
import { SkeletonList } from '../SkeletonList';
import { QueryFallback } from '../sync/QueryFallback';
import { SyncedScrollContent } from '../sync/SyncedScrollContent';
import { useIsCompact } from '../useIsCompact';
import { InventoryEmptyState } from './InventoryEmptyState';
import { ProductList } from './ProductList';

const SCAN_ACTION = {
  icon: 'barcode-outline',
  label: 'Scan a barcode',
  onPress: () => router.navigate('/barcode'),
} as const;

export function InventoryScreen() {
  const { locale } = useMoneyFormat();
  const isCompact = useIsCompact();
  const [filter, setFilter] = useState<InventoryFilter>({ segment: 'all', searchText: '' });
  const updateFilter = (changes: Partial<InventoryFilter>) => setFilter({ ...filter, ...changes });
  const result = useCacheQuery(inventoryQuery, filter);

  if (result.status !== 'ready') {
    return (
      <Screen edges={[]}>
        <SyncedScrollContent collections={inventoryQuery.collections}>
          <QueryFallback result={result} skeleton={<SkeletonList label="Loading inventory" />} />
        </SyncedScrollContent>
      </Screen>
    );
  }

  const { data: listing, isComplete } = result;
  const lowStockLabel =
    isComplete && !isCompact && listing.lowStockCount > 0
      ? `Low stock · ${formatQuantity(listing.lowStockCount, locale)}`
      : 'Low stock';

  return (
    <Screen edges={[]}>
      <HeaderBar style={styles.controls}>
        <SearchField
          label="Search products"
          placeholder="Name, SKU or barcode"
          value={filter.searchText}
          onChangeText={(searchText) => updateFilter({ searchText })}
          action={SCAN_ACTION}
        />
        <SegmentedControl
          label="Products to show"
          options={[
            { value: 'all', label: 'All' },
            { value: 'lowStock', label: lowStockLabel },
            { value: 'fastSelling', label: 'Fast selling' },
          ]}
          value={filter.segment}
          onChange={(segment) => updateFilter({ segment })}
        />
      </HeaderBar>
      {listing.entries.length > 0 ? (
        <ProductList listing={listing} isComplete={isComplete} />
      ) : (
        <SyncedScrollContent collections={inventoryQuery.collections}>
          <InventoryEmptyState
            listing={listing}
            isComplete={isComplete}
            onFilterChange={updateFilter}
          />
        </SyncedScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
