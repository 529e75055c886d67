import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import {
  HAIRCUT,
  HOME_ADDRESS,
  STYLIST_BASE,
  VISIT_START,
  WORKING_HOURS,
} from '../../../test/support/defaults';
import { countOutcomes, listCharges, listPushes } from '../../../test/support/outcomes';
import { createStylist } from '../../../test/support/users';
import {
  advanceBooking,
  buildBookingInput,
  createBookingAt,
  payBooking,
  requestBooking,
  setStatus,
} from '../../../test/support/visits';

describe('price', () => {
  test('a request stores the breakdown and charges nothing', async ({ api, client, stylist }) => {
    expect(await requestBooking(client, stylist, { expectedTotalCents: 4900 })).toMatchObject({
      ref: expect.stringMatching(/^[A-Z0-9]{8}$/),
      status: 'requested',
      endAt: '2027-06-17T14:00:00.000Z',
      currency: 'GBP',
      subtotalCents: 4000,
      travelFeeCents: 500,
      platformFeeCents: 400,
      totalCents: 4900,
      paymentState: 'unpaid',
      receipt: null,
    });
    expect(await listCharges(api)).toEqual([]);
  });

  test('a total that differs from the one shown books nothing', async ({ client, stylist }) => {
    await stylist.patch('/me/stylist', { travelFeeCents: 499 });

    await expect(requestBooking(client, stylist)).rejects.toMatchObject({
      status: 409,
      code: 'price_changed',
    });
    expect((await client.get('/me/bookings')).items).toEqual([]);
  });

  test('later edits by either party never change a booking', async ({ client, stylist }) => {
    const booking = await requestBooking(client, stylist);
    await stylist.patch(`/me/services/${stylist.service.id}`, { priceCents: 5000, name: 'New' });
    await stylist.delete(`/me/services/${stylist.service.id}`);
    await stylist.patch('/me/stylist', { travelFeeCents: 0, radiusKm: 1, timeZone: 'Asia/Tokyo' });
    await stylist.put('/me/availability', { rules: [], blackouts: ['2027-06-17'] });
    await client.delete(`/me/addresses/${client.address.id}`);

    await advanceBooking(stylist, booking, 'completed');
    await payBooking(client, booking);

    expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({
      items: [{ nameSnapshot: HAIRCUT.name, priceCents: 4000 }],
      timeZone: 'Europe/London',
      addressSnapshot: HOME_ADDRESS,
      totalCents: 4900,
      receipt: { amountCents: 4900 },
    });
  });
});

describe('refusals', () => {
  test('a start that is not a slot is refused', async ({ client, stylist }) => {
    await stylist.put('/me/availability', {
      rules: WORKING_HOURS,
      blackouts: ['2027-06-18'],
      timeOff: [{ date: '2027-06-19', startMin: 780, endMin: 900 }],
    });
    const startsByCause = {
      underTwoHours: '2027-06-14T09:45:00Z',
      overSixtyDays: '2027-08-13T08:15:00Z',
      offTheQuarterHour: '2027-06-17T13:05:00Z',
      endsAfterHours: '2027-06-17T15:15:00Z',
      blockedDate: '2027-06-18T13:00:00Z',
      timeOff: '2027-06-19T13:00:00Z',
    };

    for (const [cause, startAt] of Object.entries(startsByCause)) {
      await expect(requestBooking(client, stylist, { startAt }), cause).rejects.toMatchObject({
        status: 409,
        message: 'That time isn’t available — pick another.',
      });
    }
  });

  test('the radius is measured in a straight line from the base', async ({ client, stylist }) => {
    await stylist.patch('/me/stylist', { radiusKm: 10 });
    const requestAtDistance = async (distanceKm: number, startAt: string) => {
      const pin = { lat: STYLIST_BASE.lat + distanceKm / 111.195, lng: STYLIST_BASE.lng };
      const address = await client.post('/me/addresses', { ...HOME_ADDRESS, ...pin });
      return requestBooking(client, stylist, { addressId: address.id, startAt });
    };

    expect((await requestAtDistance(9.99, VISIT_START)).status).toBe('requested');
    await expect(requestAtDistance(10.01, '2027-06-18T13:00:00Z')).rejects.toMatchObject({
      code: 'outside_radius',
      fields: { addressId: expect.any(String) },
    });
  });

  test('a deleted service is refused', async ({ api, admin, client }) => {
    const stylist = await createStylist(api, { admin, services: [HAIRCUT, HAIRCUT] });
    await stylist.delete(`/me/services/${stylist.service.id}`);

    await expect(requestBooking(client, stylist)).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });

  test('a client has at most 5 open requests, even sent at once', async ({ client, stylist }) => {
    const requestOnDay = (day: number) =>
      requestBooking(client, stylist, { startAt: `2027-06-${day}T13:00:00Z` });

    expect(await countOutcomes([17, 18, 19, 20, 21, 22, 23].map(requestOnDay))).toEqual({
      ok: 5,
      too_many_open_requests: 2,
    });
    await setStatus(stylist, (await stylist.get('/me/bookings')).items[0], 'confirmed');
    expect((await requestOnDay(24)).status).toBe('requested');
  });

  test('money due on three undisputed bookings blocks another', async ({ client, stylist }) => {
    await createBookingAt('completed', client, stylist, { startAt: '2027-06-15T08:00:00Z' });
    await createBookingAt('completed', client, stylist, { startAt: '2027-06-15T10:00:00Z' });
    const third = await createBookingAt('completed', client, stylist, {
      startAt: '2027-06-15T12:00:00Z',
    });

    await expect(requestBooking(client, stylist)).rejects.toMatchObject({
      code: 'too_many_unpaid_bookings',
    });
    await client.post(`/bookings/${third.id}/disputes`, { text: 'The cut was uneven.' });
    expect((await requestBooking(client, stylist)).status).toBe('requested');
  });
});

describe('idempotency', () => {
  const headers = { 'idempotency-key': 'confirm-tap-1' };

  test('one key sent five times at once gives one booking', async ({ api, client, stylist }) => {
    const input = buildBookingInput(client, stylist);

    const bookings = await Promise.all(
      Array.from({ length: 5 }, () => client.post('/bookings', input, headers)),
    );

    expect(new Set(bookings.map((booking) => booking.id)).size).toBe(1);
    expect(await listPushes(api, 'new_request')).toHaveLength(1);
  });

  test('a retry returns the booking although the price has risen', async ({ client, stylist }) => {
    const input = buildBookingInput(client, stylist);
    const booking = await client.post('/bookings', input, headers);
    await stylist.patch(`/me/services/${stylist.service.id}`, { priceCents: 5000 });

    expect(await client.post('/bookings', input, headers)).toEqual(booking);
  });

  test('a key reused for another time is refused', async ({ client, stylist }) => {
    const input = buildBookingInput(client, stylist);
    await client.post('/bookings', input, headers);

    await expect(
      client.post('/bookings', { ...input, startAt: '2027-06-18T13:00:00Z' }, headers),
    ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });
});

describe('families', () => {
  const forNames = ['Zoë', null, 'Alfie'];
  const buildItems = (serviceId: string) => forNames.map((forName) => ({ serviceId, forName }));

  test('items keep their order and names, under one travel fee', async ({ client, stylist }) => {
    const items = buildItems(stylist.service.id);

    expect(await requestBooking(client, stylist, { items })).toMatchObject({
      items,
      endAt: '2027-06-17T16:00:00.000Z',
      totalCents: 12_000 + 500 + 1200,
    });
  });

  test('each name is remembered once', async ({ client, stylist }) => {
    const items = buildItems(stylist.service.id);
    await requestBooking(client, stylist, { items });
    await requestBooking(client, stylist, { items, startAt: '2027-06-18T13:00:00Z' });

    expect((await client.get('/me/family-names')).items).toEqual(['Zoë', 'Alfie']);
  });
});
