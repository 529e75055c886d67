import { expect } from '@playwright/test';
import { createBookingAt } from '../support/visits';
import { test } from './support/browser-test';

test('suspending a stylist previews and then cancels their bookings', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  const page = await openApp(admin, '/stylists');

  await page.getByRole('searchbox').fill('okaf');
  await page.getByRole('button', { name: 'Amara Okafor' }).click();
  await page.getByRole('button', { name: 'Suspend', exact: true }).click();
  await expect(page.getByText('1 booking will be cancelled at no charge')).toBeVisible();
  await page.getByLabel('Reason').fill('Licence withdrawn by its issuer.');
  await page.getByRole('button', { name: 'Suspend stylist' }).click();

  await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();
  expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({ status: 'cancelled' });
});

test('reinstating a stylist makes them bookable again', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  await admin.post(`/admin/stylists/${stylist.id}/status`, {
    status: 'suspended',
    reason: 'Under review.',
  });
  const page = await openApp(admin, `/admin/stylist/${stylist.id}`);

  await page.getByRole('button', { name: 'Reinstate' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Reinstate' }).click();

  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  expect(await client.get(`/stylists/${stylist.id}`)).toMatchObject({ isBookable: true });
});

test('a dispute ends in a partial refund that shows on the receipt and in earnings', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('paid', client, stylist);
  const clientPage = await openApp(client, `/client/receipt/${booking.id}`);
  await clientPage.getByRole('button', { name: 'Report a problem' }).click();
  await clientPage.getByRole('dialog').getByRole('textbox').fill('The fringe is uneven.');
  await clientPage.getByRole('button', { name: 'Send report' }).click();

  const adminPage = await openApp(admin, '/disputes');
  await adminPage.getByRole('button', { name: 'The fringe is uneven.' }).click();
  await adminPage.getByRole('button', { name: 'Refund' }).click();
  await adminPage.getByLabel('Amount').fill('24,50');
  await adminPage.getByLabel('Reason').fill('Half back for the fringe.');
  await adminPage.getByRole('button', { name: 'Refund £24.50' }).click();

  await expect(clientPage.getByText(/£24\.50/).first()).toBeVisible();
  const stylistPage = await openApp(stylist, '/earnings');
  await expect(stylistPage.getByText(/[-−]£22\.50/).first()).toBeVisible();
});

test('a booking found by a loosely typed reference can have its debt waived', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('completed', client, stylist);
  const page = await openApp(admin, '/disputes');

  await page.getByRole('button', { name: 'Find a booking' }).click();
  await page.getByLabel('Reference').fill(` ref ${booking.ref.toLowerCase()} `);
  await page.getByRole('button', { name: 'Open booking' }).click();
  await page.getByRole('button', { name: 'Waive the debt' }).click();
  await page.getByLabel('Reason').fill('Goodwill.');
  await page.getByRole('button', { name: 'Waive debt' }).click();

  await expect(page.getByRole('group', { name: 'Timeline' })).toContainText('Debt waived');
});

test('a stuck booking is settled as completed', async ({
  api,
  admin,
  client,
  stylist,
  openApp,
}) => {
  await createBookingAt('in_progress', client, stylist);
  await api.moveClockTo('2027-06-19T09:00:00Z');
  const page = await openApp(admin, '/disputes');

  await page.getByRole('button', { name: 'Unfinished visit' }).click();
  await page.getByRole('button', { name: 'Settle as completed' }).click();
  await page.getByLabel('Reason').fill('Both confirm that it was finished.');
  await page.getByRole('button', { name: 'Mark as completed' }).click();

  await expect(page.getByRole('group', { name: 'Payments' })).toContainText('Still to pay');
});

test('closing a dispute gives the reporter the reason', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('paid', client, stylist);
  await client.post(`/bookings/${booking.id}/disputes`, { text: 'She was late.' });
  const page = await openApp(admin, `/admin/booking/${booking.id}`);

  await page.getByRole('button', { name: 'Close with a reason' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('The timeline shows her on time.');
  await page.getByRole('button', { name: 'Close dispute' }).click();

  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
  const { disputes } = await client.get(`/bookings/${booking.id}`);
  expect(disputes).toMatchObject([{ resolution: 'The timeline shows her on time.' }]);
});

test('a recorded payout appears in the admin log', async ({ admin, client, stylist, openApp }) => {
  await createBookingAt('paid', client, stylist);
  const page = await openApp(admin, '/payouts');

  await page.getByRole('button', { name: 'Amara Okafor' }).click();
  await page.getByRole('button', { name: 'Record a payout' }).click();
  await page.getByLabel('Transfer reference').fill('BACS 0617');
  await page.getByRole('button', { name: 'Record £45.00' }).click();
  await expect(page.getByText('BACS 0617')).toBeVisible();

  await page.goto('/admin/log');
  await expect(page.getByText('Paid £45.00 to Amara Okafor')).toBeVisible();
});

test('a client who opens an admin link lands on Home', async ({ client, openApp }) => {
  const page = await openApp(client, '/admin/log');

  await expect(page).toHaveURL('/home');
});
