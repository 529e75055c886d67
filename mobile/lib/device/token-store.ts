import * as SecureStore from 'expo-secure-store';
import type { StoredTokens, TokenStore } from './ports';

// One entry holds both tokens, so that a rotation is atomic.
const TOKENS_KEY = 'tokens';

// The location task reads the tokens while the phone is locked. They never enter a backup.
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStore: TokenStore = {
  async readTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS);
    return json ? (JSON.parse(json) as StoredTokens) : null;
  },

  writeTokens(tokens) {
    return SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS);
  },

  clearTokens() {
    return SecureStore.deleteItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS);
  },
};
