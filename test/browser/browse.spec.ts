import { expect, type Page } from '@playwright/test';
import { HAIRCUT, HOME_ADDRESS, WORKING_HOURS } from '../support/defaults';
import { createAccount, createStylist, readLatestCode } from '../support/users';
import { requestBooking } from '../support/visits';
import { test } from './support/browser-test';

const INVERNESS = { lat: 57.4778, lng: -4.2247 };
const THURSDAY = 4;

function offerCutAt(priceCents: number) {
  return [{ ...HAIRCUT, priceCents }];
}

function expectCards(page: Page, names: string[]) {
  return expect(page.getByRole('article')).toHaveText(names.map((name) => new RegExp(name)));
}

async function openFilters(page: Page) {
  await page.getByRole('button', { name: 'Filters' }).click();
  return page.getByRole('dialog', { name: 'Filters' });
}

test('acceptance check 1: new account', async ({ api, admin, openApp }) => {
  await createStylist(api, { admin });
  const page = await openApp(null, '/', { position: INVERNESS });

  await page.getByLabel('Mobile number').fill('07700 900123');
  await page.getByRole('button', { name: 'Text me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readLatestCode(api, '+447700900123'));
  await page.getByRole('radio', { name: 'I’m a client' }).click();
  await page.getByLabel('Full name').fill('Isla Munro');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('No stylists cover this address yet.')).toBeVisible();
});

test('acceptance check 3: filters', async ({ api, admin, client, openApp }) => {
  await createStylist(api, { admin, name: 'Amara Okafor', services: offerCutAt(3000) });
  await createStylist(api, { admin, name: 'Marcus Bell', services: offerCutAt(6000) });
  const page = await openApp(client, '/home');

  const sheet = await openFilters(page);
  await sheet.getByLabel('Maximum price').fill('£40');
  await expect(page.getByRole('article')).toHaveCount(2);
  await sheet.getByRole('button', { name: 'Apply' }).click();

  await expectCards(page, ['Amara Okafor']);
});

test('a card shows the all-in price, the next free slot and "New"', async ({
  client,
  stylist,
  openApp,
}) => {
  const page = await openApp(client, '/home');

  const card = page.getByRole('article', { name: stylist.name });
  await expect(card).toContainText('From £40 · £49 with travel and fee');
  await expect(card).toContainText('Free today 11:00');
  await expect(card).toContainText('New');
});

test('a day and time filter keeps only the stylists who are free then', async ({
  api,
  admin,
  client,
  stylist,
  openApp,
}) => {
  await requestBooking(client, stylist);
  const rules = WORKING_HOURS.filter(({ weekday }) => weekday !== THURSDAY);
  await createStylist(api, { admin, name: 'Yasmin Rahman', rules });
  await createStylist(api, { admin, name: 'Marcus Bell' });
  const page = await openApp(client, '/home');

  const sheet = await openFilters(page);
  await sheet.getByRole('radio', { name: 'Thu' }).click();
  await sheet.getByRole('radio', { name: '15:00' }).click();
  await sheet.getByRole('button', { name: 'Apply' }).click();

  await expectCards(page, ['Marcus Bell']);
  await page.getByRole('button', { name: 'Remove filter: Thu 17 June, 15:00' }).click();
  await expect(page.getByRole('article')).toHaveCount(3);
});

test('sorting by price puts the cheapest stylist first', async ({
  api,
  admin,
  client,
  openApp,
}) => {
  const settings = { baseLat: HOME_ADDRESS.lat, baseLng: HOME_ADDRESS.lng };
  await createStylist(api, { admin, name: 'Amara Okafor', settings });
  await createStylist(api, { admin, name: 'Marcus Bell', services: offerCutAt(2000) });
  const page = await openApp(client, '/home');
  await expectCards(page, ['Amara Okafor', 'Marcus Bell']);

  const sheet = await openFilters(page);
  await sheet.getByRole('radio', { name: 'Cheapest' }).click();
  await sheet.getByRole('button', { name: 'Apply' }).click();

  await expectCards(page, ['Marcus Bell', 'Amara Okafor']);
});

test('a search with no match is told apart from an uncovered address', async ({
  client,
  stylist,
  openApp,
}) => {
  const page = await openApp(client, '/home');

  await page.getByRole('searchbox').fill('Zebedee');

  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.getByRole('button', { name: 'Show all stylists' }).click();
  await expectCards(page, [stylist.name]);
  await expect(page.getByRole('searchbox')).toBeEmpty();
});

test('filtering down to two after scrolling to stylist 40 shows both', async ({
  api,
  admin,
  client,
  openApp,
}) => {
  // Each is based about 1 km further north than the last, so "nearest" lists them in order.
  for (let number = 1; number <= 40; number++) {
    const settings = { baseLat: HOME_ADDRESS.lat + number / 100, radiusKm: 50 };
    await createStylist(api, {
      admin,
      settings,
      name: `${number <= 2 ? 'Barber' : 'Stylist'} ${number}`,
    });
  }
  const page = await openApp(client, '/home');
  await page.getByRole('article').first().hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 10_000);
      return page.getByRole('article', { name: 'Stylist 40' }).isVisible();
    })
    .toBe(true);

  await page.getByRole('searchbox').fill('barber');

  await expectCards(page, ['Barber 1', 'Barber 2']);
  await expect(page.getByRole('article', { name: 'Barber 1' })).toBeInViewport();
  await expect(page.getByRole('article', { name: 'Barber 2' })).toBeInViewport();
});

test('a pin on the map leads to the stylist’s profile', async ({ client, stylist, openApp }) => {
  const page = await openApp(client, '/home');

  await page.getByRole('button', { name: 'Map' }).click();
  await page.getByLabel('Map of stylists').getByRole('button', { name: stylist.name }).click();
  await page.getByRole('dialog').getByText(stylist.name).click();

  await expect(page.getByRole('heading', { name: stylist.name })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book Cut & finish' })).toBeVisible();
});

test('with no saved address, Home browses from the device’s position', async ({
  api,
  stylist,
  openApp,
}) => {
  const client = await createAccount(api, 'client', 'Isla Munro');

  const page = await openApp(client, '/home', { position: HOME_ADDRESS });

  await expectCards(page, [stylist.name]);
});

test('the booking form opens on the day that the client filtered by', async ({
  client,
  stylist,
  openApp,
}) => {
  const page = await openApp(client);
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await page.getByRole('article', { name: stylist.name }).getByText('Free tomorrow').click();
  await page.getByRole('button', { name: 'Book Cut & finish' }).click();

  await expect(page.getByRole('radio', { name: 'Tuesday 15 June' })).toBeChecked();
});
