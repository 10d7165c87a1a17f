import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import type { Decimal } from '@contract/fields';

import { Amount } from './Amount';
import { Card } from './Card';
import { Figure } from './Figure';
import { Icon, type IconName } from './Icon';
import { TextSlot } from './TextSlot';
import { Typography } from './Typography';

/** Money, or any other figure as formatted text. */
type StatFigure = { amount: Decimal; isUnitPrice?: boolean } | { value: string };

type StatCardProps = StatFigure & {
  label: string;
  icon?: IconName;
  caption?: ReactNode;
  onPress?: () => void;
};

export function StatCard({ label, icon, caption, onPress, ...figure }: StatCardProps) {
  return (
    <Card accessible onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        {icon && <Icon name={icon} size={15} tone="accent" />}
        <Typography variant="label" tone="textMuted" style={styles.label}>
          {label}
        </Typography>
      </View>
      {'amount' in figure ? (
        <Amount variant="heading" isBlock value={figure.amount} isUnitPrice={figure.isUnitPrice} />
      ) : (
        <Figure variant="heading">{figure.value}</Figure>
      )}
      <TextSlot variant="label" tone="textMuted">
        {caption}
      </TextSlot>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 1, paddingHorizontal: 14, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  label: { flexShrink: 1 },
});
