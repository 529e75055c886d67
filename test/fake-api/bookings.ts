import { listBookingActions } from '@hearthcut/core/booking-actions';
import { isContactShared } from '@hearthcut/core/booking-windows';
import { addMilliseconds, MINUTE_MS, sumDurations } from '@hearthcut/core/durations';
import { calculateDistanceKm, roundDistanceKm } from '@hearthcut/core/geo';
import { calculateJobEarnings } from '@hearthcut/core/job-earnings';
import { getFirstName } from '@hearthcut/core/names';
import { bookingSchema, type Booking, type BookingItem } from '@hearthcut/core/schemas/bookings';
import type { PayInput, PayResult } from '@hearthcut/core/schemas/payments';
import { buildTracking, isLocationShared } from '@hearthcut/core/travel';
import type { RouteContext } from './route';
import {
  CURRENCY,
  getById,
  listOwnBookings,
  publishEvent,
  type BookingRecord,
  type State,
} from './state';
import { getBase } from './stylists';

const NEW_CLIENT_CONTEXT = {
  completedVisitCount: 0,
  unpaidVisitCount: 0,
  gapBefore: null,
  gapAfter: null,
};

export function getOwnBooking({ state, user, id }: RouteContext) {
  return getById(listOwnBookings(state, user), id);
}

export function getVisitTimes(startAt: Date, items: BookingItem[]) {
  return { startAt, endAt: addMilliseconds(startAt, sumDurations(items) * MINUTE_MS) };
}

export function publishBookingChange(state: State, { id, client, stylist }: BookingRecord) {
  publishEvent(state, [client, stylist], 'booking:changed', { bookingId: id });
}

export function chargeCard(booking: BookingRecord, input: PayInput, now: Date): PayResult {
  const { attempt, tipCents, paymentMethodId = booking.paymentMethodId } = input;
  const { brand, last4, isDeclining } = getById(booking.client.cards, paymentMethodId);
  const result: PayResult = isDeclining
    ? { status: 'failed', reason: 'Your card was declined.' }
    : { status: 'settled' };
  booking.charges.push({ attempt, result });
  if (isDeclining) return result;

  const amountCents = booking.dueCents + tipCents;
  booking.receipt = { amountCents, tipCents, brand, last4, paidAt: now.toISOString(), refunds: [] };
  booking.earnedCents = calculateJobEarnings(booking, tipCents);
  booking.paymentState = 'paid';
  booking.paidAt = now;
  booking.dueCents = 0;
  return result;
}

function presentDuePayment({ charges, paymentMethodId }: BookingRecord): Booking['payment'] {
  const lastCharge = charges.at(-1);
  const attempt = (lastCharge?.attempt ?? 0) + 1;
  const declineReason = lastCharge?.result.reason ?? null;
  return { attempt, isPending: false, declineReason, paymentMethodId };
}

/** Parsing drops the record's internal fields. */
export function presentBooking(booking: BookingRecord, { role, now }: RouteContext): Booking {
  const { client, stylist, address, ping, receipt, moveStartAt, moveProposedBy } = booking;
  const isClient = role === 'client';
  const isStylist = role === 'stylist';
  const isShared = isContactShared(booking, now);
  const isRequested = booking.status === 'requested';
  return bookingSchema.parse({
    ...booking,
    actions: listBookingActions(booking, role, now),
    clientId: client.id,
    stylistId: stylist.id,
    client: {
      name: isStylist ? getFirstName(client.name) : client.name,
      phone: isShared || !isStylist ? client.phone : null,
      photoUrl: null,
    },
    stylist: {
      name: stylist.name,
      phone: isShared || !isClient ? stylist.phone : null,
      photoUrl: null,
    },
    startAt: booking.startAt.toISOString(),
    endAt: booking.endAt.toISOString(),
    expiresAt: isRequested ? booking.expiresAt.toISOString() : null,
    move:
      moveStartAt && moveProposedBy
        ? { startAt: moveStartAt.toISOString(), proposedBy: moveProposedBy }
        : null,
    addressSnapshot: isShared || !isStylist ? address : null,
    addressId: isClient ? address.id : null,
    area: 'Islington',
    distanceKm: isStylist ? roundDistanceKm(calculateDistanceKm(getBase(stylist), address)) : null,
    tracking: ping && isLocationShared(booking, now) ? buildTracking(ping, address, now) : null,
    requestContext: isStylist && isRequested ? NEW_CLIENT_CONTEXT : null,
    currency: CURRENCY,
    isWaived: false,
    payment: isClient && booking.dueCents > 0 ? presentDuePayment(booking) : null,
    receipt: receipt && isStylist ? { ...receipt, brand: null, last4: null } : receipt,
    earnedCents: receipt && isStylist ? booking.earnedCents : null,
    reminderSentAt: null,
    disputes: booking.disputes.filter(({ reporterRole }) => reporterRole === role),
    hasMessages: booking.messages.length > 0,
    unreadMessageCount: 0,
  } satisfies Booking);
}
