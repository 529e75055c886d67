import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { browse, browseNames } from '../../../test/support/browse';
import { HAIRCUT, STYLIST_BASE } from '../../../test/support/defaults';
import {
  createClient,
  createPendingStylist,
  createStylist,
  uploadPhoto,
} from '../../../test/support/users';
import { createBookingAt, requestBooking } from '../../../test/support/visits';

const KM_IN_DEGREES = 180 / Math.PI / 6371;

describe('who is listed', () => {
  test('a stylist appears only once approved', async ({ api, admin, client }) => {
    const stylist = await createPendingStylist(api);
    expect(await browseNames(client)).toEqual([]);

    await admin.post(`/admin/stylists/${stylist.id}/status`, { status: 'approved' });
    expect(await browseNames(client)).toEqual([stylist.name]);
  });

  test('a suspended stylist is hidden', async ({ admin, client, stylist }) => {
    await admin.post(`/admin/stylists/${stylist.id}/status`, {
      status: 'suspended',
      reason: 'Late',
    });
    expect(await browse(client)).toMatchObject({ items: [], isCovered: false });
  });

  test('a stylist with no active service is hidden', async ({ client, stylist }) => {
    await stylist.delete(`/me/services/${stylist.service.id}`);
    expect(await browse(client)).toMatchObject({ items: [], isCovered: false });
  });

  test('a deleted account leaves no listing', async ({ api, stylist }) => {
    await stylist.delete('/me');
    expect((await api.pool.query('select from stylist_listings')).rowCount).toBe(0);
  });

  test('a block hides the stylist from that client alone', async ({ api, client, stylist }) => {
    await requestBooking(client, stylist);
    await stylist.patch(`/me/clients/${client.id}`, { isBlocked: true });

    expect(await browse(client)).toMatchObject({ items: [], isCovered: false });
    expect(await browseNames(await createClient(api))).toEqual([stylist.name]);
  });

  test.for([
    { distanceKm: 9.999, isCovered: true },
    { distanceKm: -9.999, isCovered: true },
    { distanceKm: 10.001, isCovered: false },
    { distanceKm: -10.001, isCovered: false },
  ])(
    'coverage at $distanceKm km north of the true base is $isCovered',
    async ({ distanceKm, isCovered }, { client, stylist }) => {
      const point = { lat: STYLIST_BASE.lat + distanceKm * KM_IN_DEGREES, lng: STYLIST_BASE.lng };
      expect(await browseNames(client, point)).toEqual(isCovered ? [stylist.name] : []);
    },
  );

  test.for([
    { edge: 'antimeridian', base: { baseLat: -16.8, baseLng: 179.99 }, lat: -16.8, lng: -179.99 },
    { edge: 'pole', base: { baseLat: 89.99, baseLng: 10 }, lat: 89.99, lng: -170 },
  ])('coverage crosses the $edge', async ({ base, lat, lng }, { client, stylist }) => {
    await stylist.patch('/me/stylist', base);
    expect(await browseNames(client, { lat, lng })).toEqual([stylist.name]);
  });

  test('an address stays covered when the filters match no one', async ({ client, stylist }) => {
    const page = await browse(client, { maxPrice: stylist.service.priceCents - 1 });
    expect(page).toEqual({ items: [], nextCursor: null, isCovered: true });
  });
});

describe('a card', () => {
  test('holds the rounded point and nothing private', async ({ client, stylist }) => {
    expect((await browse(client)).items).toEqual([
      {
        id: stylist.id,
        name: 'Amara Okafor',
        photoUrl: null,
        lat: 51.54,
        lng: -0.14,
        distanceKm: 3,
        ratingAvg: 0,
        ratingCount: 0,
        lowestPriceCents: 4000,
        travelFeeCents: 500,
        timeZone: 'Europe/London',
        nextFreeAt: '2027-06-14T10:00:00.000Z',
        isFavourite: false,
        thumbnailUrls: [],
        services: [{ id: stylist.service.id, name: 'Cut & finish', priceCents: 4000 }],
      },
    ]);
  });

  test('shows a new review at once', async ({ client, stylist }) => {
    const booking = await createBookingAt('paid', client, stylist);
    await client.post('/reviews', { bookingId: booking.id, rating: 4 });
    expect((await browse(client)).items).toMatchObject([{ ratingAvg: 4, ratingCount: 1 }]);
  });

  test('shows the first five photos that remain', async ({ client, stylist }) => {
    const photos = [];
    for (let count = 0; count < 7; count++) photos.push(await uploadPhoto(stylist, 'portfolio'));
    await stylist.delete(`/photos/${photos[0].id}`);

    const thumbnailUrls = photos.slice(1, 6).map((photo) => photo.thumbnailUrl);
    expect((await browse(client)).items).toMatchObject([{ thumbnailUrls }]);
  });

  test('drops a deleted avatar', async ({ client, stylist }) => {
    const avatar = await uploadPhoto(stylist, 'avatar');
    await stylist.delete(`/photos/${avatar.id}`);
    expect((await browse(client)).items).toMatchObject([{ photoUrl: null }]);
  });

  test('keeps every one of several simultaneous edits', async ({ api, admin, client }) => {
    const stylist = await createStylist(api, { admin, services: [HAIRCUT, HAIRCUT, HAIRCUT] });
    await Promise.all([
      ...stylist.services.map(({ id }) =>
        stylist.patch(`/me/services/${id}`, { priceCents: 2500 }),
      ),
      stylist.patch('/me', { name: 'Amara Bello' }),
    ]);

    expect((await browse(client)).items).toMatchObject([
      { name: 'Amara Bello', services: Array(3).fill({ priceCents: 2500 }) },
    ]);
  });
});
