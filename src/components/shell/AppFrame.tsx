import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useActiveBranch } from '@/stores/branchHooks';
import { useSettings } from '@/stores/hooks';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { AppLock } from '../lock/AppLock';
import { SheetProvider } from '../SheetProvider';
import { BranchScope } from './BranchScope';
import { SystemBars } from './SystemBars';
import { ToastHost } from './ToastHost';

/** The providers and overlays around every screen. Sheets render at their provider, so it is last. */
export function AppFrame({ children }: { children: ReactNode }) {
  const appearance = useSettings((state) => state.appearance);
  const activeBranch = useActiveBranch();
  return (
    <GestureHandlerRootView>
      <ThemeProvider appearance={appearance}>
        <SystemBars />
        <AppLock announcements={<ToastHost />}>
          <BranchScope branch={activeBranch}>
            <SheetProvider>{children}</SheetProvider>
          </BranchScope>
        </AppLock>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
