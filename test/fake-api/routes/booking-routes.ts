import { createFieldError, DomainError } from '@hearthcut/core/errors';
import {
  ACTIVE_STATUSES,
  assertTransitionAllowed,
  findTransitionName,
  getRequestExpiry,
  hasStatus,
  quoteCancelFee,
  UNFINISHED_STATUSES,
} from '@hearthcut/core/lifecycle';
import { calculatePrice } from '@hearthcut/core/pricing';
import {
  bookingInputSchema,
  bookingListQuerySchema,
  statusInputSchema,
  type BookingInput,
  type BookingScope,
} from '@hearthcut/core/schemas/bookings';
import { LATE_CANCEL_ATTEMPT } from '@hearthcut/core/schemas/payments';
import { positionSchema } from '@hearthcut/core/schemas/socket-events';
import { toWallClock } from '@hearthcut/core/time-format';
import { buildTracking, isLocationShared } from '@hearthcut/core/travel';
import { randomUUID } from 'node:crypto';
import { chargeCard, getOwnBooking, getVisitTimes, presentBooking } from '../bookings';
import { defineRoute, PARTIES, toPage, type RouteContext } from '../route';
import { getById, listOwnBookings, publishEvent, type BookingRecord, type State } from '../state';
import { assertSlotFree, getService, isBookable, isWithinRadius } from '../stylists';

const SCOPE_FILTERS: Record<BookingScope, (booking: BookingRecord, now: Date) => boolean> = {
  all: () => true,
  upcoming: (booking) => hasStatus(booking, ACTIVE_STATUSES),
  past: (booking) => !hasStatus(booking, ACTIVE_STATUSES),
  requests: (booking) => booking.status === 'requested',
  scheduled: (booking) => hasStatus(booking, UNFINISHED_STATUSES),
  today: ({ status, startAt, timeZone }, now) =>
    hasStatus({ status }, [...UNFINISHED_STATUSES, 'completed']) &&
    toWallClock(startAt, timeZone).date === toWallClock(now, timeZone).date,
};

function buildBooking({ state, user, now }: RouteContext, input: BookingInput): BookingRecord {
  const stylist = getById(state.users, input.stylistId);
  const startAt = new Date(input.startAt);
  const items = input.items.map(({ serviceId, forName }) => {
    const { id, name, ...service } = getService(stylist, serviceId);
    return { ...service, serviceId, nameSnapshot: name, forName: forName || null };
  });
  return {
    ...calculatePrice(items, stylist.settings.travelFeeCents),
    ...getVisitTimes(startAt, items),
    id: randomUUID(),
    ref: String(state.bookings.length + 1).padStart(8, 'H'),
    status: 'requested',
    client: user,
    stylist,
    items,
    address: getById(user.addresses, input.addressId),
    paymentMethodId: getById(user.cards, input.paymentMethodId).id,
    notes: input.notes || null,
    patchTest: input.patchTest ?? null,
    timeZone: stylist.settings.timeZone,
    createdAt: now.toISOString(),
    expiresAt: getRequestExpiry(now, startAt),
    acceptedAt: null,
    closedAt: null,
    paidAt: null,
    paymentState: 'unpaid',
    dueCents: 0,
    earnedCents: 0,
    charges: [],
    receipt: null,
    cancelledBy: null,
    cancelReason: null,
    cancelFeeCents: 0,
    isNoShow: false,
    moveStartAt: null,
    moveProposedBy: null,
    ping: null,
    reviewRating: null,
    disputes: [],
    messages: [],
  };
}

function publishStatus(state: State, { id, status, client, stylist }: BookingRecord) {
  publishEvent(state, [client, stylist], 'booking:status', { bookingId: id, status });
}

function changeStatus(booking: BookingRecord, { state, role, body, now }: RouteContext) {
  const { status, reason, expectedFeeCents = 0 } = statusInputSchema.parse(body);
  const name = findTransitionName(status, role);
  if (!name) throw new DomainError('forbidden');
  if (booking.status === status) return;
  assertTransitionAllowed(name, booking, role, now);
  const feeCents = name === 'cancel' ? quoteCancelFee(booking, role, now) : 0;
  if (feeCents !== expectedFeeCents) throw new DomainError('fee_changed');

  booking.status = status;
  booking.cancelReason = reason || null;
  booking.cancelFeeCents = feeCents;
  booking.dueCents = name === 'complete' ? booking.totalCents : feeCents;
  if (name === 'accept') booking.acceptedAt = now;
  if (name === 'cancel') booking.cancelledBy = role;
  if (!hasStatus(booking, ACTIVE_STATUSES)) booking.closedAt = now;
  if (feeCents > 0) chargeCard(booking, { attempt: LATE_CANCEL_ATTEMPT, tipCents: 0 }, now);
  publishStatus(state, booking);
}

export const bookingRoutes = [
  defineRoute('POST /bookings', ['client'], (context) => {
    const { state, body, now } = context;
    const input = bookingInputSchema.parse(body);
    const booking = buildBooking(context, input);
    if (!isBookable(booking.stylist)) throw new DomainError('stylist_unavailable');
    if (booking.totalCents !== input.expectedTotalCents) throw new DomainError('price_changed');
    assertSlotFree(state, booking, booking.startAt, now);
    if (!isWithinRadius(booking.stylist, booking.address)) {
      throw createFieldError('addressId', 'outside_radius');
    }
    state.bookings.push(booking);
    publishStatus(state, booking);
    return presentBooking(booking, context);
  }),

  defineRoute('GET /bookings/:id', PARTIES, (context) =>
    presentBooking(getOwnBooking(context), context),
  ),

  defineRoute('GET /me/bookings', PARTIES, (context) => {
    const { scope } = bookingListQuerySchema.parse(context.query);
    const bookings = listOwnBookings(context.state, context.user)
      .filter((booking) => SCOPE_FILTERS[scope](booking, context.now))
      .sort((a, b) => a.startAt.getTime() - b.startAt.getTime())
      .map((booking) => presentBooking(booking, context));
    return toPage(scope === 'past' || scope === 'all' ? bookings.reverse() : bookings);
  }),

  defineRoute('POST /bookings/:id/status', PARTIES, (context) => {
    const booking = getOwnBooking(context);
    changeStatus(booking, context);
    return presentBooking(booking, context);
  }),

  defineRoute('POST /bookings/:id/location', ['stylist'], (context) => {
    const { state, body, now } = context;
    const booking = getOwnBooking(context);
    if (!isLocationShared(booking, now)) throw new DomainError('action_unavailable');
    booking.ping = { ...positionSchema.parse(body), at: now };
    const tracking = buildTracking(booking.ping, booking.address, now);
    publishEvent(state, [booking.client], 'location:update', {
      bookingId: booking.id,
      ...tracking,
    });
  }),
];
