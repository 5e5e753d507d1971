// Keeps the tokens in the iOS Keychain and the Android Keystore.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Tokens, TokenStore } from './types';

const KEYCHAIN_SERVICE = 'com.waybell.app.tokens';
const KEYCHAIN_USERNAME = 'tokens';

export const nativeTokenStore: TokenStore = {
  async loadTokens() {
    const item = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return item ? (JSON.parse(item.password) as Tokens) : null;
  },

  async saveTokens(tokens) {
    const result = await setGenericPassword(KEYCHAIN_USERNAME, JSON.stringify(tokens), {
      service: KEYCHAIN_SERVICE,
      // Readable when a notification wakes the app on a locked phone, and never in a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item for service ${KEYCHAIN_SERVICE}.`);
    }
  },

  async clearTokens() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
