import { addMilliseconds } from '@hearthcut/core/durations';
import { formatShortMoney } from '@hearthcut/core/money';
import { getFirstName } from '@hearthcut/core/names';
import type { PayResult } from '@hearthcut/core/schemas/payments';
import { sql } from 'kysely';
import { attemptAdapterCall } from '../adapter-calls';
import {
  lockBookingAsSystem,
  publishBookingChange,
  updateBooking,
  type BookingRow,
} from '../bookings/booking-rows';
import type { AppContext } from '../context';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { addToEarnings } from '../earnings/balances';
import { notifyParty } from '../notifications/notify';
import type { TransferResult } from '../ports';
import { toPendingCharge, type PaymentRow, type PendingCharge } from './pending-charges';

export function toPayResult({
  status,
  failureReason,
}: Pick<PaymentRow, 'status' | 'failureReason'>): PayResult {
  return { status: status === 'refunded' ? 'settled' : status, reason: failureReason ?? undefined };
}

function markBookingPaid(work: UnitOfWork, booking: BookingRow, payment: PaymentRow): void {
  updateBooking(work, booking.id, { paymentState: 'paid', paidAt: work.now });
  addToEarnings(work, booking.stylistId, payment.stylistShareCents);
  const share = formatShortMoney(payment.stylistShareCents, booking.currency);
  notifyParty(work, booking, 'stylist', {
    kind: 'payment_received',
    title: `You earned ${share}`,
    body: `${getFirstName(booking.client.name)} has paid for booking ${booking.ref}.`,
  });
}

/** Applies the result once, however many callers learn of it. */
function recordChargeResult(
  context: AppContext,
  { paymentId, request }: PendingCharge,
  result: TransferResult,
): Promise<PayResult> {
  return runInTransaction(context, async (work) => {
    const { db } = work;
    const booking = await lockBookingAsSystem(work, request.bookingId);
    const payment = await db
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', paymentId)
      .executeTakeFirstOrThrow();
    if (payment.status !== 'pending') return toPayResult(payment);

    const outcome = {
      status: result.status,
      providerToken: null,
      providerTxnId: result.status === 'settled' ? result.transactionId : null,
      failureReason: result.status === 'failed' ? result.reason : null,
    };
    work.defer(db.updateTable('payments').set(outcome).where('id', '=', paymentId).execute());
    if (result.status === 'settled') markBookingPaid(work, booking, payment);
    publishBookingChange(work, booking);
    return toPayResult(outcome);
  });
}

/** An error or a timeout leaves the payment pending, since the processor may have taken the money. */
export async function sendCharge(context: AppContext, charge: PendingCharge): Promise<PayResult> {
  const outcome = await attemptAdapterCall(context, 'charge', () =>
    context.paymentProcessor.charge(charge.request),
  );
  if (outcome.status !== 'returned') return { status: 'pending' };
  return recordChargeResult(context, charge, outcome.value);
}

export async function resolveCharge(
  context: AppContext,
  charge: PendingCharge,
): Promise<PayResult> {
  const lookup = await attemptAdapterCall(context, 'findCharge', () =>
    context.paymentProcessor.findCharge(charge.request.key),
  );
  if (lookup.status !== 'returned') return { status: 'pending' };
  if (lookup.value) return recordChargeResult(context, charge, lookup.value);
  // The first call may still arrive, so failing the payment would be unsafe; the same key is not.
  return sendCharge(context, charge);
}

/** A transfer created before this instant no longer has a request waiting for its result. */
export function getAbandonedTransferCutoff(context: AppContext): Date {
  return addMilliseconds(context.clock.now(), -context.settings.ADAPTER_TIMEOUT_MS);
}

export async function resolvePendingCharges(context: AppContext): Promise<void> {
  const rows = await context.db
    .selectFrom('payments')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .selectAll('payments')
    .select(['clientId', 'currency'])
    .where('payments.status', '=', sql.lit('pending'))
    .where('payments.createdAt', '<=', getAbandonedTransferCutoff(context))
    .execute();
  await Promise.all(rows.map((row) => resolveCharge(context, toPendingCharge(row, row))));
}
