import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { GUTTER, SPACING } from '@/theme/layout';

/** The scrolling body of a screen, with the gutter and the standard gap between its children. */
export function ScrollContent({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.xl },
});
