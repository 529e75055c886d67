import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { HOME_ADDRESS, STYLIST_BASE } from '../../../test/support/defaults';
import type { TestApi } from '../../../test/support/test-api';
import {
  signIn,
  uploadPhoto,
  type TestClient,
  type TestStylist,
  type TestUser,
} from '../../../test/support/users';
import {
  buildBookingInput,
  createBookingAt,
  requestBooking,
  setStatus,
} from '../../../test/support/visits';

/** Maps each of `terms` that occurs in the product's or the job queue's tables to those tables. */
async function searchAllTables({ pool }: TestApi, terms: string[]) {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const tablesByTerm: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(
      `select distinct term from unnest($1::text[]) term, ${name} entry
       where strpos(lower(entry::text), lower(term)) > 0`,
      [terms],
    );
    for (const { term } of rows) (tablesByTerm[term] ??= []).push(name);
  }
  return tablesByTerm;
}

/** Writes both parties' details into every kind of record, and returns the paid booking. */
async function createHistory(client: TestClient, stylist: TestStylist, admin: TestUser) {
  const text = `Sophie Hartley (${client.phone}) and Amara Okafor (${stylist.phone}) at Alder Mews`;
  for (const user of [client, stylist]) {
    await uploadPhoto(user, 'avatar');
    await user.post('/me/devices', { token: `device-of-${user.name}`, platform: 'ios' });
  }
  await uploadPhoto(stylist, 'portfolio');
  await stylist.patch('/me/stylist', { bio: 'Trained in Lagos', baseLine: '3 Juniper Row' });
  await client.put(`/me/favourites/${stylist.id}`);
  await setStatus(stylist, await requestBooking(client, stylist), 'declined', { reason: text });

  const booking = await createBookingAt('paid', client, stylist, {
    items: [{ serviceId: stylist.service.id, forName: 'Oscar' }],
    notes: 'Nervous of clippers',
  });
  await client.post(`/bookings/${booking.id}/messages`, { text: 'Key is under the mat' });
  await stylist.post(`/bookings/${booking.id}/messages`, { text: 'Parking my Vespa' });
  await stylist.patch(`/me/clients/${client.id}`, { notes: 'Guard size two' });
  await client.post('/reviews', {
    bookingId: booking.id,
    rating: 5,
    text: 'Amara put Oscar at ease',
  });
  await client.post(`/bookings/${booking.id}/disputes`, { text });
  await admin.post(`/admin/bookings/${booking.id}/refunds`, { amountCents: 490, reason: text });
  await admin.post(`/admin/stylists/${stylist.id}/payouts`, {
    amountCents: 1000,
    reference: 'OKAFOR-JUNE',
  });
  await admin.post(`/admin/stylists/${stylist.id}/status`, {
    status: 'suspended',
    reason: 'Amara asked for a break',
  });
  return booking;
}

describe('what blocks deletion', () => {
  const REFUSAL = { status: 409, code: 'account_has_active_bookings' };

  test('a request blocks both parties', async ({ client, stylist }) => {
    await requestBooking(client, stylist);

    expect(await client.get('/me/deletion-preview')).toMatchObject({ blockingBookingCount: 1 });
    await expect(client.delete('/me')).rejects.toMatchObject(REFUSAL);
    await expect(stylist.delete('/me')).rejects.toMatchObject(REFUSAL);
  });

  test('a visit in progress blocks both parties', async ({ client, stylist }) => {
    await createBookingAt('in_progress', client, stylist);

    await expect(client.delete('/me')).rejects.toMatchObject(REFUSAL);
    await expect(stylist.delete('/me')).rejects.toMatchObject(REFUSAL);
  });

  test('money due blocks only the client', async ({ client, stylist }) => {
    await createBookingAt('completed', client, stylist);

    await expect(client.delete('/me')).rejects.toMatchObject(REFUSAL);
    await expect(stylist.delete('/me')).resolves.toEqual({});
  });

  test('a dispute blocks both parties until it is closed', async ({ admin, client, stylist }) => {
    const booking = await createBookingAt('paid', client, stylist);
    const dispute = await client.post(`/bookings/${booking.id}/disputes`, { text: 'Uneven' });
    await expect(client.delete('/me')).rejects.toMatchObject(REFUSAL);
    await expect(stylist.delete('/me')).rejects.toMatchObject(REFUSAL);

    await admin.post(`/admin/disputes/${dispute.id}/close`, { reason: 'Redone for free' });

    await expect(client.delete('/me')).resolves.toEqual({});
  });

  test('a stylist is warned of earnings not yet paid out', async ({ client, stylist }) => {
    await createBookingAt('paid', client, stylist);

    expect(await stylist.get('/me/deletion-preview')).toEqual({
      blockingBookingCount: 0,
      owedCents: 4500,
    });
  });

  test.for(['client', 'stylist'] as const)(
    'a new booking racing the %s’s deletion has one winner',
    async (role, { client, stylist }) => {
      const replies = await Promise.all([
        client.send('POST', '/bookings', buildBookingInput(client, stylist)),
        { client, stylist }[role].send('DELETE', '/me'),
      ]);

      expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    },
  );
});

describe('after deletion', () => {
  test('no table holds a client’s details', async ({ api, admin, client, stylist }) => {
    await createHistory(client, stylist, admin);
    const terms = [
      'Sophie',
      'Hartley',
      client.phone.slice(3),
      'Alder Mews',
      String(HOME_ADDRESS.lat),
      HOME_ADDRESS.notes,
      'Oscar',
      'clippers',
      'under the mat',
      'Guard size',
    ];
    expect(Object.keys(await searchAllTables(api, terms))).toHaveLength(terms.length);

    await client.delete('/me');

    expect(await searchAllTables(api, terms)).toEqual({});
  });

  test('no table holds a stylist’s details', async ({ api, admin, client, stylist }) => {
    await createHistory(client, stylist, admin);
    const terms = [
      'Amara',
      'Okafor',
      stylist.phone.slice(3),
      stylist.settings.licence.number,
      'Juniper Row',
      String(STYLIST_BASE.lat),
      'Lagos',
      'Vespa',
      'Guard size',
    ];
    expect(Object.keys(await searchAllTables(api, terms))).toHaveLength(terms.length);

    await stylist.delete('/me');

    expect(await searchAllTables(api, terms)).toEqual({});
  });

  test('photos, cards and devices are gone', async ({ api, admin, client, stylist }) => {
    await createHistory(client, stylist, admin);

    await Promise.all([client.delete('/me'), stylist.delete('/me')]);

    const { rows } = await api.pool.query(`
      select 'photo' from photos union select 'card' from payment_methods
      union select 'device' from devices union select last4 from payments where last4 is not null`);
    expect(rows).toEqual([]);
  });

  test('amounts, dates and references stay', async ({ admin, client, stylist }) => {
    const { id, ref, startAt } = await createHistory(client, stylist, admin);

    await client.delete('/me');
    await stylist.delete('/me');

    expect((await admin.get(`/admin/bookings/${id}`)).booking).toMatchObject({
      ref,
      startAt,
      totalCents: 4900,
      receipt: { amountCents: 4900, paidAt: startAt, refunds: [{ amountCents: 490 }] },
    });
    expect(await admin.get(`/admin/balances/${stylist.id}`)).toMatchObject({
      earnedCents: 4050,
      paidOutCents: 1000,
    });
  });

  test('a review that names nobody stays, unsigned', async ({ client, stylist }) => {
    const booking = await createBookingAt('paid', client, stylist);
    await client.patch('/me', { name: 'Sophie A Hartley' });
    await client.post('/reviews', { bookingId: booking.id, rating: 4, text: 'A neat bob' });

    await client.delete('/me');

    expect((await stylist.get(`/stylists/${stylist.id}/reviews`)).items).toMatchObject([
      { authorName: 'Anonymous', rating: 4, text: 'A neat bob' },
    ]);
  });

  test('the tokens stop working', async ({ client }) => {
    await client.delete('/me');

    await expect(client.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test('the same phone starts a new, empty account', async ({ api, client, stylist }) => {
    await createBookingAt('paid', client, stylist);
    await client.delete('/me');

    const user = await signIn(api, client.phone);

    expect(user.id).not.toBe(client.id);
    expect(await user.get('/me')).toMatchObject({ role: null, name: '' });
    await user.post('/me/setup', { role: 'client', name: 'Sophie' });
    expect(await user.get('/me/export')).toMatchObject({
      addresses: [],
      bookings: [],
      paymentMethods: [],
    });
  });
});
