import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenLockService } from '../device';

const MAX_BLUR_INTENSITY = 1;

function setSwitcherBlur(isBlurred: boolean): Promise<void> {
  return isBlurred
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

/** FLAG_SECURE also blocks screenshots. Rejects when there is no activity, as in a headless run. */
async function setSecureFlag(isSecure: boolean): Promise<void> {
  // The library skips a repeated `preventScreenCaptureAsync`, although a new activity has no flag.
  await allowScreenCaptureAsync();
  if (isSecure) await preventScreenCaptureAsync();
}

export const screenLockService: ScreenLockService = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  setSwitcherHidden: Platform.OS === 'ios' ? setSwitcherBlur : setSecureFlag,
};
