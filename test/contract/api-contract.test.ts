import { findAction } from '@hearthcut/core/booking-actions';
import { accountSchema, tokenPairSchema } from '@hearthcut/core/schemas/accounts';
import { addressSchema, geocodeMatchSchema } from '@hearthcut/core/schemas/addresses';
import { adminStylistSchema } from '@hearthcut/core/schemas/admin';
import { availabilitySchema, slotsSchema } from '@hearthcut/core/schemas/availability';
import { bookingSchema } from '@hearthcut/core/schemas/bookings';
import {
  createdSchema,
  createPageSchema,
  SERVER_TIME_HEADER,
} from '@hearthcut/core/schemas/common';
import { earningsSummarySchema } from '@hearthcut/core/schemas/earnings';
import { messageSchema } from '@hearthcut/core/schemas/messages';
import { paymentMethodSchema, payResultSchema } from '@hearthcut/core/schemas/payments';
import { photoSchema } from '@hearthcut/core/schemas/photos';
import { reviewSchema } from '@hearthcut/core/schemas/reviews';
import { serviceSchema } from '@hearthcut/core/schemas/services';
import { stylistSettingsSchema } from '@hearthcut/core/schemas/stylist-settings';
import { browsePageSchema, stylistProfileSchema } from '@hearthcut/core/schemas/stylists';
import { describe, expect } from 'vitest';
import { DECLINING_CARD_NUMBER } from '../../dev/server/card-processor';
import { browse, browseNames } from '../support/browse';
import {
  HAIRCUT,
  HOME_ADDRESS,
  START_TIME,
  STYLIST_BASE,
  VISIT_START,
  WORKING_HOURS,
} from '../support/defaults';
import { refundBooking } from '../support/transfers';
import { saveCard, uploadPhoto } from '../support/users';
import {
  buildBookingInput,
  createBookingAt,
  payBooking,
  requestBooking,
  setStatus,
} from '../support/visits';
import { API_TESTS } from './api-tests';
import { expectRefusal, parseReply } from './reply-assertions';
import { SECONDARY_READS } from './secondary-reads';

const PHONE = '+447700900199';

describe.each(API_TESTS)('the $name API', ({ test }) => {
  test('a code signs a new number in, and set-up gives it a role', async ({
    stranger,
    readCode,
  }) => {
    await stranger.post('/auth/code', { phone: '07700 900199' });
    const verification = { phone: PHONE, code: await readCode(PHONE) };
    stranger.tokens = await parseReply(
      tokenPairSchema,
      stranger.post('/auth/verify', verification),
    );
    const setup = { role: 'client', name: 'Priya Shah' };
    stranger.tokens = await parseReply(tokenPairSchema, stranger.post('/me/setup', setup));

    expect(await parseReply(accountSchema, stranger.get('/me'))).toMatchObject({
      ...setup,
      phone: PHONE,
    });
  });

  test('an access token is refused after 15 minutes, until it is refreshed', async ({ client }) => {
    await client.post('/dev/clock', { now: '2027-06-14T08:15:00.000Z' });
    expect((await client.sendOnce('GET', '/me')).status).toBe(401);
    await client.refreshTokens();
    expect((await client.sendOnce('GET', '/me')).status).toBe(200);
  });

  test('signing out revokes the refresh token', async ({ client }) => {
    await client.post('/auth/sign-out', client.tokens);
    await expectRefusal(client.post('/auth/refresh', client.tokens), 401, 'unauthenticated');
  });

  test('a reply carries the server’s time', async ({ stranger }) => {
    const { headers } = await stranger.send('GET', '/health');
    expect(headers.get(SERVER_TIME_HEADER)).toBe(START_TIME);
  });

  test('another role’s route is forbidden', async ({ client }) => {
    await expectRefusal(client.get('/admin/licences'), 403, 'forbidden');
  });

  test('invalid input names its field', async ({ client }) => {
    await expect(
      client.post('/me/addresses', { ...HOME_ADDRESS, line: ' ' }),
    ).rejects.toMatchObject({
      status: 400,
      fields: { line: 'Enter the address.' },
    });
  });

  test('an account can be deleted only with no active booking', async ({ client, stylist }) => {
    const booking = await requestBooking(client, stylist);
    await expectRefusal(client.delete('/me'), 409, 'account_has_active_bookings');
    await setStatus(client, booking, 'cancelled');
    await client.delete('/me');
    await expectRefusal(client.get('/me'), 401, 'unauthenticated');
  });

  test('a geocoded address can be saved', async ({ client }) => {
    const matches = await parseReply(
      createPageSchema(geocodeMatchSchema),
      client.get('/geocode?text=London'),
    );
    const { lat, lng } = matches.items[0];
    const input = { label: 'Work', line: '1 High Street, London', lat, lng };
    expect(await parseReply(addressSchema, client.post('/me/addresses', input))).toMatchObject(
      input,
    );
  });

  test('a new licence hides the stylist until it is approved', async ({
    admin,
    client,
    stylist,
  }) => {
    const photo = await parseReply(photoSchema, uploadPhoto(stylist, 'licence'));
    const licence = { number: 'HD-2', region: 'Kent', photoId: photo.id, ownEquipment: true };
    await parseReply(stylistSettingsSchema, stylist.put('/me/licence', licence));
    expect(await browseNames(client)).toEqual([]);

    await parseReply(
      adminStylistSchema,
      admin.post(`/admin/stylists/${stylist.id}/status`, { status: 'approved' }),
    );
    expect(await browseNames(client)).toEqual([stylist.name]);
  });

  test('browse shows the price, the next free time and a rounded pin', async ({
    client,
    stylist,
  }) => {
    expect((await parseReply(browsePageSchema, browse(client))).items).toMatchObject([
      {
        id: stylist.id,
        lowestPriceCents: 4000,
        nextFreeAt: '2027-06-14T10:00:00.000Z',
        lat: 51.54,
        lng: -0.14,
      },
    ]);
  });

  test('one service must match every browse filter', async ({ client, stylist }) => {
    await parseReply(
      serviceSchema,
      stylist.post('/me/services', { ...HAIRCUT, category: 'kids', priceCents: 1500 }),
    );
    expect(await browseNames(client, { service: 'kids', maxPrice: 1500, at: VISIT_START })).toEqual(
      [stylist.name],
    );
    expect(await browseNames(client, { service: 'womens', maxPrice: 1500 })).toEqual([]);
  });

  test('an address outside the radius cannot be booked', async ({ client, stylist }) => {
    await parseReply(stylistSettingsSchema, stylist.patch('/me/stylist', { radiusKm: 1 }));
    await expectRefusal(requestBooking(client, stylist), 409, 'outside_radius');
  });

  test('slots follow the hours and skip a blocked date', async ({ client, stylist }) => {
    await parseReply(
      availabilitySchema,
      stylist.put('/me/availability', { rules: WORKING_HOURS, blackouts: ['2027-06-15'] }),
    );
    const { days } = await parseReply(
      slotsSchema,
      client.get(`/stylists/${stylist.id}/slots?serviceIds=${stylist.service.id}`),
    );
    expect(days.slice(0, 3).map(({ starts }) => starts.length)).toEqual([21, 0, 29]);
  });

  test('a booking stores its price breakdown', async ({ client, stylist }) => {
    expect(await parseReply(bookingSchema, requestBooking(client, stylist))).toMatchObject({
      status: 'requested',
      subtotalCents: 4000,
      travelFeeCents: 500,
      platformFeeCents: 400,
      totalCents: 4900,
    });
  });

  test('a taken slot is refused', async ({ client, stylist }) => {
    await requestBooking(client, stylist);
    await expectRefusal(requestBooking(client, stylist), 409, 'slot_taken');
  });

  test('a changed price is refused', async ({ client, stylist }) => {
    await parseReply(
      serviceSchema,
      stylist.patch(`/me/services/${stylist.service.id}`, { priceCents: 5000 }),
    );
    await expectRefusal(requestBooking(client, stylist), 409, 'price_changed');
  });

  test('a deleted service is refused', async ({ client, stylist }) => {
    await stylist.post('/me/services', HAIRCUT);
    await parseReply(createdSchema, stylist.delete(`/me/services/${stylist.service.id}`));
    await expectRefusal(requestBooking(client, stylist), 409, 'service_unavailable');
  });

  test('a repeated idempotency key returns the first booking', async ({ client, stylist }) => {
    const sendBooking = () =>
      client.post('/bookings', buildBookingInput(client, stylist), { 'idempotency-key': 'key' });
    expect(await sendBooking()).toEqual(await sendBooking());
  });

  test('a stylist sees the address and phone only after accepting', async ({ client, stylist }) => {
    const booking = await requestBooking(client, stylist);
    const requests = await parseReply(
      createPageSchema(bookingSchema),
      stylist.get('/me/bookings?scope=requests'),
    );
    expect(requests.items).toMatchObject([
      { addressSnapshot: null, client: { name: 'Sophie', phone: null } },
    ]);
    expect(await parseReply(bookingSchema, setStatus(stylist, booking, 'confirmed'))).toMatchObject(
      {
        addressSnapshot: HOME_ADDRESS,
        client: { name: 'Sophie', phone: client.phone },
      },
    );
  });

  test('a step is refused before it opens', async ({ client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);
    await expectRefusal(setStatus(stylist, booking, 'on_the_way'), 409, 'action_not_open_yet');
  });

  test('a ping gives the client a position and an ETA', async ({ client, stylist }) => {
    const { id } = await createBookingAt('on_the_way', client, stylist);
    await stylist.post(`/bookings/${id}/location`, STYLIST_BASE);
    const { tracking } = await parseReply(bookingSchema, client.get(`/bookings/${id}`));
    expect(tracking).toEqual({ ...STYLIST_BASE, at: VISIT_START, etaMin: 9 });
  });

  test('a late cancel charges only the fee that was shown', async ({ client, stylist }) => {
    const booking = await requestBooking(client, stylist, { startAt: '2027-06-14T14:00:00.000Z' });
    await expectRefusal(setStatus(client, booking, 'cancelled'), 409, 'fee_changed');
    const expectedFeeCents = findAction(booking, 'cancel')?.feeCents;
    expect(
      await parseReply(
        bookingSchema,
        setStatus(client, booking, 'cancelled', { expectedFeeCents }),
      ),
    ).toMatchObject({
      cancelFeeCents: 2000,
      receipt: { amountCents: 2000 },
    });
  });

  test('a repeated payment attempt charges once', async ({ client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);
    await payBooking(client, booking, { tipCents: 400 });
    expect(await parseReply(payResultSchema, payBooking(client, booking))).toEqual({
      status: 'settled',
    });
    await expectRefusal(payBooking(client, booking, { attempt: 2 }), 409, 'nothing_due');
    const { receipt } = await parseReply(bookingSchema, client.get(`/bookings/${booking.id}`));
    expect(receipt).toMatchObject({ amountCents: 5300, tipCents: 400, last4: '4242' });
  });

  test('a declined card leaves the booking unpaid', async ({ client, stylist }) => {
    const card = await parseReply(paymentMethodSchema, saveCard(client, DECLINING_CARD_NUMBER));
    const booking = await createBookingAt('completed', client, stylist, {
      paymentMethodId: card.id,
    });
    const reason = 'Your card was declined.';
    expect(await parseReply(payResultSchema, payBooking(client, booking))).toEqual({
      status: 'failed',
      reason,
    });
    expect(await parseReply(bookingSchema, client.get(`/bookings/${booking.id}`))).toMatchObject({
      paymentState: 'unpaid',
      dueCents: 4900,
      payment: { attempt: 2, declineReason: reason },
    });
  });

  test('a refund reduces the stylist’s earnings in proportion', async ({
    admin,
    client,
    stylist,
  }) => {
    const booking = await createBookingAt('paid', client, stylist);
    const { paymentState } = await parseReply(bookingSchema, refundBooking(admin, booking, 2450));
    expect(paymentState).toBe('partially_refunded');
    expect(await parseReply(earningsSummarySchema, stylist.get('/me/earnings'))).toMatchObject({
      earnedCents: 2250,
    });
  });

  test('a review updates the stylist’s rating', async ({ client, stylist }) => {
    const booking = await createBookingAt('paid', client, stylist);
    await parseReply(reviewSchema, client.post('/reviews', { bookingId: booking.id, rating: 4 }));
    expect(
      await parseReply(stylistProfileSchema, client.get(`/stylists/${stylist.id}`)),
    ).toMatchObject({
      ratingAvg: 4,
      starCounts: [0, 0, 0, 1, 0],
    });
  });

  test('only the reporter sees a dispute', async ({ client, stylist }) => {
    const path = `/bookings/${(await createBookingAt('confirmed', client, stylist)).id}`;
    const dispute = await parseReply(
      createdSchema,
      client.post(`${path}/disputes`, { text: 'No reply.' }),
    );
    expect((await parseReply(bookingSchema, client.get(path))).disputes).toMatchObject([dispute]);
    expect((await stylist.get(path)).disputes).toEqual([]);
  });

  test('messages are listed newest first', async ({ client, stylist }) => {
    const path = `/bookings/${(await requestBooking(client, stylist)).id}/messages`;
    const question = await parseReply(messageSchema, stylist.post(path, { text: 'Parking?' }));
    const answer = await client.post(path, { text: 'On the drive.' });
    expect((await client.get(path)).items).toEqual([answer, question]);
  });

  test('a move applies once the other party accepts it', async ({ client, stylist }) => {
    const path = `/bookings/${(await createBookingAt('confirmed', client, stylist)).id}/move`;
    const startAt = '2027-06-18T09:00:00.000Z';
    expect(await parseReply(bookingSchema, client.post(path, { startAt }))).toMatchObject({
      startAt: VISIT_START,
      move: { startAt, proposedBy: 'client' },
    });
    expect(await parseReply(bookingSchema, stylist.post(`${path}/accept`))).toMatchObject({
      startAt,
      move: null,
    });
  });

  test('the screens’ other reads match their schemas', async ({ admin, client, stylist }) => {
    const users = { admin, client, stylist };
    const booking = await requestBooking(client, stylist);
    for (const [role, pathPattern, schema] of SECONDARY_READS) {
      const path = pathPattern
        .replace(':bookingId', booking.id)
        .replace(':clientId', client.id)
        .replace(':stylistId', stylist.id);
      await parseReply(schema, users[role].get(path));
    }
  });
});
