import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { defineStyles } from '@/theme/defineStyles';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/layout';
import { TIMING } from '@/theme/motion';

import { Typography } from './Typography';

/** Shows and announces `message`. The parent sets its position and duration. */
export function Toast({ message }: { message: string }) {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Animated.View entering={FadeIn.duration(TIMING.duration)} style={styles.toast}>
      <Typography role="alert" weight="medium" align="center" style={styles.message}>
        {message}
      </Typography>
    </Animated.View>
  );
}

const useStyles = defineStyles((colors) => ({
  toast: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    // Separates a dark toast from the camera picture.
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  message: { color: colors.background },
}));
