import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBranch } from '@/stores/branchHooks';
import { SPACING } from '@/theme/layout';

import { Icon } from '../Icon';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { BranchSheet } from './BranchSheet';

/** In a narrower window, an enlarged name would leave a few letters beside the header's buttons. */
const MIN_SCALING_WIDTH = 360;

export function BranchSwitcher() {
  const { width } = useWindowDimensions();
  const { profile } = useBranch();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint="Switches branch"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={styles.nameRow}>
          <Typography
            variant="heading"
            numberOfLines={1}
            allowFontScaling={width >= MIN_SCALING_WIDTH}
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
  button: { justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
