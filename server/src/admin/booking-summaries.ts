import type { BookingSummary } from '@hearthcut/core/schemas/admin';
import { selectBookings, type BookingRow } from '../bookings/booking-rows';
import type { Database } from '../database/connection';

type SummarySource = Pick<
  BookingRow,
  'id' | 'ref' | 'status' | 'client' | 'stylist' | 'startAt' | 'timeZone' | 'totalCents'
>;

export function toBookingSummary(booking: SummarySource): BookingSummary {
  const { id, ref, status, timeZone, totalCents } = booking;
  return {
    id,
    ref,
    status,
    timeZone,
    totalCents,
    clientName: booking.client.name,
    stylistName: booking.stylist.name,
    startAt: booking.startAt.toISOString(),
  };
}

export async function findBookingsByRef(db: Database, ref: string): Promise<BookingSummary[]> {
  const bookings = await selectBookings(db).where('ref', '=', ref).execute();
  return bookings.map(toBookingSummary);
}
