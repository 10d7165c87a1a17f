import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenLockService } from './screenLock';

jest.mock('expo-screen-capture');
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('maps the security level %s to isEnrolled %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await screenLockService.isEnrolled()).toBe(expected);
});

it.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
])('maps the authentication result %j to %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);
  expect(await screenLockService.authenticateUser('Unlock')).toBe(expected);
});

describe('setSwitcherHidden', () => {
  const [enableProtection, disableProtection] = Platform.select({
    ios: [
      ScreenCapture.enableAppSwitcherProtectionAsync,
      ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
    android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
  });

  it.each([true, false])("sets the platform's protection to %s", async (isHidden) => {
    let isProtected;
    enableProtection.mockImplementation(async () => (isProtected = true));
    disableProtection.mockImplementation(async () => (isProtected = false));
    await screenLockService.setSwitcherHidden(isHidden);
    expect(isProtected).toBe(isHidden);
  });
});
