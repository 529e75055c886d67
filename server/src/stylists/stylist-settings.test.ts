import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { HAIRCUT } from '../../../test/support/defaults';
import { BROWSE_FROM_HOME_PATH, listIds } from '../../../test/support/listings';
import {
  createAccount,
  createPendingStylist,
  uploadPhoto,
  type TestStylist,
} from '../../../test/support/users';
import { requestBooking } from '../../../test/support/visits';

function resubmitLicence(stylist: TestStylist, overrides = {}) {
  return stylist.put('/me/licence', {
    number: 'HD-2002',
    region: 'Kent',
    photoId: stylist.licencePhoto.id,
    ownEquipment: true,
    ...overrides,
  });
}

describe('licence', () => {
  test('a rejected stylist sees the reason until they resubmit', async ({ api, admin }) => {
    const stylist = await createPendingStylist(api);
    await admin.post(`/admin/stylists/${stylist.id}/status`, {
      status: 'rejected',
      reason: 'Blurred',
    });

    expect(await stylist.get('/me/stylist')).toMatchObject({
      status: 'rejected',
      rejectReason: 'Blurred',
    });
    expect(await resubmitLicence(stylist)).toMatchObject({ status: 'pending', rejectReason: null });
  });

  test('the reviewed photo is kept until another is submitted', async ({ stylist }) => {
    const photo = await uploadPhoto(stylist, 'licence');
    await stylist.send('DELETE', stylist.licencePhoto.url);
    expect((await stylist.send('GET', stylist.licencePhoto.url)).status).toBe(200);

    await resubmitLicence(stylist, { photoId: photo.id });

    expect((await stylist.send('GET', stylist.licencePhoto.url)).status).toBe(404);
  });

  test('changed details go back to review and unlist the stylist', async ({
    admin,
    client,
    stylist,
  }) => {
    await resubmitLicence(stylist);

    expect(await listIds(admin, '/admin/licences')).toEqual([stylist.id]);
    expect(await listIds(client, BROWSE_FROM_HOME_PATH)).toEqual([]);
  });

  test('a stylist under review still reaches jobs and earnings', async ({ client, stylist }) => {
    const booking = await requestBooking(client, stylist);

    await resubmitLicence(stylist);

    expect(await listIds(stylist, '/me/bookings')).toEqual([booking.id]);
    expect(await stylist.get('/me/earnings')).toMatchObject({ earnedCents: 0 });
  });

  test('own equipment must be confirmed', async ({ stylist }) => {
    await expect(resubmitLicence(stylist, { ownEquipment: false })).rejects.toHaveProperty(
      'fields.ownEquipment',
    );
  });

  test('the photo must be the stylist’s own licence photo', async ({ api, stylist }) => {
    const { licencePhoto } = await createPendingStylist(api);

    for (const { id } of [licencePhoto, await uploadPhoto(stylist, 'portfolio')]) {
      await expect(resubmitLicence(stylist, { photoId: id })).rejects.toHaveProperty(
        'fields.photoId',
      );
    }
  });

  test('resubmitting does not lift a suspension', async ({ admin, stylist }) => {
    await admin.post(`/admin/stylists/${stylist.id}/status`, {
      status: 'suspended',
      reason: 'Complaints',
    });

    await expect(resubmitLicence(stylist)).rejects.toMatchObject({ code: 'stylist_suspended' });
  });
});

describe('settings', () => {
  test('the checklist lists what is missing before a stylist can be booked', async ({
    api,
    stylist,
  }) => {
    const newStylist = await createAccount(api, 'stylist', 'Nia');

    expect((await newStylist.get('/me/stylist')).missingSteps).toEqual([
      'approval',
      'base',
      'services',
      'hours',
    ]);
    expect((await stylist.get('/me/stylist')).missingSteps).toEqual([]);
  });

  test('an update changes only the fields that it names', async ({ stylist }) => {
    const settings = await stylist.get('/me/stylist');

    expect(await stylist.patch('/me/stylist', { timeZone: 'europe/paris' })).toEqual({
      ...settings,
      timeZone: 'Europe/Paris',
    });
  });

  test('a stylist cannot set their own status or rating', async ({ api }) => {
    const stylist = await createPendingStylist(api);

    await stylist.patch('/me/stylist', { status: 'approved', ratingAvg: 5 });

    expect(await stylist.get(`/stylists/${stylist.id}`)).toMatchObject({
      isBookable: false,
      ratingAvg: 0,
    });
  });

  test('each value that is out of range is named', async ({ stylist }) => {
    const update = {
      bio: 'x'.repeat(501),
      baseLat: 91,
      radiusKm: 51,
      travelFeeCents: -1,
      timeZone: 'Europe/Leeds',
    };

    const { body } = await stylist.send('PATCH', '/me/stylist', update);

    expect(Object.keys(body.fields)).toEqual(Object.keys(update));
  });
});

describe('services', () => {
  test('prices run from 1 to 100,000 pence and durations from 15 to 480 minutes', async ({
    stylist,
  }) => {
    const path = `/me/services/${stylist.service.id}`;

    for (const update of [
      { priceCents: 1, durationMin: 15 },
      { priceCents: 100_000, durationMin: 480 },
    ]) {
      expect(await stylist.patch(path, update)).toMatchObject({ ...HAIRCUT, ...update });
    }
    for (const update of [
      { priceCents: 0, durationMin: 14 },
      { priceCents: 100_001, durationMin: 481 },
    ]) {
      const { body } = await stylist.send('PATCH', path, update);
      expect(Object.keys(body.fields)).toEqual(['priceCents', 'durationMin']);
    }
  });

  test('a deleted service cannot be listed, edited or booked', async ({ client, stylist }) => {
    const path = `/me/services/${stylist.service.id}`;

    await stylist.delete(path);

    expect(await listIds(stylist, '/me/services')).toEqual([]);
    await expect(stylist.patch(path, { name: 'Trim' })).rejects.toMatchObject({ status: 404 });
    await expect(requestBooking(client, stylist)).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });
});

describe('client records', () => {
  test('notes and a block are saved independently', async ({ client, stylist }) => {
    await requestBooking(client, stylist);

    await Promise.all([
      stylist.patch(`/me/clients/${client.id}`, { notes: '6N with 20 vol' }),
      stylist.patch(`/me/clients/${client.id}`, { isBlocked: true }),
    ]);

    expect((await stylist.get('/me/clients')).items).toEqual([
      { clientId: client.id, firstName: 'Sophie', notes: '6N with 20 vol', isBlocked: true },
    ]);
  });

  test('to the client, a block looks the same as an unlisted stylist', async ({
    client,
    stylist,
  }) => {
    const readClientView = async () => ({
      listedIds: await listIds(client, BROWSE_FROM_HOME_PATH),
      favourites: await client.get('/me/favourites'),
      inbox: await listIds(client, '/me/notifications'),
      profile: (await client.send('GET', `/stylists/${stylist.id}`)).body,
      refusal: await requestBooking(client, stylist, { startAt: '2027-06-18T09:00:00Z' }).catch(
        ({ code }) => code,
      ),
    });
    await requestBooking(client, stylist);
    await client.put(`/me/favourites/${stylist.id}`);

    await stylist.patch(`/me/clients/${client.id}`, { isBlocked: true });
    const blockedView = await readClientView();
    await stylist.patch(`/me/clients/${client.id}`, { isBlocked: false });
    await resubmitLicence(stylist);

    expect(blockedView).toMatchObject({ listedIds: [], inbox: [], refusal: 'stylist_unavailable' });
    expect(blockedView).toEqual(await readClientView());
  });

  test('a block hides the stylist from nobody else', async ({ api, client, stylist }) => {
    await requestBooking(client, stylist);

    await stylist.patch(`/me/clients/${client.id}`, { isBlocked: true });

    const otherClient = await createAccount(api, 'client', 'Ben');
    expect(await listIds(otherClient, BROWSE_FROM_HOME_PATH)).toEqual([stylist.id]);
  });
});
