import { addDays } from '@hearthcut/core/calendar-dates';
import { BOOKING_STATUSES } from '@hearthcut/core/lifecycle';
import { SERVICE_CATEGORIES } from '@hearthcut/core/schemas/services';
import { createPool } from '@hearthcut/server/database/connection';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestApi, type TestApi } from '../../test/support/test-api';
import { signIn, type TestUser } from '../../test/support/users';
import { DEMO_ACCOUNTS } from './demo-logins';
import { seedDemoData } from './seed';

const CITY_CENTRES = [
  { city: 'London', query: 'lat=51.5085&lng=-0.1257', stylistCount: 12 },
  { city: 'Manchester', query: 'lat=53.481&lng=-2.2374', stylistCount: 6 },
];

describe.each([
  ['on a weekday afternoon', '2027-06-17T12:44:59.000Z'],
  ['as the week begins, after a clock change', '2027-03-28T23:00:00.000Z'],
])('demo data seeded %s', (_description, now) => {
  let api: TestApi;
  const users: Record<string, TestUser> = {};

  beforeAll(async () => {
    api = await startTestApi({
      now,
      // Seeds before the worker starts, because its sweep would expire the backdated requests.
      extendApp: async (_app, context) => {
        const pool = createPool(context.settings.DATABASE_URL, context.logger, { max: 1 });
        await seedDemoData(context, pool).finally(() => pool.end());
      },
    });
    for (const [key, { phone }] of Object.entries(DEMO_ACCOUNTS)) {
      users[key] = await signIn(api, phone);
    }
  });
  afterAll(() => api.stop());

  test.each(Object.entries(DEMO_ACCOUNTS))(
    'has the advertised login for %s',
    async (key, { name, role }) => {
      expect(await users[key].get('/me')).toMatchObject({ name, role });
    },
  );

  test.each(CITY_CENTRES)(
    'covers central $city with bookable, illustrated stylists',
    async ({ query, stylistCount }) => {
      const { items } = await users.sophie.get(`/stylists?${query}`);
      const completeCards = items.filter(
        (card) => card.nextFreeAt && card.thumbnailUrls.length >= 3,
      );
      expect(completeCards).toHaveLength(stylistCount);
    },
  );

  test.each(CITY_CENTRES)('offers a choice in every category in $city', async ({ query }) => {
    for (const category of SERVICE_CATEGORIES) {
      const { items } = await users.sophie.get(`/stylists?${query}&service=${category}`);
      expect(items.length, category).toBeGreaterThan(1);
    }
  });

  test('gives the main client a booking in every status', async () => {
    const { items } = await users.sophie.get('/me/bookings');
    expect(new Set(items.map((booking) => booking.status))).toEqual(new Set(BOOKING_STATUSES));
  });

  test('gives the main client an unread message', async () => {
    const { items } = await users.sophie.get('/me/conversations');
    expect(items[0]).toMatchObject({ otherParty: { name: 'Amara Okafor' }, unreadCount: 1 });
  });

  test('lists the main client’s home first', async () => {
    const { items } = await users.sophie.get('/me/addresses');
    expect(items.map((address) => address.label)).toEqual(['Home', 'Mum and Dad’s']);
  });

  test('gives the second client a declining card that is not the default', async () => {
    const { items } = await users.daniel.get('/me/payment-methods');
    expect(items).toContainEqual(expect.objectContaining({ last4: '0002', isDefault: false }));
  });

  test('leaves the main stylist a request to answer', async () => {
    const { items } = await users.amara.get('/me/bookings?scope=requests');
    expect(items).toMatchObject([{ client: { name: 'Hannah' }, area: 'Camden Town, NW1' }]);
  });

  test('derives the main stylist’s rating from their reviews', async () => {
    const profile = await users.sophie.get(`/stylists/${users.amara.id}`);
    expect(profile).toMatchObject({ ratingCount: 23, ratingAvg: 4.91 });
  });

  test('gives the main stylist earnings this week and last', async () => {
    const thisWeek = await users.amara.get('/me/earnings/week');
    const lastWeek = await users.amara.get(
      `/me/earnings/week?date=${addDays(thisWeek.days[0].date, -1)}`,
    );
    expect(thisWeek.entries).not.toEqual([]);
    expect(lastWeek.entries).not.toEqual([]);
  });

  test('pays out part of the main stylist’s earnings', async () => {
    const { earnedCents, paidOutCents } = await users.amara.get('/me/earnings');
    expect(paidOutCents).toBeGreaterThan(0);
    expect(paidOutCents).toBeLessThan(earnedCents);
  });

  test('queues three licences, one with a duplicate number', async () => {
    expect((await users.jordan.get('/admin/licences')).items).toMatchObject([
      { name: 'Lena Novak', licenceDuplicates: [] },
      { name: 'Tom Whitaker', licenceDuplicates: [{ name: 'Vince Carter' }] },
      { name: 'Dele Adeyemi', licenceDuplicates: [] },
    ]);
  });

  test.each(['rejected', 'suspended'])('has one %s stylist', async (status) => {
    expect((await users.jordan.get(`/admin/stylists?status=${status}`)).items).toHaveLength(1);
  });

  test('has one open dispute', async () => {
    expect((await users.jordan.get('/admin/disputes')).items).toMatchObject([{ kind: 'problem' }]);
  });

  test('has a dispute that was closed with a partial refund', async () => {
    const { items } = await users.jordan.get('/admin/disputes?state=closed');
    const { booking } = await users.jordan.get(`/admin/bookings/${items[0].booking.id}`);
    expect(booking.paymentState).toBe('partially_refunded');
  });

  test('keeps every phone number in the demo range', async () => {
    const { rows } = await api.pool.query('select phone from users');
    expect(rows.filter(({ phone }) => !/^\+4477009000\d\d$/.test(phone))).toEqual([]);
  });

  async function listMainStylistSlots() {
    const { services } = await users.sophie.get(`/stylists/${users.amara.id}`);
    const serviceId = services.find((service) => service.name === 'Cut & finish').id;
    const { days } = await users.sophie.get(
      `/stylists/${users.amara.id}/slots?serviceIds=${serviceId}`,
    );
    return { serviceId, days };
  }

  test('leaves the main stylist free times on every whole day ahead', async () => {
    const { days } = await listMainStylistSlots();
    expect(days.slice(1, -1).filter((day) => day.starts.length === 0)).toEqual([]);
  });

  test('lets the main client book the main stylist', async () => {
    const { serviceId, days } = await listMainStylistSlots();
    const booking = await users.sophie.post('/bookings', {
      stylistId: users.amara.id,
      items: [{ serviceId }],
      startAt: days[1].starts[0],
      addressId: (await users.sophie.get('/me/addresses')).items[0].id,
      paymentMethodId: (await users.sophie.get('/me/payment-methods')).items[0].id,
      expectedTotalCents: 4900,
    });
    expect(booking.status).toBe('requested');
  });
});
