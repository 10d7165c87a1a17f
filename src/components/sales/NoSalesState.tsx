import { RETENTION_DAY_COUNT } from '@/domain/retention';
import { useSyncAction } from '@/stores/branchHooks';

import { EmptyState } from '../EmptyState';
import type { SaleFilterControls } from './useSaleFilter';

interface NoSalesStateProps extends SaleFilterControls {
  isComplete: boolean;
}

export function NoSalesState({ filter, isComplete, ...controls }: NoSalesStateProps) {
  const syncBranch = useSyncAction();
  const searchText = filter.searchText.trim();
  const title = isComplete ? 'No matching sales' : 'No matches in the sales loaded so far';

  function clearFilters() {
    controls.setRange(null);
    controls.setStatus(null);
  }

  if (filter.range || filter.status) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={title}
        message="Try other dates or another status."
        action={{
          label: searchText ? 'Search all sales' : 'Show all sales',
          onPress: clearFilters,
        }}
      />
    );
  }
  if (searchText) {
    return (
      <EmptyState
        icon="search-outline"
        title={title}
        message={`No sale number, customer or product matches “${searchText}”.`}
        action={{ label: 'Show all sales', onPress: () => controls.setSearchText('') }}
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title="No sales yet"
      message={`Sales from the last ${RETENTION_DAY_COUNT} days appear here once the desktop sends them.`}
      action={{ label: 'Check again', onPress: syncBranch }}
    />
  );
}
