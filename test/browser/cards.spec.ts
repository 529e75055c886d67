import { expect, type Page } from '@playwright/test';
import { saveCard } from '../support/users';
import { requestBooking } from '../support/visits';
import { addCard } from './support/booking-page';
import { test } from './support/browser-test';

const MASTERCARD_NUMBER = '5555555555554444';

async function removeVisa(page: Page) {
  await page.getByRole('button', { name: 'Visa ···· 4242' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove card' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove card' }).click();
}

test('an added card can be made the default', async ({ client, openApp }) => {
  const page = await openApp(client, '/client/cards');
  await addCard(page, MASTERCARD_NUMBER);
  const cardRow = page.getByRole('button', { name: 'Mastercard ···· 4444' });
  await cardRow.click();
  await page.getByRole('button', { name: 'Make default' }).click();

  await expect(cardRow).toContainText('Default');
});

test('a removed card leaves the list', async ({ client, openApp }) => {
  await saveCard(client, MASTERCARD_NUMBER);
  const page = await openApp(client, '/client/cards');
  await removeVisa(page);

  await expect(page.getByRole('group').getByRole('button')).toHaveText([/Mastercard/]);
});

test('the last card stays while a booking is active', async ({ client, stylist, openApp }) => {
  await requestBooking(client, stylist);
  const page = await openApp(client, '/client/cards');
  await removeVisa(page);

  await expect(page.getByRole('alert')).toContainText('Add another card first');
});
