import { assertActionOffered } from '@hearthcut/core/booking-actions';
import { DomainError } from '@hearthcut/core/errors';
import { memoize } from '@hearthcut/core/memoize';
import { getFirstName } from '@hearthcut/core/names';
import type { Role } from '@hearthcut/core/schemas/accounts';
import type { Page } from '@hearthcut/core/schemas/common';
import type { Review, ReviewInput, ReviewListQuery } from '@hearthcut/core/schemas/reviews';
import type { Viewer } from '../accounts/viewer';
import { lockBookingWithStylist } from '../bookings/booking-rows';
import { isProfileVisibleTo } from '../browse/public-profiles';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { prepareNewestFirstQuery } from '../database/pagination';
import type { Placeholders } from '../database/prepared-query';
import { withIsoCreatedAt } from '../database/rows';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { notifyParty } from '../notifications/notify';
import type { StylistRow } from '../stylists/stylist-rows';

function addRating(work: UnitOfWork, stylist: StylistRow, rating: number): void {
  const starCounts = stylist.starCounts.map((count, index) =>
    index + 1 === rating ? count + 1 : count,
  );
  const ratingCount = stylist.ratingCount + 1;
  const ratingSum = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  work.defer(
    work.db
      .updateTable('stylistProfiles')
      // The column's type rounds the average to two decimal places.
      .set({ starCounts, ratingCount, ratingAvg: ratingSum / ratingCount })
      .where('userId', '=', stylist.userId)
      .execute(),
  );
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
    addRating(work, stylist, input.rating);

    const authorName = getFirstName(booking.client.name);
    notifyParty(work, booking, 'stylist', {
      kind: 'new_review',
      title: 'New review',
      body: `${authorName} rated their visit ${input.rating} out of 5.`,
    });
    return { ...withIsoCreatedAt(review), authorName };
  });
}

interface ReviewFilters {
  stylistId: string;
  viewerId: string;
  viewerRole: Role;
  rating: number;
}

// Two queries, because each has an index of its own.
const getReviewsQuery = memoize((hasRating: boolean) =>
  prepareNewestFirstQuery((db: Database, filters: Placeholders<ReviewFilters>) => {
    const visibleProfile = db
      .selectFrom('stylistProfiles')
      .select('userId')
      .where('userId', '=', filters.stylistId)
      .where(isProfileVisibleTo(filters.viewerId, filters.viewerRole));
    return db
      .selectFrom('reviews')
      .innerJoin('users', 'users.id', 'clientId')
      .select(['reviews.id', 'sequenceNumber', 'name', 'rating', 'text', 'reviews.createdAt'])
      .where('stylistId', '=', visibleProfile)
      .$if(hasRating, (query) => query.where('rating', '=', filters.rating));
  }, 'sequenceNumber'),
);

export function listReviews(
  db: Database,
  viewer: Viewer,
  stylistId: string,
  { rating = 0, cursor }: ReviewListQuery,
): Promise<Page<Review>> {
  const values = { stylistId, viewerId: viewer.id, viewerRole: viewer.role, rating, cursor };
  return getReviewsQuery(rating > 0).fetchPage(db, values, (row) => ({
    id: row.id,
    authorName: getFirstName(row.name),
    rating: row.rating,
    text: row.text,
    createdAt: row.createdAt.toISOString(),
  }));
}
