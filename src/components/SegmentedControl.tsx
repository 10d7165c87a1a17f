import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';
import { TIMING } from '@/theme/motion';

import { FittedText } from './FittedText';
import { TAB_LIST_ROLE } from './tabListRole';
import { Touchable } from './Touchable';
import { useHasLargeText, useIsCompact } from './useIsCompact';
import { useMeasuredWidth } from './useMeasuredWidth';

/** The distance from the touch target to the track, and from the track to the thumb. */
const INSET = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { width, onLayout } = useMeasuredWidth();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbIndex = useDerivedValue(() => withTiming(selectedIndex, TIMING));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${thumbIndex.get() * 100}%` }],
  }));
  // Every label gets the font size at which the longest word fits a segment.
  const words = options.flatMap((option) => option.label.split(' '));

  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      aria-label={label}
      style={styles.container}
      onLayout={onLayout}
    >
      <View style={styles.track} />
      {selectedIndex >= 0 && (
        <Animated.View style={[styles.thumb, { width: `${100 / options.length}%` }, thumbStyle]} />
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={index === selectedIndex}
          haptic="selection"
          onPress={() => onChange(option.value)}
          style={[styles.segment, hasLargeText && styles.padded]}
        >
          <FittedText
            variant={isCompact ? 'label' : 'callout'}
            weight="semibold"
            align="center"
            tone={index === selectedIndex ? 'text' : 'textMuted'}
            width={width / options.length - (hasLargeText ? SPACING.lg : SPACING.sm)}
            unbrokenTexts={words}
          >
            {option.label}
          </FittedText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { flexDirection: 'row', marginHorizontal: INSET, marginVertical: -INSET },
  track: {
    position: 'absolute',
    top: INSET,
    bottom: INSET,
    left: -INSET,
    right: -INSET,
    borderRadius: RADIUS.card,
    backgroundColor: colors.control,
  },
  thumb: {
    position: 'absolute',
    top: 2 * INSET,
    bottom: 2 * INSET,
    borderRadius: RADIUS.card - INSET,
    backgroundColor: colors.selected,
  },
  segment: { flex: 1, justifyContent: 'center', paddingVertical: 10 },
  padded: { paddingHorizontal: SPACING.xs },
}));
