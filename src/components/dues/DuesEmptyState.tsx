import type { DuesListing } from '@/queries/dues';

import { UnpublishedState } from '../sync/UnpublishedState';
import { EmptyState } from '../EmptyState';

interface DuesEmptyStateProps {
  listing: DuesListing;
  isComplete: boolean;
  onClearSearch: () => void;
}

export function DuesEmptyState({ listing, isComplete, onClearSearch }: DuesEmptyStateProps) {
  const { kind, searchText } = listing;
  if (!isComplete) {
    const message = `Some ${kind}s have not loaded yet. Pull down to sync.`;
    return (
      <EmptyState icon="cloud-download-outline" title="Nobody here so far" message={message} />
    );
  }
  if (searchText === '')
    return <UnpublishedState title={`No ${kind}s yet`} subject={`any ${kind}s`} />;
  return (
    <EmptyState
      icon="search-outline"
      title={`No matching ${kind}s`}
      message={`No name matches “${searchText}”.`}
      action={{ label: `Show all ${kind}s`, onPress: onClearSearch }}
    />
  );
}
