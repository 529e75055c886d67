import { expect } from '@playwright/test';
import { createBookingAt } from '../support/visits';
import { test } from './support/browser-test';

test('a new service shows what the client pays and what the stylist keeps', async ({
  stylist,
  openApp,
}) => {
  const page = await openApp(stylist, '/business/services');
  await page.getByRole('button', { name: 'Add a service' }).click();
  await page.getByRole('radio', { name: 'Beard' }).click();
  await page.getByLabel('Service name').fill('Beard trim');
  await page.getByRole('textbox', { name: 'Price' }).fill('£19,95');
  await page.getByLabel('Length in minutes').fill('30');
  await expect(page.getByRole('group', { name: 'Price breakdown' })).toContainText(
    'Client pays£26.95You earn£24.95',
  );

  await page.getByRole('button', { name: 'Save service' }).click();

  await expect(page.getByRole('button', { name: 'Beard trim' })).toContainText(
    'Client pays £26.95 · you earn £24.95',
  );
});

test('a mistyped price shows its cause, keeps the text and can be corrected', async ({
  stylist,
  openApp,
}) => {
  const page = await openApp(stylist, '/business/services');
  const priceField = page.getByRole('textbox', { name: 'Price' });
  await page.getByRole('button', { name: 'Cut & finish' }).click();
  await priceField.fill('1.234');
  await page.getByRole('button', { name: 'Save service' }).click();
  await expect(page.getByRole('alert')).toHaveText('Use at most two decimal places, like 12.50.');
  await expect(priceField).toHaveValue('1.234');

  await priceField.fill('50');
  await page.getByRole('button', { name: 'Save service' }).click();

  await expect(page.getByRole('button', { name: 'Cut & finish' })).toContainText('£50');
});

test('deleting a booked service shows the booking that still includes it', async ({
  client,
  stylist,
  openApp,
}) => {
  await createBookingAt('confirmed', client, stylist);
  const page = await openApp(stylist, '/business/services');
  await page.getByRole('button', { name: 'Cut & finish' }).click();
  await page.getByRole('button', { name: 'Delete service' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No services yet')).toBeVisible();

  await page.getByRole('button', { name: '1 booking no longer fits' }).click();

  await expect(page.getByRole('button', { name: 'Sophie' })).toContainText(
    'Has a service you deleted',
  );
});
