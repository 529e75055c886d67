import type { Booking } from '@hearthcut/core/schemas/bookings';
import { expect, type Page } from '@playwright/test';
import { HOME_ADDRESS } from '../support/defaults';
import { createStylist } from '../support/users';
import { createBookingAt, requestBooking } from '../support/visits';
import {
  chooseSlot,
  expectBreakdown,
  getBookingFormPath,
  getConfirmButton,
  sendRequest,
} from './support/booking-page';
import { test } from './support/browser-test';
import { startTapCounter } from './support/tap-counter';

const KIDS_CUT = {
  category: 'kids',
  name: 'Kids’ cut',
  priceCents: 1800,
  durationMin: 30,
} as const;
const FAMILY_ROWS: [string, string][] = [
  ['Kids’ cut for Ava', '£18.00'],
  ['Kids’ cut for Leo', '£18.00'],
  ['Travel fee', '£5.00'],
  ['Platform fee (10%)', '£3.60'],
  ['Total', '£44.60'],
];

function getRebookPath(booking: Booking) {
  return `/client/book/${booking.stylistId}?fromBookingId=${booking.id}`;
}

async function nameRecipient(page: Page, name: string) {
  await page.getByRole('button', { name: 'For me' }).click();
  await page.getByLabel('Someone else’s name').fill(name);
  await page.getByRole('button', { name: 'Done' }).click();
}

test('acceptance check 10: rebook', async ({ client, stylist, openApp }) => {
  const address = await client.post('/me/addresses', {
    ...HOME_ADDRESS,
    label: 'Work',
    line: '2 Elm Row',
  });
  const booking = await createBookingAt('paid', client, stylist, { addressId: address.id });
  const page = await openApp(client, `/client/receipt/${booking.id}`);
  await page.getByRole('button', { name: 'Add Amara Okafor to favourites' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByRole('button', { name: 'Rebook' }).click();

  await expect(page.getByRole('button', { name: 'For me: Cut & finish' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Work · 2 Elm Row' })).toBeVisible();
  await expect(page.getByText('Choose a time to continue.')).toBeVisible();
});

test('Favourites to a sent request takes 3 taps', async ({ client, stylist, openApp }) => {
  await createBookingAt('paid', client, stylist);
  await client.put(`/me/favourites/${stylist.id}`);
  const page = await openApp(client, '/favourites');
  const getTapCount = await startTapCounter(page);
  await page.getByRole('button', { name: 'Rebook' }).click();
  await page.getByRole('radio', { name: '16:00' }).click();
  await sendRequest(page);

  expect(await getTapCount()).toBe(3);
});

test('a family books one service twice, with one travel fee', async ({ api, client, openApp }) => {
  const stylist = await createStylist(api, { services: [KIDS_CUT] });
  const page = await openApp(client, getBookingFormPath(stylist));
  await nameRecipient(page, 'Ava');
  await page.getByRole('button', { name: 'Add service' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Kids’ cut' }).click();
  await nameRecipient(page, 'Leo');
  await expect(page.getByText('An adult must be present')).toBeVisible();
  await chooseSlot(page);
  await sendRequest(page);

  await expectBreakdown(page, FAMILY_ROWS);
});

test('Rebook restores every item and who it was for', async ({ api, client, openApp }) => {
  const stylist = await createStylist(api, { services: [KIDS_CUT] });
  const items = ['Ava', 'Leo'].map((forName) => ({ serviceId: stylist.service.id, forName }));
  const booking = await createBookingAt('paid', client, stylist, { items });

  await expectBreakdown(await openApp(client, getRebookPath(booking)), FAMILY_ROWS);
});

test('a name from an earlier booking is offered in a new one', async ({
  client,
  stylist,
  openApp,
}) => {
  await requestBooking(client, stylist, {
    items: [{ serviceId: stylist.service.id, forName: 'Ava' }],
  });
  const page = await openApp(client, getBookingFormPath(stylist));
  await page.getByRole('button', { name: 'For me' }).click();
  await page.getByRole('radio', { name: 'Ava' }).click();

  await expect(page.getByText('Cut & finish for Ava')).toBeVisible();
});

test('Rebook uses today’s price and points out the change', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('paid', client, stylist);
  await stylist.patch(`/me/services/${stylist.service.id}`, { priceCents: 5000 });
  const page = await openApp(client, getRebookPath(booking));

  await expect(page.getByText('Cut & finish is now £50 (was £40).')).toBeVisible();
  await expect(getConfirmButton(page)).toContainText('£60.00');
});

test('Rebook in 4 weeks jumps to that day', async ({ client, stylist, openApp }) => {
  const page = await openApp(client, getRebookPath(await createBookingAt('paid', client, stylist)));
  await page.getByRole('radio', { name: 'In 4 weeks' }).click();
  await page.getByRole('radio', { name: '14:00' }).click();
  await sendRequest(page);

  await expect(page.getByText('Thursday 15 July, 14:00–15:00')).toBeVisible();
});

test('Send again reopens an expired request on its own day', async ({
  api,
  client,
  stylist,
  openApp,
}) => {
  const booking = await requestBooking(client, stylist);
  await api.moveClockTo('2027-06-14T10:00:00Z');
  const page = await openApp(client, `/booking/${booking.id}`);
  await page.getByRole('button', { name: 'Send again' }).click();

  await expect(page.getByRole('radio', { name: 'Thursday 17 June' })).toBeChecked();
});
