import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import type { Role, TokenPair } from '@hearthcut/core/schemas/accounts';
import { randomBytes } from 'node:crypto';
import type { AppContext } from '../context';
import { runInTransaction, type QueryScope } from '../database/unit-of-work';
import type { SessionIdentity } from './session-lookup';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;
const REFRESH_RETRY_WINDOW_MS = MINUTE_MS;

/** One sign-in on one device. */
export interface Session extends SessionIdentity {
  tokenExpiresAt: Date;
}

function signAccessToken(context: AppContext, session: SessionIdentity): string {
  const exp = Math.floor((context.clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS) / SECOND_MS);
  const { id: sid, userId: sub, role } = session;
  return context.tokenCodec.signAccessToken({ sub, sid, role, exp });
}

export async function createSession(
  context: AppContext,
  user: { id: string; role: Role | null },
): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString('base64url');
  const session = await context.db
    .insertInto('sessions')
    .values({
      userId: user.id,
      tokenHash: context.tokenCodec.hashValue('refresh-token', refreshToken),
      rotatedAt: context.clock.now(),
    })
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
  return { accessToken: signAccessToken(context, { ...session, role: user.role }), refreshToken };
}

/** The next token is derived from the current one, so a retry returns the same successor. */
function deriveSuccessor(
  { tokenCodec }: AppContext,
  tokenHash: string,
): { token: string; tokenHash: string } {
  const token = tokenCodec.hashValue('next-refresh-token', tokenHash);
  return { token, tokenHash: tokenCodec.hashValue('refresh-token', token) };
}

/** Rotates within the same session, so that one sign-out still revokes every token and device. */
export function reissueTokens(context: AppContext, session: SessionIdentity): Promise<TokenPair> {
  return runInTransaction(context, async ({ db, now }) => {
    const { tokenHash } = await db
      .selectFrom('sessions')
      .select('tokenHash')
      .where('id', '=', session.id)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new DomainError('unauthenticated'));
    const successor = deriveSuccessor(context, tokenHash);
    await db
      .updateTable('sessions')
      .set({ tokenHash: successor.tokenHash, rotatedAt: now })
      .where('id', '=', session.id)
      .execute();
    return { accessToken: signAccessToken(context, session), refreshToken: successor.token };
  });
}

export async function refreshSession(context: AppContext, token: string): Promise<TokenPair> {
  const { db, tokenCodec } = context;
  const now = context.clock.now();
  const tokenHash = tokenCodec.hashValue('refresh-token', token);
  const successor = deriveSuccessor(context, tokenHash);

  await db
    .updateTable('sessions')
    .set({ tokenHash: successor.tokenHash, rotatedAt: now })
    .where('tokenHash', '=', tokenHash)
    .where('rotatedAt', '>', addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS))
    .execute();

  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'role'])
    .where('tokenHash', '=', successor.tokenHash)
    .where('rotatedAt', '>', addMilliseconds(now, -REFRESH_RETRY_WINDOW_MS))
    .executeTakeFirst();
  if (!session) throw new DomainError('unauthenticated');
  return { accessToken: signAccessToken(context, session), refreshToken: successor.token };
}

/** Also accepts the previous token, whose successor the app may never have received. */
export async function endSession(context: AppContext, token: string): Promise<void> {
  const tokenHash = context.tokenCodec.hashValue('refresh-token', token);
  const tokenHashes = [tokenHash, deriveSuccessor(context, tokenHash).tokenHash];
  await context.db.deleteFrom('sessions').where('tokenHash', 'in', tokenHashes).execute();
}

/** Reads the role from the database, so sign-out, deletion and role changes apply at once. */
export async function authenticateToken(context: AppContext, token: string): Promise<Session> {
  const claims = context.tokenCodec.readAccessToken(token);
  if (!claims) throw new DomainError('unauthenticated');
  const tokenExpiresAt = new Date(claims.exp * SECOND_MS);
  if (tokenExpiresAt <= context.clock.now()) throw new DomainError('unauthenticated');

  const session = await context.findSession(claims.sid);
  if (!session) throw new DomainError('unauthenticated');
  return { ...session, tokenExpiresAt };
}

export async function deleteExpiredSessions({ db, now }: QueryScope): Promise<void> {
  const cutoff = addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS);
  await db.deleteFrom('sessions').where('rotatedAt', '<=', cutoff).execute();
}
