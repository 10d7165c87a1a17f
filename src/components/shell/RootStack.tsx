import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useBranches } from '@/stores/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { useNotificationTaps } from '../alerts/alertNavigation';

export function RootStack() {
  useNotificationTaps();
  const hasBranch = useBranches((state) => state.branches.length > 0);
  const { colors, isDark } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Protected guard={hasBranch}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="branches" />
          <Stack.Screen name="sale" />
          <Stack.Screen name="product" />
          <Stack.Screen name="barcode" />
          <Stack.Screen name="ledger" />
          <Stack.Screen name="settings" />
        </Stack.Protected>
        <Stack.Protected guard={!hasBranch}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Screen name="scan" />
        {/* Unprotected, because a tapped notification can outlast the last pairing. */}
        <Stack.Screen name="alerts" />
      </Stack>
    </ThemeProvider>
  );
}
