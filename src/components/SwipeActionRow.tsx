import { useRef, useState, type ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getTint } from '@/theme/colors';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';

import { Icon } from './Icon';
import type { IconAction } from './IconButton';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SwipeActionRowProps extends Pick<AccessibilityProps, 'aria-label' | 'aria-selected'> {
  /** A destructive action, reached by a left swipe, a long press or an accessibility action. */
  action: IconAction;
  onPress: () => void;
  /** Static content: the row itself is the button. */
  children: ReactNode;
}

export function SwipeActionRow({ action, onPress, ...touchableProps }: SwipeActionRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function runAction() {
    swipeableRef.current?.close();
    action.onPress();
  }

  function handlePress() {
    // The release that ends a swipe is not a press.
    if (!isSwiped) onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <Touchable
          aria-hidden={!isSwiped}
          tabIndex={isSwiped ? 0 : -1}
          haptic="selection"
          onPress={runAction}
          style={styles.action}
        >
          <Icon name={action.icon} size={22} tone="negative" />
          <Typography variant="label" weight="medium" tone="negative">
            {action.label}
          </Typography>
        </Touchable>
      )}
    >
      <Touchable
        {...touchableProps}
        accessibilityActions={[{ name: action.label, label: action.label }]}
        onAccessibilityAction={runAction}
        onLongPress={isSwiped ? undefined : runAction}
        onPress={handlePress}
      />
    </Swipeable>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { overflow: 'visible' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 88,
    marginLeft: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: getTint(colors.negative),
  },
}));
