import { StyleSheet, View } from 'react-native';

import { getTint, type Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';

import { Typography } from './Typography';

interface StatusChipProps {
  label: string;
  tone: Tone;
  'aria-label'?: string;
}

export function StatusChip({ label, ...textProps }: StatusChipProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: getTint(colors[textProps.tone]) }]}>
      <Typography variant="caption" {...textProps}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.full },
});
