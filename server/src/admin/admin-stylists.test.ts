import { MINUTE_MS } from '@hearthcut/core/durations';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import type { HttpClient } from '../../../test/support/http-client';
import { BROWSE_FROM_HOME_PATH, listIds } from '../../../test/support/listings';
import { createAccount, createPendingStylist } from '../../../test/support/users';
import { createBookingAt, requestBooking } from '../../../test/support/visits';

const SUSPENSION = { status: 'suspended', reason: 'Repeated complaints' };
const APPROVAL = { status: 'approved' };

function sendDecision(admin: HttpClient, stylist: { id: string }, decision: object) {
  return admin.post(`/admin/stylists/${stylist.id}/status`, decision);
}

describe('review queue', () => {
  test('a stylist is listed only once approved', async ({ api, admin, client }) => {
    const stylist = await createPendingStylist(api);
    expect(await listIds(client, BROWSE_FROM_HOME_PATH)).toEqual([]);

    await sendDecision(admin, stylist, APPROVAL);

    expect(await listIds(client, BROWSE_FROM_HOME_PATH)).toEqual([stylist.id]);
    expect(await listIds(admin, '/admin/licences')).toEqual([]);
  });

  test('the oldest submission comes first', async ({ api, admin }) => {
    const first = await createPendingStylist(api);
    await api.advanceClock(MINUTE_MS);
    const second = await createPendingStylist(api);

    expect(await listIds(admin, '/admin/licences')).toEqual([first.id, second.id]);
    expect(await admin.get('/admin/queue-counts')).toMatchObject({ pendingLicenceCount: 2 });
  });

  test('a number already in use is flagged, however it is typed', async ({
    api,
    admin,
    stylist,
  }) => {
    const licenceNumber = stylist.settings.licence.number.toLowerCase().replace('-', ' / ');
    await createPendingStylist(api, { licenceNumber });

    expect((await admin.get('/admin/licences')).items).toMatchObject([
      { licenceDuplicates: [{ id: stylist.id, name: stylist.name }] },
    ]);
  });

  test('rejection and suspension need a reason', async ({ api, admin }) => {
    const stylist = await createPendingStylist(api);

    for (const status of ['rejected', 'suspended']) {
      await expect(sendDecision(admin, stylist, { status })).rejects.toHaveProperty(
        'fields.reason',
      );
    }
  });

  test('a stylist with no licence cannot be approved', async ({ api, admin }) => {
    const stylist = await createAccount(api, 'stylist', 'Nia');

    await expect(sendDecision(admin, stylist, APPROVAL)).rejects.toMatchObject({ status: 409 });
  });

  test('a licence that changed during review is not approved', async ({ api, admin }) => {
    const stylist = await createPendingStylist(api);
    const { region, photo, submittedAt } = stylist.settings.licence;
    await api.advanceClock(MINUTE_MS);
    await stylist.put('/me/licence', {
      number: 'X1',
      region,
      photoId: photo.id,
      ownEquipment: true,
    });

    const decision = sendDecision(admin, stylist, {
      ...APPROVAL,
      expectedSubmittedAt: submittedAt,
    });

    await expect(decision).rejects.toMatchObject({ code: 'stylist_status_conflict' });
  });
});

describe('search', () => {
  test('it finds part of a name, a typed phone or a licence number', async ({
    api,
    admin,
    stylist,
  }) => {
    await createPendingStylist(api, { name: 'Tom Reed' });

    for (const search of [
      ' oKAf ',
      stylist.phone.replace('+447700', '07700 '),
      stylist.settings.licence.number,
    ]) {
      expect(await listIds(admin, `/admin/stylists?${new URLSearchParams({ search })}`)).toEqual([
        stylist.id,
      ]);
    }
  });

  test('wildcards are matched literally', async ({ api, admin }) => {
    await createPendingStylist(api);
    const { id } = await createPendingStylist(api, { name: '100% Curls' });

    expect(await listIds(admin, '/admin/stylists?search=%25')).toEqual([id]);
  });
});

describe('suspension', () => {
  test('it cancels the previewed bookings and tells clients that nothing was charged', async ({
    api,
    admin,
    client,
    stylist,
  }) => {
    const bookings = [
      await createBookingAt('on_the_way', client, stylist),
      await createBookingAt('confirmed', client, stylist, { startAt: '2027-06-18T09:00:00Z' }),
      await requestBooking(client, stylist, { startAt: '2027-06-19T09:00:00Z' }),
    ];
    const preview = await admin.get(`/admin/stylists/${stylist.id}/suspension-preview`);

    await sendDecision(admin, stylist, SUSPENSION);

    const { charges, pushes } = await api.readOutbox();
    expect(preview).toMatchObject({ toCancel: bookings.map(({ id }) => ({ id })), toEscalate: [] });
    expect(charges).toEqual([]);
    for (const { id } of bookings) {
      expect(await client.get(`/bookings/${id}`)).toMatchObject({
        status: 'cancelled',
        dueCents: 0,
      });
      expect(pushes).toContainEqual(
        expect.objectContaining({
          userId: client.id,
          bookingId: id,
          body: expect.stringContaining('charged'),
        }),
      );
    }
  });

  test('a visit under way goes to the operator', async ({ admin, client, stylist }) => {
    const { id } = await createBookingAt('arrived', client, stylist);
    const preview = await admin.get(`/admin/stylists/${stylist.id}/suspension-preview`);

    await sendDecision(admin, stylist, SUSPENSION);

    expect(preview).toMatchObject({ toCancel: [], toEscalate: [{ id }] });
    expect((await admin.get('/admin/disputes')).items).toMatchObject([
      { kind: 'suspension', booking: { id, status: 'arrived' } },
    ]);
  });

  test('a completed visit stands', async ({ admin, client, stylist }) => {
    const booking = await createBookingAt('paid', client, stylist);

    await sendDecision(admin, stylist, SUSPENSION);

    expect(await client.get(`/bookings/${booking.id}`)).toEqual(booking);
  });

  test('a request racing it does not stay open', async ({ admin, client, stylist }) => {
    await Promise.allSettled([
      requestBooking(client, stylist),
      sendDecision(admin, stylist, SUSPENSION),
    ]);

    expect(await listIds(client, '/me/bookings?scope=upcoming')).toEqual([]);
  });

  test('the stylist is hidden until reinstated', async ({ admin, client, stylist }) => {
    await sendDecision(admin, stylist, SUSPENSION);
    expect(await listIds(client, BROWSE_FROM_HOME_PATH)).toEqual([]);

    await sendDecision(admin, stylist, APPROVAL);
    expect(await listIds(client, BROWSE_FROM_HOME_PATH)).toEqual([stylist.id]);
  });

  test('reinstating does not approve an unchecked licence', async ({ api, admin }) => {
    const stylist = await createPendingStylist(api);
    await sendDecision(admin, stylist, SUSPENSION);

    expect(await sendDecision(admin, stylist, APPROVAL)).toMatchObject({ status: 'pending' });
  });

  test('there is no preview for someone who is not a stylist', async ({ admin }) => {
    await expect(admin.get(`/admin/stylists/${admin.id}/suspension-preview`)).rejects.toMatchObject(
      { status: 404 },
    );
  });
});

test('each decision is logged once, newest first', async ({ admin, stylist }) => {
  for (const decision of [SUSPENSION, SUSPENSION, APPROVAL])
    await sendDecision(admin, stylist, decision);

  const parties = { adminName: admin.name, subjectName: stylist.name };
  expect((await admin.get('/admin/log')).items).toMatchObject([
    { ...parties, type: 'reinstate_stylist' },
    { ...parties, type: 'suspend_stylist', reason: SUSPENSION.reason },
    { ...parties, type: 'approve_licence' },
    { type: 'grant_admin', adminName: null, subjectId: admin.id },
  ]);
});
