import { DomainError } from '@hearthcut/core/errors';
import {
  payInputSchema,
  paymentMethodInputSchema,
  paymentMethodSchema,
  type CardSetup,
} from '@hearthcut/core/schemas/payments';
import { randomUUID } from 'node:crypto';
import { chargeCard, getOwnBooking, publishBookingChange } from '../bookings';
import { defineRoute, toPage } from '../route';
import type { User } from '../state';

export const DECLINING_CARD_NUMBER = '4000000000000002';

export function addCard(client: User, number: string) {
  const card = {
    id: randomUUID(),
    brand: 'Visa',
    last4: number.slice(-4),
    isDefault: client.cards.length === 0,
  };
  client.cards.push({ ...card, isDeclining: number === DECLINING_CARD_NUMBER });
  return card;
}

export const paymentRoutes = [
  defineRoute('GET /me/payment-methods', ['client'], ({ user }) =>
    toPage(user.cards.map((card) => paymentMethodSchema.parse(card))),
  ),

  defineRoute('POST /me/payment-methods/setup', ['client'], (): CardSetup => {
    const setupId = randomUUID();
    return { setupId, url: `https://processor.invalid/${setupId}` };
  }),

  // What the processor's card page posts, as in the development API.
  defineRoute('POST /dev/cards', 'public', ({ state, body }) => {
    const { setupId, number } = body as { setupId: string; number: string };
    state.cardNumbersBySetupId.set(setupId, number);
  }),

  defineRoute('POST /me/payment-methods', ['client'], ({ state, user, body }) => {
    const number = state.cardNumbersBySetupId.get(paymentMethodInputSchema.parse(body).setupId);
    if (!number) throw new DomainError('card_setup_incomplete');
    return addCard(user, number);
  }),

  defineRoute('POST /bookings/:id/pay', ['client'], (context) => {
    const input = payInputSchema.parse(context.body);
    const booking = getOwnBooking(context);
    const earlierCharge = booking.charges.find(({ attempt }) => attempt === input.attempt);
    if (earlierCharge) return earlierCharge.result;
    if (booking.dueCents === 0) throw new DomainError('nothing_due');
    const result = chargeCard(booking, input, context.now);
    publishBookingChange(context.state, booking);
    return result;
  }),
];
