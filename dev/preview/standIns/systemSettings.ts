import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { CameraPermission } from '@/services/camera';
import type { NotificationPermission } from '@/services/push';

export interface SystemSettings {
  isAirplaneMode: boolean;
  cameraPermission: CameraPermission;
  notificationPermission: NotificationPermission;
}

const DEFAULT_SETTINGS: SystemSettings = {
  isAirplaneMode: false,
  cameraPermission: 'granted',
  notificationPermission: 'undetermined',
};

/** The phone's own settings: the panel changes them and the stand-ins obey them. */
export const systemSettings = createStore(
  persist(() => DEFAULT_SETTINGS, { name: 'preview.system' }),
);

export type PermissionName = 'cameraPermission' | 'notificationPermission';

/** Creates a service's permission methods. A request grants a permission that is `unaskedValue`. */
export function createPermissionMethods<Name extends PermissionName>(
  name: Name,
  unaskedValue: SystemSettings[Name],
) {
  const readPermission = () => systemSettings.getState()[name];
  return {
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === unaskedValue) systemSettings.setState({ [name]: 'granted' });
      return readPermission();
    },
  };
}
