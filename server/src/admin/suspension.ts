import { CANCELLABLE_STATUSES, hasStatus, isRequestOverdue } from '@hearthcut/core/lifecycle';
import type { SuspensionPreview } from '@hearthcut/core/schemas/admin';
import { applyTransition } from '../bookings/apply-transition';
import { selectBookings, type BookingQuery, type BookingRow } from '../bookings/booking-rows';
import type { Database } from '../database/connection';
import type { UnitOfWork } from '../database/unit-of-work';
import { escalateBooking } from '../disputes/open-dispute';
import { getStylistRow } from '../stylists/stylist-rows';
import { toBookingSummary } from './booking-summaries';

function selectActiveBookings(db: Database, stylistId: string): BookingQuery {
  return selectBookings(db)
    .where('stylistId', '=', stylistId)
    .where('closedAt', 'is', null)
    .orderBy('startAt');
}

function isUnderWay(booking: BookingRow): boolean {
  return !hasStatus(booking, CANCELLABLE_STATUSES);
}

export async function previewSuspension(
  db: Database,
  stylistId: string,
): Promise<SuspensionPreview> {
  const stylist = await getStylistRow(db, stylistId);
  const bookings = await selectActiveBookings(db, stylist.userId).execute();
  return {
    toCancel: bookings.filter((booking) => !isUnderWay(booking)).map(toBookingSummary),
    toEscalate: bookings.filter(isUnderWay).map(toBookingSummary),
  };
}

/** There is nothing to refund: no charge is possible while a booking is active. */
export async function applySuspensionToBookings(
  work: UnitOfWork,
  stylistId: string,
): Promise<void> {
  const bookings = await selectActiveBookings(work.db, stylistId).forNoKeyUpdate().execute();
  for (const booking of bookings) {
    if (isUnderWay(booking)) {
      await escalateBooking(work, booking, 'suspension');
    } else if (isRequestOverdue(booking, work.now)) {
      applyTransition(work, booking, 'expire', 'system');
    } else {
      applyTransition(work, booking, 'settle_cancelled', 'admin', 'Stylist suspended.');
    }
  }
}
