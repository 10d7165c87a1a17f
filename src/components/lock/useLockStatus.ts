import { useEffect, useState } from 'react';

import { hasLockTimeoutElapsed, readClocks } from '@/domain/appLock';
import { useRuntime } from '@/stores/hooks';

/** `covered` lasts while the app is in the background, so its first frame on return is blank. */
type LockStatus = 'unlocked' | 'covered' | 'locked';

/** Locks on launch and after the timeout in the background. Enabling the lock does not lock. */
export function useLockStatus(isEnabled: boolean) {
  const { device } = useRuntime();
  const [status, setStatus] = useState<LockStatus>(isEnabled ? 'locked' : 'unlocked');
  if (!isEnabled && status !== 'unlocked') setStatus('unlocked');

  // Android's PIN prompt sends the app to the background, which must not count while it is locked.
  const isTimeoutActive = isEnabled && status !== 'locked';

  useEffect(() => {
    if (!isTimeoutActive) return;
    let backgroundStart = readClocks();
    const unsubscribe = device.subscribe(({ isForeground }, previous) => {
      if (isForeground === previous.isForeground) return;
      if (!isForeground) {
        backgroundStart = readClocks();
        setStatus('covered');
      } else if (hasLockTimeoutElapsed(backgroundStart, readClocks())) {
        // A further event can arrive before the effect's cleanup, and must not unlock.
        unsubscribe();
        setStatus('locked');
      } else {
        setStatus('unlocked');
      }
    });
    return unsubscribe;
  }, [device, isTimeoutActive]);

  return { status, unlockApp: () => setStatus('unlocked') };
}
