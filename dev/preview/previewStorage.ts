// AsyncStorage and the keychain, both on localStorage under separate keys.
import type { KeyValueStorage } from '../../packages/mobile/src/platform/storage/types';
import type { Tokens, TokenStore } from '../../packages/mobile/src/platform/tokenStore/types';

const TOKENS_KEY = 'preview-keychain';

/** Return the result of `operation` as a promise, which rejects if `operation` throws. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise(resolve => {
    resolve(operation());
  });
}

export const previewStorage: KeyValueStorage = {
  getItem: key => runAsync(() => localStorage.getItem(key)),
  setItem: (key, value) => previewStorage.setMany({ [key]: value }),
  setMany: entries =>
    runAsync(() => {
      for (const [key, value] of Object.entries(entries)) {
        localStorage.setItem(key, value);
      }
    }),
  removeMany: keys =>
    runAsync(() => {
      for (const key of keys) {
        localStorage.removeItem(key);
      }
    }),
  getAllKeys: () => runAsync(() => Object.keys(localStorage).filter(key => key !== TOKENS_KEY)),
};

export const previewTokenStore: TokenStore = {
  loadTokens: () =>
    runAsync(() => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as Tokens | null),
  saveTokens: tokens => previewStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: () => previewStorage.removeMany([TOKENS_KEY]),
};
