import { DomainError } from '@hearthcut/core/errors';
import type { AxiosRequestConfig } from 'axios';
import type { TokenStore } from '../device/ports';
import { toApiError } from './api-error';
import { createSession, type Session } from './session';
import { createTransport, type Transport } from './transport';

export interface ApiRequest extends AxiosRequestConfig {
  /** Sends no access token. */
  isPublic?: boolean;
}

/** The HTTP client. It depends on neither React nor the store, so a background task can use it. */
export interface ApiClient {
  apiUrl: string;
  transport: Transport;
  session: Session;
  /** Pass a rejection to `toApiError`. */
  sendRequest<Reply>(request: ApiRequest): Promise<Reply>;
}

function createApiClient(apiUrl: string, tokenStore: TokenStore): ApiClient {
  const transport = createTransport(apiUrl);
  const session = createSession(transport, tokenStore);

  async function sendAuthenticatedRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const userId = session.getCredentials()?.claims.sub;
    const isSameUser = (): boolean => session.getCredentials()?.claims.sub === userId;
    const isTokenRejected = (error: unknown): boolean =>
      isSameUser() && toApiError(error).code === 'unauthenticated';

    async function sendWithToken(accessToken: string): Promise<Reply> {
      const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
      const reply = await transport.sendRequest<Reply>({ ...config, headers });
      // A reply that arrives after sign-out must not reach the next user's cache.
      if (!isSameUser()) throw new DomainError('unauthenticated');
      return reply;
    }

    const accessToken = await session.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!isTokenRejected(error)) throw error;
    }
    try {
      return await sendWithToken(await session.getAccessToken(accessToken));
    } catch (error) {
      if (isTokenRejected(error)) await session.clearTokens();
      throw error;
    }
  }

  return {
    apiUrl,
    transport,
    session,
    sendRequest: ({ isPublic, ...config }) =>
      isPublic ? transport.sendRequest(config) : sendAuthenticatedRequest(config),
  };
}

const clientsByTokenStore = new WeakMap<TokenStore, ApiClient>();

/** Refresh tokens rotate, so the app and its background task must share one client per store. */
export function getApiClient(apiUrl: string, tokenStore: TokenStore): ApiClient {
  const client =
    clientsByTokenStore.get(tokenStore) ?? createApiClient(apiUrl.replace(/\/$/, ''), tokenStore);
  clientsByTokenStore.set(tokenStore, client);
  return client;
}
