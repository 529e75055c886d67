import { findAction } from '@hearthcut/core/booking-actions';
import { calculatePrice } from '@hearthcut/core/pricing';
import type { Slots } from '@hearthcut/core/schemas/availability';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import type { Action, ActionContext } from './action-context';
import type { Random } from './random';

const IS_MOVABLE = `status in ('requested', 'confirmed')`;

/** Mostly one of the first few slots, so that clients compete for them. */
function pickStart(random: Random, slots: Slots) {
  const starts = slots.days.flatMap((day) => day.starts);
  return random.pickItem(starts.slice(0, random.pickBoolean(85) ? 3 : 100));
}

async function bookVisit(
  { marketplace, random, pickRow, pickUserId, sendAs }: ActionContext,
  pair?: { clientId: string; stylistId: string },
) {
  const clientId = pair?.clientId ?? (await pickUserId('client'));
  const stylistId = pair?.stylistId ?? (await pickUserId('stylist'));
  const profile: StylistProfile = await sendAs(clientId, `GET /stylists/${stylistId}`);
  const services = Array.from({ length: random.pickInteger(1, 2) }, () =>
    random.pickItem(profile.services),
  );
  const serviceIds = services.map(({ id }) => id);
  const slots = await sendAs(clientId, `GET /stylists/${stylistId}/slots?serviceIds=${serviceIds}`);
  const addressAndCard = await pickRow(
    `select addresses.id as "addressId", payment_methods.id as "paymentMethodId"
     from addresses join payment_methods using (client_id) where client_id = $1 order by last4`,
    clientId,
  );

  const booking = await sendAs(clientId, 'POST /bookings', {
    ...addressAndCard,
    stylistId,
    items: serviceIds.map((serviceId) => ({ serviceId })),
    startAt: pickStart(random, slots),
    expectedTotalCents: calculatePrice(services, profile.travelFeeCents).totalCents,
  });
  marketplace.createdBookings.push(booking);
  return booking.status === 'confirmed' && 'accepted automatically';
}

function createStatusAction(weight: number, condition: string, status: string): Action {
  return {
    weight,
    run: async ({ pickBooking, sendAs }) => {
      const { id, stylistId } = await pickBooking(condition);
      await sendAs(stylistId, `POST /bookings/${id}/status`, { status });
    },
  };
}

/** A POST to a booking's `path` by either of its parties. */
function createPartyAction(weight: number, condition: string, path: string, body?: object): Action {
  return {
    weight,
    run: async ({ pickBooking, pickPartyId, sendAs }) => {
      const booking = await pickBooking(condition);
      await sendAs(pickPartyId(booking), `POST /bookings/${booking.id}/${path}`, body);
    },
  };
}

export const BOOKING_ACTIONS: Record<string, Action> = {
  book: { weight: 16, run: bookVisit },
  rebook: {
    weight: 6,
    outcomes: ['accepted automatically'],
    run: async (context) =>
      bookVisit(context, await context.pickBooking(`status = 'completed' and due_cents = 0`)),
  },
  accept: createStatusAction(16, `status = 'requested'`, 'confirmed'),
  decline: createStatusAction(2, `status = 'requested'`, 'declined'),
  depart: createStatusAction(
    14,
    `status = 'confirmed' and start_at < clock.now + '3 hours'`,
    'on_the_way',
  ),
  arrive: createStatusAction(
    14,
    `status = 'on_the_way' and start_at < clock.now + '1 hour'`,
    'arrived',
  ),
  start: createStatusAction(14, `status = 'arrived'`, 'in_progress'),
  complete: createStatusAction(14, `status = 'in_progress'`, 'completed'),
  cancelAsStylist: createStatusAction(1, IS_MOVABLE, 'cancelled'),
  cancelAsClient: {
    weight: 3,
    outcomes: ['with a fee'],
    run: async ({ pickBooking, sendAs }) => {
      const { id, clientId } = await pickBooking(IS_MOVABLE);
      const expectedFeeCents = findAction(
        await sendAs(clientId, `GET /bookings/${id}`),
        'cancel',
      )?.feeCents;
      await sendAs(clientId, `POST /bookings/${id}/status`, {
        status: 'cancelled',
        expectedFeeCents,
      });
      return expectedFeeCents && 'with a fee';
    },
  },
  reportNoShow: {
    weight: 3,
    run: async ({ pickBooking, sendAs }) => {
      const { id, clientId } = await pickBooking(
        `status in ('confirmed', 'on_the_way') and start_at + '30 minutes' < clock.now`,
      );
      await sendAs(clientId, `POST /bookings/${id}/no-show`);
    },
  },
  proposeMove: {
    weight: 6,
    run: async ({ random, pickBooking, pickPartyId, sendAs }) => {
      const booking = await pickBooking(IS_MOVABLE);
      const userId = pickPartyId(booking);
      const startAt = pickStart(random, await sendAs(userId, `GET /bookings/${booking.id}/slots`));
      await sendAs(userId, `POST /bookings/${booking.id}/move`, { startAt });
    },
  },
  acceptMove: {
    weight: 5,
    run: async ({ pickBooking, sendAs }) => {
      const { id, clientId, stylistId, moveProposedBy } = await pickBooking(
        'move_start_at is not null',
      );
      await sendAs(
        moveProposedBy === 'client' ? stylistId : clientId,
        `POST /bookings/${id}/move/accept`,
      );
    },
  },
  declineMove: createPartyAction(2, 'move_start_at is not null', 'move/decline'),
  sendMessage: createPartyAction(3, 'closed_at is null', 'messages', { text: 'I’m outside' }),
  openDispute: createPartyAction(2, 'accepted_at is not null', 'disputes', {
    text: 'Uneven fringe',
  }),
  reportSafety: createPartyAction(
    1,
    `status in ('on_the_way', 'arrived', 'in_progress')`,
    'safety-report',
    {},
  ),
  sendLocation: {
    weight: 3,
    run: async ({ pickBooking, sendAs }) => {
      const { id, stylistId } = await pickBooking(`status = 'on_the_way'`);
      await sendAs(stylistId, `POST /bookings/${id}/location`, { lat: 51.54, lng: -0.12 });
    },
  },
  pay: {
    weight: 16,
    outcomes: ['settled', 'failed'],
    run: async ({ random, pickBooking, pickRow, sendAs }) => {
      const { id, clientId } = await pickBooking('due_cents > 0');
      const card = await pickRow(
        'select id from payment_methods where client_id = $1 order by last4',
        clientId,
      );
      const { payment } = await sendAs(clientId, `GET /bookings/${id}`);
      const { status } = await sendAs(clientId, `POST /bookings/${id}/pay`, {
        attempt: (payment?.attempt ?? 1) + random.pickInteger(0, 1),
        tipCents: random.pickBoolean() ? random.pickInteger(1, 1500) : 0,
        paymentMethodId: card.id,
      });
      return status;
    },
  },
  review: {
    weight: 6,
    run: async ({ marketplace, random, pickBooking, sendAs }) => {
      const { id, clientId, stylistId } = await pickBooking(
        `status = 'completed' and paid_at is not null and id not in (select booking_id from reviews)`,
      );
      const rating = random.pickInteger(1, 5);
      await sendAs(clientId, 'POST /reviews', { bookingId: id, rating });
      marketplace.acknowledgedReviews.push({ stylistId, rating });
    },
  },
};
