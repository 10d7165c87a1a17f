import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useSyncAction } from '@/stores/branchHooks';
import { GUTTER, SPACING } from '@/theme/layout';

import { usePullToSync } from './usePullToSync';

/** A virtualized list with the gutter and pull-to-refresh. Pressing its tab scrolls to the top. */
export function SyncedList<Item>(listProps: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const refreshControl = usePullToSync(useSyncAction());
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xl },
});
