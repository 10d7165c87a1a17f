import { useEffect, useState } from 'react';

import type { NotificationPermission } from '@/services/push';
import { useDevice, useServices, useToasts } from '@/stores/hooks';

/** `permission` is null until it is known, and is read again on each return to the foreground. */
export function useNotificationPermission() {
  const { device, push } = useServices();
  const isForeground = useDevice((state) => state.isForeground);
  const showToast = useToasts((state) => state.showToast);
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    if (isForeground) void push.getPermission().then(setPermission);
  }, [push, isForeground]);

  function enableNotifications(): void {
    // After a refusal, the system does not show its prompt again.
    const request =
      permission === 'undetermined'
        ? push.requestPermission().then(setPermission)
        : device.openSettings();
    request.catch(() => showToast('Could not turn on notifications — use your phone’s settings'));
  }

  return { permission, enableNotifications };
}
