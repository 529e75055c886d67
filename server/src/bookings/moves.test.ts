import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { VISIT_START } from '../../../test/support/defaults';
import type { HttpClient } from '../../../test/support/http-client';
import { countOutcomes, listCharges, listPushes } from '../../../test/support/outcomes';
import { createClient } from '../../../test/support/users';
import { advanceBooking, createBookingAt, requestBooking } from '../../../test/support/visits';

const NEW_START = '2027-06-21T09:00:00.000Z';

function proposeMove(user: HttpClient, booking: { id: string }, startAt = NEW_START) {
  return user.post(`/bookings/${booking.id}/move`, { startAt });
}

function acceptMove(user: HttpClient, booking: { id: string }, body?: { startAt: string }) {
  return user.post(`/bookings/${booking.id}/move/accept`, body);
}

test('the old time stands until the other party accepts', async ({ client, stylist }) => {
  const booking = await createBookingAt('confirmed', client, stylist);

  expect(await proposeMove(client, booking)).toMatchObject({
    startAt: VISIT_START,
    move: { startAt: NEW_START, proposedBy: 'client' },
  });
  await expect(acceptMove(client, booking)).rejects.toMatchObject({ code: 'action_unavailable' });
  await expect(requestBooking(client, stylist)).rejects.toMatchObject({ code: 'slot_taken' });
});

test('a late move is free and keeps the reference and price', async ({ api, client, stylist }) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  await stylist.patch(`/me/services/${stylist.service.id}`, { priceCents: 5000, durationMin: 90 });
  await api.moveClockTo('2027-06-17T12:00:00Z');
  await proposeMove(client, booking);

  expect(await acceptMove(stylist, booking)).toMatchObject({
    ref: booking.ref,
    status: 'confirmed',
    startAt: NEW_START,
    endAt: '2027-06-21T10:00:00.000Z',
    totalCents: 4900,
    move: null,
  });
  expect(await listCharges(api)).toEqual([]);
});

test('a move frees the old time', async ({ client, stylist }) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  await proposeMove(stylist, booking);
  await acceptMove(client, booking);

  expect((await requestBooking(client, stylist)).startAt).toBe(VISIT_START);
});

test('a booking can move to a time that overlaps itself', async ({ client, stylist }) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  const startAt = '2027-06-17T13:15:00.000Z';

  const { days } = await client.get(`/bookings/${booking.id}/slots`);
  await proposeMove(client, booking, startAt);

  expect(days).toContainEqual({ date: '2027-06-17', starts: expect.arrayContaining([startAt]) });
  expect(await acceptMove(stylist, booking)).toMatchObject({ startAt });
});

test('a time that is not free cannot be proposed', async ({ client, stylist }) => {
  const booking = await requestBooking(client, stylist);
  await requestBooking(client, stylist, { startAt: NEW_START });

  await expect(proposeMove(stylist, booking)).rejects.toMatchObject({ code: 'slot_taken' });
});

test('the slot is checked again on acceptance', async ({ client, stylist }) => {
  const booking = await proposeMove(client, await requestBooking(client, stylist));
  await requestBooking(client, stylist, { startAt: NEW_START });

  await expect(acceptMove(stylist, booking)).rejects.toMatchObject({ code: 'slot_taken' });
  expect((await client.get(`/bookings/${booking.id}`)).startAt).toBe(VISIT_START);
});

test('a move that races a new booking has one winner', async ({ api, client, stylist }) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  const otherClient = await createClient(api);

  for (const day of [21, 22, 23, 24, 25]) {
    const startAt = `2027-06-${day}T09:00:00Z`;
    await proposeMove(client, booking, startAt);

    const calls = [requestBooking(otherClient, stylist, { startAt }), acceptMove(stylist, booking)];

    expect(await countOutcomes(calls)).toEqual({ ok: 1, slot_taken: 1 });
  }
});

test.for(['client', 'stylist'] as const)(
  'the %s can drop the client’s proposal',
  async (role, { client, stylist }) => {
    const booking = await proposeMove(client, await requestBooking(client, stylist));

    const unmoved = await { client, stylist }[role].post(`/bookings/${booking.id}/move/decline`);

    expect(unmoved).toMatchObject({ startAt: VISIT_START, move: null });
  },
);

test('a proposal that has been replaced cannot be accepted', async ({ client, stylist }) => {
  const booking = await proposeMove(client, await requestBooking(client, stylist));
  await proposeMove(client, booking, '2027-06-22T09:00:00Z');

  await expect(acceptMove(stylist, booking, { startAt: NEW_START })).rejects.toMatchObject({
    code: 'action_unavailable',
  });
});

test('a repeated acceptance succeeds and notifies no one', async ({ api, client, stylist }) => {
  const booking = await proposeMove(client, await requestBooking(client, stylist));
  const moved = await acceptMove(stylist, booking, { startAt: NEW_START });

  expect(await acceptMove(stylist, booking, { startAt: NEW_START })).toEqual(moved);
  expect(await listPushes(api, 'move_accepted')).toMatchObject([{ userId: client.id }]);
});

test.for([
  { from: '2027-06-14T10:00:00Z', to: NEW_START },
  { from: VISIT_START, to: '2027-06-14T10:00:00Z' },
])(
  'a request moved from $from to $to takes the earlier expiry',
  async ({ from, to }, { client, stylist }) => {
    const booking = await requestBooking(client, stylist, { startAt: from });
    await proposeMove(stylist, booking, to);

    expect(await acceptMove(client, booking)).toMatchObject({
      status: 'requested',
      expiresAt: '2027-06-14T09:00:00.000Z',
    });
  },
);

test('the day-before notice follows the new time', async ({ api, client, stylist }) => {
  const booking = await proposeMove(client, await createBookingAt('confirmed', client, stylist));
  await acceptMove(stylist, booking);

  await api.moveClockTo('2027-06-20T08:59:59.999Z');
  expect(await listPushes(api, 'visit_tomorrow')).toEqual([]);
  await api.advanceClock(1);
  expect(await listPushes(api, 'visit_tomorrow')).toHaveLength(1);
});

test('a visit missed again after a move returns to the operator', async ({
  api,
  admin,
  client,
  stylist,
}) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  await api.moveClockTo('2027-06-19T09:00:00Z');
  const [dispute] = (await admin.get('/admin/disputes')).items;
  await admin.post(`/admin/disputes/${dispute.id}/close`, { reason: 'They will move it.' });
  await acceptMove(stylist, await proposeMove(client, booking));

  await api.moveClockTo('2027-06-23T09:00:00Z');

  expect((await admin.get('/admin/disputes')).items).toMatchObject([{ kind: 'unfinished' }]);
});

test('setting off ends the chance to move', async ({ client, stylist }) => {
  const booking = await proposeMove(client, await requestBooking(client, stylist));

  await advanceBooking(stylist, booking, 'on_the_way');

  expect((await client.get(`/bookings/${booking.id}`)).move).toBeNull();
  await expect(proposeMove(client, booking)).rejects.toMatchObject({ code: 'action_unavailable' });
});
