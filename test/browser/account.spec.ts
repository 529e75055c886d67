import { expect } from '@playwright/test';
import { HOME_ADDRESS } from '../support/defaults';
import { createBookingAt, requestBooking, setStatus } from '../support/visits';
import { test } from './support/browser-test';
import { downloadText } from './support/downloads';

test('a new name shows on the Account tab', async ({ client, openApp }) => {
  const page = await openApp(client, '/account');
  await page.getByRole('button', { name: 'Name and photo' }).click();
  await page.getByLabel('Full name').fill('Sophie O’Neill');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Sophie O’Neill')).toBeVisible();
});

test('“Download my data” shares the client’s records', async ({ client, openApp }) => {
  const page = await openApp(client, '/account');

  const data = JSON.parse(await downloadText(page, 'Download my data'));

  expect(data).toMatchObject({ account: { phone: client.phone }, addresses: [HOME_ADDRESS] });
});

test('deletion is blocked until the active booking is called off', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await requestBooking(client, stylist);
  const page = await openApp(client, '/settings/delete');
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });
  await expect(page.getByRole('alert')).toContainText('1 booking needs settling first');
  await expect(deleteButton).toBeDisabled();

  await setStatus(client, booking, 'cancelled');
  await deleteButton.click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect((await client.send('GET', '/me')).status).toBe(401);
});

test('a stylist is warned of earnings not yet paid out before deleting', async ({
  client,
  stylist,
  openApp,
}) => {
  await createBookingAt('paid', client, stylist);
  const page = await openApp(stylist, '/settings/delete');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('alertdialog')).toContainText('You’re still owed £45.00.');
});
