import { getFirstName } from '@hearthcut/core/names';
import type { Booking, BookingParty } from '@hearthcut/core/schemas/bookings';
import { useRole } from './use-account';

/** The client for a stylist, and the stylist for anyone else. */
export function useOtherParty(booking: Booking): BookingParty & { firstName: string } {
  const party = useRole() === 'stylist' ? booking.client : booking.stylist;
  return { ...party, firstName: getFirstName(party.name) };
}
