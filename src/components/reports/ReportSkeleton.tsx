import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Skeleton } from '../Skeleton';
import { StatGrid } from '../StatGrid';

export function ReportSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the report"
      aria-busy
      style={styles.content}
    >
      <Skeleton width={120} height={16} />
      <StatGrid>
        <Skeleton height={96} />
        <Skeleton height={96} />
      </StatGrid>
      <Skeleton height={214} />
      <StatGrid>
        <Skeleton height={88} />
        <Skeleton height={88} />
      </StatGrid>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
