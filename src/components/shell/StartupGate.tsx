import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/stores/hooks';
import { FONT_ASSETS } from '@/theme/fonts';

/** Keeps the splash screen until the fonts and the stored state have loaded, then runs the app. */
export function StartupGate({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [loadResult, setLoadResult] = useState<{ error?: unknown } | null>(null);
  const isReady = areFontsLoaded && loadResult !== null;

  useEffect(() => {
    runtime.loadState().then(
      () => setLoadResult({}),
      (error: unknown) => setLoadResult({ error }),
    );
  }, [runtime]);

  useEffect(() => {
    // On iOS the app is `inactive` under a system prompt, where it is still visible.
    const updateDevice = (state: string) =>
      runtime.device.setState({ isForeground: state !== 'background' });
    updateDevice(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateDevice);
    return () => subscription.remove();
  }, [runtime]);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    return runtime.startEffects();
  }, [runtime, isReady]);

  const error = fontError ?? loadResult?.error;
  if (error) throw error;
  return isReady && children;
}
