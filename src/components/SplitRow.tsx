import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/layout';

/** Aligns its children to opposite edges, and wraps them when they do not fit on one line. */
export function SplitRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: 2,
  },
});
