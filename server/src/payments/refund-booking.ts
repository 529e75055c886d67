import { createFieldError, DomainError } from '@hearthcut/core/errors';
import { calculateStylistRefundShare } from '@hearthcut/core/pricing';
import type { RefundInput } from '@hearthcut/core/schemas/admin';
import type { Viewer } from '../accounts/viewer';
import { logAdminAction } from '../admin/admin-log';
import { lockBooking } from '../bookings/booking-rows';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import type { PaymentRow } from './pending-charges';
import { sendRefund, type RefundRow } from './refund-resolution';

interface BookingLedger {
  payments: PaymentRow[];
  refunds: RefundRow[];
}

interface RefundOrder extends RefundInput {
  bookingId: string;
  idempotencyKey: string;
}

export async function loadLedger(db: Database, bookingId: string): Promise<BookingLedger> {
  return {
    payments: await db
      .selectFrom('payments')
      .selectAll()
      .where('bookingId', '=', bookingId)
      .orderBy('attempt')
      .execute(),
    refunds: await db
      .selectFrom('refunds')
      .selectAll()
      .where('bookingId', '=', bookingId)
      .orderBy('sequenceNumber')
      .execute(),
  };
}

/** What is left of the settled charge. A pending refund counts, since it may yet settle. */
export function getRefundableRemainder({
  payments,
  refunds,
}: BookingLedger): Pick<RefundRow, 'paymentId' | 'amountCents' | 'stylistShareCents'> | null {
  const payment = payments.find(({ status }) => status === 'settled');
  if (!payment) return null;
  let { amountCents, stylistShareCents } = payment;
  for (const refund of refunds.filter(({ status }) => status !== 'failed')) {
    amountCents -= refund.amountCents;
    stylistShareCents -= refund.stylistShareCents;
  }
  return { paymentId: payment.id, amountCents, stylistShareCents };
}

async function reserveRefund(
  work: UnitOfWork,
  admin: Viewer,
  order: RefundOrder,
): Promise<RefundRow> {
  const { bookingId, idempotencyKey, amountCents, reason } = order;
  const booking = await lockBooking(work, admin, bookingId);
  const ledger = await loadLedger(work.db, bookingId);

  const replayed = ledger.refunds.find((refund) => refund.idempotencyKey === idempotencyKey);
  if (replayed && replayed.amountCents !== amountCents)
    throw new DomainError('idempotency_key_reused');
  if (replayed) return replayed;

  const remainder = getRefundableRemainder(ledger);
  if (!remainder || amountCents > remainder.amountCents) {
    throw createFieldError('amountCents', 'refund_exceeds_charge');
  }
  await logAdminAction(work, { type: 'refund', adminId: admin.id, bookingId, amountCents, reason });
  return work.db
    .insertInto('refunds')
    .values({
      ...order,
      paymentId: remainder.paymentId,
      stylistId: booking.stylistId,
      adminId: admin.id,
      status: 'pending',
      stylistShareCents: calculateStylistRefundShare(amountCents, remainder),
      createdAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function refundBooking(
  context: AppContext,
  admin: Viewer,
  order: RefundOrder,
): Promise<void> {
  const refund = await runInTransaction(context, (work) => reserveRefund(work, admin, order));
  const status = refund.status === 'pending' ? await sendRefund(context, refund) : refund.status;
  if (status === 'failed') throw new DomainError('refund_failed');
}
