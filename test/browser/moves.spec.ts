import { expect } from '@playwright/test';
import { createBookingAt } from '../support/visits';
import { test } from './support/browser-test';

test('a visit moves when the other party accepts, and keeps its reference and price', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  const stylistPage = await openApp(stylist, `/booking/${booking.id}`);
  const clientPage = await openApp(client, `/booking/${booking.id}`);

  await stylistPage.getByRole('button', { name: 'Move this visit' }).click();
  await stylistPage.getByRole('radio', { name: 'Friday 18 June' }).click();
  await stylistPage.getByRole('radio', { name: '10:00' }).click();
  await stylistPage.getByRole('button', { name: 'Propose this time' }).click();
  const proposal = clientPage
    .getByRole('status')
    .filter({ hasText: 'Amara asks to move to Fri 18 June, 10:00' });
  await proposal.getByRole('button', { name: 'Move visit' }).click();

  await expect(stylistPage.getByText('Fri 18 June, 10:00–11:00')).toBeVisible();
  await expect(proposal).toBeHidden();
  expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({
    startAt: '2027-06-18T09:00:00.000Z',
    ref: booking.ref,
    totalCents: booking.totalCents,
  });
});
