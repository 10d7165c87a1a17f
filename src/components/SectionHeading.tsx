import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SplitRow } from './SplitRow';
import { TextSlot } from './TextSlot';
import { Typography } from './Typography';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, trailing, style }: SectionHeadingProps) {
  return (
    <SplitRow style={style}>
      <Typography variant="overline" tone="textMuted" isHeader style={styles.title}>
        {title}
      </Typography>
      <TextSlot variant="mono" tone="textMuted">
        {trailing}
      </TextSlot>
    </SplitRow>
  );
}

const styles = StyleSheet.create({ title: { maxWidth: '100%' } });
