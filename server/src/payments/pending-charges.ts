import { calculateJobEarnings } from '@hearthcut/core/job-earnings';
import type { PayInput } from '@hearthcut/core/schemas/payments';
import type { Selectable } from 'kysely';
import type { BookingRow } from '../bookings/booking-rows';
import type { Database, Tables } from '../database/connection';
import type { UnitOfWork } from '../database/unit-of-work';
import type { ChargeRequest } from '../ports';
import { getOwnedCard, type CardRow } from './payment-methods';

export type PaymentRow = Selectable<Tables['payments']>;

/** A stored payment whose outcome at the processor is not yet known. */
export interface PendingCharge {
  paymentId: string;
  request: ChargeRequest;
}

export function toPendingCharge(
  payment: PaymentRow,
  booking: Pick<BookingRow, 'clientId' | 'currency'>,
): PendingCharge {
  const { id: paymentId, bookingId, attempt, amountCents, providerToken } = payment;
  if (!providerToken)
    throw new Error(`Payment ${paymentId} has status ${payment.status}, expected pending`);
  return {
    paymentId,
    request: {
      key: `${bookingId}:${attempt}`,
      bookingId,
      customerId: booking.clientId,
      cardToken: providerToken,
      amountCents,
      currency: booking.currency,
    },
  };
}

/** The card chosen at booking if it is still saved, otherwise the default. */
async function findBookingCard(db: Database, booking: BookingRow): Promise<CardRow | undefined> {
  const cards = await db
    .selectFrom('paymentMethods')
    .selectAll()
    .where('clientId', '=', booking.clientId)
    .execute();
  return (
    cards.find((card) => card.id === booking.paymentMethodId) ??
    cards.find((card) => card.isDefault)
  );
}

/** Stores the charge before the processor hears of it. Returns null if the client has no card. */
export async function insertPendingCharge(
  { db, now }: UnitOfWork,
  booking: BookingRow,
  { attempt, tipCents, paymentMethodId }: PayInput,
): Promise<PendingCharge | null> {
  const card = paymentMethodId
    ? await getOwnedCard(db, booking.clientId, paymentMethodId)
    : await findBookingCard(db, booking);
  if (!card) return null;

  const payment = await db
    .insertInto('payments')
    .values({
      bookingId: booking.id,
      attempt,
      kind: booking.status === 'completed' ? 'visit' : 'late_cancel_fee',
      status: 'pending',
      amountCents: booking.dueCents + tipCents,
      tipCents,
      stylistShareCents: calculateJobEarnings(booking, tipCents),
      providerToken: card.providerToken,
      brand: card.brand,
      last4: card.last4,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toPendingCharge(payment, booking);
}
