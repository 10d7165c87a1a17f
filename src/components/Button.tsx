import { ActivityIndicator } from 'react-native';

import { getTint, type Tone } from '@/theme/colors';
import { defineStyles } from '@/theme/defineStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'negative',
  link: 'accent',
} satisfies Record<string, Tone>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action, Pick<TouchableProps, 'style' | 'aria-label'> {
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      haptic={variant === 'destructive' ? 'warning' : undefined}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Typography
        variant={variant === 'link' ? 'body' : 'row'}
        weight="semibold"
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.control },
  destructive: { backgroundColor: getTint(colors.negative) },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
