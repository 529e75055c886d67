import { findAction } from '@hearthcut/core/booking-actions';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { capturePushes, countOutcomes, listCharges } from '../../../test/support/outcomes';
import { createBookingAt, requestBooking, setStatus } from '../../../test/support/visits';

const SIX_HOURS_BEFORE_START = '2027-06-17T07:00:00Z';

describe('steps', () => {
  test('a step can be neither skipped nor undone', async ({ client, stylist }) => {
    const booking = await createBookingAt('on_the_way', client, stylist);
    const statuses = ['requested', 'confirmed', 'declined', 'in_progress', 'completed'];

    const changes = statuses.map((status) => setStatus(stylist, booking, status));

    expect(await countOutcomes(changes)).toEqual({ action_unavailable: 5 });
  });

  test('a client cannot take the stylist’s steps', async ({ client, stylist }) => {
    const booking = await requestBooking(client, stylist);

    await expect(setStatus(client, booking, 'confirmed')).rejects.toMatchObject({ status: 403 });
  });

  test('a repeated step changes nothing and notifies no one', async ({ api, client, stylist }) => {
    const accepted = await setStatus(stylist, await requestBooking(client, stylist), 'confirmed');

    expect(await capturePushes(api, () => setStatus(stylist, accepted, 'confirmed'))).toEqual([]);
    expect(await stylist.get(`/bookings/${accepted.id}`)).toEqual(accepted);
  });

  test('accepting at the deadline fails before any timer runs', async ({
    api,
    client,
    stylist,
  }) => {
    const booking = await requestBooking(client, stylist);
    await api.clock.setNow(new Date('2027-06-14T10:00:00Z'));

    await expect(setStatus(stylist, booking, 'confirmed')).rejects.toMatchObject({
      status: 409,
      code: 'request_expired',
    });
  });

  test('"On the way" opens 3 h before the start', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);

    await api.moveClockTo('2027-06-17T09:59:59.999Z');
    await expect(setStatus(stylist, booking, 'on_the_way')).rejects.toMatchObject({
      code: 'action_not_open_yet',
    });
    await api.advanceClock(1);
    expect((await setStatus(stylist, booking, 'on_the_way')).status).toBe('on_the_way');
  });
});

describe('racing changes', () => {
  test('of accept and decline, one wins and is announced', async ({ api, client, stylist }) => {
    const booking = await requestBooking(client, stylist);

    const pushes = await capturePushes(api, async () => {
      const changes = ['confirmed', 'declined'].map((to) => setStatus(stylist, booking, to));
      expect(await countOutcomes(changes)).toEqual({ ok: 1, action_unavailable: 1 });
    });

    expect(pushes).toHaveLength(1);
  });

  test('a cancel that races arrival is charged only if it wins', async ({
    api,
    client,
    stylist,
  }) => {
    const booking = await createBookingAt('on_the_way', client, stylist);

    const outcomes = await countOutcomes([
      setStatus(client, booking, 'cancelled', { expectedFeeCents: 2000 }),
      setStatus(stylist, booking, 'arrived'),
    ]);

    const { status } = await client.get(`/bookings/${booking.id}`);
    expect(outcomes).toEqual({ ok: 1, action_unavailable: 1 });
    expect(await listCharges(api)).toHaveLength(status === 'cancelled' ? 1 : 0);
  });
});

describe('cancelling', () => {
  test('exactly 12 h before the start is free', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);
    await api.moveClockTo('2027-06-17T01:00:00Z');

    expect(await setStatus(client, booking, 'cancelled')).toMatchObject({
      cancelledBy: 'client',
      cancelFeeCents: 0,
    });
    expect(await listCharges(api)).toEqual([]);
  });

  test('a fee that the client was not shown cancels nothing', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);
    await api.moveClockTo('2027-06-17T01:00:00.001Z');

    await expect(setStatus(client, booking, 'cancelled')).rejects.toMatchObject({
      status: 409,
      code: 'fee_changed',
    });
    expect(findAction(await client.get(`/bookings/${booking.id}`), 'cancel')?.feeCents).toBe(2000);
  });

  test('a late cancel is charged 50% at once, with a receipt', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);
    await api.moveClockTo(SIX_HOURS_BEFORE_START);

    const cancelled = await setStatus(client, booking, 'cancelled', { expectedFeeCents: 2000 });

    expect(cancelled).toMatchObject({
      totalCents: 4900,
      cancelFeeCents: 2000,
      paymentState: 'paid',
      receipt: { amountCents: 2000, tipCents: 0, last4: '4242' },
    });
    expect(await listCharges(api)).toMatchObject([{ amountCents: 2000, status: 'settled' }]);
  });

  test('an unaccepted request cancelled late three times is charged once', async ({
    api,
    client,
    stylist,
  }) => {
    const booking = await requestBooking(client, stylist, { startAt: '2027-06-14T14:00:00Z' });
    const cancelLate = () => setStatus(client, booking, 'cancelled', { expectedFeeCents: 2000 });

    await Promise.all([cancelLate(), cancelLate(), cancelLate()]);

    expect(await listCharges(api)).toMatchObject([{ amountCents: 2000, status: 'settled' }]);
  });

  test('a late cancel by the stylist costs nothing', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('on_the_way', client, stylist);

    await setStatus(stylist, booking, 'cancelled', { reason: 'Flat tyre' });

    expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({
      cancelledBy: 'stylist',
      cancelReason: 'Flat tyre',
      dueCents: 0,
    });
    expect(await listCharges(api)).toEqual([]);
  });
});

describe('"My stylist didn’t come"', () => {
  test('opens 30 min after the start, as the stylist’s cancel', async ({
    api,
    client,
    stylist,
  }) => {
    const booking = await createBookingAt('on_the_way', client, stylist);
    const reportNoShow = () => client.post(`/bookings/${booking.id}/no-show`);

    await api.moveClockTo('2027-06-17T13:29:59.999Z');
    await expect(reportNoShow()).rejects.toMatchObject({ code: 'action_not_open_yet' });
    await api.advanceClock(1);
    expect(await reportNoShow()).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'stylist',
      isNoShow: true,
      dueCents: 0,
    });
  });

  test('can be corrected by the operator', async ({ api, admin, client, stylist }) => {
    const booking = await createBookingAt('on_the_way', client, stylist);
    await api.moveClockTo('2027-06-17T13:30:00Z');
    await client.post(`/bookings/${booking.id}/no-show`);

    await admin.post(`/admin/bookings/${booking.id}/settle`, {
      status: 'completed',
      reason: 'The visit took place.',
    });

    expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({
      status: 'completed',
      cancelledBy: null,
      isNoShow: false,
      dueCents: 4900,
    });
  });
});
