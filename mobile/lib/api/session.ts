import { SECOND_MS } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import type { AccessTokenClaims, TokenPair } from '@hearthcut/core/schemas/accounts';
import { jwtDecode } from 'jwt-decode';
import type { TokenStore, Unsubscribe } from '../device/ports';
import { createObservable } from '../observable';
import { toApiError } from './api-error';
import type { Transport } from './transport';

/** A token this close to its expiry could expire in transit. */
const EXPIRY_MARGIN_MS = 10 * SECOND_MS;

export interface Credentials extends TokenPair {
  claims: AccessTokenClaims;
}

export interface Session {
  getCredentials(): Credentials | null;
  subscribe(onChange: (credentials: Credentials | null) => void): Unsubscribe;
  /** Rejects when the token store is unreadable or holds a malformed token. */
  restoreTokens(): Promise<void>;
  saveTokens(tokens: TokenPair): Promise<void>;
  clearTokens(): Promise<void>;
  /**
   * Resolves to a usable access token, refreshing it if it has expired or equals `rejectedToken`.
   * Concurrent callers share one refresh.
   */
  getAccessToken(rejectedToken?: string): Promise<string>;
  /** Signs out locally at once, and revokes the sign-in if the API is reachable. */
  signOut(): Promise<void>;
}

function toCredentials(tokens: TokenPair): Credentials {
  return { ...tokens, claims: jwtDecode<AccessTokenClaims>(tokens.accessToken) };
}

export function createSession(transport: Transport, tokenStore: TokenStore): Session {
  const credentials = createObservable<Credentials | null>(null);
  const pendingRefreshes = new Map<Credentials, Promise<void>>();

  async function saveTokens(tokens: TokenPair): Promise<void> {
    credentials.setValue(toCredentials(tokens));
    await tokenStore.writeTokens(tokens);
  }

  async function clearTokens(): Promise<void> {
    credentials.setValue(null);
    await tokenStore.clearTokens();
  }

  /** The outcome is discarded if the user signed out while the request was in flight. */
  async function refreshTokens(stale: Credentials): Promise<void> {
    try {
      const tokens = await transport.sendRequest<TokenPair>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: stale.refreshToken },
      });
      if (credentials.getValue() === stale) await saveTokens(tokens);
    } catch (error) {
      const isRevoked = toApiError(error).code === 'unauthenticated';
      if (isRevoked && credentials.getValue() === stale) await clearTokens();
      throw error;
    } finally {
      pendingRefreshes.delete(stale);
    }
  }

  function isExpired({ claims }: Credentials): boolean {
    const serverTimeMs = Date.now() + transport.clockOffsetMs.getValue();
    return claims.exp * SECOND_MS - EXPIRY_MARGIN_MS <= serverTimeMs;
  }

  async function getAccessToken(rejectedToken?: string): Promise<string> {
    const current = credentials.getValue();
    if (!current) throw new DomainError('unauthenticated');
    if (current.accessToken !== rejectedToken && !isExpired(current)) return current.accessToken;

    if (!pendingRefreshes.has(current)) pendingRefreshes.set(current, refreshTokens(current));
    await pendingRefreshes.get(current);

    const refreshed = credentials.getValue();
    if (refreshed?.claims.sub !== current.claims.sub) throw new DomainError('unauthenticated');
    return refreshed.accessToken;
  }

  return {
    getCredentials: credentials.getValue,
    subscribe: credentials.subscribe,
    saveTokens,
    clearTokens,
    getAccessToken,
    async restoreTokens() {
      const tokens = await tokenStore.readTokens();
      if (tokens?.refreshToken === credentials.getValue()?.refreshToken) return;
      credentials.setValue(tokens && toCredentials(tokens));
    },
    async signOut() {
      const refreshToken = credentials.getValue()?.refreshToken;
      if (!refreshToken) return;
      await Promise.allSettled([
        clearTokens(),
        transport.sendRequest({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } }),
      ]);
    },
  };
}
