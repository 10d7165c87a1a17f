import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';

/** A decorative marker for a status, a legend item or an unread row. */
export function Dot({ tone }: { tone: Tone }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[tone] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 7, height: 7, borderRadius: RADIUS.full } });
