import type { InventoryFilter, InventoryListing } from '@/queries/inventory';
import { useSyncAction } from '@/stores/branchHooks';

import { EmptyState } from '../EmptyState';

const EMPTY_SEGMENTS = {
  lowStock: {
    icon: 'checkmark-circle-outline',
    title: 'Nothing to reorder',
    message: 'Every product is above its reorder level.',
  },
  fastSelling: {
    icon: 'trending-up-outline',
    title: 'No sales in the last 7 days',
    message: 'Your best sellers appear here once products sell.',
  },
} as const;

interface InventoryEmptyStateProps {
  listing: InventoryListing;
  isComplete: boolean;
  onFilterChange: (changes: Partial<InventoryFilter>) => void;
}

export function InventoryEmptyState({
  listing,
  isComplete,
  onFilterChange,
}: InventoryEmptyStateProps) {
  const { segment, searchText, productCount } = listing;
  const syncAction = { label: 'Check again', onPress: useSyncAction() };
  const showAllProducts = () => onFilterChange({ segment: 'all' });

  if (!isComplete) {
    const message = 'Only part of the catalog has loaded.';
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="Nothing here so far"
        message={message}
        action={syncAction}
      />
    );
  }
  if (productCount === 0) {
    const message = 'Products that you add on the desktop appear here.';
    return (
      <EmptyState
        icon="cube-outline"
        title="No products yet"
        message={message}
        action={syncAction}
      />
    );
  }
  if (segment !== 'all' && searchText === '') {
    const action = { label: 'Show all products', onPress: showAllProducts };
    return <EmptyState {...EMPTY_SEGMENTS[segment]} action={action} />;
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No matching products"
      message={`No name, SKU or barcode in this list matches “${searchText}”.`}
      action={
        segment === 'all'
          ? { label: 'Show all products', onPress: () => onFilterChange({ searchText: '' }) }
          : { label: 'Search all products', onPress: showAllProducts }
      }
    />
  );
}
