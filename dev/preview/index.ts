import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '@/registerApp';

import appJson from '../../app.json';
import { createEmulatorBackend } from '../emulatorBackend';
import { EMULATOR_HOST } from '../emulatorSettings';
import { backgroundScheduler } from './standIns/background';
import { cameraService } from './standIns/camera';
import { fileStore } from './standIns/files';
import { networkMonitor } from './standIns/network';
import { pushService } from './standIns/push';
import { requireNetwork } from './standIns/requireNetwork';
import { screenLockService } from './standIns/screenLock';
import { sharingService } from './standIns/sharing';
import { mountSystemUi, openPanel } from './systemUi/mountSystemUi';

mountSystemUi();

registerApp({
  backend: requireNetwork(createEmulatorBackend(EMULATOR_HOST), networkMonitor),
  background: backgroundScheduler,
  camera: cameraService,
  device: {
    name: 'Browser preview',
    locale: new Intl.NumberFormat().resolvedOptions().locale,
    appVersion: appJson.expo.version,
    openSettings: openPanel,
  },
  files: fileStore,
  keyValueStore: AsyncStorage,
  network: networkMonitor,
  push: pushService,
  screenLock: screenLockService,
  // A browser has no keychain, and the stored tokens are valid only for the emulators.
  secureStore: AsyncStorage,
  sharing: sharingService,
});
