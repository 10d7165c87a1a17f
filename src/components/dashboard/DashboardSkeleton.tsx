import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Skeleton } from '../Skeleton';
import { StatGrid } from '../StatGrid';

const CARD_COUNT = 6;

export function DashboardSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the dashboard"
      aria-busy
      style={styles.content}
    >
      <View style={styles.salesTotal}>
        <Skeleton width={160} height={14} />
        <Skeleton width={220} height={44} />
        <Skeleton width={220} height={20} />
      </View>
      <Skeleton height={214} />
      <StatGrid>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Skeleton key={index} height={88} />
        ))}
      </StatGrid>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md }, salesTotal: { gap: SPACING.sm } });
