import { DAY_MS, HOUR_MS } from '@hearthcut/core/durations';
import { expect } from 'vitest';
import { test } from '../../test/support/api-test';
import type { TestApi } from '../../test/support/test-api';
import { createClient, generatePhone } from '../../test/support/users';
import { createBookingAt, payBooking } from '../../test/support/visits';
import { waitUntil } from '../../test/support/wait-until';
import { DECLINING_CARD_NUMBER } from './card-processor';

test('/dev serves the console page', async ({ api }) => {
  expect(String(await api.stranger.get('/dev'))).toContain('Hearthcut dev console');
});

test('a card set-up links to the stand-in card page', async ({ client }) => {
  const { url } = await client.post('/me/payment-methods/setup');

  expect(await (await fetch(url)).text()).toContain('Card number');
});

test('/dev/logins lists the demo admin', async ({ api }) => {
  const { items } = await api.stranger.get('/dev/logins');

  expect(items).toContainEqual(expect.objectContaining({ phone: '+447700900001' }));
});

test('/dev/outbox lists texts oldest first', async ({ api }) => {
  const phones = [generatePhone(), generatePhone()];
  for (const phone of phones) await api.stranger.post('/auth/code', { phone });

  const { sms } = await api.stranger.get('/dev/outbox');

  expect(sms).toEqual(phones.map((phone) => ({ phone, text: expect.stringMatching(/\d{6}/) })));
});

test('/dev/clock replies once what fell due is delivered', async ({ api, client, stylist }) => {
  const booking = await createBookingAt('completed', client, stylist);

  await api.advanceClock(2 * HOUR_MS);

  const { rows } = await api.pool.query(
    `select message from dev.pushes where message->>'kind' = 'payment_reminder'`,
  );
  expect(rows).toMatchObject([{ message: { userId: client.id, bookingId: booking.id } }]);
});

async function exhaustCodeLimit(api: TestApi) {
  const phone = generatePhone();
  for (let count = 0; count < 5; count++) await api.stranger.post('/auth/code', { phone });
  await expect(api.stranger.post('/auth/code', { phone })).rejects.toMatchObject({ status: 429 });
  return phone;
}

test('/dev/clock ends the rate-limit windows that it passes', async ({ api }) => {
  const phone = await exhaustCodeLimit(api);

  await api.advanceClock(HOUR_MS);

  await expect(api.stranger.post('/auth/code', { phone })).resolves.toEqual({});
});

test('DELETE /dev/rate-limits lets a limited phone ask for a code again', async ({ api }) => {
  const phone = await exhaustCodeLimit(api);

  await api.stranger.delete('/dev/rate-limits');

  await expect(api.stranger.post('/auth/code', { phone })).resolves.toEqual({});
});

test('/dev/clock refuses to move back', async ({ api }) => {
  await expect(api.advanceClock(-DAY_MS)).rejects.toMatchObject({
    status: 400,
    fields: { now: 'The clock only moves forward.' },
  });
});

test('/dev/cards saves the declining card, whose charges fail', async ({ api, stylist }) => {
  const client = await createClient(api, { cardNumber: DECLINING_CARD_NUMBER });
  const booking = await createBookingAt('completed', client, stylist);

  await payBooking(client, booking);

  const { charges } = await api.stranger.get('/dev/outbox');
  expect(charges).toEqual([{ bookingId: booking.id, amountCents: 4900, status: 'failed' }]);
});

test('/dev/cards refuses an unknown set-up', async ({ api }) => {
  await expect(
    api.stranger.post('/dev/cards', { setupId: 'missing', number: DECLINING_CARD_NUMBER }),
  ).rejects.toMatchObject({ status: 404 });
});

test('/dev/faults makes the processor take a charge and reply late', async ({
  api,
  client,
  stylist,
  onTestFinished,
}) => {
  const booking = await createBookingAt('completed', client, stylist);
  const { settings } = api.context;
  const originalSettings = { ...settings };
  onTestFinished(() => void Object.assign(settings, originalSettings));
  settings.ADAPTER_TIMEOUT_MS = 50;
  await api.stranger.post('/dev/faults', { chargeDelayMs: HOUR_MS });

  expect(await payBooking(client, booking)).toEqual({ status: 'pending' });

  await waitUntil(async () => (await api.readOutbox()).charges[0]?.status === 'settled');
});
