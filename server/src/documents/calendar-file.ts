import { SECOND_MS } from '@hearthcut/core/durations';
import { CALLED_OFF_STATUSES, hasStatus } from '@hearthcut/core/lifecycle';
import type { PartyRole } from '@hearthcut/core/schemas/accounts';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import { getOtherRole } from '../bookings/parties';

function getEventStatus(booking: Booking): ICalEventStatus {
  if (hasStatus(booking, CALLED_OFF_STATUSES)) return ICalEventStatus.CANCELLED;
  return booking.status === 'requested' ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED;
}

/** Built from the reader's view of the booking, so it holds nothing that the reply would hide. */
export function createCalendarFile(booking: Booking, readerRole: PartyRole, now: Date): string {
  const serviceNames = booking.items.map((item) => item.nameSnapshot).join(', ');
  const calendar = new ICalCalendar({ prodId: { company: 'Hearthcut', product: 'Visits' } });
  calendar.createEvent({
    id: booking.id,
    stamp: now,
    // A calendar replaces an imported event only with a higher sequence, as after a move.
    sequence: Math.floor((now.getTime() - Date.parse(booking.createdAt)) / SECOND_MS),
    start: new Date(booking.startAt),
    end: new Date(booking.endAt),
    status: getEventStatus(booking),
    summary: `${serviceNames} with ${booking[getOtherRole(readerRole)].name}`,
    location: booking.addressSnapshot?.line || booking.area || null,
    description: [`Hearthcut booking ${booking.ref}`, booking.notes].filter(Boolean).join('\n'),
  });
  return calendar.toString();
}
