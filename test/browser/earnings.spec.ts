import { expect } from '@playwright/test';
import { recordPayout, refundBooking } from '../support/transfers';
import { createBookingAt, payBooking } from '../support/visits';
import { test } from './support/browser-test';
import { downloadText } from './support/downloads';

test('earnings include the whole tip, less the stylist’s share of a refund', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('completed', client, stylist);
  await payBooking(client, booking, { tipCents: 600 });
  await refundBooking(admin, booking, 1100);
  const page = await openApp(stylist, '/earnings');

  await expect(page.getByRole('button', { name: '£40 + £5 travel + £6 tip' })).toContainText('£51');
  await expect(page.getByRole('button', { name: 'Your share of a refund' })).toContainText(
    '-£10.20',
  );
  await expect(page.getByRole('radio', { name: 'Thursday 17 June, £40.80' })).toBeChecked();
});

test('an earlier week shows its own jobs', async ({ api, client, stylist, openApp }) => {
  await createBookingAt('paid', client, stylist);
  await api.moveClockTo('2027-06-21T08:00:00Z');
  const page = await openApp(stylist, '/earnings');
  await expect(page.getByText('21–27 June · 0 paid jobs')).toBeVisible();

  await page.getByRole('button', { name: 'Previous week' }).click();

  await expect(page.getByText('14–20 June · 1 paid job')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sophie' })).toContainText('£45');
});

test('an unpaid visit is listed as awaiting payment', async ({ client, stylist, openApp }) => {
  await createBookingAt('completed', client, stylist);
  const page = await openApp(stylist, '/earnings');
  await page.getByRole('button', { name: 'Awaiting payment £45.00' }).click();

  await expect(page.getByRole('button', { name: 'Sophie' })).toContainText('£40 + £5 travel');
});

test('a recorded payout is listed and reduces what is owed', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  await createBookingAt('paid', client, stylist);
  const payout = await recordPayout(admin, stylist, 3000);
  const page = await openApp(stylist, '/business/payouts');

  await expect(page.getByText(payout.reference)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Payouts' })).toContainText(
    'Not yet paid out£15.00',
  );
});

test('earnings are exported as CSV', async ({ client, stylist, openApp }) => {
  const booking = await createBookingAt('paid', client, stylist);
  const page = await openApp(stylist, '/earnings');

  const csv = await downloadText(page, 'Export as CSV');

  expect(csv).toMatch(new RegExp(`${booking.ref}.*45\\.00`));
});
