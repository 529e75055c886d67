import { LIMITS } from '@hearthcut/core/limits';
import { browseSortSchema } from '@hearthcut/core/schemas/stylists';
import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { browse, browseAllPages, browseNames } from '../../../test/support/browse';
import { HAIRCUT, HOME_ADDRESS } from '../../../test/support/defaults';
import type { TestApi } from '../../../test/support/test-api';
import { createStylist, type TestUser } from '../../../test/support/users';
import { createBookingAt } from '../../../test/support/visits';
import { encodeCursor } from '../database/pagination';

function createIdenticalStylists(api: TestApi, admin: TestUser, count: number) {
  return Promise.all(Array.from({ length: count }, () => createStylist(api, { admin })));
}

test('the nearest stylist comes first by default', async ({ api, admin, client, stylist }) => {
  const settings = { baseLat: HOME_ADDRESS.lat, baseLng: HOME_ADDRESS.lng };
  await createStylist(api, { admin, name: 'Nearer', settings });
  expect(await browseNames(client)).toEqual(['Nearer', stylist.name]);
});

test('stylists who tie come nearest first', async ({ api, admin, client, stylist }) => {
  const settings = { baseLat: HOME_ADDRESS.lat, baseLng: HOME_ADDRESS.lng };
  await createStylist(api, { admin, name: 'Nearer', settings });
  for (const sort of browseSortSchema.options) {
    expect(await browseNames(client, { sort })).toEqual(['Nearer', stylist.name]);
  }
});

test('price order uses the services that fit the time', async ({ api, admin, client, stylist }) => {
  const services = [
    { ...HAIRCUT, priceCents: 1000, durationMin: 120 },
    { ...HAIRCUT, priceCents: 9000 },
  ];
  await createStylist(api, { admin, name: 'Varied', services });

  expect(await browseNames(client, { sort: 'price' })).toEqual(['Varied', stylist.name]);
  const at = '2027-06-17T16:00:00+01:00';
  expect(await browseNames(client, { sort: 'price', at })).toEqual([stylist.name, 'Varied']);
});

test('a rated stylist comes before a new one', async ({ api, admin, client, stylist }) => {
  const rated = await createStylist(api, { admin, name: 'Rated' });
  const booking = await createBookingAt('paid', client, rated);
  await client.post('/reviews', { bookingId: booking.id, rating: 3 });
  expect(await browseNames(client, { sort: 'rating' })).toEqual(['Rated', stylist.name]);
});

test('soonest order ends with those who have no free time', async ({
  api,
  admin,
  client,
  stylist,
}) => {
  await createStylist(api, { admin, name: 'Never', rules: [] });
  const rules = [{ weekday: 0, startMin: 540, endMin: 1020 }];
  await createStylist(api, { admin, name: 'Sunday', rules });
  expect(await browseNames(client, { sort: 'soonest' })).toEqual([stylist.name, 'Sunday', 'Never']);
});

test('every sort pages through ties with no gap or repeat', async ({ api, admin, client }) => {
  const stylists = await createIdenticalStylists(api, admin, 2 * LIMITS.pageSize + 1);
  const expectedIds = stylists.map(({ id }) => id).sort();

  for (const sort of browseSortSchema.options) {
    const { items } = await browseAllPages(client, { sort });
    expect(items.map(({ id }) => id)).toEqual(expectedIds);
  }
});

test('exactly one full page has no cursor', async ({ api, admin, client }) => {
  await createIdenticalStylists(api, admin, LIMITS.pageSize);
  expect(await browse(client)).toMatchObject({ items: { length: 20 }, nextCursor: null });
});

test('order, distances and cursor reveal only the rounded point', async ({
  api,
  admin,
  client,
}) => {
  const stylists = await createIdenticalStylists(api, admin, LIMITS.pageSize + 1);
  const pageBefore = await browse(client);

  for (const [index, stylist] of stylists.entries()) {
    await stylist.patch('/me/stylist', { baseLng: -0.1449 + index * 0.0004 });
  }
  expect(await browse(client)).toEqual(pageBefore);
});

test('a cursor beyond either end of the order is served', async ({ client, stylist }) => {
  for (const sort of browseSortSchema.options) {
    const getNamesAfter = (value: number) =>
      browseNames(client, { sort, cursor: encodeCursor([value, 0, stylist.id]) });
    expect(await getNamesAfter(-1e300)).toEqual([stylist.name]);
    expect(await getNamesAfter(1e300)).toEqual([]);
  }
});
