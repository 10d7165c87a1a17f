import { StyleSheet, View } from 'react-native';

import { Dot } from '../Dot';
import { Typography } from '../Typography';
import type { LegendItem } from './chartData';

export function LegendLabel({ label, tone }: LegendItem) {
  return (
    <View style={styles.item}>
      <Dot tone={tone} />
      <Typography variant="label" tone="textMuted">
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ item: { flexDirection: 'row', alignItems: 'center', gap: 5 } });
