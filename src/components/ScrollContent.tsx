import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/theme/layout';

import { useScrollPadding } from './useScrollPadding';

/** The scrolling body of a screen, with the gutter and the standard gap between its children. */
export function ScrollContent({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  const padding = useScrollPadding();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
