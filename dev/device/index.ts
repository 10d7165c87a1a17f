import { NativeModules } from 'react-native';

import { registerApp } from '@/registerApp';
import { createNativeServices } from '@/services/native';

import { createEmulatorBackend } from '../emulatorBackend';

// The emulators run on the computer that served this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

registerApp({ ...createNativeServices(), backend: createEmulatorBackend(metroHost) });
