import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const DARK_THEME = { colors: DARK_COLORS, isDark: true };
const LIGHT_THEME = { colors: LIGHT_COLORS, isDark: false };

const ThemeContext = createContext(DARK_THEME);

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return use(ThemeContext);
}
