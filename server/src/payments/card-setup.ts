import { addMilliseconds, DAY_MS } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import { LIMITS } from '@hearthcut/core/limits';
import {
  CARD_SETUP_RETURN_URL,
  type CardSetup,
  type PaymentMethod,
} from '@hearthcut/core/schemas/payments';
import { lockUser } from '../accounts/accounts';
import { callAdapterOrThrow } from '../adapter-calls';
import type { AppContext } from '../context';
import { createNotFoundError } from '../database/rows';
import { runInTransaction, type QueryScope } from '../database/unit-of-work';
import { listPaymentMethods, PAYMENT_METHOD_COLUMNS } from './payment-methods';

const CARD_SETUP_LIFETIME_MS = DAY_MS;

export async function beginCardSetup(context: AppContext, clientId: string): Promise<CardSetup> {
  await context.rateLimiter.consume('cardSetupsPerUser', clientId);
  // Checked here, before the client has typed a card number.
  if ((await listPaymentMethods(context.db, clientId)).length >= LIMITS.maxPaymentMethods) {
    const message = `You can save ${LIMITS.maxPaymentMethods} cards. Remove one first.`;
    throw new DomainError('limit_reached', { message });
  }

  const setup = await callAdapterOrThrow(context, 'beginCardSetup', 'processor_unavailable', () =>
    context.paymentProcessor.beginCardSetup({
      customerId: clientId,
      returnUrl: CARD_SETUP_RETURN_URL,
    }),
  );
  await context.db
    .insertInto('cardSetups')
    .values({ id: setup.setupId, clientId, createdAt: context.clock.now() })
    .execute();
  return setup;
}

/** Repeating it returns the card that the first call saved. */
export async function finishCardSetup(
  context: AppContext,
  clientId: string,
  setupId: string,
): Promise<PaymentMethod> {
  await context.db
    .selectFrom('cardSetups')
    .select('id')
    .where((eb) => eb.and({ id: setupId, clientId }))
    .executeTakeFirstOrThrow(createNotFoundError);
  const card = await callAdapterOrThrow(context, 'finishCardSetup', 'processor_unavailable', () =>
    context.paymentProcessor.finishCardSetup(setupId),
  );
  if (!card) throw new DomainError('card_setup_incomplete');

  return runInTransaction(context, async (work) => {
    await lockUser(work, clientId);
    const isDefault = (await listPaymentMethods(work.db, clientId)).length === 0;
    const { token: providerToken, brand, last4 } = card;
    return work.db
      .insertInto('paymentMethods')
      .values({ clientId, setupId, providerToken, brand, last4, isDefault })
      .onConflict((conflict) => conflict.column('setupId').doUpdateSet({ setupId }))
      .returning(PAYMENT_METHOD_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export async function deleteExpiredCardSetups({ db, now }: QueryScope): Promise<void> {
  const cutoff = addMilliseconds(now, -CARD_SETUP_LIFETIME_MS);
  await db.deleteFrom('cardSetups').where('createdAt', '<=', cutoff).execute();
}
