import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { SplitRow } from './SplitRow';
import { TextSlot } from './TextSlot';
import { Typography } from './Typography';

interface KeyValueRowProps {
  label: string;
  value: ReactNode;
  isEmphasized?: boolean;
  /** Reduces the height, for rows without dividers such as a sale's totals. */
  isDense?: boolean;
}

export function KeyValueRow({ label, value, isEmphasized, isDense }: KeyValueRowProps) {
  return (
    <SplitRow accessible style={isDense ? styles.dense : styles.regular}>
      <Typography
        tone={isEmphasized ? 'text' : 'textMuted'}
        weight={isEmphasized ? 'semibold' : 'regular'}
      >
        {label}
      </Typography>
      <View style={styles.value}>
        <TextSlot variant="row" weight="semibold" align="right" isTabular>
          {value}
        </TextSlot>
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  regular: { paddingVertical: SPACING.md },
  dense: { paddingVertical: SPACING.xs },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});
