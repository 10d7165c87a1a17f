import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBranch } from '@/stores/branchHooks';
import { SPACING } from '@/theme/layout';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { BranchSheet } from './BranchSheet';

/** The name shares one line with the header's buttons; larger text would leave a few letters. */
const MAX_NAME_SCALE = 1.3;

/** `children` appear below the branch name, as part of the button. */
export function BranchSwitcher({ children }: PropsWithChildren) {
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
            numberOfLines={children ? 1 : 2}
            maxFontSizeMultiplier={MAX_NAME_SCALE}
            style={styles.name}
          >
            {profile.name}
          </Typography>
          <Icon name="chevron-down" size={16} />
        </View>
        {children}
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
