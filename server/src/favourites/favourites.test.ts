import { MINUTE_MS } from '@hearthcut/core/durations';
import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { listIds } from '../../../test/support/listings';
import { createClient, createPendingStylist } from '../../../test/support/users';
import { requestBooking } from '../../../test/support/visits';

test('adding and removing a favourite can both be repeated', async ({ client, stylist }) => {
  const path = `/me/favourites/${stylist.id}`;

  await Promise.all([client.put(path), client.put(path)]);
  expect(await listIds(client, '/me/favourites')).toEqual([stylist.id]);

  await Promise.all([client.delete(path), client.delete(path)]);
  expect(await listIds(client, '/me/favourites')).toEqual([]);
});

test('a stylist who is not listed cannot be added', async ({ api, client }) => {
  const { id } = await createPendingStylist(api);

  await expect(client.put(`/me/favourites/${id}`)).rejects.toMatchObject({ status: 404 });
});

test('a suspended favourite stays in the list as unavailable', async ({
  admin,
  client,
  stylist,
}) => {
  await client.put(`/me/favourites/${stylist.id}`);

  await admin.post(`/admin/stylists/${stylist.id}/status`, {
    status: 'suspended',
    reason: 'Complaints',
  });

  expect((await client.get('/me/favourites')).items).toMatchObject([
    { id: stylist.id, isBookable: false },
  ]);
});

test('a favourite carries every item of the client’s own last booking', async ({
  api,
  client,
  stylist,
}) => {
  const items = ['Oscar', null].map((forName) => ({ serviceId: stylist.service.id, forName }));
  await requestBooking(client, stylist);
  await api.advanceClock(MINUTE_MS);
  const { id, startAt } = await requestBooking(client, stylist, {
    items,
    startAt: '2027-06-18T09:00:00Z',
  });
  await api.advanceClock(MINUTE_MS);
  await requestBooking(await createClient(api), stylist, { startAt: '2027-06-19T09:00:00Z' });

  await client.put(`/me/favourites/${stylist.id}`);

  expect((await client.get('/me/favourites')).items).toMatchObject([
    { isBookable: true, lastBooking: { id, startAt, items } },
  ]);
});
