import { DomainError } from '@hearthcut/core/errors';
import type { DisputeOutcome } from '@hearthcut/core/schemas/disputes';
import { logAdminAction } from '../admin/admin-log';
import { lockBookingAsSystem, type BookingRow } from '../bookings/booking-rows';
import { getPartyId } from '../bookings/parties';
import type { AppContext } from '../context';
import { createNotFoundError } from '../database/rows';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { notifyParty } from '../notifications/notify';

interface Ruling {
  outcome: DisputeOutcome;
  resolution: string;
}

/** Only the reporter is told, since the other party cannot see the dispute. */
async function closeDispute(
  work: UnitOfWork,
  booking: BookingRow,
  disputeId: string,
  ruling: Ruling,
): Promise<void> {
  const { reporterRole } = await work.db
    .updateTable('disputes')
    .set({ ...ruling, closedAt: work.now })
    .where('id', '=', disputeId)
    .where('closedAt', 'is', null)
    .returning('reporterRole')
    .executeTakeFirstOrThrow(() => new DomainError('dispute_already_closed'));
  if (!reporterRole) return;

  work.publishEvent([getPartyId(booking, reporterRole)], 'booking:changed', {
    bookingId: booking.id,
  });
  notifyParty(work, booking, reporterRole, {
    kind: 'dispute_closed',
    title: 'We’ve answered your report',
    body: `Open booking ${booking.ref} to read our reply.`,
  });
}

/** Leaves safety reports open: a refund or a settlement does not answer one. */
export async function closeBookingDisputes(
  work: UnitOfWork,
  booking: BookingRow,
  ruling: Ruling,
): Promise<void> {
  const disputes = await work.db
    .selectFrom('disputes')
    .select('id')
    .where('bookingId', '=', booking.id)
    .where('closedAt', 'is', null)
    .where('kind', '<>', 'safety')
    .execute();
  for (const { id } of disputes) await closeDispute(work, booking, id, ruling);
}

export function closeDisputeWithoutAction(
  context: AppContext,
  adminId: string,
  disputeId: string,
  reason: string,
): Promise<void> {
  return runInTransaction(context, async (work) => {
    const { bookingId } = await work.db
      .selectFrom('disputes')
      .select('bookingId')
      .where('id', '=', disputeId)
      .executeTakeFirstOrThrow(createNotFoundError);
    const booking = await lockBookingAsSystem(work, bookingId);
    await closeDispute(work, booking, disputeId, { outcome: 'no_action', resolution: reason });
    await logAdminAction(work, { type: 'close_dispute', adminId, bookingId, reason });
  });
}
