import { DAY_MS } from '@hearthcut/core/durations';
import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { countOutcomes } from '../../../test/support/outcomes';
import type { TestClient, TestStylist } from '../../../test/support/users';
import { createBookingAt, payBooking } from '../../../test/support/visits';

function postReview(client: TestClient, booking: { id: string }, rating = 5) {
  return client.post('/reviews', { bookingId: booking.id, rating, text: 'Lovely cut.' });
}

async function postSimultaneousReviews(
  client: TestClient,
  stylist: TestStylist,
  ratings: number[],
) {
  const bookings = [];
  for (const index of ratings.keys()) {
    const startAt = `2027-06-${17 + index}T13:00:00Z`;
    bookings.push(await createBookingAt('paid', client, stylist, { startAt }));
  }
  await Promise.all(bookings.map((booking, index) => postReview(client, booking, ratings[index])));
}

test('a review shows the first name only', async ({ client, stylist }) => {
  await postReview(client, await createBookingAt('paid', client, stylist));

  expect((await client.get(`/stylists/${stylist.id}/reviews`)).items).toEqual([
    {
      id: expect.any(String),
      authorName: 'Sophie',
      rating: 5,
      text: 'Lovely cut.',
      createdAt: '2027-06-17T13:00:00.000Z',
    },
  ]);
});

test('simultaneous reviews all count towards the average', async ({ client, stylist }) => {
  await postSimultaneousReviews(client, stylist, [5, 4, 5]);

  expect(await client.get(`/stylists/${stylist.id}`)).toMatchObject({
    ratingAvg: 4.67,
    ratingCount: 3,
    starCounts: [0, 0, 0, 1, 2],
  });
});

test('reviews can be filtered by stars', async ({ client, stylist }) => {
  await postSimultaneousReviews(client, stylist, [5, 2]);

  const { items } = await client.get(`/stylists/${stylist.id}/reviews?rating=2`);
  expect(items).toMatchObject([{ rating: 2 }]);
});

test('a visit takes one review, even sent twice at once', async ({ client, stylist }) => {
  const booking = await createBookingAt('paid', client, stylist);

  const outcomes = await countOutcomes([postReview(client, booking), postReview(client, booking)]);

  expect(outcomes).toEqual({ ok: 1, already_reviewed: 1 });
});

test('an unpaid visit cannot be reviewed', async ({ client, stylist }) => {
  const booking = await createBookingAt('completed', client, stylist);

  await expect(postReview(client, booking)).rejects.toMatchObject({ status: 409 });
});

test.for([
  { extraMs: 0, outcome: 'ok' },
  { extraMs: 1, outcome: 'action_unavailable' },
])(
  'a review 30 days and $extraMs ms after a late payment is $outcome',
  async ({ extraMs, outcome }, { api, client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);
    await api.advanceClock(40 * DAY_MS);
    await payBooking(client, booking);
    await api.advanceClock(30 * DAY_MS + extraMs);

    expect(await countOutcomes([postReview(client, booking)])).toEqual({ [outcome]: 1 });
  },
);
