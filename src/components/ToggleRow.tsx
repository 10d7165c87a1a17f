import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS } from '@/theme/layout';
import { TIMING } from '@/theme/motion';

import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 44;
const THUMB_SIZE = 20;
const THUMB_INSET = 3;
const CHECKED_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one touch target and one screen reader element. */
export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? CHECKED_OFFSET : 0, TIMING) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, offsetStyle]} />
        </View>
      }
    />
  );
}

const useStyles = defineStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textMuted,
  },
  checkedThumb: { backgroundColor: colors.switchThumb },
}));
