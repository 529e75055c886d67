import { expect } from '@playwright/test';
import { DECLINING_CARD_NUMBER } from '../../dev/server/card-processor';
import { createClient, saveCard } from '../support/users';
import { createBookingAt, requestBooking } from '../support/visits';
import { test } from './support/browser-test';

const SIX_HOURS_BEFORE_START = '2027-06-17T07:00:00Z';

test('acceptance check 12: late cancel', async ({ api, client, stylist, openApp }) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  await api.moveClockTo(SIX_HOURS_BEFORE_START);
  const page = await openApp(client, `/booking/${booking.id}`);
  await page.getByRole('button', { name: 'Cancel · £20 fee' }).click();
  await expect(page.getByRole('dialog')).toContainText('the fee is 50% of the £40.00');
  expect((await api.readOutbox()).charges).toEqual([]);

  await page.getByRole('button', { name: 'Cancel and pay £20.00' }).click();
  await expect(page.getByText('A late cancellation fee of £20.00 was charged.')).toBeVisible();
  expect((await api.readOutbox()).charges).toMatchObject([
    { amountCents: 2000, status: 'settled' },
  ]);
});

test('a fee that starts while the sheet is open is stated instead of charged', async ({
  api,
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  await api.moveClockTo('2027-06-17T00:59:00Z');
  const page = await openApp(client, `/booking/${booking.id}`);
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByLabel('Reason (optional)').fill('Away for work');
  await api.moveClockTo('2027-06-17T01:01:00Z');
  await page.getByRole('button', { name: 'Cancel for free' }).click();

  await expect(page.getByRole('alert')).toContainText('The cancellation fee has changed.');
  await expect(page.getByRole('button', { name: 'Cancel and pay £20.00' })).toBeVisible();
  await expect(page.getByLabel('Reason (optional)')).toHaveValue('Away for work');
  expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({ status: 'confirmed' });
});

test('cancelling an unaccepted request says when it would lapse for free', async ({
  api,
  client,
  stylist,
  openApp,
}) => {
  await api.moveClockTo(SIX_HOURS_BEFORE_START);
  const booking = await requestBooking(client, stylist);
  const page = await openApp(client, `/booking/${booking.id}`);
  await page.getByRole('button', { name: 'Cancel · £20 fee' }).click();

  await expect(page.getByRole('dialog')).toContainText(
    'by 10:00, the request expires and costs you nothing',
  );
});

test('a declined cancellation fee can be paid later, without a tip', async ({
  api,
  stylist,
  openApp,
}) => {
  const client = await createClient(api, { cardNumber: DECLINING_CARD_NUMBER });
  const booking = await createBookingAt('confirmed', client, stylist);
  await saveCard(client);
  await api.moveClockTo(SIX_HOURS_BEFORE_START);
  const page = await openApp(client, `/booking/${booking.id}`);
  await page.getByRole('button', { name: 'Cancel · £20 fee' }).click();
  await page.getByRole('button', { name: 'Cancel and pay £20.00' }).click();
  await expect(page.getByText('Your card was declined.')).toBeVisible();

  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await page.getByRole('button', { name: 'Visa ···· 0002' }).click();
  await page.getByRole('radio', { name: 'Visa ···· 4242' }).click();
  await expect(page.getByText('Add a tip')).toBeHidden();
  await page.getByRole('button', { name: 'Retry · £20.00' }).click();
  await expect(page.getByRole('heading', { name: '£20.00 paid' })).toBeVisible();
});

test('"My stylist didn’t come" cancels at no charge', async ({ api, client, stylist, openApp }) => {
  const booking = await createBookingAt('on_the_way', client, stylist);
  await api.moveClockTo('2027-06-17T13:30:00Z');
  const page = await openApp(client, `/booking/${booking.id}`);
  await page.getByRole('button', { name: 'My stylist didn’t come' }).click();
  await page.getByRole('button', { name: 'Cancel at no charge' }).click();

  await expect(page.getByText('You told us that Amara didn’t come')).toBeVisible();
  expect((await api.readOutbox()).charges).toEqual([]);
});
