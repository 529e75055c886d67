import { isContactShared } from '@hearthcut/core/booking-windows';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { createNextState, type Draft } from '@reduxjs/toolkit';
import type { SavedData } from './saved-data-slice';

/** Removes from `booking` the contact details that the API would no longer send at `now`. */
export function redactContactDetails(booking: Draft<Booking>, userId: string, now: Date): void {
  if (isContactShared({ status: booking.status, endAt: new Date(booking.endAt) }, now)) return;
  if (userId === booking.clientId) {
    booking.stylist.phone = null;
  } else {
    booking.client.phone = null;
    booking.client.photoUrl = null;
    booking.addressSnapshot = null;
  }
}

/** Removes live positions and lapsed contact details. */
export function redactSavedData(savedData: SavedData, userId: string, now: Date): SavedData {
  return createNextState(savedData, ({ bookings }) => {
    for (const booking of bookings) {
      booking.tracking = null;
      redactContactDetails(booking, userId, now);
    }
  });
}
