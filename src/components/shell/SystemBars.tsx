import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/theme/ThemeProvider';

/** Matches the status bar, and the window that shows during transitions, to the theme. */
export function SystemBars() {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
