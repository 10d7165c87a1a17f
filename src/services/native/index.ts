import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '..';
import { REQUEST_TIMEOUT_MS } from '../backend';
import { backgroundScheduler } from './background';
import { cameraService } from './camera';
import { createDeviceService } from './device';
import { installFetchTimeout } from './fetchTimeout';
import { fileStore } from './files';
import { createNetworkMonitor } from './network';
import { createPushService } from './push';
import { screenLockService } from './screenLock';
import { secureStore } from './secureStore';
import { createSharingService } from './sharing';

/** Call once, at module scope: the adapters subscribe to events that arrive with no view mounted. */
export function createNativeServices(): Omit<Services, 'backend'> {
  installFetchTimeout(REQUEST_TIMEOUT_MS);
  return {
    background: backgroundScheduler,
    camera: cameraService,
    device: createDeviceService(),
    files: fileStore,
    keyValueStore: AsyncStorage,
    network: createNetworkMonitor(),
    push: createPushService(AsyncStorage),
    screenLock: screenLockService,
    secureStore,
    sharing: createSharingService(),
  };
}
