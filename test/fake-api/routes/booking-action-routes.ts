import { assertActionOffered } from '@hearthcut/core/booking-actions';
import { DomainError } from '@hearthcut/core/errors';
import { getFirstName } from '@hearthcut/core/names';
import { moveInputSchema, type BookingActionType } from '@hearthcut/core/schemas/bookings';
import { disputeInputSchema } from '@hearthcut/core/schemas/disputes';
import { messageInputSchema } from '@hearthcut/core/schemas/messages';
import { reviewInputSchema } from '@hearthcut/core/schemas/reviews';
import { randomUUID } from 'node:crypto';
import { getOwnBooking, getVisitTimes, presentBooking, publishBookingChange } from '../bookings';
import { defineRoute, PARTIES, toPage, type RouteContext } from '../route';
import { publishEvent } from '../state';
import { assertSlotFree } from '../stylists';

function getBookingForAction(type: BookingActionType, context: RouteContext) {
  const booking = getOwnBooking(context);
  assertActionOffered(type, booking, context.role, context.now);
  return booking;
}

export const bookingActionRoutes = [
  defineRoute('POST /reviews', ['client'], (context) => {
    const { state, user, role, body, now } = context;
    const { bookingId, rating, text } = reviewInputSchema.parse(body);
    const booking = getOwnBooking({ ...context, id: bookingId });
    if (booking.reviewRating !== null) throw new DomainError('already_reviewed');
    assertActionOffered('review', booking, role, now);
    const authorName = getFirstName(user.name);
    const review = { id: randomUUID(), authorName, rating, text, createdAt: now.toISOString() };
    state.reviews.push({ ...review, stylistId: booking.stylist.id });
    booking.reviewRating = rating;
    return review;
  }),

  defineRoute('POST /bookings/:id/disputes', PARTIES, (context) => {
    const id = randomUUID();
    getBookingForAction('report_problem', context).disputes.push({
      ...disputeInputSchema.parse(context.body),
      id,
      kind: 'problem',
      reporterRole: context.role,
      createdAt: context.now.toISOString(),
      outcome: null,
      resolution: null,
    });
    return { id };
  }),

  defineRoute('GET /bookings/:id/messages', PARTIES, (context) =>
    toPage(getOwnBooking(context).messages),
  ),

  defineRoute('POST /bookings/:id/messages', PARTIES, (context) => {
    const { state, role, body, now, id: bookingId } = context;
    const { id = randomUUID(), text } = messageInputSchema.parse(body);
    const { client, stylist, messages } = getBookingForAction('message', context);
    const message = { id, text, senderRole: role, createdAt: now.toISOString() };
    messages.unshift(message);
    publishEvent(state, [client, stylist], 'message:new', { bookingId });
    return message;
  }),

  defineRoute('POST /bookings/:id/move', PARTIES, (context) => {
    const startAt = new Date(moveInputSchema.parse(context.body).startAt);
    const booking = getBookingForAction('propose_move', context);
    assertSlotFree(context.state, booking, startAt, context.now);
    booking.moveStartAt = startAt;
    booking.moveProposedBy = context.role;
    publishBookingChange(context.state, booking);
    return presentBooking(booking, context);
  }),

  defineRoute('POST /bookings/:id/move/accept', PARTIES, (context) => {
    const booking = getBookingForAction('accept_move', context);
    const startAt = booking.moveStartAt ?? booking.startAt;
    assertSlotFree(context.state, booking, startAt, context.now);
    Object.assign(booking, getVisitTimes(startAt, booking.items));
    booking.moveStartAt = null;
    booking.moveProposedBy = null;
    publishBookingChange(context.state, booking);
    return presentBooking(booking, context);
  }),
];
