import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSyncAction, useSyncActivity } from '@/stores/branchHooks';
import { GUTTER, MAX_CONTENT_WIDTH, MIN_PHONE_WIDTH, SPACING } from '@/theme/layout';

import { AlertBell } from '../alerts/AlertBell';
import { BranchSwitcher } from '../branches/BranchSwitcher';
import { IconButton } from '../IconButton';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { useIsCompact } from '../useIsCompact';

export function TabHeader() {
  const insets = useSafeAreaInsets();
  const { isSyncing } = useSyncActivity();
  const isCompact = useIsCompact(MIN_PHONE_WIDTH);
  const syncBranch = useSyncAction();

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <View style={styles.row}>
        <View style={styles.branch}>
          <BranchSwitcher>{!isCompact && <SyncStatusLine />}</BranchSwitcher>
        </View>
        <IconButton icon="sync-outline" label="Sync now" isBusy={isSyncing} onPress={syncBranch} />
        <AlertBell />
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {isCompact && <SyncStatusLine />}
      <ConnectionBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  branch: { flex: 1 },
});
