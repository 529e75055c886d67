import { assertActionOffered } from '@hearthcut/core/booking-actions';
import { DomainError } from '@hearthcut/core/errors';
import { getFirstName } from '@hearthcut/core/names';
import type { Page } from '@hearthcut/core/schemas/common';
import type { Review, ReviewInput, ReviewListQuery } from '@hearthcut/core/schemas/reviews';
import type { Viewer } from '../accounts/viewer';
import { lockBookingWithStylist } from '../bookings/booking-rows';
import { isProfileVisibleTo } from '../browse/public-profiles';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { fetchNewestPage } from '../database/pagination';
import { withIsoCreatedAt } from '../database/rows';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { notifyParty } from '../notifications/notify';
import type { StylistRow } from '../stylists/stylist-rows';

async function addRating(work: UnitOfWork, stylist: StylistRow, rating: number): Promise<void> {
  const starCounts = stylist.starCounts.map((count, index) =>
    index + 1 === rating ? count + 1 : count,
  );
  const ratingCount = stylist.ratingCount + 1;
  const ratingSum = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  await work.db
    .updateTable('stylistProfiles')
    // The column's type rounds the average to two decimal places.
    .set({ starCounts, ratingCount, ratingAvg: ratingSum / ratingCount })
    .where('userId', '=', stylist.userId)
    .execute();
}

export function createReview(
  context: AppContext,
  client: Viewer,
  input: ReviewInput,
): Promise<Review> {
  return runInTransaction(context, async (work) => {
    const { booking, stylist } = await lockBookingWithStylist(work, client, input.bookingId);
    if (booking.reviewRating !== null) throw new DomainError('already_reviewed');
    assertActionOffered('review', booking, client.role, work.now);

    const review = await work.db
      .insertInto('reviews')
      .values({ ...input, clientId: client.id, stylistId: stylist.userId, createdAt: work.now })
      .returning(['id', 'rating', 'text', 'createdAt'])
      .executeTakeFirstOrThrow();
    await addRating(work, stylist, input.rating);

    const authorName = getFirstName(booking.client.name);
    await notifyParty(work, booking, 'stylist', {
      kind: 'new_review',
      title: 'New review',
      body: `${authorName} rated their visit ${input.rating} out of 5.`,
    });
    return { ...withIsoCreatedAt(review), authorName };
  });
}

export function listReviews(
  db: Database,
  viewer: Viewer,
  stylistId: string,
  { rating, cursor }: ReviewListQuery,
): Promise<Page<Review>> {
  const visibleProfile = db
    .selectFrom('stylistProfiles')
    .select('userId')
    .where('userId', '=', stylistId)
    .where(isProfileVisibleTo(viewer, stylistId));
  let query = db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'clientId')
    .select(['reviews.id', 'sequenceNumber', 'name', 'rating', 'text', 'reviews.createdAt'])
    .where('stylistId', '=', visibleProfile);
  if (rating) query = query.where('rating', '=', rating);

  return fetchNewestPage(query, 'sequenceNumber', cursor, ({ name, ...review }) => ({
    ...withIsoCreatedAt(review),
    authorName: getFirstName(name),
  }));
}
