import { expect } from '@playwright/test';
import { HOME_ADDRESS } from '../support/defaults';
import { createBookingAt } from '../support/visits';
import { test } from './support/browser-test';

test('a safety report reaches the operator and is hidden from the other party', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('in_progress', client, stylist);
  const stylistPage = await openApp(stylist, `/booking/${booking.id}`);

  await stylistPage.getByRole('button', { name: 'Safety' }).click();
  await stylistPage.getByRole('button', { name: 'I had to leave' }).click();
  await stylistPage.getByRole('button', { name: 'Send urgent report' }).click();

  await expect(stylistPage.getByText('Your safety report')).toBeVisible();
  expect((await admin.get('/admin/disputes')).items).toMatchObject([{ kind: 'safety' }]);
  const clientPage = await openApp(client, `/booking/${booking.id}`);
  await expect(clientPage.getByRole('heading', { name: 'Amara has started' })).toBeVisible();
  await expect(clientPage.getByText('safety report')).toBeHidden();
});

test('a job’s details can be shared with a friend while offline', async ({
  client,
  stylist,
  openApp,
}) => {
  await createBookingAt('arrived', client, stylist);
  const page = await openApp(stylist, '/today');
  await expect(page.getByText(HOME_ADDRESS.line)).toBeVisible();
  page.setNetworkMode('offline');
  await page.reload();

  await page.getByRole('button', { name: 'Safety' }).click();
  await page.getByRole('button', { name: 'Share with a friend' }).click();

  const shareSheet = page.getByRole('dialog', { name: 'Share' });
  await expect(shareSheet).toContainText('with Sophie');
  await expect(shareSheet).toContainText('Thursday 17 June, 14:00–15:00');
  await expect(shareSheet).toContainText(HOME_ADDRESS.line);
});

test('a reported problem shows the operator’s answer', async ({
  admin,
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('completed', client, stylist);
  const page = await openApp(stylist, `/booking/${booking.id}`);
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('She says she won’t pay');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('We’re looking into it.')).toBeVisible();

  const [dispute] = (await admin.get('/admin/disputes')).items;
  await admin.post(`/admin/disputes/${dispute.id}/close`, { reason: 'We have spoken to her' });

  await expect(page.getByText('We have spoken to her')).toBeVisible();
});
