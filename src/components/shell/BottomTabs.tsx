import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { defineStyles } from '@/theme/defineStyles';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/layout';
import { TIMING } from '@/theme/motion';

import { FittedText } from '../FittedText';
import { Icon } from '../Icon';
import { TABS } from '../navigation/tabs';
import { TAB_LIST_ROLE } from '../tabListRole';
import { Touchable } from '../Touchable';
import { useMeasuredWidth } from '../useMeasuredWidth';

const TITLES = TABS.map(({ title }) => title);

export function BottomTabs({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const selectedIndex = state.index;
  const indicatorIndex = useDerivedValue(() => withTiming(selectedIndex, TIMING));
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${indicatorIndex.get() * 100}%` }],
  }));

  function selectTab(name: string, index: number) {
    // A list listens for this event to scroll to its top when its own tab is pressed again.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== selectedIndex) navigation.navigate(name, state.routes[index]?.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View
        accessibilityRole={TAB_LIST_ROLE}
        aria-label="Main"
        style={styles.tabs}
        onLayout={onLayout}
      >
        <Animated.View style={[styles.indicatorSlot, indicatorStyle]}>
          <View style={styles.indicator} />
        </Animated.View>
        {TABS.map(({ name, title, icon }, index) => {
          const tone = index === selectedIndex ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={index === selectedIndex}
              haptic="selection"
              onPress={() => selectTab(name, index)}
              style={styles.tab}
            >
              <Icon name={icon} size={23} tone={tone} />
              <FittedText
                variant="caption"
                weight="medium"
                tone={tone}
                width={width / TABS.length - SPACING.xs}
                unbrokenTexts={TITLES}
              >
                {title}
              </FittedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9 },
  indicatorSlot: {
    position: 'absolute',
    top: -1,
    width: `${100 / TABS.length}%`,
    alignItems: 'center',
  },
  indicator: { width: 28, height: 3, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
