import { expect } from '@playwright/test';
import { createPendingStylist } from '../support/users';
import { test } from './support/browser-test';

test('acceptance check 2: stylist vetting', async ({ api, admin, client, openApp }) => {
  await createPendingStylist(api, { name: 'Lena Novak' });
  const clientPage = await openApp(client, '/home');
  await expect(clientPage.getByText('No stylists cover this address yet.')).toBeVisible();

  const adminPage = await openApp(admin);
  await adminPage.getByRole('button', { name: 'Approve' }).click();
  await adminPage.getByRole('alertdialog').getByRole('button', { name: 'Approve' }).click();
  await expect(adminPage.getByText('No licences waiting')).toBeVisible();

  await clientPage.reload();
  await expect(clientPage.getByText('Lena Novak')).toBeVisible();
});

test('rejecting a licence gives the stylist the reason', async ({ api, admin, openApp }) => {
  const stylist = await createPendingStylist(api);
  const stylistPage = await openApp(stylist);
  const adminPage = await openApp(admin);

  await adminPage.getByRole('button', { name: 'Reject' }).click();
  await adminPage.getByLabel('Reason').fill('The photo is too blurred to read.');
  await adminPage.getByRole('button', { name: 'Reject licence' }).click();

  await expect(stylistPage.getByText('The photo is too blurred to read.')).toBeVisible();
});

test('a licence number already in use is flagged', async ({ api, admin, openApp }) => {
  await createPendingStylist(api, { name: 'Lena Novak', licenceNumber: 'HD-204718' });
  await api.advanceClock(1000);
  await createPendingStylist(api, { name: 'Tom Whitaker', licenceNumber: 'hd 204718' });

  const page = await openApp(admin);

  await expect(page.getByText('Also given by Tom Whitaker.')).toBeVisible();
});

test('the licence photo opens at full size', async ({ api, admin, openApp }) => {
  await createPendingStylist(api);
  const page = await openApp(admin);

  await page.getByRole('button', { name: 'Zoom in on the licence' }).click();

  await expect(page.getByRole('img', { name: 'Licence photo' })).toHaveJSProperty(
    'naturalWidth',
    64,
  );
});
