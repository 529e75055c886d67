import { HOUR_MS } from '@hearthcut/core/durations';
import { expect } from '@playwright/test';
import { HOME_ADDRESS } from '../support/defaults';
import { createBookingAt, requestBooking } from '../support/visits';
import { test } from './support/browser-test';

test('acceptance check 8: no repeated prompts', async ({ api, client, stylist, openApp }) => {
  const booking = await createBookingAt('completed', client, stylist);

  for (let hour = 0; hour < 24; hour++) await api.advanceClock(HOUR_MS);

  const reminders = (await api.readOutbox()).pushes.filter(
    ({ kind }) => kind === 'payment_reminder',
  );
  expect(reminders).toMatchObject([{ userId: client.id, bookingId: booking.id }]);
  const page = await openApp(client, '/bookings');
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(page.getByText('Unpaid')).toBeVisible();
  await expect(page.getByRole('dialog').or(page.getByRole('alertdialog'))).toHaveCount(0);
  await page.goto('/inbox');
  await expect(page.getByRole('button', { name: reminders[0]!.title })).toHaveCount(1);
});

test('an expired request is sent again from the inbox', async ({
  api,
  client,
  stylist,
  openApp,
}) => {
  const booking = await requestBooking(client, stylist);
  await api.advanceClock(2 * HOUR_MS);
  const page = await openApp(client, '/inbox');

  await page.getByRole('button', { name: 'Send again' }).click();

  await expect(page).toHaveURL(`/client/book/${stylist.id}?fromBookingId=${booking.id}`);
  await expect(page.getByText(HOME_ADDRESS.line)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Price breakdown' })).toContainText('Cut & finish');
});

test('the bell counts new events until the inbox is opened', async ({
  client,
  stylist,
  openApp,
}) => {
  await stylist.post('/me/notifications/read');
  const page = await openApp(stylist, '/today');

  await requestBooking(client, stylist);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByRole('button', { name: 'New request' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
