import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { countOutcomes } from '../../../test/support/outcomes';
import { saveCard } from '../../../test/support/users';
import { createBookingAt, payBooking, requestBooking } from '../../../test/support/visits';

const CARDS_PATH = '/me/payment-methods';
const MASTERCARD_NUMBER = '5555555555554444';

test('the first card is the default, and no token is listed', async ({ client }) => {
  const mastercard = await saveCard(client, MASTERCARD_NUMBER);

  expect((await client.get(CARDS_PATH)).items).toEqual([
    { id: client.card.id, brand: 'Visa', last4: '4242', isDefault: true },
    { id: mastercard.id, brand: 'Mastercard', last4: '4444', isDefault: false },
  ]);
});

test('another card can be made the default', async ({ client }) => {
  await client.post(`${CARDS_PATH}/${(await saveCard(client)).id}/default`);

  const { items } = await client.get(CARDS_PATH);
  expect(items).toMatchObject([{ isDefault: false }, { isDefault: true }]);
});

test('an abandoned card page saves nothing', async ({ client }) => {
  const { setupId } = await client.post(`${CARDS_PATH}/setup`);

  await expect(client.post(CARDS_PATH, { setupId })).rejects.toMatchObject({
    code: 'card_setup_incomplete',
  });
});

test('a repeated set-up returns its card, until that card is removed', async ({ client }) => {
  const { setupId } = await client.post(`${CARDS_PATH}/setup`);
  await client.post('/dev/cards', { setupId, number: MASTERCARD_NUMBER });
  const card = await client.post(CARDS_PATH, { setupId });

  expect(await client.post(CARDS_PATH, { setupId })).toEqual(card);
  await client.delete(`${CARDS_PATH}/${card.id}`);
  await expect(client.post(CARDS_PATH, { setupId })).rejects.toMatchObject({ status: 404 });
});

test('the last card stays while money is due', async ({ client, stylist }) => {
  await createBookingAt('completed', client, stylist);

  await expect(client.delete(`${CARDS_PATH}/${client.card.id}`)).rejects.toMatchObject({
    status: 409,
    code: 'last_card_in_use',
  });
});

test('simultaneous removals leave one card for an active booking', async ({ client, stylist }) => {
  await requestBooking(client, stylist);
  const cards = [client.card, await saveCard(client)];

  const removals = cards.map((card) => client.delete(`${CARDS_PATH}/${card.id}`));

  expect(await countOutcomes(removals)).toEqual({ ok: 1, last_card_in_use: 1 });
  expect((await client.get(CARDS_PATH)).items).toMatchObject([{ isDefault: true }]);
});

test('the default card is charged when the booked one is gone', async ({ client, stylist }) => {
  const booking = await createBookingAt('completed', client, stylist);
  await saveCard(client, MASTERCARD_NUMBER);
  await client.delete(`${CARDS_PATH}/${client.card.id}`);

  await payBooking(client, booking);

  expect((await client.get(`/bookings/${booking.id}`)).receipt.last4).toBe('4444');
});

test('a receipt outlives its card', async ({ client, stylist }) => {
  const booking = await createBookingAt('paid', client, stylist);

  await client.delete(`${CARDS_PATH}/${client.card.id}`);

  const { receipt } = await client.get(`/bookings/${booking.id}`);
  expect(receipt).toMatchObject({ brand: 'Visa', last4: '4242' });
});
