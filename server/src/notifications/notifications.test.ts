import { DAY_MS, HOUR_MS } from '@hearthcut/core/durations';
import { describe, expect, vi } from 'vitest';
import { test } from '../../../test/support/api-test';
import { HOME_ADDRESS } from '../../../test/support/defaults';
import { silenceErrorLog } from '../../../test/support/error-log';
import { capturePushes, listPushes } from '../../../test/support/outcomes';
import type { TestApi } from '../../../test/support/test-api';
import { refundBooking } from '../../../test/support/transfers';
import {
  createClient,
  createPendingStylist,
  signIn,
  type TestClient,
  type TestStylist,
} from '../../../test/support/users';
import {
  advanceBooking,
  createBookingAt,
  payBooking,
  requestBooking,
  setStatus,
} from '../../../test/support/visits';

describe('pushes', () => {
  test('each step of a visit reaches the right party', async ({ api, admin, client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);
    await api.moveClockTo('2027-06-16T13:00:00Z');
    await advanceBooking(stylist, booking, 'completed');
    await payBooking(client, booking);
    await refundBooking(admin, booking, 500);

    const pushes = (await api.readOutbox()).pushes.filter((push) => push.bookingId === booking.id);

    // Sorted, because deliveries run concurrently.
    const listKinds = (userId: string) =>
      pushes
        .flatMap((push) => (push.userId === userId ? push.kind : []))
        .sort()
        .join(' ');
    expect(listKinds(client.id)).toBe('accepted arrived on_the_way refund visit_tomorrow');
    expect(listKinds(stylist.id)).toBe('new_request payment_received refund');
  });

  test.for([
    { actor: 'stylist', status: 'declined', recipient: 'client' },
    { actor: 'stylist', status: 'cancelled', recipient: 'client' },
    { actor: 'client', status: 'cancelled', recipient: 'stylist' },
  ] as const)(
    '$status by the $actor reaches the $recipient',
    async (row, { api, client, stylist }) => {
      const parties = { client, stylist };
      const booking = await requestBooking(client, stylist);

      const pushes = await capturePushes(api, () =>
        setStatus(parties[row.actor], booking, row.status),
      );

      expect(pushes).toMatchObject([
        { kind: row.status, userId: parties[row.recipient].id, bookingId: booking.id },
      ]);
    },
  );

  test('expiry reaches each party once', async ({ api, client, stylist }) => {
    await requestBooking(client, stylist);

    await api.advanceClock(2 * HOUR_MS);
    await api.advanceClock(DAY_MS);

    const userIds = (await listPushes(api, 'expired')).map((push) => push.userId);
    expect(userIds.sort()).toEqual([client.id, stylist.id].sort());
  });

  test.for(['approved', 'rejected'])(
    'a licence %s reaches its owner',
    async (status, { api, admin }) => {
      const stylist = await createPendingStylist(api);

      await admin.post(`/admin/stylists/${stylist.id}/status`, { status, reason: 'Checked' });

      expect(await listPushes(api, `licence_${status}`)).toMatchObject([{ userId: stylist.id }]);
    },
  );

  test('times are given in the booking’s zone', async ({ api, client, stylist }) => {
    await stylist.patch('/me/stylist', { timeZone: 'America/New_York' });

    await requestBooking(client, stylist, { startAt: '2027-06-17T13:00:00Z' });

    expect((await listPushes(api, 'new_request'))[0]?.body).toContain('Thu 17 June, 09:00');
  });

  test('none carries an address, even one typed as text', async ({ api, client, stylist }) => {
    const text = HOME_ADDRESS.line;
    const booking = await createBookingAt('on_the_way', client, stylist, { notes: text });
    await client.post(`/bookings/${booking.id}/messages`, { text });
    await client.post(`/bookings/${booking.id}/disputes`, { text });
    await setStatus(stylist, booking, 'cancelled', { reason: text });
    await createBookingAt('completed', client, stylist, { startAt: '2027-06-18T13:00:00Z' });
    await api.advanceClock(DAY_MS);

    const { pushes } = await api.readOutbox();

    expect(JSON.stringify(pushes)).not.toMatch(/Alder|N1 2XQ|Green door|51\.536|Hartley/);
  });
});

describe('the inbox', () => {
  test('lists events newest first, unread until marked', async ({ client, stylist }) => {
    const booking = await createBookingAt('on_the_way', client, stylist);
    expect((await client.get('/me/unread')).notificationCount).toBe(2);

    await client.post('/me/notifications/read');
    await setStatus(stylist, booking, 'arrived');

    expect((await client.get('/me/notifications')).items).toMatchObject([
      { kind: 'arrived', bookingId: booking.id, isRead: false },
      { kind: 'on_the_way', isRead: true },
      { kind: 'accepted', isRead: true },
    ]);
  });

  test('a failing notifier fails neither it nor the action', async ({ api, client, stylist }) => {
    const booking = await requestBooking(client, stylist);
    silenceErrorLog(api);
    const send = vi.spyOn(api.context.notifier, 'send').mockRejectedValue(new Error('Outage'));

    expect(await capturePushes(api, () => setStatus(stylist, booking, 'confirmed'))).toEqual([]);
    expect(send).toHaveBeenCalled();
    expect((await client.get(`/bookings/${booking.id}`)).status).toBe('confirmed');
    expect((await client.get('/me/notifications')).items).toMatchObject([{ kind: 'accepted' }]);
  });
});

describe('devices', () => {
  const PHONE = { token: 'phone-token', platform: 'ios' };

  async function listNotifiedTokens(api: TestApi, client: TestClient, stylist: TestStylist) {
    const booking = await requestBooking(client, stylist);
    const [push] = await capturePushes(api, () => setStatus(stylist, booking, 'declined'));
    return push?.deviceTokens.sort();
  }

  test('each signed-in device gets the push', async ({ api, client, stylist }) => {
    await client.post('/me/devices', PHONE);
    await client.refreshTokens();
    const tablet = await signIn(api, client.phone);
    await tablet.post('/me/devices', { token: 'tablet-token', platform: 'android' });

    expect(await listNotifiedTokens(api, client, stylist)).toEqual([PHONE.token, 'tablet-token']);
  });

  test("Last user's data: sign-out stops pushes to the device", async ({
    api,
    client,
    stylist,
  }) => {
    const session = await signIn(api, client.phone);
    await session.post('/me/devices', PHONE);

    await session.post('/auth/sign-out', session.tokens);

    expect(await listNotifiedTokens(api, client, stylist)).toEqual([]);
  });

  test("Last user's data: a device passes to its next user", async ({ api, client, stylist }) => {
    const nextClient = await createClient(api);
    await client.post('/me/devices', PHONE);

    await nextClient.post('/me/devices', PHONE);

    expect(await listNotifiedTokens(api, client, stylist)).toEqual([]);
    expect(await listNotifiedTokens(api, nextClient, stylist)).toEqual([PHONE.token]);
  });
});
