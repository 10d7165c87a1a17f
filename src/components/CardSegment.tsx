import { StyleSheet, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Card } from './Card';
import { Divider } from './Divider';

/** The width that the card's padding and borders take from a row. */
export const CARD_INSET = 2 * (SPACING.lg + 1);

export interface SegmentPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

interface CardSegmentProps extends SegmentPosition, Pick<ViewProps, 'style' | 'children'> {
  hasDivider?: boolean;
}

/** One row's part of a card, because a virtualized list has no view around its rows. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider = !isFirst,
  style,
  children,
}: CardSegmentProps) {
  return (
    <Card style={[styles.segment, !isFirst && styles.openTop, !isLast && styles.openBottom, style]}>
      {hasDivider && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
