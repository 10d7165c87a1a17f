import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDevice, useServices, useSettings } from '@/stores/hooks';

import { EmptyState } from '../EmptyState';
import { ScrollContent } from '../ScrollContent';
import { verifyOwner } from './verifyOwner';

/** Shows the system prompt once by itself. After a refusal only the button shows it, so it cannot loop. */
export function UnlockPrompt({ onUnlock }: { onUnlock: () => void }) {
  const { screenLock } = useServices();
  const updateSettings = useSettings((state) => state.updateSettings);
  const isForeground = useDevice((state) => state.isForeground);
  const hasPromptedRef = useRef(false);
  const [isEnrolled, setIsEnrolled] = useState(true);

  function requestUnlock(onNotEnrolled: () => void) {
    void verifyOwner(screenLock, 'Unlock Tillsight').then((result) => {
      if (result === 'verified') onUnlock();
      else if (result === 'notEnrolled') onNotEnrolled();
      else setIsEnrolled(true);
    });
  }

  const unlockOrExplain = () => requestUnlock(() => setIsEnrolled(false));
  // Removing the phone's screen lock needs its PIN, so the owner has already been verified.
  const unlockOrDisable = () => requestUnlock(() => updateSettings({ isAppLockEnabled: false }));
  const handleFirstForeground = useEffectEvent(unlockOrExplain);

  useEffect(() => {
    // iOS mounts the app for a background job too, when it cannot show a prompt.
    if (!isForeground || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    Keyboard.dismiss();
    handleFirstForeground();
  }, [isForeground]);

  return (
    <ScrollContent>
      {isEnrolled ? (
        <EmptyState
          icon="lock-closed-outline"
          title="Tillsight is locked"
          message="Use your face, fingerprint or phone passcode to see your store."
          action={{ label: 'Unlock', onPress: unlockOrExplain }}
        />
      ) : (
        <EmptyState
          icon="lock-open-outline"
          title="This phone has no screen lock"
          message="App lock needs one. Set a screen lock in your phone’s settings, or continue with app lock turned off."
          action={{ label: 'Continue', onPress: unlockOrDisable }}
        />
      )}
    </ScrollContent>
  );
}
