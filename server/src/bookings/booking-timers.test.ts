import { DAY_MS, HOUR_MS } from '@hearthcut/core/durations';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { capturePushes, listCharges, listPushes } from '../../../test/support/outcomes';
import { createBookingAt, requestBooking, setStatus } from '../../../test/support/visits';
import { applyBookingTimers } from './booking-timers';

describe('request expiry', () => {
  test.for([
    { rule: 'after 2 h', startAt: '2027-06-17T13:00:00Z', deadline: '2027-06-14T10:00:00Z' },
    { rule: '1 h before', startAt: '2027-06-14T10:30:00Z', deadline: '2027-06-14T09:30:00Z' },
  ])('applies exactly $rule', async ({ startAt, deadline }, { api, client, stylist }) => {
    const booking = await requestBooking(client, stylist, { startAt });

    await api.moveClockTo(Date.parse(deadline) - 1);
    expect((await client.get(`/bookings/${booking.id}`)).status).toBe('requested');
    await api.moveClockTo(deadline);
    expect((await client.get(`/bookings/${booking.id}`)).status).toBe('expired');
  });
});

describe('day-before notice', () => {
  test('is the only push between acceptance and the visit', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);

    const pushes = await capturePushes(api, async () => {
      await api.moveClockTo('2027-06-16T13:00:00Z');
      await api.moveClockTo(booking.startAt);
    });

    expect(pushes).toMatchObject([
      { kind: 'visit_tomorrow', userId: client.id, bookingId: booking.id },
    ]);
  });

  test('is skipped for a visit accepted under a day ahead', async ({ api, client, stylist }) => {
    await createBookingAt('confirmed', client, stylist, { startAt: '2027-06-14T14:00:00Z' });

    expect(await capturePushes(api, () => api.advanceClock(HOUR_MS))).toEqual([]);
  });

  test('is skipped when no timer ran before the start', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);

    expect(await capturePushes(api, () => api.moveClockTo(booking.startAt))).toEqual([]);
  });
});

describe('payment reminder', () => {
  test('is due exactly 2 h after completion', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);

    await api.advanceClock(2 * HOUR_MS - 1);
    await api.advanceClock(1);

    const { reminderSentAt } = await client.get(`/bookings/${booking.id}`);
    expect(reminderSentAt).toBe('2027-06-17T15:00:00.000Z');
  });

  test('is all that follows an unpaid visit', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('in_progress', client, stylist);

    const pushes = await capturePushes(api, async () => {
      await setStatus(stylist, booking, 'completed');
      for (let hourCount = 0; hourCount < 24; hourCount += 2) await api.advanceClock(2 * HOUR_MS);
      await api.advanceClock(60 * DAY_MS);
    });

    expect(pushes).toMatchObject([
      { kind: 'payment_reminder', userId: client.id, bookingId: booking.id },
    ]);
    expect(await listCharges(api)).toEqual([]);
  });

  test('Repeated reminder: simultaneous sweeps send one', async ({ api, client, stylist }) => {
    await createBookingAt('completed', client, stylist);
    await api.clock.setNow(new Date('2027-06-17T15:00:00Z'));

    await Promise.all(Array.from({ length: 5 }, () => applyBookingTimers(api.context)));

    expect(await listPushes(api, 'payment_reminder')).toHaveLength(1);
  });

  test('is skipped once paid', async ({ api, client, stylist }) => {
    await createBookingAt('paid', client, stylist);

    expect(await capturePushes(api, () => api.advanceClock(2 * DAY_MS))).toEqual([]);
  });

  test('is skipped once waived', async ({ api, admin, client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);
    await admin.post(`/admin/bookings/${booking.id}/waive`, { reason: 'Goodwill' });

    expect(await capturePushes(api, () => api.advanceClock(2 * DAY_MS))).toEqual([]);
  });
});

describe('an unfinished booking', () => {
  test('goes to the operator exactly 24 h after its end', async ({
    api,
    admin,
    client,
    stylist,
  }) => {
    const booking = await createBookingAt('in_progress', client, stylist);

    await api.moveClockTo('2027-06-18T13:59:59.999Z');
    expect((await admin.get('/admin/disputes')).items).toEqual([]);
    await api.advanceClock(1);
    expect((await admin.get('/admin/disputes')).items).toMatchObject([
      { kind: 'unfinished', booking: { id: booking.id, status: 'in_progress' } },
    ]);
  });

  test('is escalated once', async ({ api, client, stylist }) => {
    await createBookingAt('confirmed', client, stylist);

    await api.advanceClock(5 * DAY_MS);
    await api.advanceClock(5 * DAY_MS);

    expect(await listPushes(api, 'dispute_opened')).toHaveLength(1);
  });
});
