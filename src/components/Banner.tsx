import { View } from 'react-native';

import { getTint, type Tone } from '@/theme/colors';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useHasLargeText } from './useIsCompact';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function Banner({ icon, message, tone = 'textMuted', action }: BannerProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View
      style={[
        styles.banner,
        !hasLargeText && styles.inline,
        tone === 'negative' && styles.negative,
      ]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={17} tone={tone} />
        <Typography
          role="alert"
          aria-live="polite"
          variant="callout"
          tone={tone}
          style={styles.message}
        >
          {message}
        </Typography>
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, hasLargeText && styles.stackedAction]}
        >
          <Typography variant="callout" weight="semibold">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  banner: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.control,
  },
  inline: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  negative: { backgroundColor: getTint(colors.negative) },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  message: { flexShrink: 1 },
  action: { justifyContent: 'center' },
  stackedAction: { alignSelf: 'flex-end', marginTop: -SPACING.md },
}));
