import { addMilliseconds, DAY_MS } from '@hearthcut/core/durations';
import { SERVICE_CATEGORIES } from '@hearthcut/core/schemas/services';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { browse, browseNames } from '../../../test/support/browse';
import { HAIRCUT, VISIT_START } from '../../../test/support/defaults';
import { createStylist, signIn } from '../../../test/support/users';
import { requestBooking, setStatus } from '../../../test/support/visits';

describe('category and price', () => {
  test('a £40 maximum keeps a £30 cut and drops a £60 one', async ({ api, admin, client }) => {
    for (const priceCents of [3000, 6000]) {
      const services = [{ ...HAIRCUT, priceCents }];
      await createStylist(api, { admin, name: `Stylist ${priceCents}`, services });
    }
    expect(await browseNames(client, { maxPrice: 4000 })).toEqual(['Stylist 3000']);
  });

  test('the maximum is inclusive and ignores fees', async ({ client, stylist }) => {
    expect(await browseNames(client, { maxPrice: 4000 })).toEqual([stylist.name]);
  });

  test('each category finds only its own stylists', async ({ api, admin, client }) => {
    for (const category of SERVICE_CATEGORIES) {
      await createStylist(api, { admin, name: category, services: [{ ...HAIRCUT, category }] });
    }
    for (const service of SERVICE_CATEGORIES) {
      expect(await browseNames(client, { service })).toEqual([service]);
    }
  });

  test('the lowest price is that of a matching service', async ({ client, stylist }) => {
    await stylist.post('/me/services', { ...HAIRCUT, category: 'kids', priceCents: 1500 });
    const { items } = await browse(client, { service: 'womens' });
    expect(items).toMatchObject([{ lowestPriceCents: 4000 }]);
  });

  test('one service must meet category, price and time together', async ({ client, stylist }) => {
    const query = { service: 'womens', maxPrice: 4000, at: '2027-06-17T16:30:00+01:00' };
    const shortCut = { ...HAIRCUT, durationMin: 30 };
    await stylist.post('/me/services', { ...shortCut, category: 'kids' });
    await stylist.post('/me/services', { ...shortCut, priceCents: 4001 });
    expect(await browseNames(client, query)).toEqual([]);

    await stylist.post('/me/services', shortCut);
    expect(await browseNames(client, query)).toEqual([stylist.name]);
  });
});

describe('time', () => {
  test('a request holds its time until it is cancelled', async ({ client, stylist }) => {
    const booking = await requestBooking(client, stylist);
    expect(await browseNames(client, { at: VISIT_START })).toEqual([]);

    await setStatus(client, booking, 'cancelled');
    expect(await browseNames(client, { at: VISIT_START })).toEqual([stylist.name]);
  });

  test.for([
    { cause: 'outside the hours', at: '2027-06-17T03:00:00+01:00' },
    { cause: 'between two steps', at: '2027-06-17T13:05:00Z' },
    { cause: 'seconds before a step', at: '2027-06-17T12:59:30Z' },
    { cause: 'under 2 hours away', at: '2027-06-14T09:45:00Z' },
    { cause: 'over 60 days away', at: '2027-08-13T08:15:00Z' },
    { cause: 'in the past', at: '2001-06-17T13:00:00Z' },
  ])('a start $cause matches no one', async ({ at }, { client, stylist }) => {
    expect(await browseNames(client, { at })).not.toContain(stylist.name);
  });

  test('a day gives the first free start on that day', async ({ client, stylist }) => {
    const { items } = await browse(client, { date: '2027-06-17' });
    expect(items).toMatchObject([{ id: stylist.id, nextFreeAt: '2027-06-17T08:00:00.000Z' }]);
  });

  test('a day and time are read on the stylist’s wall clock', async ({ client, stylist }) => {
    await stylist.patch('/me/stylist', { timeZone: 'America/New_York' });
    const { items } = await browse(client, { date: '2027-06-17', startMin: 600 });
    expect(items).toMatchObject([{ nextFreeAt: '2027-06-17T14:00:00.000Z' }]);
  });

  test.for([
    '2027-10-31T09:00:00Z',
    '2027-10-31T16:00:00Z',
    '2028-03-26T09:00:00+01:00',
    '2028-03-26T16:00:00+01:00',
  ])('%s matches on the day that the clocks change', async (at, { api, client, stylist }) => {
    await api.clock.setNow(addMilliseconds(new Date(at), -DAY_MS));
    const signedInClient = await signIn(api, client.phone);
    expect(await browseNames(signedInClient, { at })).toEqual([stylist.name]);
  });

  test('work may run across midnight at the end of the week', async ({ client, stylist }) => {
    const rules = [
      { weekday: 6, startMin: 1410, endMin: 1440 },
      { weekday: 0, startMin: 0, endMin: 30 },
    ];
    await stylist.put('/me/availability', { rules, blackouts: [] });
    expect(await browseNames(client, { at: '2027-06-19T23:30:00+01:00' })).toEqual([stylist.name]);
  });

  test('the next free slot is for the shortest matching service', async ({ client, stylist }) => {
    await stylist.post('/me/services', { ...HAIRCUT, category: 'beard', durationMin: 30 });
    await requestBooking(client, stylist, { startAt: '2027-06-14T11:00:00Z' });

    expect((await browse(client)).items[0].nextFreeAt).toBe('2027-06-14T10:00:00.000Z');
    const { items } = await browse(client, { service: 'womens' });
    expect(items[0].nextFreeAt).toBe('2027-06-14T12:30:00.000Z');
  });
});

describe('search by name', () => {
  test.for(['zoë', 'ZOE', '  zoe   o’b ', "o'brien"])(
    '"%s" finds Zoë O’Brien',
    async (search, { client, stylist }) => {
      await stylist.patch('/me', { name: 'Zoë O’Brien' });
      expect(await browseNames(client, { search })).toEqual(['Zoë O’Brien']);
    },
  );

  test('wildcards and quotes are matched as text', async ({ api, admin, client, stylist }) => {
    const name = String.raw`100% A_\ ' or 1=1 --`;
    await createStylist(api, { admin, name });
    for (const search of ['%', 'a_', '\\', "' or 1=1 --"]) {
      expect(await browseNames(client, { search }), `${search} in ${stylist.name}`).toEqual([name]);
    }
  });
});

test.for([
  { query: { lat: '' }, field: 'lat' },
  { query: { lng: 181 }, field: 'lng' },
  { query: { maxPrice: 40.5 }, field: 'maxPrice' },
  { query: { startMin: 600 }, field: 'date' },
  { query: { cursor: 'not-a-cursor' }, field: 'cursor' },
])('$query is refused, naming $field', async ({ query, field }, { client }) => {
  await expect(browse(client, query)).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});
