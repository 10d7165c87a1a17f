import type { CameraService } from '@/services/camera';

import { createPermissionMethods } from './systemSettings';
import { Viewfinder } from './Viewfinder';

export const cameraService: CameraService = {
  ...createPermissionMethods('cameraPermission', 'askable'),
  Viewfinder,
};
