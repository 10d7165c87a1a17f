import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSyncAction, useSyncActivity } from '@/stores/branchHooks';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/theme/layout';

import { AlertBell } from '../alerts/AlertBell';
import { BranchSwitcher } from '../branches/BranchSwitcher';
import { HeaderBar } from '../HeaderBar';
import { IconButton } from '../IconButton';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { useIsCompact } from '../useIsCompact';

export function TabHeader() {
  const insets = useSafeAreaInsets();
  const { isSyncing } = useSyncActivity();
  const isCompact = useIsCompact();
  const syncBranch = useSyncAction();

  return (
    <HeaderBar style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <View style={[styles.row, isCompact && styles.compactRow]}>
        <View style={styles.branch}>
          <BranchSwitcher />
        </View>
        <IconButton icon="sync-outline" label="Sync now" isBusy={isSyncing} onPress={syncBranch} />
        <AlertBell />
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <ConnectionBanner />
    </HeaderBar>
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
  compactRow: { gap: 0 },
  branch: { flex: 1 },
});
