import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/services/camera';
import { useServices } from '@/stores/hooks';

/** Shows the system prompt at most once per mount. Returns null until the user has answered. */
export function useCameraPermission(): CameraPermission | null {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    void camera
      .getPermission()
      .then((current) => (current === 'askable' ? camera.requestPermission() : current))
      .then(setPermission);
    // Closing the prompt also makes the app `active`, so a request here would loop.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void camera.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
