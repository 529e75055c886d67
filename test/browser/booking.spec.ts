import { expect, type Page } from '@playwright/test';
import { HAIRCUT, HOME_ADDRESS, WORKING_HOURS } from '../support/defaults';
import { createClient, createStylist, type TestClient } from '../support/users';
import { advanceBooking, payBooking, requestBooking } from '../support/visits';
import {
  chooseSlot,
  expectBreakdown,
  getBookingFormPath,
  getConfirmButton,
  sendRequest,
} from './support/booking-page';
import { test } from './support/browser-test';

const HAIRCUT_ROWS: [string, string][] = [
  ['Cut & finish', '£40.00'],
  ['Travel fee', '£5.00'],
  ['Platform fee (10%)', '£4.00'],
];

async function listBookings(client: TestClient) {
  return (await client.get('/me/bookings')).items;
}

async function enterNotes(page: Page, notes: string) {
  await page.getByRole('button', { name: 'Notes for Amara' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await page.getByRole('button', { name: 'Done' }).click();
}

test('acceptance check 4: breakdown', async ({ client, stylist, openApp }) => {
  const page = await openApp(client, getBookingFormPath(stylist));
  await chooseSlot(page);
  await expect(getConfirmButton(page)).toContainText('£49.00');
  await sendRequest(page);

  await expectBreakdown(page, [...HAIRCUT_ROWS, ['Total', '£49.00']]);
  const [{ ref }] = await listBookings(client);
  for (const text of [
    ref,
    'Thursday 17 June, 14:00–15:00',
    HOME_ADDRESS.line,
    'own equipment',
    'by 11:00',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('acceptance check 5: price consistency', async ({ client, stylist, openApp }) => {
  const booking = await requestBooking(client, stylist);
  await stylist.patch(`/me/services/${stylist.service.id}`, { priceCents: 5000 });
  const page = await openApp(client, `/booking/${booking.id}`);
  await expectBreakdown(page, [...HAIRCUT_ROWS, ['Total', '£49.00']]);

  await advanceBooking(stylist, booking, 'completed');
  await payBooking(client, booking);
  await page.getByRole('button', { name: 'Receipt' }).click();
  await expect(page.getByRole('heading', { name: '£49.00 paid' })).toBeVisible();
  await expectBreakdown(page, [
    ...HAIRCUT_ROWS,
    ['Booking total', '£49.00'],
    ['Tip', '£0.00'],
    ['Charged', '£49.00'],
  ]);
});

test('acceptance check 6: slot race', async ({ api, client, stylist, openApp }) => {
  const otherClient = await createClient(api, { name: 'Nadia Rahman' });
  const pages = await Promise.all(
    [client, otherClient].map((user) => openApp(user, getBookingFormPath(stylist))),
  );
  await Promise.all(pages.map((page) => chooseSlot(page)));
  await Promise.all(pages.map((page) => getConfirmButton(page).click()));

  const outcomes = await Promise.all(
    pages.map((page) => page.getByText(/Request sent|just booked/).innerText()),
  );
  expect(outcomes.toSorted()).toEqual([
    'Request sent',
    'That time was just booked — pick another.',
  ]);
  for (const page of pages) await expect(page.getByRole('radio', { name: '14:00' })).toBeHidden();
});

test('a changed price is shown before anything is booked, and the form keeps its input', async ({
  client,
  stylist,
  openApp,
}) => {
  const page = await openApp(client, getBookingFormPath(stylist));
  await chooseSlot(page);
  await enterNotes(page, 'Just a trim');
  await stylist.patch(`/me/services/${stylist.service.id}`, { priceCents: 5000 });
  await getConfirmButton(page).click();

  const sheet = page.getByRole('dialog', { name: 'The price has changed' });
  await expectBreakdown(sheet, [
    ['Cut & finish', '£50.00'],
    ['Travel fee', '£5.00'],
    ['Platform fee (10%)', '£5.00'],
    ['Total', '£60.00'],
  ]);
  expect(await listBookings(client)).toEqual([]);

  await getConfirmButton(sheet).click();
  await expect(page.getByText('Request sent')).toBeVisible();
  expect(await listBookings(client)).toMatchObject([{ totalCents: 6000, notes: 'Just a trim' }]);
});

test('over-long notes are refused under the field and kept', async ({
  client,
  stylist,
  openApp,
}) => {
  const notes = 'a'.repeat(301);
  const page = await openApp(client, getBookingFormPath(stylist));
  await enterNotes(page, notes);

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'Use at most 300 characters.',
  );
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(notes);
});

test('Confirm without a time says that one is missing', async ({ client, stylist, openApp }) => {
  const page = await openApp(client, getBookingFormPath(stylist));
  await getConfirmButton(page).click();

  await expect(page.getByRole('alert')).toContainText('Choose a time to continue.');
});

test('confirming again after a lost reply makes one booking', async ({
  client,
  stylist,
  openApp,
}) => {
  const page = await openApp(client, getBookingFormPath(stylist));
  await chooseSlot(page);
  await page.route(
    ({ pathname }) => pathname === '/bookings',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toContainText('safe to confirm again');
  await expect(page.getByRole('radio', { name: '14:00' })).toBeHidden();

  await sendRequest(page);
  expect(await listBookings(client)).toHaveLength(1);
});

test('a time within 12 hours warns of the cancellation fee before Confirm', async ({
  client,
  stylist,
  openApp,
}) => {
  const page = await openApp(client, getBookingFormPath(stylist));
  await chooseSlot(page);
  await expect(
    page.getByText('Free to cancel until 02:00 on Thu 17 June, then £20.'),
  ).toBeVisible();

  await chooseSlot(page, '14:00', 'Monday 14 June');
  await expect(page.getByText('cancelling will cost £20')).toBeVisible();
});

test('colour asks about a patch test, and the stylist receives the answer', async ({
  api,
  client,
  openApp,
}) => {
  const stylist = await createStylist(api, { services: [{ ...HAIRCUT, category: 'colour' }] });
  const page = await openApp(client, getBookingFormPath(stylist));
  await expect(page.getByText('A patch test is advised 48 hours before colour')).toBeVisible();
  await chooseSlot(page);
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Say when you last had a patch test');

  await page.getByRole('radio', { name: 'Never' }).click();
  await sendRequest(page);
  expect((await stylist.get('/me/bookings')).items).toMatchObject([{ patchTest: 'never' }]);
});

test('a device in another zone shows the visit on the stylist’s clock, labelled', async ({
  api,
  client,
  openApp,
}) => {
  const rules = WORKING_HOURS.map((rule) => ({ ...rule, startMin: 7 * 60 }));
  const stylist = await createStylist(api, { rules });
  const page = await openApp(client, getBookingFormPath(stylist), {
    timeZone: 'America/Los_Angeles',
  });
  await chooseSlot(page, '07:00', 'Tuesday 15 June');
  await sendRequest(page);
  await expect(page.getByText('Tuesday 15 June, 07:00–08:00 (London time)')).toBeVisible();

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('07:00 (London time)')).toBeVisible();
  expect(await listBookings(client)).toMatchObject([{ startAt: '2027-06-15T06:00:00.000Z' }]);
});
