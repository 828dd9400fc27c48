import * as Keychain from 'react-native-keychain';

import { createKeychainTokenStore } from '../../../src/services/native/keychainTokenStore';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      items.set(service, { username, password });
      return { service, storage: 'keychain' };
    }),
    getGenericPassword: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

const keychainTokenStore = createKeychainTokenStore('token');

test("returns the stored token, which another store's does not replace", async () => {
  await keychainTokenStore.setToken('abc');

  await createKeychainTokenStore('endedTokens').setToken('xyz');

  expect(await keychainTokenStore.getToken()).toBe('abc');
});

test('returns null after the token is cleared', async () => {
  await keychainTokenStore.setToken('abc');

  await keychainTokenStore.clearToken();

  expect(await keychainTokenStore.getToken()).toBeNull();
});

test('stores the token for this device only', async () => {
  await keychainTokenStore.setToken('abc');

  const options = jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2];
  expect(options?.accessible).toMatch(/ThisDeviceOnly$/);
});

test('rejects when the keychain reports a failed write as false', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(keychainTokenStore.setToken('abc')).rejects.toThrow(
    'did not store',
  );
});

test('returns null when the stored token cannot be decrypted', async () => {
  await keychainTokenStore.setToken('abc');
  jest
    .mocked(Keychain.getGenericPassword)
    .mockRejectedValueOnce(new Error('Could not decrypt data'));

  expect(await keychainTokenStore.getToken()).toBeNull();
});
