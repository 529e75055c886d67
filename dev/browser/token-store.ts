import type { StoredTokens, TokenStore } from '../../mobile/lib/device/ports';

const TOKENS_KEY = 'hearthcut/tokens';

/** Each tab has its own sessionStorage, so two tabs can be signed in as two users. */
export const tokenStore: TokenStore = {
  async readTokens() {
    return JSON.parse(sessionStorage.getItem(TOKENS_KEY) ?? 'null') as StoredTokens | null;
  },

  async writeTokens(tokens) {
    sessionStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  },

  async clearTokens() {
    sessionStorage.removeItem(TOKENS_KEY);
  },
};
