import { isContactShared } from '@hearthcut/core/booking-windows';
import { getFirstName } from '@hearthcut/core/names';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { SavedData } from './saved-data-slice';

function redactBooking(booking: Booking, userId: string, now: Date): Booking {
  const redacted = { ...booking, tracking: null };
  if (isContactShared({ status: booking.status, endAt: new Date(booking.endAt) }, now)) {
    return redacted;
  }
  if (userId === booking.clientId) {
    return { ...redacted, stylist: { ...booking.stylist, phone: null } };
  }
  // Without a phone number, the server has already reduced the name.
  const { name, phone } = booking.client;
  const client = { ...booking.client, name: phone ? getFirstName(name) : name, phone: null };
  return { ...redacted, client, addressSnapshot: null };
}

/** Removes live positions, and the contact details that the API would no longer send at `now`. */
export function redactSavedData(savedData: SavedData, userId: string, now: Date): SavedData {
  const bookings = savedData.bookings.map((booking) => redactBooking(booking, userId, now));
  return { ...savedData, bookings };
}
