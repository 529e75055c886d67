import { expect } from '@playwright/test';
import { createBookingAt } from '../support/visits';
import { test } from './support/browser-test';

test('the heart on a card adds the stylist to Favourites', async ({ client, stylist, openApp }) => {
  const page = await openApp(client, '/home');

  await page.getByRole('button', { name: `Add ${stylist.name} to favourites` }).click();
  await page.getByRole('tab', { name: 'Favourites' }).click();

  await expect(
    page.getByRole('button', { name: `Book ${stylist.name}`, exact: true }),
  ).toBeVisible();
});

test('a suspended favourite is unavailable and cannot be rebooked', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  await createBookingAt('paid', client, stylist);
  await client.put(`/me/favourites/${stylist.id}`);
  await admin.post(`/admin/stylists/${stylist.id}/status`, {
    status: 'suspended',
    reason: 'Licence expired',
  });

  const page = await openApp(client, '/favourites');

  await expect(page.getByRole('group', { name: stylist.name })).toContainText('Unavailable');
  await expect(page.getByRole('button', { name: 'Rebook' })).toHaveCount(0);
});
