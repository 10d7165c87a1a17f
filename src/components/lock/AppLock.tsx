import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices, useSettings, useToasts } from '@/stores/hooks';
import { defineStyles } from '@/theme/defineStyles';

import { Screen } from '../Screen';
import { LockOverlay } from './LockOverlay';
import { UnlockPrompt } from './UnlockPrompt';
import { useLockStatus } from './useLockStatus';

interface AppLockProps {
  /** Stays mounted under the lock, so that it keeps its state and can navigate. */
  children: ReactNode;
  /** Mounted only while unlocked, because a screen reader speaks an announcement of a hidden view. */
  announcements: ReactNode;
}

export function AppLock({ children, announcements }: AppLockProps) {
  const styles = useStyles();
  const { screenLock } = useServices();
  const showToast = useToasts((state) => state.showToast);
  const isEnabled = useSettings((state) => state.isAppLockEnabled);
  const { status, unlockApp } = useLockStatus(isEnabled);
  const isHidden = status !== 'unlocked';

  useEffect(() => {
    screenLock.setSwitcherHidden(isEnabled).catch(() => {
      if (isEnabled) showToast('Could not hide Tillsight in the app switcher');
    });
  }, [screenLock, isEnabled, showToast]);

  return (
    <View style={styles.frame}>
      {/* A collapsable view would re-parent the native screens whenever its opacity changes. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden ? (
        <LockOverlay>
          <Screen>{status === 'locked' && <UnlockPrompt onUnlock={unlockApp} />}</Screen>
        </LockOverlay>
      ) : (
        announcements
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
