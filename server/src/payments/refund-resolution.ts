import { formatShortMoney } from '@hearthcut/core/money';
import type { TransferStatus } from '@hearthcut/core/schemas/payments';
import { sql, type NotNull, type Selectable } from 'kysely';
import { attemptAdapterCall } from '../adapter-calls';
import {
  lockBookingAsSystem,
  publishBookingChange,
  updateBooking,
  type BookingRow,
} from '../bookings/booking-rows';
import type { AppContext } from '../context';
import type { Tables } from '../database/connection';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { closeBookingDisputes } from '../disputes/close-disputes';
import { addToEarnings } from '../earnings/balances';
import { notifyParty } from '../notifications/notify';
import type { TransferResult } from '../ports';
import { getAbandonedTransferCutoff } from './charge-resolution';

export type RefundRow = Selectable<Tables['refunds']>;

function notifyPartiesOfRefund(work: UnitOfWork, booking: BookingRow, refund: RefundRow): void {
  const amount = formatShortMoney(refund.amountCents, booking.currency);
  const share = formatShortMoney(refund.stylistShareCents, booking.currency);
  notifyParty(work, booking, 'client', {
    kind: 'refund',
    title: 'Refund issued',
    body: `${amount} for booking ${booking.ref} is going back to your card.`,
  });
  notifyParty(work, booking, 'stylist', {
    kind: 'refund',
    title: 'Refund issued',
    body: `${amount} of booking ${booking.ref} was refunded, ${share} of it from your earnings.`,
  });
}

async function applySettledRefund(
  work: UnitOfWork,
  booking: BookingRow,
  refund: RefundRow,
): Promise<void> {
  const fullyRefundedPayment = await work.db
    .updateTable('payments')
    .set({ status: 'refunded' })
    .where('id', '=', refund.paymentId)
    .where('amountCents', '=', (eb) =>
      eb
        .selectFrom('refunds')
        .select((refunds) => refunds.fn.sum<number>('refunds.amountCents').as('refundedCents'))
        .where('refunds.bookingId', '=', booking.id)
        .where('refunds.status', '=', 'settled'),
    )
    .returning('id')
    .executeTakeFirst();
  updateBooking(work, booking.id, {
    paymentState: fullyRefundedPayment ? 'refunded' : 'partially_refunded',
  });
  addToEarnings(work, booking.stylistId, -refund.stylistShareCents);
  await closeBookingDisputes(work, booking, { outcome: 'refunded', resolution: refund.reason });
  publishBookingChange(work, booking);
  notifyPartiesOfRefund(work, booking, refund);
}

function recordRefundResult(
  context: AppContext,
  refund: RefundRow,
  result: TransferResult,
): Promise<void> {
  return runInTransaction(context, async (work) => {
    const booking = await lockBookingAsSystem(work, refund.bookingId);
    const resolvedRefund = await work.db
      .updateTable('refunds')
      .set({
        status: result.status,
        providerTxnId: result.status === 'settled' ? result.transactionId : null,
      })
      .where((eb) => eb.and({ id: refund.id, status: 'pending' }))
      .returning('status')
      .executeTakeFirst();
    if (resolvedRefund?.status === 'settled') await applySettledRefund(work, booking, refund);
  });
}

/** The refund's id is its key at the processor, so sending it again is safe. */
export async function sendRefund(context: AppContext, refund: RefundRow): Promise<TransferStatus> {
  const charge = await context.db
    .selectFrom('payments')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .select(['providerTxnId as chargeTransactionId', 'currency'])
    .where('payments.id', '=', refund.paymentId)
    .$narrowType<{ chargeTransactionId: NotNull }>()
    .executeTakeFirstOrThrow();
  const outcome = await attemptAdapterCall(context, 'refund', () =>
    context.paymentProcessor.refund({ ...charge, key: refund.id, amountCents: refund.amountCents }),
  );
  if (outcome.status !== 'returned') return 'pending';
  await recordRefundResult(context, refund, outcome.value);
  return outcome.value.status;
}

export async function resolvePendingRefunds(context: AppContext): Promise<void> {
  const refunds = await context.db
    .selectFrom('refunds')
    .selectAll()
    .where('status', '=', sql.lit('pending'))
    .where('createdAt', '<=', getAbandonedTransferCutoff(context))
    .execute();
  await Promise.all(refunds.map((refund) => sendRefund(context, refund)));
}
