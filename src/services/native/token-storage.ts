import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../token-storage';

const TOKENS_KEY = 'session-tokens';

/** The default accessibility makes reads throw while an iPhone is locked. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  readValue: () => SecureStore.getItemAsync(TOKENS_KEY, STORE_OPTIONS),
  writeValue: (value) => SecureStore.setItemAsync(TOKENS_KEY, value, STORE_OPTIONS),
  deleteValue: () => SecureStore.deleteItemAsync(TOKENS_KEY, STORE_OPTIONS),
};
