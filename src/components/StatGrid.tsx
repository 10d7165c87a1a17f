import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_PHONE_WIDTH } from '@/theme/layout';

import { useIsCompact } from './useIsCompact';

const CELL_GAP = 10;

/** Lays out its direct children in two columns, or in one when the layout is compact. */
export function StatGrid({ children }: PropsWithChildren) {
  const width = useIsCompact(MIN_PHONE_WIDTH) ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_GAP / 2 },
  cell: { padding: CELL_GAP / 2 },
});
