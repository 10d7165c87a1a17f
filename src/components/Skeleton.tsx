import { View, type DimensionValue } from 'react-native';

import { RADIUS } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** A decorative placeholder for a block that is loading. */
export function Skeleton({ height, width }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View style={{ height, width, borderRadius: RADIUS.card, backgroundColor: colors.control }} />
  );
}
