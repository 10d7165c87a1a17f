import { useEffect } from 'react';

import type { CameraPermission, CameraService, ViewfinderProps } from '@/services/camera';

interface FakeCamera extends CameraService {
  permission: CameraPermission;
  /** The user's answer to the system prompt. */
  promptResult: CameraPermission;
  /** Returns the props of the mounted viewfinder. Throws when none is mounted. */
  getViewfinder(): ViewfinderProps;
}

export function createFakeCamera(): FakeCamera {
  const mountedViewfinders = new Set<ViewfinderProps>();

  function Viewfinder(props: ViewfinderProps) {
    useEffect(() => {
      mountedViewfinders.add(props);
      return () => void mountedViewfinders.delete(props);
    }, [props]);
    return null;
  }

  const camera: FakeCamera = {
    permission: 'granted',
    promptResult: 'granted',
    getViewfinder() {
      const [viewfinder] = mountedViewfinders;
      if (!viewfinder) throw new Error('No Viewfinder is mounted');
      return viewfinder;
    },

    getPermission: async () => camera.permission,
    requestPermission: async () => (camera.permission = camera.promptResult),
    Viewfinder,
  };
  return camera;
}
