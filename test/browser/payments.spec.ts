import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { DECLINING_CARD_NUMBER } from '../../dev/server/card-processor';
import { APPROVED_CARD_NUMBER } from '../support/defaults';
import { createClient } from '../support/users';
import { createBookingAt } from '../support/visits';
import { addCard } from './support/booking-page';
import { test as browserTest, type AppPage } from './support/browser-test';
import { startTapCounter } from './support/tap-counter';

const test = browserTest.extend<{ payPage: AppPage }>({
  payPage: async ({ client, stylist, openApp }, use) => {
    const booking = await createBookingAt('completed', client, stylist);
    await use(await openApp(client, `/client/pay/${booking.id}`));
  },
});

function expectReceipt(page: Page, amount: string) {
  return expect(page.getByRole('heading', { name: `${amount} paid` })).toBeVisible();
}

async function payWithCustomTip(page: Page, typedTip: string) {
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Tip amount').fill(typedTip);
  await page.getByRole('button', { name: 'Pay £' }).click();
}

test('acceptance check 7: payment', async ({ api, client, payPage: page }) => {
  await page.getByRole('radio', { name: '10%' }).click();
  await page.getByRole('button', { name: 'Pay £53.00' }).click();

  await expectReceipt(page, '£53.00');
  await expect(page.getByText('Tip (10%)£4.00')).toBeVisible();
  await expect(page.getByText('Visa ···· 4242')).toBeVisible();
  expect((await api.readOutbox()).charges).toMatchObject([
    { amountCents: 5300, status: 'settled' },
  ]);
  expect((await client.get('/me/bookings')).items).toMatchObject([{ paymentState: 'paid' }]);
});

test('acceptance check 9: declined card', async ({ api, stylist, openApp }) => {
  const client = await createClient(api, { cardNumber: DECLINING_CARD_NUMBER });
  const booking = await createBookingAt('completed', client, stylist);
  const page = await openApp(client, `/client/pay/${booking.id}`);
  await page.getByRole('button', { name: 'Pay £49.00' }).click();
  await expect(page.getByRole('alert')).toContainText('Your card was declined.');
  expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({ paymentState: 'unpaid' });

  await page.getByRole('button', { name: 'Use another card' }).click();
  await addCard(page, APPROVED_CARD_NUMBER);
  await expect(page.getByRole('button', { name: 'Visa ···· 4242' })).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expectReceipt(page, '£49.00');
});

test('acceptance check 11: offline, also after a cold start', async ({
  client,
  stylist,
  openApp,
}) => {
  await createBookingAt('completed', client, stylist);
  const page = await openApp(client, '/bookings?scope=past');
  const payButton = page.getByRole('button', { name: 'Pay', exact: true });
  async function expectReadOnlyBookings() {
    await expect(page.getByText('Offline')).toBeVisible();
    await expect(page.getByRole('group')).toContainText('£49.00Unpaid');
    await expect(payButton).toBeDisabled();
  }
  await expect(payButton).toBeEnabled();

  page.setNetworkMode('offline');
  await expectReadOnlyBookings();
  await page.reload();
  await expectReadOnlyBookings();
});

test('a completed booking to its receipt takes 3 taps with a tip', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('completed', client, stylist);
  const page = await openApp(client, `/booking/${booking.id}`);
  const getTapCount = await startTapCounter(page);
  await page.getByRole('button', { name: 'Pay' }).click();
  await page.getByRole('radio', { name: '15%' }).click();
  await page.getByRole('button', { name: 'Pay £55.00' }).click();

  await expectReceipt(page, '£55.00');
  expect(await getTapCount()).toBe(3);
});

test('a double tap on Pay charges once', async ({ api, payPage: page }) => {
  await page.getByRole('button', { name: 'Pay £49.00' }).dblclick();

  await expectReceipt(page, '£49.00');
  expect((await api.readOutbox()).charges).toHaveLength(1);
});

test('an unreadable custom tip is refused with the cause', async ({ api, payPage: page }) => {
  await payWithCustomTip(page, '1.234');

  await expect(page.getByRole('alert')).toContainText('at most two decimal places');
  expect((await api.readOutbox()).charges).toEqual([]);
});

test('a tip above the subtotal is charged only after a second question', async ({
  api,
  payPage: page,
}) => {
  await payWithCustomTip(page, '£40,50');
  await expect(page.getByRole('alertdialog', { name: 'Tip £40.50?' })).toBeVisible();
  expect((await api.readOutbox()).charges).toEqual([]);

  await page.getByRole('button', { name: 'Yes, pay £89.50' }).click();
  await expectReceipt(page, '£89.50');
});

test('a charge of unknown outcome shows "Checking payment" until the processor answers', async ({
  api,
  payPage: page,
}) => {
  const processor = api.context.paymentProcessor;
  const { charge, findCharge } = processor;
  const failCall = () => Promise.reject(new Error('Simulated processor outage'));
  processor.charge = (request) => charge(request).then(failCall);
  processor.findCharge = failCall;
  await page.getByRole('button', { name: 'Pay £49.00' }).click();
  await expect(page.getByText('Checking payment')).toBeVisible();

  processor.findCharge = findCharge;
  await expectReceipt(page, '£49.00');
  expect((await api.readOutbox()).charges).toHaveLength(1);
});

test('a pay request that never arrived is not sent again without a tap', async ({
  api,
  payPage: page,
}) => {
  await page.route('**/bookings/*/pay', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Pay £49.00' }).click();
  await expect(page.getByRole('alert')).toContainText('That payment didn’t reach us');
  expect((await api.readOutbox()).charges).toEqual([]);

  await page.getByRole('button', { name: 'Retry' }).click();
  await expectReceipt(page, '£49.00');
});

test('a receipt keeps the charge and lists a refund', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('paid', client, stylist);
  await admin.post(`/admin/bookings/${booking.id}/refunds`, {
    amountCents: 1000,
    reason: 'Late start',
  });
  const page = await openApp(client, `/client/receipt/${booking.id}`);

  await expectReceipt(page, '£49.00');
  await expect(page.getByText('Refunded 17 June 2027-£10.00Late start')).toBeVisible();
});

test('a receipt is shared as a PDF', async ({ client, stylist, openApp }) => {
  const booking = await createBookingAt('paid', client, stylist);
  const page = await openApp(client, `/client/receipt/${booking.id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share as PDF' }).click(),
  ]);

  const { text } = await extractText(new Uint8Array(await readFile(await download.path())), {
    mergePages: true,
  });
  expect(download.suggestedFilename()).toBe(`hearthcut-receipt-${booking.ref}.pdf`);
  expect(text).toContain('£49.00');
});
