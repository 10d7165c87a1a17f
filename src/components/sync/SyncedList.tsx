import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useSyncAction } from '@/stores/branchHooks';

import { ListCell } from '../ListCell';
import { useScrollPadding } from '../useScrollPadding';
import { usePullToSync } from './usePullToSync';

interface SyncedListProps<Item> extends FlashListProps<Item> {
  /** Identifies the filter of `data`. The list scrolls to the top when it changes. */
  filterKey?: string;
}

/** A virtualized list with the gutter and pull-to-refresh. Pressing its tab scrolls to the top. */
export function SyncedList<Item>({ filterKey, ...listProps }: SyncedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const refreshControl = usePullToSync(useSyncAction());
  const padding = useScrollPadding();
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}
