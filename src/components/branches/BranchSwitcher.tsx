import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useBranch } from '@/stores/branchHooks';
import { SPACING } from '@/theme/layout';

import { Icon } from '../Icon';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

export function BranchSwitcher() {
  const { profile } = useBranch();
  return (
    <Touchable accessibilityHint="Switches branch" onPress={() => router.navigate('/branches')}>
      <View style={styles.nameRow}>
        <Typography variant="heading" numberOfLines={1} style={styles.name}>
          {profile.name}
        </Typography>
        <Icon name="chevron-down" size={16} />
      </View>
      <SyncStatusLine />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
