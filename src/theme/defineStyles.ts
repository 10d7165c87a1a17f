import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
