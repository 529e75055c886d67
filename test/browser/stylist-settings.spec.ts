import { expect } from '@playwright/test';
import { createBookingAt, requestBooking } from '../support/visits';
import { test } from './support/browser-test';
import { pickGalleryPhotos } from './support/photos';

test('the bio, travel fee and a searched time zone are saved together', async ({
  stylist,
  openApp,
}) => {
  const page = await openApp(stylist, '/business/details');
  await page.getByLabel('Bio').fill('Curls and soft colour.');
  await page.getByLabel('Travel fee').fill('2,50');
  await page.getByRole('button', { name: 'Europe/London' }).click();
  await page.getByRole('searchbox').fill('new york');
  await page.getByRole('radio', { name: 'America/New York' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByText('Profile saved').waitFor();

  expect(await stylist.get('/me/stylist')).toMatchObject({
    bio: 'Curls and soft colour.',
    travelFeeCents: 250,
    timeZone: 'America/New_York',
  });
});

test('portfolio photos are uploaded together and deleted one at a time', async ({
  stylist,
  openApp,
}) => {
  const page = await openApp(stylist, '/business/portfolio');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await pickGalleryPhotos(page, 2);
  await page.getByRole('button', { name: 'Photo 2 of 2' }).click();
  const [firstPhoto] = (await stylist.get('/me/portfolio')).items;

  await page.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('1 of 30 photos')).toBeVisible();
  expect((await stylist.get('/me/portfolio')).items).toEqual([firstPhoto]);
});

test('a photo whose upload was cut off is kept for a retry', async ({ stylist, openApp }) => {
  const page = await openApp(stylist, '/business/portfolio');
  await page.route('**/photos?kind=portfolio', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Add photos' }).click();
  await pickGalleryPhotos(page);

  const failureBanner = page.getByRole('alert').filter({ hasText: '1 photo didn’t upload' });
  await failureBanner.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('with the switch on, a returning client is accepted automatically', async ({
  client,
  stylist,
  openApp,
}) => {
  await createBookingAt('paid', client, stylist);
  const page = await openApp(stylist, '/profile');
  const autoAcceptSwitch = page.getByRole('switch', { name: 'Accept returning clients' });
  await autoAcceptSwitch.click();
  await expect(autoAcceptSwitch).toBeChecked();
  await expect(autoAcceptSwitch).toBeEnabled();

  const booking = await requestBooking(client, stylist, { startAt: '2027-06-24T13:00:00Z' });

  expect(booking.status).toBe('confirmed');
});
