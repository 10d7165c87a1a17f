import { View, type ViewProps } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS } from '@/theme/layout';

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card, because a virtualized list has no view around its rows. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  children,
}: SegmentPosition & Pick<ViewProps, 'style' | 'children'>) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
