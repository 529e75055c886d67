import { HOUR_MS } from '@hearthcut/core/durations';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { listIds } from '../../../test/support/listings';
import { createBookingAt, payBooking, requestBooking } from '../../../test/support/visits';

const reason = 'Agreed with both parties';

test('a booking is found by its reference as people type it', async ({
  admin,
  client,
  stylist,
}) => {
  const { id, ref } = await requestBooking(client, stylist);

  for (const typedRef of [
    ref,
    ` #${ref.toLowerCase()}`,
    `Ref: ${ref.slice(0, 4)}-${ref.slice(4)}`,
  ]) {
    expect(await listIds(admin, `/admin/bookings?ref=${encodeURIComponent(typedRef)}`)).toEqual([
      id,
    ]);
  }
});

test('the operator sees a booking’s timeline and payments', async ({ admin, client, stylist }) => {
  const { id } = await createBookingAt('paid', client, stylist);

  expect(await admin.get(`/admin/bookings/${id}`)).toMatchObject({
    timeline: ['requested', 'confirmed', 'on_the_way', 'arrived', 'in_progress', 'completed'].map(
      (type) => ({ type }),
    ),
    payments: [{ status: 'settled', amountCents: 4900 }],
    refundableCents: 4900,
  });
});

describe('waiving', () => {
  test('it clears the debt and closes the dispute with its reason', async ({
    admin,
    client,
    stylist,
  }) => {
    const { id } = await createBookingAt('completed', client, stylist);
    await client.post(`/bookings/${id}/disputes`, { text: 'Wrong colour' });

    await admin.post(`/admin/bookings/${id}/waive`, { reason });

    expect(await client.get(`/bookings/${id}`)).toMatchObject({
      totalCents: 4900,
      dueCents: 0,
      disputes: [{ outcome: 'waived', resolution: reason }],
    });
    await expect(payBooking(client, { id })).rejects.toMatchObject({ code: 'nothing_due' });
    expect(await stylist.get('/me/earnings')).toMatchObject({ awaitingCents: 0, earnedCents: 0 });
  });

  test('racing a payment, it has one winner', async ({ admin, client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);

    const outcomes = await Promise.allSettled([
      payBooking(client, booking),
      admin.post(`/admin/bookings/${booking.id}/waive`, { reason }),
    ]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('settling', () => {
  test.for([
    ['cancelled', 0],
    ['completed', 4900],
  ] as const)(
    'a stuck visit settled as %s leaves %i due',
    async ([status, dueCents], { api, admin, client, stylist }) => {
      const { id } = await createBookingAt('arrived', client, stylist);

      await admin.post(`/admin/bookings/${id}/settle`, { status, reason });

      expect(await client.get(`/bookings/${id}`)).toMatchObject({ status, dueCents });
      expect((await api.readOutbox()).charges).toEqual([]);
    },
  );

  test('it corrects a false no-show', async ({ api, admin, client, stylist }) => {
    const { id, startAt } = await createBookingAt('confirmed', client, stylist);
    await api.moveClockTo(Date.parse(startAt) + HOUR_MS);
    await client.post(`/bookings/${id}/no-show`);

    const booking = await admin.post(`/admin/bookings/${id}/settle`, {
      status: 'completed',
      reason,
    });

    expect(booking).toMatchObject({
      status: 'completed',
      isNoShow: false,
      cancelledBy: null,
      dueCents: 4900,
    });
  });

  test('a paid visit cannot be cancelled', async ({ admin, client, stylist }) => {
    const { id } = await createBookingAt('paid', client, stylist);

    await expect(
      admin.post(`/admin/bookings/${id}/settle`, { status: 'cancelled', reason }),
    ).rejects.toMatchObject({ status: 409 });
  });
});

test('every action on a booking or a balance is logged', async ({ admin, client, stylist }) => {
  const stuck = await createBookingAt('arrived', client, stylist);
  await admin.post(`/admin/bookings/${stuck.id}/settle`, { status: 'completed', reason });
  await admin.post(`/admin/bookings/${stuck.id}/waive`, { reason });
  const paid = await createBookingAt('paid', client, stylist, { startAt: '2027-06-18T09:00:00Z' });
  await admin.post(`/admin/bookings/${paid.id}/refunds`, { amountCents: 500, reason });
  const dispute = await stylist.post(`/bookings/${paid.id}/disputes`, { text: 'Unfair refund' });
  await admin.post(`/admin/disputes/${dispute.id}/close`, { reason });
  await admin.post(`/admin/stylists/${stylist.id}/payouts`, {
    amountCents: 1000,
    reference: 'June',
  });

  const { items } = await admin.get('/admin/log');

  expect(items.slice(0, 5)).toMatchObject([
    { type: 'record_payout', subjectId: stylist.id, amountCents: 1000 },
    { type: 'close_dispute', bookingRef: paid.ref, reason },
    { type: 'refund', bookingRef: paid.ref, amountCents: 500, reason },
    { type: 'waive_debt', bookingRef: stuck.ref, amountCents: 4900, reason },
    { type: 'settle_completed', bookingRef: stuck.ref, reason },
  ]);
});
