import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Divider } from './Divider';
import { Skeleton } from './Skeleton';

const SUBTITLE_WIDTHS = [150, 120, 170, 130, 160, 110, 150, 140, 120];

/** Placeholder rows that fade towards the end of the list. */
export function SkeletonList({ label = 'Loading' }: { label?: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.list}>
      {SUBTITLE_WIDTHS.map((subtitleWidth, index) => (
        <View key={index} style={{ opacity: 1 - index / (SUBTITLE_WIDTHS.length + 1) }}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <View style={styles.text}>
              <Skeleton width={84} height={12} />
              <Skeleton width={subtitleWidth} height={10} />
            </View>
            <Skeleton width={60} height={14} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', height: 61 },
  text: { flex: 1, gap: SPACING.sm },
});
