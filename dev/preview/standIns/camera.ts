import type { CameraService } from '@/services/camera';

import { systemSettings } from './systemSettings';
import { Viewfinder } from './Viewfinder';

const getPermission = async () => systemSettings.getState().cameraPermission;

export const cameraService: CameraService = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'askable') {
      systemSettings.setState({ cameraPermission: 'granted' });
    }
    return getPermission();
  },
  Viewfinder,
};
