import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import type { HttpClient } from '../../../test/support/http-client';
import { createBookingAt, requestBooking, setStatus } from '../../../test/support/visits';

const getId = (booking: { id: string }) => booking.id;

async function listIds(user: HttpClient, scope: string): Promise<string[]> {
  return (await user.get(`/me/bookings?scope=${scope}`)).items.map(getId);
}

test('scopes go by status, not by the clock', async ({ client, stylist }) => {
  const onDay = (day: number) => ({ startAt: `2027-06-${day}T13:00:00Z` });
  const overdue = await createBookingAt('confirmed', client, stylist, onDay(15));
  const completed = await createBookingAt('completed', client, stylist, onDay(16));
  const requested = await requestBooking(client, stylist, onDay(17));
  const declined = await requestBooking(client, stylist, onDay(18));
  await setStatus(stylist, declined, 'declined');

  expect(await listIds(client, 'upcoming')).toEqual([overdue.id, requested.id]);
  expect(await listIds(client, 'past')).toEqual([declined.id, completed.id]);
  expect(await listIds(stylist, 'requests')).toEqual([requested.id]);
  expect(await listIds(stylist, 'scheduled')).toEqual([overdue.id]);
});

test('"today" starts at midnight in the stylist’s zone', async ({ api, client, stylist }) => {
  const booking = await createBookingAt('confirmed', client, stylist);

  await api.moveClockTo('2027-06-16T22:59:59.999Z');
  expect(await listIds(stylist, 'today')).toEqual([]);
  await api.advanceClock(1);
  expect(await listIds(stylist, 'today')).toEqual([booking.id]);
});

test('"today" keeps an earlier job only while unfinished', async ({ api, client, stylist }) => {
  await createBookingAt('completed', client, stylist, { startAt: '2027-06-17T08:00:00Z' });
  const unfinished = await createBookingAt('in_progress', client, stylist);

  await api.moveClockTo('2027-06-18T08:00:00Z');

  expect(await listIds(stylist, 'today')).toEqual([unfinished.id]);
});

test('"today" is refused for a client, who has no time zone', async ({ client }) => {
  await expect(listIds(client, 'today')).rejects.toMatchObject({
    status: 400,
    fields: { scope: expect.any(String) },
  });
});

test('pages of 20 list each booking once, even with equal starts', async ({ client, stylist }) => {
  const bookings = [];
  while (bookings.length < 21) {
    bookings.push(await setStatus(client, await requestBooking(client, stylist), 'cancelled'));
  }

  const firstPage = await client.get('/me/bookings');
  const lastPage = await client.get(`/me/bookings?cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toHaveLength(20);
  expect(lastPage.nextCursor).toBeNull();
  expect([...firstPage.items, ...lastPage.items].map(getId).sort()).toEqual(
    bookings.map(getId).sort(),
  );
});
