import { DomainError } from '@hearthcut/core/errors';
import {
  assertTransitionAllowed,
  findTransitionName,
  quoteCancelFee,
} from '@hearthcut/core/lifecycle';
import type { StatusInput } from '@hearthcut/core/schemas/bookings';
import { LATE_CANCEL_ATTEMPT } from '@hearthcut/core/schemas/payments';
import type { Party } from '../accounts/viewer';
import type { AppContext } from '../context';
import { runInTransaction } from '../database/unit-of-work';
import { sendCharge } from '../payments/charge-resolution';
import { insertPendingCharge } from '../payments/pending-charges';
import { applyTransition } from './apply-transition';
import { lockBooking } from './booking-rows';

export async function changeStatus(
  context: AppContext,
  party: Party,
  bookingId: string,
  { status, reason, expectedFeeCents = 0 }: StatusInput,
): Promise<void> {
  const feeCharge = await runInTransaction(context, async (work) => {
    const booking = await lockBooking(work, party, bookingId);
    const name = findTransitionName(status, party.role);
    if (!name) throw new DomainError(status === 'requested' ? 'action_unavailable' : 'forbidden');
    if (booking.status === status) return null;

    // Checked before the fee, so that a cancel that is too late is not reported as a fee change.
    assertTransitionAllowed(name, booking, party.role, work.now);
    const feeCents = name === 'cancel' ? quoteCancelFee(booking, party.role, work.now) : 0;
    if (feeCents !== expectedFeeCents) throw new DomainError('fee_changed');

    applyTransition(work, booking, name, party.role, reason || null);
    if (feeCents === 0) return null;
    // Stored with the cancellation, so that the sweep completes the charge after a crash.
    const cancelledBooking = await lockBooking(work, party, bookingId);
    return insertPendingCharge(work, cancelledBooking, {
      attempt: LATE_CANCEL_ATTEMPT,
      tipCents: 0,
    });
  });
  if (feeCharge) await sendCharge(context, feeCharge);
}

export function reportNoShow(context: AppContext, client: Party, bookingId: string): Promise<void> {
  return runInTransaction(context, async (work) => {
    const booking = await lockBooking(work, client, bookingId);
    if (booking.status === 'cancelled' && booking.isNoShow) return;
    applyTransition(work, booking, 'report_no_show', client.role, 'The stylist didn’t come.');
  });
}
