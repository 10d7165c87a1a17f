import type { ReactNode } from 'react';

import { useSyncAction } from '@/stores/branchHooks';
import type { CollectionName } from '@contract/collections';

import { ScrollContent } from '../ScrollContent';
import { CollectionNotice } from './CollectionNotice';
import { usePullToSync } from './usePullToSync';

interface SyncedScrollContentProps {
  collections: readonly CollectionName[];
  children: ReactNode;
}

/** The scrolling body of a tab that shows `collections`, with pull-to-refresh and their notice. */
export function SyncedScrollContent({ collections, children }: SyncedScrollContentProps) {
  const refreshControl = usePullToSync(useSyncAction());
  return (
    <ScrollContent refreshControl={refreshControl}>
      <CollectionNotice collections={collections} />
      {children}
    </ScrollContent>
  );
}
