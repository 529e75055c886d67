import { addMilliseconds, MINUTE_MS } from '@hearthcut/core/durations';
import { createFieldError } from '@hearthcut/core/errors';
import { LIMITS } from '@hearthcut/core/limits';
import type { CodeVerification, TokenPair } from '@hearthcut/core/schemas/accounts';
import { customAlphabet } from 'nanoid';
import { callAdapterOrThrow } from '../adapter-calls';
import type { AppContext } from '../context';
import type { QueryScope } from '../database/unit-of-work';
import { createSession } from './sessions';

const MAX_ATTEMPTS = 5;
const generateCode = customAlphabet('0123456789', LIMITS.signInCodeLength);

export async function sendSignInCode(
  context: AppContext,
  phone: string,
  networkAddress: string,
): Promise<void> {
  const phoneHash = context.tokenCodec.hashValue('phone', phone);
  await context.rateLimiter.consume('codesPerAddress', networkAddress);
  await context.rateLimiter.consume('codesPerPhone', phoneHash);

  const code = generateCode();
  const challenge = {
    codeHash: context.tokenCodec.hashValue('code', phone + code),
    attemptCount: 0,
    expiresAt: addMilliseconds(context.clock.now(), LIMITS.signInCodeLifetimeMin * MINUTE_MS),
  };
  await context.db
    .insertInto('signInCodes')
    .values({ phoneHash, ...challenge })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet(challenge))
    .execute();

  const text = `${code} is your Hearthcut code. It lasts ${LIMITS.signInCodeLifetimeMin} minutes. Don't share it.`;
  await callAdapterOrThrow(context, 'sendSms', 'sms_unavailable', () =>
    context.smsSender.sendSms(phone, text),
  );
}

/** Counts the attempt before comparing, so that parallel guesses cannot exceed the limit. */
async function consumeCode(context: AppContext, { phone, code }: CodeVerification): Promise<void> {
  const phoneHash = context.tokenCodec.hashValue('phone', phone);
  const challenge = await context.db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('phoneHash', '=', phoneHash)
    .where('expiresAt', '>', context.clock.now())
    .returning('attemptCount')
    .executeTakeFirst();
  if (!challenge) throw createFieldError('code', 'invalid_code');
  if (challenge.attemptCount > MAX_ATTEMPTS) {
    throw createFieldError('code', 'invalid_code', 'Too many wrong tries. Ask for a new code.');
  }

  const { numDeletedRows } = await context.db
    .deleteFrom('signInCodes')
    .where('phoneHash', '=', phoneHash)
    .where('codeHash', '=', context.tokenCodec.hashValue('code', phone + code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw createFieldError('code', 'invalid_code');
}

export async function signInWithCode(
  context: AppContext,
  verification: CodeVerification,
): Promise<TokenPair> {
  await consumeCode(context, verification);
  const { phone } = verification;
  const user = await context.db
    .insertInto('users')
    .values({ phone, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning(['id', 'role'])
    .executeTakeFirstOrThrow();
  return createSession(context, user);
}

export async function deleteExpiredCodes({ db, now }: QueryScope): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
