import { useState } from 'react';

import { useBranches, useServices, useSettings } from '@/stores/hooks';

import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { verifyOwner } from '../lock/verifyOwner';
import { Sheet } from '../Sheet';
import { ToggleRow } from '../ToggleRow';
import { Typography } from '../Typography';

export function AppLockRow() {
  const { screenLock, push } = useServices();
  const branches = useBranches((state) => state.branches);
  const isEnabled = useSettings((state) => state.isAppLockEnabled);
  const updateSettings = useSettings((state) => state.updateSettings);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const closeExplanation = () => setIsExplanationOpen(false);

  async function requestChange(isAppLockEnabled: boolean) {
    const promptMessage = isAppLockEnabled ? 'Turn on app lock' : 'Turn off app lock';
    const result = await verifyOwner(screenLock, promptMessage);
    if (result === 'refused') return;
    if (result === 'notEnrolled' && isAppLockEnabled) return setIsExplanationOpen(true);
    await updateSettings({ isAppLockEnabled });
    // Notifications from before the lock still show figures.
    if (isAppLockEnabled) await Promise.all(branches.map(({ id }) => push.cancelNotifications(id)));
  }

  return (
    <>
      <ToggleRow
        title="App lock"
        subtitle="On opening, and after a minute away"
        leading={<IconTile icon="lock-closed-outline" />}
        value={isEnabled}
        onChange={requestChange}
      />
      <Sheet title="Set a screen lock first" isOpen={isExplanationOpen} onClose={closeExplanation}>
        <Typography tone="textMuted">
          App lock uses the face, fingerprint or passcode that unlocks this phone. Set one in your
          phone’s settings, then turn on app lock.
        </Typography>
        <Button label="OK" onPress={closeExplanation} />
      </Sheet>
    </>
  );
}
