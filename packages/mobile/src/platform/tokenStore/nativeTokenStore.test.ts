import { setGenericPassword } from 'react-native-keychain';

import { nativeTokenStore } from './nativeTokenStore';

jest.mock('react-native-keychain', () => {
  const itemsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) => itemsByService.get(service) ?? false,
    resetGenericPassword: async ({ service }) => itemsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      itemsByService.set(service, { username, password });
      return { service };
    }),
  };
});

const TOKENS = { sessionToken: 'session', refreshToken: 'refresh' };

test('loads the saved tokens', async () => {
  await nativeTokenStore.saveTokens(TOKENS);

  expect(await nativeTokenStore.loadTokens()).toEqual(TOKENS);
});

test('loads null after the tokens are cleared', async () => {
  await nativeTokenStore.saveTokens(TOKENS);

  await nativeTokenStore.clearTokens();

  expect(await nativeTokenStore.loadTokens()).toBeNull();
});

test('rejects when the keychain does not store the item', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(nativeTokenStore.saveTokens(TOKENS)).rejects.toThrow('did not store');
});
