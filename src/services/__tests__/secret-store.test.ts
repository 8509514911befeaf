import * as SecureStore from 'expo-secure-store';

import { createDeviceSecretStore } from '../secret-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => `value of ${key}`),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };
const secretStore = createDeviceSecretStore();

it('stores a value that stays on this device and is accessible while it is locked', async () => {
  await secretStore.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', EXPECTED_OPTIONS);
});

it('reads a value by its key', async () => {
  expect(await secretStore.getItem('session')).toBe('value of session');
});

it('deletes a value by its key', async () => {
  await secretStore.deleteItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', EXPECTED_OPTIONS);
});
