import { View } from 'react-native';

import { getTint, type Tone } from '@/theme/colors';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. NaN, as from 0 / 0, counts as 0. */
  fraction: number;
  /** Names the bar for screen readers. Without it, the bar is decorative. */
  label?: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({ fraction, label, tone = 'accent', height = 4 }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, fraction || 0)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, height, backgroundColor: colors[tone] }]}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { borderRadius: RADIUS.full, backgroundColor: getTint(colors.accent) },
  fill: { borderRadius: RADIUS.full },
}));
