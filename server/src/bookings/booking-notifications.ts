import type { Actor, TransitionName } from '@hearthcut/core/lifecycle';
import { formatShortMoney } from '@hearthcut/core/money';
import { getFirstName } from '@hearthcut/core/names';
import type { PartyRole } from '@hearthcut/core/schemas/accounts';
import type { NotificationKind } from '@hearthcut/core/schemas/notifications';
import { formatDateTime, toWallClock } from '@hearthcut/core/time-format';
import type { Notification } from '../notifications/notify';
import type { BookingRow } from './booking-rows';

/** The first names and the visit's time, in the booking's time zone. */
export interface VisitLabels extends Record<PartyRole, string> {
  time: string;
}

/** `client` and `stylist` are the text for that party; a party without one is not notified. */
interface TransitionNotice extends Partial<Record<PartyRole, string>> {
  kind: NotificationKind;
  title: string;
}

export function getVisitLabels(booking: BookingRow): VisitLabels {
  return {
    client: getFirstName(booking.client.name),
    stylist: getFirstName(booking.stylist.name),
    time: formatDateTime(booking.startAt, booking.timeZone),
  };
}

export function describeNewRequest(booking: BookingRow): Notification {
  const { client, time } = getVisitLabels(booking);
  const deadline = toWallClock(booking.expiresAt, booking.timeZone).time;
  return {
    kind: 'new_request',
    title: 'New request',
    body: `${client} asked for ${time}. Reply by ${deadline}.`,
  };
}

export function describeTransition(
  booking: BookingRow,
  name: TransitionName,
  actor: Actor,
): TransitionNotice | null {
  const { client, stylist, time } = getVisitLabels(booking);
  switch (name) {
    case 'accept':
      return {
        kind: 'accepted',
        title: 'Booking confirmed',
        client: `${stylist} will see you on ${time}.`,
        stylist: actor === 'system' ? `${client}, a regular, is booked for ${time}.` : undefined,
      };
    case 'decline':
      return {
        kind: 'declined',
        title: 'Request declined',
        client: `${stylist} can’t make ${time}. You haven’t been charged.`,
      };
    case 'expire':
      return {
        kind: 'expired',
        title: 'Request expired',
        client: `${stylist} didn’t reply about ${time}. You haven’t been charged.`,
        stylist: `${client}’s request for ${time} has lapsed.`,
      };
    case 'depart':
      return { kind: 'on_the_way', title: 'On the way', client: `${stylist} has set off.` };
    case 'arrive':
      return { kind: 'arrived', title: 'At your door', client: `${stylist} has arrived.` };
    case 'cancel':
      return {
        kind: 'cancelled',
        title: 'Booking cancelled',
        client:
          actor === 'stylist'
            ? `${stylist} cancelled ${time}. You haven’t been charged.`
            : undefined,
        stylist: actor === 'client' ? `${client} cancelled ${time}.` : undefined,
      };
    case 'report_no_show':
      return {
        kind: 'cancelled',
        title: 'Booking cancelled',
        stylist: `${client} says you didn’t come on ${time}. If that’s wrong, report a problem.`,
      };
    case 'settle_cancelled':
      return {
        kind: 'cancelled',
        title: 'Booking cancelled',
        client: `Hearthcut cancelled your visit with ${stylist} on ${time}. You were not charged.`,
        stylist: `Hearthcut cancelled your job with ${client} on ${time}.`,
      };
    case 'settle_completed':
      return {
        kind: 'booking_settled',
        title: 'Visit completed',
        client: `Hearthcut marked your visit with ${stylist} on ${time} as completed.`,
        stylist: `Hearthcut marked your job with ${client} on ${time} as completed.`,
      };
    // Both parties are in the room, and a push on completion would be a second payment prompt.
    case 'start':
    case 'complete':
      return null;
  }
}

export function describeVisitNotice(booking: BookingRow): Notification {
  const { stylist, time } = getVisitLabels(booking);
  return {
    kind: 'visit_tomorrow',
    title: 'Your visit is coming up',
    body: `${stylist} will see you on ${time}.`,
  };
}

export function describePaymentReminder(booking: BookingRow): Notification {
  const { stylist } = getVisitLabels(booking);
  const total = formatShortMoney(booking.totalCents, booking.currency);
  return {
    kind: 'payment_reminder',
    title: 'Ready when you are',
    body: `Your visit with ${stylist} comes to ${total}. Pay whenever it suits you.`,
  };
}
