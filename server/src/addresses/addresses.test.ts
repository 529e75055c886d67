import { LIMITS } from '@hearthcut/core/limits';
import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { HOME_ADDRESS } from '../../../test/support/defaults';
import { listIds } from '../../../test/support/listings';
import { requestBooking } from '../../../test/support/visits';

const OFFICE = { label: 'Office', line: '2 King’s Place, London', lat: 51.535, lng: -0.122 };

test('an edit replaces the whole address', async ({ client }) => {
  await client.put(`/me/addresses/${client.address.id}`, OFFICE);

  expect((await client.get('/me/addresses')).items).toEqual([
    { ...OFFICE, id: client.address.id, notes: null },
  ]);
});

test('an address pasted over several lines is stored as one line', async ({ client }) => {
  const address = await client.post('/me/addresses', {
    ...OFFICE,
    line: ' 2 King’s Place,\r\n\tLondon ',
  });

  expect(address.line).toBe(OFFICE.line);
});

test('editing and deleting an address leave a booking’s snapshot unchanged', async ({
  client,
  stylist,
}) => {
  const booking = await requestBooking(client, stylist);

  await client.put(`/me/addresses/${client.address.id}`, OFFICE);
  await client.delete(`/me/addresses/${client.address.id}`);

  expect(await listIds(client, '/me/addresses')).toEqual([]);
  expect((await client.get(`/bookings/${booking.id}`)).addressSnapshot).toEqual(HOME_ADDRESS);
});

test('the limit holds when addresses are saved at once', async ({ client }) => {
  await Promise.all(
    Array.from({ length: LIMITS.maxAddresses + 2 }, () =>
      client.send('POST', '/me/addresses', OFFICE),
    ),
  );

  expect(await listIds(client, '/me/addresses')).toHaveLength(LIMITS.maxAddresses);
});
