import { addDays } from '@hearthcut/core/calendar-dates';
import { MINUTE_MS } from '@hearthcut/core/durations';
import { LIMITS } from '@hearthcut/core/limits';
import { SERVICE_CATEGORIES } from '@hearthcut/core/schemas/services';
import { browseSortSchema, type BrowseQuery } from '@hearthcut/core/schemas/stylists';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { browseAllPages } from '../support/browse';
import { HOME_ADDRESS } from '../support/defaults';
import type { Json } from '../support/http-client';
import type { TestApi } from '../support/test-api';
import {
  createAdmin,
  createClient,
  createStylist,
  uploadPhoto,
  type TestClient,
  type TestStylist,
  type TestUser,
} from '../support/users';
import { buildBookingInput, setStatus } from '../support/visits';
import { browseByReference, loadReferenceStylists } from './reference-browse';

const STYLIST_COUNT = 48;
const ROUND_COUNT = 20;

const countOf = <Value>(arbitrary: fc.Arbitrary<Value>, count: number) =>
  fc.array(arbitrary, { minLength: count, maxLength: count });
const sometimes = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, arbitrary);
const near = (degrees: number) =>
  fc.integer({ min: -50_000, max: 50_000 }).map((offset) => degrees + offset / 1_000_003);

const nameArbitrary = fc.constantFrom('Amara Okafor', 'Tom Amis', 'Priya Shah', 'Sam Tomlin');
const rangeArbitrary = fc
  .tuple(fc.constantFrom(0, 50, 90, 480, 540, 545, 840, 1200), fc.constantFrom(40, 90, 240, 480))
  .map(([startMin, lengthMin]) => ({ startMin, endMin: Math.min(startMin + lengthMin, 1440) }));
const rulesArbitrary = fc.array(
  fc.tuple(fc.nat(6), rangeArbitrary).map(([weekday, range]) => ({ weekday, ...range })),
  { maxLength: 20, size: 'max' },
);
const serviceArbitrary = fc.record({
  name: fc.constant('Cut'),
  category: fc.constantFrom(...SERVICE_CATEGORIES),
  priceCents: fc.constantFrom(1500, 3000, 4000, 9000),
  durationMin: fc.constantFrom(15, 40, 60, 180),
});
const settingsArbitrary = fc.record({
  baseLat: near(HOME_ADDRESS.lat),
  baseLng: near(HOME_ADDRESS.lng),
  radiusKm: fc.constantFrom(4, 8, 20, 50),
  timeZone: fc.constantFrom(...Array(8).fill('Europe/London'), 'Asia/Kathmandu'),
});
const timeFilterArbitrary = fc.oneof(
  fc.constant(() => ({})),
  fc.constant(() => ({})),
  fc.nat(3).map((dayCount) => (today: string) => ({ date: addDays(today, dayCount) })),
  fc.tuple(fc.nat(3), fc.nat(96)).map(([dayCount, quarter]) => (today: string) => ({
    date: addDays(today, dayCount),
    startMin: quarter * 15,
  })),
  fc.nat(300).map((quarter) => (today: string) => ({
    at: new Date(Date.parse(today) + quarter * 15 * MINUTE_MS).toISOString(),
  })),
);
const queryArbitrary = fc.record({
  lat: near(HOME_ADDRESS.lat),
  lng: near(HOME_ADDRESS.lng),
  sort: fc.constantFrom(...browseSortSchema.options),
  service: sometimes(fc.constantFrom(...SERVICE_CATEGORIES)),
  maxPrice: sometimes(fc.constantFrom(0, 3000, 8999)),
  search: sometimes(fc.constantFrom('AM', 'tom')),
  getTimeFilter: timeFilterArbitrary,
});

const changeValuesArbitrary = fc.record({
  name: nameArbitrary,
  rules: rulesArbitrary,
  range: rangeArbitrary,
  service: serviceArbitrary,
  settings: settingsArbitrary,
  index: fc.nat(3),
});

type ChangeContext = (typeof changeValuesArbitrary extends fc.Arbitrary<infer T> ? T : never) & {
  admin: TestUser;
  client: TestClient;
  stylist: TestStylist;
  today: string;
};

function pickStart(slots: Json, index: number): string | undefined {
  return slots.days?.flatMap((day: Json) => day.starts)[index];
}

async function findUpcomingBooking(stylist: TestStylist) {
  return (await stylist.get('/me/bookings?scope=scheduled')).items[0];
}

async function bookEarlySlot({ client, stylist, index }: ChangeContext) {
  const path = `/stylists/${stylist.id}/slots?serviceIds=${stylist.service.id}`;
  const startAt = pickStart((await client.send('GET', path)).body, index);
  if (!startAt) return;
  const input = buildBookingInput(client, stylist, { startAt });
  const reply = await client.send('POST', '/bookings', input);
  // Some requests are left unanswered, so that they expire as the clock moves.
  if (reply.status === 200 && index > 0) await setStatus(stylist, reply.body, 'confirmed');
}

/** A change that the current state refuses is sent with `send`, which ignores the refusal. */
const CHANGES: ((context: ChangeContext) => Promise<unknown>)[] = [
  ...Array(8).fill(bookEarlySlot),
  async ({ stylist }) => {
    const booking = await findUpcomingBooking(stylist);
    if (booking) await setStatus(stylist, booking, 'cancelled');
  },
  async ({ client, stylist, index }) => {
    const booking = await findUpcomingBooking(stylist);
    if (!booking) return;
    const startAt = pickStart(await stylist.get(`/bookings/${booking.id}/slots`), index * 4);
    await stylist.send('POST', `/bookings/${booking.id}/move`, { startAt });
    await client.send('POST', `/bookings/${booking.id}/move/accept`);
  },
  ({ stylist, rules, range, today, index }) =>
    stylist.put('/me/availability', {
      rules,
      blackouts: [addDays(today, index)],
      timeOff: [{ ...range, date: addDays(today, 1) }],
    }),
  ({ stylist, settings }) => stylist.patch('/me/stylist', settings),
  ({ stylist, name }) => stylist.patch('/me', { name }),
  ({ stylist, service }) => stylist.post('/me/services', service),
  ({ stylist, service }) => stylist.send('PATCH', `/me/services/${stylist.service.id}`, service),
  ({ stylist }) => stylist.send('DELETE', `/me/services/${stylist.service.id}`),
  ({ stylist, index }) => uploadPhoto(stylist, index % 2 ? 'avatar' : 'portfolio'),
  ({ client, stylist }) => client.send('PUT', `/me/favourites/${stylist.id}`),
  ({ client, stylist }) => stylist.send('PATCH', `/me/clients/${client.id}`, { isBlocked: true }),
  ({ admin, stylist, index }) =>
    admin.post(`/admin/stylists/${stylist.id}/status`, {
      status: index % 2 ? 'approved' : 'suspended',
      reason: 'Checked again.',
    }),
];

const roundArbitrary = fc.record({
  changes: countOf(
    fc.record({
      applyChange: fc.constantFrom(...CHANGES),
      stylistIndex: fc.nat(STYLIST_COUNT - 1),
      values: changeValuesArbitrary,
    }),
    6,
  ),
  elapsedMs: fc.nat(600 * MINUTE_MS),
  queries: countOf(queryArbitrary, 8),
});
const stylistArbitrary = fc.record({
  name: nameArbitrary,
  settings: settingsArbitrary,
  rules: rulesArbitrary,
  services: fc.array(serviceArbitrary, { minLength: 1, maxLength: 4 }),
});

function getToday(api: TestApi) {
  return api.clock.now().toISOString().slice(0, 10);
}

test.for([
  { clockChange: 'go forward', startTime: '2028-03-24T06:00:00Z', seed: 1 },
  { clockChange: 'go back', startTime: '2027-10-29T06:00:00Z', seed: 2 },
])(
  'browse equals the reference through bookings, edits and the days when the clocks $clockChange',
  async ({ startTime, seed }, { api }) => {
    await api.clock.setNow(new Date(startTime));
    const admin = await createAdmin(api);
    const client = await createClient(api);
    let multiPageCount = 0;

    const property = fc.asyncProperty(
      countOf(stylistArbitrary, STYLIST_COUNT),
      countOf(roundArbitrary, ROUND_COUNT),
      async (stylistOptions, rounds) => {
        const stylists = await Promise.all(
          stylistOptions.map((options) => createStylist(api, { ...options, admin })),
        );
        for (const { changes, elapsedMs, queries } of rounds) {
          for (const { applyChange, stylistIndex, values } of changes) {
            const stylist = stylists[stylistIndex];
            await applyChange({ ...values, admin, client, stylist, today: getToday(api) });
          }
          await api.advanceClock(elapsedMs);

          const referenceStylists = await loadReferenceStylists(api.context.db, client.id);
          for (const { getTimeFilter, ...filters } of queries) {
            const query: BrowseQuery = { ...filters, ...getTimeFilter(getToday(api)) };
            const expected = browseByReference(referenceStylists, query, api.clock.now());
            expect(await browseAllPages(client, query), JSON.stringify(query)).toEqual(expected);
            if (expected.items.length > LIMITS.pageSize) multiPageCount++;
          }
        }
      },
    );
    // A run changes the database, so it cannot be shrunk or repeated.
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: true });

    expect(multiPageCount).toBeGreaterThan(10);
  },
);
