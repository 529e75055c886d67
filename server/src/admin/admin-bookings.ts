import { DomainError } from '@hearthcut/core/errors';
import type { AdminBooking, SettlementInput } from '@hearthcut/core/schemas/admin';
import type { Viewer } from '../accounts/viewer';
import { applyTransition } from '../bookings/apply-transition';
import { lockBooking, publishBookingChange, updateBooking } from '../bookings/booking-rows';
import { getBooking } from '../bookings/read-bookings';
import { listTimeline, recordTimelineEvent } from '../bookings/timeline';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { withIsoCreatedAt } from '../database/rows';
import { runInTransaction, type QueryScope } from '../database/unit-of-work';
import { closeBookingDisputes } from '../disputes/close-disputes';
import { notifyParty, type Notification } from '../notifications/notify';
import { getRefundableRemainder, loadLedger } from '../payments/refund-booking';
import { logAdminAction } from './admin-log';

export async function getAdminBooking(
  scope: QueryScope,
  admin: Viewer,
  bookingId: string,
): Promise<AdminBooking> {
  const booking = await getBooking(scope, admin, bookingId);
  const ledger = await loadLedger(scope.db, bookingId);
  return {
    booking,
    timeline: await listTimeline(scope.db, booking),
    payments: ledger.payments.map(withIsoCreatedAt),
    refunds: ledger.refunds.map(withIsoCreatedAt),
    refundableCents: getRefundableRemainder(ledger)?.amountCents ?? 0,
  };
}

/** A debt cannot be cleared while a charge for it may still settle. */
async function assertNoPendingPayment(db: Database, bookingId: string): Promise<void> {
  const { payments } = await loadLedger(db, bookingId);
  if (payments.some(({ status }) => status === 'pending')) throw new DomainError('payment_pending');
}

export function waiveDebt(
  context: AppContext,
  admin: Viewer,
  bookingId: string,
  reason: string,
): Promise<void> {
  return runInTransaction(context, async (work) => {
    const booking = await lockBooking(work, admin, bookingId);
    if (booking.dueCents === 0) throw new DomainError('nothing_due');
    await assertNoPendingPayment(work.db, bookingId);

    updateBooking(work, bookingId, { isWaived: true });
    recordTimelineEvent(work, bookingId, { type: 'waived', actor: 'admin', reason });
    await closeBookingDisputes(work, booking, { outcome: 'waived', resolution: reason });
    await logAdminAction(work, {
      type: 'waive_debt',
      adminId: admin.id,
      bookingId,
      amountCents: booking.dueCents,
      reason,
    });

    publishBookingChange(work, booking);
    const notification: Notification = {
      kind: 'debt_waived',
      title: 'Charge waived',
      body: `Nothing will be charged for booking ${booking.ref}.`,
    };
    notifyParty(work, booking, 'client', notification);
    notifyParty(work, booking, 'stylist', notification);
  });
}

export function settleBooking(
  context: AppContext,
  admin: Viewer,
  bookingId: string,
  { status, reason }: SettlementInput,
): Promise<void> {
  return runInTransaction(context, async (work) => {
    const booking = await lockBooking(work, admin, bookingId);
    if (booking.status === status) return;
    await assertNoPendingPayment(work.db, bookingId);

    applyTransition(work, booking, `settle_${status}`, 'admin', reason);
    await closeBookingDisputes(work, booking, { outcome: `settled_${status}`, resolution: reason });
    await logAdminAction(work, { type: `settle_${status}`, adminId: admin.id, bookingId, reason });
  });
}
