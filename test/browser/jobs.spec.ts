import { DAY_MS } from '@hearthcut/core/durations';
import { expect } from '@playwright/test';
import ICAL from 'ical.js';
import { readFile } from 'node:fs/promises';
import { HAIRCUT, HOME_ADDRESS, STYLIST_BASE, VISIT_START } from '../support/defaults';
import { createClient, createStylist } from '../support/users';
import { createBookingAt, requestBooking } from '../support/visits';
import { test } from './support/browser-test';

test('a stylist accepts a request and takes the job to Completed', async ({
  api,
  client,
  stylist,
  openApp,
}) => {
  const booking = await requestBooking(client, stylist, { startAt: '2027-06-14T14:00:00+01:00' });
  const page = await openApp(stylist, '/today', { position: STYLIST_BASE });

  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText(HOME_ADDRESS.line)).toBeVisible();
  await api.moveClockTo(booking.startAt);
  await page.reload();
  for (const name of ['On the way', 'Arrived', 'Started', 'Completed']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await page.getByRole('alertdialog').getByRole('button', { name: 'Complete job' }).click();

  await expect(page.getByText('1 of 1 done')).toBeVisible();
  expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'completed',
    dueCents: 4900,
  });
});

test('a status button that is not open yet says when it opens', async ({
  client,
  stylist,
  openApp,
}) => {
  await createBookingAt('confirmed', client, stylist, { startAt: '2027-06-14T14:00:00+01:00' });

  const page = await openApp(stylist, '/today');

  await expect(page.getByRole('button', { name: 'On the way' })).toBeDisabled();
  await expect(page.getByText('Opens at 11:00')).toBeVisible();
});

test('a request shows what the stylist needs to decide, but no address', async ({
  api,
  client,
  openApp,
}) => {
  const stylist = await createStylist(api, {
    services: [{ ...HAIRCUT, category: 'colour', name: 'Root tint' }],
  });
  await requestBooking(client, stylist, {
    items: [{ serviceId: stylist.service.id, forName: 'Mum' }],
    notes: 'She has a sensitive scalp',
    patchTest: 'never',
  });

  const page = await openApp(stylist, '/today');

  const request = page.getByRole('group').filter({ hasText: 'Reply by 11:00' });
  await expect(request).toContainText('£45You earn');
  await expect(request).toContainText('Root tint for Mum £40');
  await expect(request).toContainText('She has a sensitive scalp');
  await expect(request).toContainText('Has never had a patch test');
  await expect(request).toContainText('about 3 km away');
  await expect(request).not.toContainText('Alder Mews');
});

test('a request warns when the gap after the previous job is too short to travel', async ({
  api,
  client,
  stylist,
  openApp,
}) => {
  const distantClient = await createClient(api, { address: { lng: -0.235 } });
  await createBookingAt('confirmed', distantClient, stylist, {
    startAt: '2027-06-17T12:30:00+01:00',
  });
  await requestBooking(client, stylist, { startAt: '2027-06-17T14:00:00+01:00' });

  const page = await openApp(stylist, '/today');

  await expect(
    page.getByRole('status').filter({ hasText: 'Not much time to travel' }),
  ).toContainText('9 km from the job before, with 30 min between. You’d need about 37 min.');
});

test('a stylist declines a request', async ({ client, stylist, openApp }) => {
  const booking = await requestBooking(client, stylist);
  const page = await openApp(stylist, '/today');

  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('button', { name: 'Decline request' }).click();

  await expect(page.getByRole('heading', { name: 'Requests' })).toBeHidden();
  expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({ status: 'declined' });
});

test('a stylist cancels a scheduled job, which needs a reason', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  const page = await openApp(stylist, '/schedule');

  await page.getByRole('button', { name: 'Sophie' }).click();
  await page.getByRole('button', { name: 'Cancel this job' }).click();
  await page.getByRole('button', { name: 'Cancel job' }).click();
  await expect(page.getByRole('alert')).toHaveText('Give a reason.');
  await page.getByRole('textbox', { name: 'Reason' }).fill('I have flu');
  await page.getByRole('button', { name: 'Cancel job' }).click();

  await expect(page.getByText('You cancelled this job')).toBeVisible();
  expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'I have flu',
    cancelFeeCents: 0,
  });
});

test('private notes written on a job are listed under Clients', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  const page = await openApp(stylist, `/booking/${booking.id}`);

  await page.getByRole('button', { name: 'Notes on Sophie' }).click();
  await page.getByRole('textbox', { name: 'Private notes' }).fill('6N with 20 vol');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto('/business/clients');

  await expect(page.getByRole('button', { name: 'Notes on Sophie' })).toContainText(
    '6N with 20 vol',
  );
});

test('a blocked client cannot book the stylist again', async ({ client, stylist, openApp }) => {
  const booking = await createBookingAt('completed', client, stylist);
  const page = await openApp(stylist, `/booking/${booking.id}`);

  await page.getByRole('switch', { name: 'Block Sophie' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();

  await expect(page.getByRole('switch', { name: 'Block Sophie' })).toBeChecked();
  await expect(
    requestBooking(client, stylist, { startAt: '2027-06-24T14:00:00+01:00' }),
  ).rejects.toMatchObject({ code: 'stylist_unavailable' });
});

test('a job is added to the calendar as an .ics file', async ({ client, stylist, openApp }) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  const page = await openApp(stylist, `/booking/${booking.id}`);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  const download = await downloadPromise;

  const calendar = ICAL.Component.fromString(await readFile(await download.path(), 'utf8'));
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent')!);
  expect(download.suggestedFilename()).toBe(`hearthcut-${booking.ref}.ics`);
  expect(event.startDate.toJSDate()).toEqual(new Date(VISIT_START));
});

test('a job left unfinished days ago is listed apart from today’s', async ({
  api,
  client,
  stylist,
  openApp,
}) => {
  await createBookingAt('confirmed', client, stylist);
  await api.moveClockTo(Date.parse(VISIT_START) + 2 * DAY_MS);

  const page = await openApp(stylist);

  await expect(page.getByRole('heading', { name: 'Left unfinished' })).toBeVisible();
  await expect(page.getByText('No jobs today')).toBeVisible();
  await expect(page.getByText('Your next job')).toBeHidden();
});
