import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

/** Returns a list's `refreshControl`. Only a pull shows its spinner; other syncs do not. */
export function usePullToSync(runSync: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await runSync();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.control}
    />
  );
}
