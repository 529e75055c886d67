import { MINUTE_MS, SECOND_MS } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import type { AccessTokenClaims, TokenPair } from '@hearthcut/core/schemas/accounts';
import { randomUUID } from 'node:crypto';
import type { Session, State, User } from './state';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

/** Rotates the refresh token. The access token has the layout of a JWT, with a random signature. */
export function issueTokens(session: Session, now: Date): TokenPair {
  const claims: AccessTokenClaims = {
    sub: session.user.id,
    sid: session.id,
    role: session.user.role,
    exp: Math.floor((now.getTime() + ACCESS_TOKEN_LIFETIME_MS) / SECOND_MS),
  };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  session.refreshToken = randomUUID();
  return { accessToken: `e30.${payload}.${randomUUID()}`, refreshToken: session.refreshToken };
}

export function startSession(state: State, user: User, now: Date): TokenPair {
  const session = { id: randomUUID(), user, refreshToken: '' };
  state.sessions.push(session);
  return issueTokens(session, now);
}

export function authenticateToken(state: State, accessToken: string | undefined, now: Date) {
  const payload = accessToken?.split('.')[1];
  if (!payload) throw new DomainError('unauthenticated');
  const claims: AccessTokenClaims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const session = state.sessions.find(({ id }) => id === claims.sid);
  const remainingMs = claims.exp * SECOND_MS - now.getTime();
  if (!session || remainingMs <= 0) throw new DomainError('unauthenticated');
  return { session, remainingMs };
}
