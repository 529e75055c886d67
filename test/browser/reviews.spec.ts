import { expect } from '@playwright/test';
import type { TestClient, TestStylist } from '../support/users';
import { createBookingAt } from '../support/visits';
import { test } from './support/browser-test';

const SECOND_VISIT = { startAt: '2027-06-18T13:00:00.000Z' };

async function reviewVisit(client: TestClient, stylist: TestStylist, review: object, visit = {}) {
  const booking = await createBookingAt('paid', client, stylist, visit);
  await client.post('/reviews', { bookingId: booking.id, ...review });
}

test('a posted review changes the stylist’s average', async ({ client, stylist, openApp }) => {
  await reviewVisit(client, stylist, { rating: 4 });
  const booking = await createBookingAt('paid', client, stylist, SECOND_VISIT);
  const page = await openApp(client, `/client/review/${booking.id}`);

  await page.getByRole('slider', { name: 'Rating' }).locator('svg').last().click({ force: true });
  await page.getByLabel('Your review').fill('The best cut in years.');
  await page.getByRole('button', { name: 'Post review' }).click();

  await expect(page.getByRole('article', { name: stylist.name })).toContainText('4.5(2 reviews)');
});

test('reviews are filtered by stars', async ({ client, stylist, openApp }) => {
  await reviewVisit(client, stylist, { rating: 5, text: 'Spotless.' });
  await reviewVisit(client, stylist, { rating: 3, text: 'A little late.' }, SECOND_VISIT);
  const page = await openApp(client, `/stylist/${stylist.id}`);
  await page.getByRole('button', { name: 'See all 2' }).click();

  await page.getByRole('radio', { name: '3 stars' }).click();

  await expect(page.getByRole('article')).toHaveText([/A little late/]);
});
