import { MINUTE_MS } from '@hearthcut/core/durations';
import { expect, type Page } from '@playwright/test';
import { HOME_ADDRESS, STYLIST_BASE } from '../support/defaults';
import { createBookingAt, setStatus } from '../support/visits';
import { test } from './support/browser-test';

/** `STYLIST_BASE` is 2.8 km to the west of the home, and this is 0.9 km to its east. */
const EAST_OF_HOME = { latitude: HOME_ADDRESS.lat, longitude: HOME_ADDRESS.lng + 0.013 };

/** Two polling intervals and some slack. */
const POLLING_TIMEOUT_MS = 40_000;

/** How many pixels the stylist's pin is to the east of the home's. */
async function getPinOffset(page: Page) {
  const stylistPin = await page.getByLabel('Amara Okafor’s position').boundingBox();
  const homePin = await page.getByLabel(HOME_ADDRESS.label, { exact: true }).boundingBox();
  return stylistPin!.x - homePin!.x;
}

test('the client’s pin and ETA follow the stylist', async ({ client, stylist, openApp }) => {
  const booking = await createBookingAt('confirmed', client, stylist, {
    startAt: '2027-06-14T11:00:00+01:00',
  });
  const clientPage = await openApp(client, `/booking/${booking.id}`);
  const stylistPage = await openApp(stylist, '/today', { position: STYLIST_BASE });

  await stylistPage.getByRole('button', { name: 'On the way' }).click();
  await expect(clientPage.getByRole('timer')).toContainText('9 min');
  await expect.poll(() => getPinOffset(clientPage)).toBeLessThan(0);

  await stylistPage.context().setGeolocation(EAST_OF_HOME);
  await expect(clientPage.getByRole('timer')).toContainText('3 min');
  await expect.poll(() => getPinOffset(clientPage)).toBeGreaterThan(0);
});

test('polling takes over when the socket is cut', async ({ client, stylist, openApp }) => {
  const booking = await createBookingAt('on_the_way', client, stylist);
  const clientPage = await openApp(client, `/booking/${booking.id}`);
  const stylistPage = await openApp(stylist, '/today', { position: STYLIST_BASE });
  // Drift against the API's frozen clock would also cause a refetch, and hide a missing poll.
  await clientPage.clock.setFixedTime(Date.now());
  await clientPage.reload();
  await expect(clientPage.getByRole('timer')).toContainText('9 min');

  clientPage.setNetworkMode('http-only');
  await stylistPage.context().setGeolocation(EAST_OF_HOME);

  await expect(clientPage.getByRole('timer')).toContainText('3 min', {
    timeout: POLLING_TIMEOUT_MS,
  });
});

test('a position that grows over 2 minutes old shows its age and no ETA', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('on_the_way', client, stylist);
  await stylist.post(`/bookings/${booking.id}/location`, STYLIST_BASE);
  const page = await openApp(client, `/booking/${booking.id}`);
  await expect(page.getByText('Live · updated just now')).toBeVisible();

  // With no reply to tell it, the app has to age the position by itself.
  page.setNetworkMode('offline');
  await expect(page.getByText('Offline')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 3 * MINUTE_MS);

  await expect(page.getByText('Last seen 3 min ago')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
});

test('the stylist’s pin goes when they arrive', async ({ client, stylist, openApp }) => {
  const booking = await createBookingAt('on_the_way', client, stylist);
  await stylist.post(`/bookings/${booking.id}/location`, STYLIST_BASE);
  const page = await openApp(client, `/booking/${booking.id}`);
  await expect(page.getByLabel('Amara Okafor’s position')).toBeVisible();

  await setStatus(stylist, booking, 'arrived');

  await expect(page.getByRole('heading', { name: 'Amara has arrived' })).toBeVisible();
  await expect(page.getByLabel('Amara Okafor’s position')).toBeHidden();
});

test('denied location is explained to the stylist and gives the client status only', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('on_the_way', client, stylist);

  const stylistPage = await openApp(stylist, '/today');
  const clientPage = await openApp(client, `/booking/${booking.id}`);

  await expect(stylistPage.getByText('Location is off for Hearthcut')).toBeVisible();
  await expect(clientPage.getByRole('heading', { name: 'Amara is on the way' })).toBeVisible();
  await expect(clientPage.getByText('No live position')).toBeVisible();
  await expect(clientPage.getByRole('timer')).toBeHidden();
});
