import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes a token that a background job can read on a locked phone', async () => {
  await secureStore.setItem('key', 'token');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects on a keychain error instead of reporting a missing token', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  await expect(secureStore.getItem('key')).rejects.toThrow('not allowed');
});
