import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { advanceBooking, payBooking, requestBooking } from '../../../test/support/visits';

test('a client finds a stylist, books, has the visit and pays the price shown plus a tip', async ({
  api,
  client,
  stylist,
}) => {
  const { items } = await client.get(
    `/stylists?lat=${client.address.lat}&lng=${client.address.lng}`,
  );
  const booking = await requestBooking(client, stylist, { startAt: items[0].nextFreeAt });
  await advanceBooking(stylist, booking, 'completed');

  await payBooking(client, booking, { tipCents: 400 });

  expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({
    totalCents: 4900,
    paymentState: 'paid',
    receipt: { amountCents: 5300, tipCents: 400, last4: '4242' },
  });
  expect((await api.readOutbox()).charges).toEqual([
    { bookingId: booking.id, amountCents: 5300, status: 'settled' },
  ]);
});
