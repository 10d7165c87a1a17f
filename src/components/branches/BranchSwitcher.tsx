import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBranch } from '@/stores/branchHooks';
import { SPACING } from '@/theme/layout';

import { Icon } from '../Icon';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { BranchSheet } from './BranchSheet';

/** The name shares one line with the header's buttons; larger text would leave a few letters. */
const MAX_NAME_SCALE = 1.3;

export function BranchSwitcher() {
  const { profile } = useBranch();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable accessibilityHint="Switches branch" onPress={() => setIsOpen(true)}>
        <View style={styles.nameRow}>
          <Typography
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_NAME_SCALE}
            style={styles.name}
          >
            {profile.name}
          </Typography>
          <Icon name="chevron-down" size={16} />
        </View>
        <SyncStatusLine />
      </Touchable>
      <BranchSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
