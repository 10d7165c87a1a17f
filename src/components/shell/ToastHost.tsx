import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToasts } from '@/stores/hooks';
import { GUTTER } from '@/theme/layout';

import { Toast } from '../Toast';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 80;

export function ToastHost() {
  const toast = useToasts((state) => state.toast);
  const dismissToast = useToasts((state) => state.dismissToast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {toast && <Toast message={toast.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
