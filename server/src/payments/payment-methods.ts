import { createFieldError, DomainError } from '@hearthcut/core/errors';
import type { PaymentMethod } from '@hearthcut/core/schemas/payments';
import type { Selectable } from 'kysely';
import { lockUser } from '../accounts/accounts';
import { attemptAdapterCall } from '../adapter-calls';
import type { AppContext } from '../context';
import type { Database, Tables } from '../database/connection';
import { runInTransaction } from '../database/unit-of-work';
import { enqueueJob } from '../jobs/job-queue';

export type CardRow = Selectable<Tables['paymentMethods']>;

export const PAYMENT_METHOD_COLUMNS = ['id', 'brand', 'last4', 'isDefault'] as const;

export function listPaymentMethods(db: Database, clientId: string): Promise<PaymentMethod[]> {
  return db
    .selectFrom('paymentMethods')
    .select(PAYMENT_METHOD_COLUMNS)
    .where('clientId', '=', clientId)
    .orderBy('sequenceNumber')
    .execute();
}

export function createUnknownCardError(): DomainError {
  return createFieldError('paymentMethodId', 'not_found', 'Choose a saved card.');
}

export function getOwnedCard(db: Database, clientId: string, cardId: string): Promise<CardRow> {
  return db
    .selectFrom('paymentMethods')
    .selectAll()
    .where((eb) => eb.and({ id: cardId, clientId }))
    .executeTakeFirstOrThrow(createUnknownCardError);
}

/** Two statements, because the unique index on the default card is checked row by row. */
async function markDefault(db: Database, clientId: string, cardId: string): Promise<void> {
  await db
    .updateTable('paymentMethods')
    .set({ isDefault: false })
    .where('clientId', '=', clientId)
    .execute();
  await db
    .updateTable('paymentMethods')
    .set({ isDefault: true })
    .where('id', '=', cardId)
    .execute();
}

export function setDefaultPaymentMethod(
  context: AppContext,
  clientId: string,
  cardId: string,
): Promise<void> {
  return runInTransaction(context, async (work) => {
    await lockUser(work, clientId);
    await getOwnedCard(work.db, clientId, cardId);
    await markDefault(work.db, clientId, cardId);
  });
}

async function assertNoCardNeeded(db: Database, clientId: string): Promise<void> {
  const unsettledBooking = await db
    .selectFrom('bookings')
    .select('id')
    .where('clientId', '=', clientId)
    .where((eb) => eb('closedAt', 'is', null).or('dueCents', '>', 0))
    .limit(1)
    .executeTakeFirst();
  if (unsettledBooking) throw new DomainError('last_card_in_use');
}

export function removePaymentMethod(
  context: AppContext,
  clientId: string,
  cardId: string,
): Promise<void> {
  return runInTransaction(context, async (work) => {
    const { db } = work;
    await lockUser(work, clientId);
    const card = await getOwnedCard(db, clientId, cardId);
    await db.deleteFrom('paymentMethods').where('id', '=', cardId).execute();
    // Otherwise a repeated `finishCardSetup` would save the removed token again.
    await db.deleteFrom('cardSetups').where('id', '=', card.setupId).execute();

    const newestCard = (await listPaymentMethods(db, clientId)).at(-1);
    if (!newestCard) await assertNoCardNeeded(db, clientId);
    else if (card.isDefault) await markDefault(db, clientId, newestCard.id);
    enqueueJob(work, 'remove_card', { cardToken: card.providerToken });
  });
}

export async function removeProcessorCard(context: AppContext, cardToken: string): Promise<void> {
  const { status } = await attemptAdapterCall(context, 'removeCard', () =>
    context.paymentProcessor.removeCard(cardToken),
  );
  if (status !== 'returned') throw new Error(`paymentProcessor.removeCard ${status}`);
}
