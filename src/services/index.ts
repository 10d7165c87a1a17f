import type { Backend } from './backend';
import type { CameraService } from './camera';
import type {
  BackgroundScheduler,
  DeviceService,
  NetworkMonitor,
  ScreenLockService,
} from './device';
import type { PushService } from './push';
import type { SharingService } from './sharing';
import type { FileStore, KeyValueStore, SecureStore } from './storage';

/** Everything that an entry point hands to the app. */
export interface Services {
  backend: Backend;
  background: BackgroundScheduler;
  camera: CameraService;
  device: DeviceService;
  files: FileStore;
  keyValueStore: KeyValueStore;
  network: NetworkMonitor;
  push: PushService;
  screenLock: ScreenLockService;
  secureStore: SecureStore;
  sharing: SharingService;
}
