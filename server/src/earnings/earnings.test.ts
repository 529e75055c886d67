import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { countOutcomes, listCharges } from '../../../test/support/outcomes';
import { recordPayout, refundBooking } from '../../../test/support/transfers';
import {
  createBookingAt,
  payBooking,
  requestBooking,
  setStatus,
} from '../../../test/support/visits';

test('Equal numbers hide errors: a 15% tip charges £55 and earns £51', async ({
  api,
  client,
  stylist,
}) => {
  await payBooking(client, await createBookingAt('completed', client, stylist), { tipCents: 600 });

  expect(await listCharges(api)).toMatchObject([{ amountCents: 5500 }]);
  expect(await stylist.get('/me/earnings')).toMatchObject({
    earnedCents: 5100,
    awaitingCents: 0,
    paidOutCents: 0,
  });
});

test('an unpaid visit is awaited, not earned', async ({ client, stylist }) => {
  const booking = await createBookingAt('completed', client, stylist);

  expect(await stylist.get('/me/earnings')).toMatchObject({ earnedCents: 0, awaitingCents: 4500 });
  expect((await stylist.get('/me/earnings/awaiting')).items).toMatchObject([
    { bookingId: booking.id, clientName: 'Sophie', amountCents: 4500 },
  ]);
});

describe('the week', () => {
  test('lists fees, visits and refunds on their days', async ({ api, admin, client, stylist }) => {
    const sameDay = await requestBooking(client, stylist, { startAt: '2027-06-14T14:00:00Z' });
    await setStatus(client, sameDay, 'cancelled', { expectedFeeCents: 2000 });
    const visit = await createBookingAt('completed', client, stylist);
    await payBooking(client, visit, { tipCents: 600 });
    await api.moveClockTo('2027-06-18T09:00:00Z');
    await refundBooking(admin, visit, 1100);

    const { days, entries } = await stylist.get('/me/earnings/week');

    expect(days).toMatchObject(
      [2000, 0, 0, 5100, -1020, 0, 0].map((amountCents) => ({ amountCents })),
    );
    expect(entries).toMatchObject([
      { kind: 'late_cancel_fee', servicesCents: 0 },
      { kind: 'visit', servicesCents: 4000, travelCents: 500, tipCents: 600 },
      { kind: 'refund', ref: visit.ref },
    ]);
  });

  test('starts at midnight on Monday in the stylist’s zone', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);
    await api.moveClockTo('2027-06-20T23:00:00Z');

    await payBooking(client, booking);

    expect((await stylist.get('/me/earnings/week?date=2027-06-20')).entries).toEqual([]);
    expect((await stylist.get('/me/earnings/week')).days[0]).toEqual({
      date: '2027-06-21',
      amountCents: 4500,
    });
  });
});

describe('payouts', () => {
  test('a repeated key records one payout', async ({ admin, client, stylist }) => {
    await createBookingAt('paid', client, stylist);

    const payout = await recordPayout(admin, stylist, 2000, 'key-1');
    await recordPayout(admin, stylist, 2000, 'key-1');

    expect((await stylist.get('/me/payouts')).items).toEqual([payout]);
    expect((await stylist.get('/me/earnings')).paidOutCents).toBe(2000);
  });

  test('simultaneous payouts never exceed what is owed', async ({ admin, client, stylist }) => {
    await createBookingAt('paid', client, stylist);

    const payouts = Array.from({ length: 5 }, () => recordPayout(admin, stylist, 2000));

    expect(await countOutcomes(payouts)).toEqual({ ok: 2, payout_exceeds_balance: 3 });
  });

  test('a refund after a payout leaves a negative balance', async ({ admin, client, stylist }) => {
    const booking = await createBookingAt('paid', client, stylist);
    await recordPayout(admin, stylist, 4500);

    await refundBooking(admin, booking, 4900);

    expect((await admin.get('/admin/balances')).items).toMatchObject([
      { stylistId: stylist.id, earnedCents: 0, paidOutCents: 4500, owedCents: -4500 },
    ]);
  });
});
