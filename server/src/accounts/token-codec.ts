import type { AccessTokenClaims } from '@hearthcut/core/schemas/accounts';
import { createSigner, createVerifier } from 'fast-jwt';
import { createHmac } from 'node:crypto';

type HashPurpose = 'phone' | 'code' | 'refresh-token' | 'next-refresh-token';

export interface TokenCodec {
  signAccessToken(claims: AccessTokenClaims): string;
  /** Checks the signature only; the caller checks `exp` against the server's clock. */
  readAccessToken(token: string): AccessTokenClaims | null;
  /** A keyed hash: without the secret, a copy of the database cannot be searched for a short value. */
  hashValue(purpose: HashPurpose, value: string): string;
}

export function createTokenCodec(secret: string): TokenCodec {
  const verifyToken = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  return {
    signAccessToken: createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true }),
    readAccessToken: (token) => {
      try {
        return verifyToken(token) as AccessTokenClaims;
      } catch {
        return null;
      }
    },
    hashValue: (purpose, value) =>
      createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url'),
  };
}
