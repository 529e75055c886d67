import { calculateDistanceKm } from '@hearthcut/core/geo';
import { expect, type Page } from '@playwright/test';
import type { HttpClient } from '../support/http-client';
import { createAccount } from '../support/users';
import { test } from './support/browser-test';

const NEWPORT_ISLE_OF_WIGHT = { lat: 50.7, lng: -1.29 };
const LUDLOW = { lat: 52.37, lng: -2.72 };

async function findAddress(page: Page, line: string) {
  await page.getByRole('textbox', { name: 'Address', exact: true }).fill(line);
  await page.getByRole('button', { name: 'Find on map' }).click();
}

async function placePinAndSave(page: Page) {
  await expect(page.getByText('Now place the pin')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save address' })).toBeDisabled();
  await page.getByLabel('Map for placing the pin').click();
  await page.getByRole('button', { name: 'Save address' }).click();
  await page.getByText('Address saved').waitFor();
}

async function readSavedAddress(client: HttpClient) {
  return (await client.get('/me/addresses')).items[0];
}

test('with location denied, a typed address finds stylists', async ({ api, stylist, openApp }) => {
  const page = await openApp(await createAccount(api, 'client', 'Isla Munro'), '/home');
  await expect(page.getByText('Location is off')).toBeVisible();

  await page.getByRole('button', { name: 'Enter your address' }).click();
  await findAddress(page, '14 alder mews, islington');
  await placePinAndSave(page);

  await expect(page.getByText('Home · 14 alder mews, islington')).toBeVisible();
  await expect(page.getByRole('article', { name: stylist.name })).toBeVisible();
});

test('a shared town name offers a choice', async ({ api, openApp }) => {
  const client = await createAccount(api, 'client', 'Isla Munro');
  const page = await openApp(client, '/client/address');

  await findAddress(page, '3 High Street, Newport');
  await expect(page.getByRole('button', { name: /^Newport/ })).toHaveCount(6);
  await page.getByRole('button', { name: 'Isle of Wight' }).click();
  await placePinAndSave(page);

  expect(calculateDistanceKm(await readSavedAddress(client), NEWPORT_ISLE_OF_WIGHT)).toBeLessThan(
    2,
  );
});

test('an address that is not found keeps its line and asks for the town', async ({
  api,
  openApp,
}) => {
  const client = await createAccount(api, 'client', 'Isla Munro');
  const page = await openApp(client, '/client/address');

  await findAddress(page, 'The Old Forge, Back Lane');
  await page.getByLabel('Town or city').fill('Ludlow');
  await page.getByRole('button', { name: 'Find town' }).click();
  await placePinAndSave(page);

  const address = await readSavedAddress(client);
  expect(address.line).toBe('The Old Forge, Back Lane');
  expect(calculateDistanceKm(address, LUDLOW)).toBeLessThan(2);
});

test('an address added from the sheet comes back chosen', async ({ api, openApp }) => {
  const page = await openApp(await createAccount(api, 'client', 'Isla Munro'), '/home');

  await page.getByRole('button', { name: 'Change address' }).click();
  await page.getByRole('button', { name: 'Add an address' }).click();
  await findAddress(page, '2 Mill Street, Ludlow');
  await placePinAndSave(page);

  await expect(page.getByText('Home · 2 Mill Street, Ludlow')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an edited address shows in the list', async ({ client, openApp }) => {
  const page = await openApp(client, '/client/addresses');

  await page.getByRole('button', { name: 'Edit Home' }).click();
  await page.getByLabel('Name this address').fill('The flat');
  await page.getByRole('button', { name: 'Save address' }).click();

  await expect(page.getByRole('radio', { name: 'The flat' })).toBeChecked();
});

test('a deleted address leaves the list', async ({ client, openApp }) => {
  const page = await openApp(client, '/client/addresses');

  await page.getByRole('button', { name: 'Edit Home' }).click();
  await page.getByRole('button', { name: 'Delete address' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No addresses yet')).toBeVisible();
});
