import { assertActionOffered } from '@hearthcut/core/booking-actions';
import { DomainError } from '@hearthcut/core/errors';
import type { Created } from '@hearthcut/core/schemas/common';
import type { Dispute } from '@hearthcut/core/schemas/disputes';
import type { Party } from '../accounts/viewer';
import { lockBooking, updateBooking, type BookingRow } from '../bookings/booking-rows';
import type { AppContext } from '../context';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { notifyAdmins } from '../notifications/notify';

const ESCALATION_TEXTS = {
  unfinished: 'Still unfinished 24 hours after it should have ended.',
  suspension: 'The stylist was suspended while this visit was under way.',
};

/** Returns undefined if the same reporter already has one of this kind open. Only admins are told. */
async function openDispute(
  work: UnitOfWork,
  booking: BookingRow,
  dispute: Pick<Dispute, 'kind' | 'reporterRole' | 'text'>,
): Promise<Created | undefined> {
  const created = await work.db
    .insertInto('disputes')
    .values({ ...dispute, bookingId: booking.id, createdAt: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) return undefined;
  await notifyAdmins(work, {
    kind: 'dispute_opened',
    bookingId: booking.id,
    title: dispute.kind === 'safety' ? 'Urgent: safety report' : 'New dispute',
    body: `Booking ${booking.ref} needs your attention.`,
  });
  return created;
}

export function reportBooking(
  context: AppContext,
  party: Party,
  bookingId: string,
  report: { kind: 'problem' | 'safety'; text: string },
): Promise<Created> {
  return runInTransaction(context, async (work) => {
    const booking = await lockBooking(work, party, bookingId);
    assertActionOffered(`report_${report.kind}`, booking, party.role, work.now);
    const created = await openDispute(work, booking, { ...report, reporterRole: party.role });
    if (!created) throw new DomainError('dispute_already_open');
    return created;
  });
}

/** Hands a booking to the operator without a report from either party. */
export async function escalateBooking(
  work: UnitOfWork,
  booking: BookingRow,
  kind: keyof typeof ESCALATION_TEXTS,
): Promise<void> {
  updateBooking(work, booking.id, { escalatedAt: work.now });
  await openDispute(work, booking, { kind, reporterRole: null, text: ESCALATION_TEXTS[kind] });
}
