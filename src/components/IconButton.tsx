import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Tone } from '@/theme/colors';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const MAX_BADGE_COUNT = 99;
const ROTATION_TIMING = { duration: 1000, easing: Easing.linear };

export interface IconAction extends Action {
  icon: IconName;
}

interface IconButtonProps extends IconAction {
  variant?: 'outlined' | 'plain';
  tone?: Tone;
  /** Hidden from screen readers, so `label` must state the count too. */
  badgeCount?: number;
  /** Rotates the icon. The button stays enabled. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  tone,
  badgeCount = 0,
  isBusy,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => {
    degrees.set(isBusy ? withRepeat(withTiming(360, ROTATION_TIMING), -1) : 0);
  }, [degrees, isBusy]);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.centered}
    >
      <View style={[styles.centered, variant === 'outlined' && styles.outlined]}>
        <Animated.View style={rotationStyle}>
          <Icon name={icon} tone={isBusy ? 'accent' : tone} />
        </Animated.View>
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Typography variant="caption" weight="bold" tone="onAccent" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  outlined: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
