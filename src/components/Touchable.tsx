import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { triggerHaptic, type HapticType } from '@/lib/haptics';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => void;
  haptic?: HapticType;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum target size, pressed feedback and haptics. */
export function Touchable({ onPress, haptic, style, disabled, ...pressableProps }: TouchableProps) {
  function handlePress() {
    if (haptic) triggerHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.6 },
});
