import { MINUTE_MS } from '@hearthcut/core/durations';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { expect } from 'vitest';
import { test as apiTest } from '../../../test/support/api-test';
import { HOME_ADDRESS, VISIT_START } from '../../../test/support/defaults';
import { connectSocket, type TestSocket } from '../../../test/support/sockets';
import type { TestApi } from '../../../test/support/test-api';
import { createClient, createStylist } from '../../../test/support/users';
import { createBookingAt, requestBooking, setStatus } from '../../../test/support/visits';

/** 2.9 km north of the client's home. */
const POSITION = { lat: 51.5623, lng: HOME_ADDRESS.lng };
const REFUSED = { isAccepted: false, code: 'action_unavailable' };

const test = apiTest.extend<{ booking: Booking }>({
  booking: async ({ client, stylist }, provide) =>
    provide(await createBookingAt('on_the_way', client, stylist)),
});

async function countStoredPings(api: TestApi) {
  return (await api.pool.query('select from location_pings')).rowCount;
}

/** A socket is ordered, so an acknowledgement arrives after every event sent before it. */
async function flushEvents(socket: TestSocket) {
  await socket.sendPing({});
}

test('the client hears the position and the server’s ETA', async ({ booking, client, stylist }) => {
  const clientSocket = await connectSocket(client);
  const stylistSocket = await connectSocket(stylist);
  const ping = { bookingId: booking.id, ...POSITION };

  expect(await stylistSocket.sendPing(ping)).toEqual({ isAccepted: true });
  expect(await clientSocket.waitForEvent('location:update')).toEqual({
    ...ping,
    at: VISIT_START,
    etaMin: 9,
  });
});

test('polling shows the latest position', async ({ api, booking, client, stylist }) => {
  await stylist.post(`/bookings/${booking.id}/location`, { lat: 51.6, lng: -0.2 });
  await api.advanceClock(MINUTE_MS);
  await stylist.post(`/bookings/${booking.id}/location`, POSITION);

  const { tracking } = await client.get(`/bookings/${booking.id}`);
  expect(tracking).toEqual({ ...POSITION, at: '2027-06-17T13:01:00.000Z', etaMin: 9 });
});

test('No fix: a position 3 minutes old has no ETA', async ({ api, booking, client, stylist }) => {
  await stylist.post(`/bookings/${booking.id}/location`, POSITION);

  await api.advanceClock(3 * MINUTE_MS);

  const { tracking } = await client.get(`/bookings/${booking.id}`);
  expect(tracking).toEqual({ ...POSITION, at: VISIT_START, etaMin: null });
});

test('no one outside the booking hears of it', async ({ api, admin, booking, stylist }) => {
  await admin.refreshTokens();
  const outsiders = [admin, await createClient(api), await createStylist(api)];
  const sockets = await Promise.all(outsiders.map((user) => connectSocket(user)));

  await stylist.post(`/bookings/${booking.id}/location`, POSITION);
  const stylistSocket = await connectSocket(stylist);
  await setStatus(stylist, booking, 'arrived');
  await stylistSocket.waitForEvent('booking:status');

  await Promise.all(sockets.map(flushEvents));
  expect(JSON.stringify(sockets.map((socket) => socket.events))).not.toContain(booking.id);
});

test('only the booking’s stylist may ping', async ({ api, admin, booking, client }) => {
  await admin.refreshTokens();

  for (const user of [client, admin, await createStylist(api)]) {
    const socket = await connectSocket(user);
    const acknowledgement = await socket.sendPing({ bookingId: booking.id, ...POSITION });
    expect(acknowledgement).toEqual({ isAccepted: false, code: 'not_found' });
  }
  expect(await countStoredPings(api)).toBe(0);
});

test('a malformed ping is refused and the socket stays open', async ({ booking, stylist }) => {
  const socket = await connectSocket(stylist);
  const ping = { bookingId: booking.id, ...POSITION };

  for (const payload of [null, 'text', { ...ping, lat: 91 }, { ...ping, bookingId: 7 }]) {
    expect(await socket.sendPing(payload)).toEqual({ isAccepted: false, code: 'invalid_input' });
  }
  expect(await socket.sendPing(ping)).toEqual({ isAccepted: true });
});

test('a ping before setting off is refused', async ({ client, stylist }) => {
  const { id: bookingId } = await createBookingAt('confirmed', client, stylist);
  const socket = await connectSocket(stylist);

  expect(await socket.sendPing({ bookingId, ...POSITION })).toEqual(REFUSED);
});

test.for(['arrived', 'cancelled'])(
  'once %s, earlier and racing pings are deleted and late ones dropped',
  async (status, { api, booking, stylist }) => {
    const socket = await connectSocket(stylist);
    const sendPing = () => socket.sendPing({ bookingId: booking.id, ...POSITION });
    await sendPing();

    await Promise.all([
      setStatus(stylist, booking, status),
      ...Array.from({ length: 10 }, sendPing),
    ]);

    expect(await sendPing()).toEqual(REFUSED);
    expect(await countStoredPings(api)).toBe(0);
  },
);

test('sharing stops 2 h after the start', async ({ api, booking, stylist }) => {
  const sendPosition = () => stylist.post(`/bookings/${booking.id}/location`, POSITION);
  await api.moveClockTo('2027-06-17T14:59:59.999Z');
  await sendPosition();

  await api.advanceClock(1);

  await expect(sendPosition()).rejects.toMatchObject({ code: 'action_unavailable' });
  expect(await countStoredPings(api)).toBe(0);
});

test('both parties hear each status, and no personal details', async ({ client, stylist }) => {
  const sockets = [await connectSocket(client), await connectSocket(stylist)];

  const request = await requestBooking(client, stylist);
  await client.post(`/bookings/${request.id}/messages`, { text: HOME_ADDRESS.line });
  await setStatus(stylist, request, 'declined');

  for (const socket of sockets) {
    await socket.waitForEvent('booking:status', ({ status }) => status === 'declined');
    expect(socket.listPayloads('booking:status')).toEqual([
      { bookingId: request.id, status: 'requested' },
      { bookingId: request.id, status: 'declined' },
    ]);
    expect(JSON.stringify(socket.events)).not.toMatch(/Alder|Green door|Hartley|51\.5|\+44/);
  }
});

test('a socket with a missing or expired token is refused', async ({ api, client }) => {
  await api.advanceClock(15 * MINUTE_MS);

  for (const user of [api.stranger, client]) {
    await expect(connectSocket(user)).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
  }
});
