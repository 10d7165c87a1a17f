import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Card } from '../Card';
import { Divider } from '../Divider';

/** The width that the card's padding and borders take from a row. */
export const CARD_INSET = 2 * (SPACING.lg + 1);

type CardSegmentProps = PropsWithChildren<{ isFirst?: boolean; isLast?: boolean }>;

/** One row's part of a card that spans the rows of a virtualized list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <Card style={[styles.segment, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
