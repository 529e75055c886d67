import type { Page } from '@hearthcut/core/schemas/common';
import type { Review, ReviewInput } from '@hearthcut/core/schemas/reviews';
import { baseApi, cursorPaging, type Cursor } from './base-api';
import { listBookingTags } from './bookings-api';

const reviewsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listReviews: build.infiniteQuery<Page<Review>, { stylistId: string; rating?: number }, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { stylistId, rating }, pageParam: cursor }) => ({
        url: `/stylists/${stylistId}/reviews`,
        params: { rating, cursor },
      }),
      providesTags: ['Review'],
    }),
    createReview: build.mutation<Review, ReviewInput>({
      query: (data) => ({ method: 'POST', url: '/reviews', data }),
      invalidatesTags: (_result, _error, { bookingId }) => [
        'Review',
        'Stylist',
        ...listBookingTags(bookingId),
      ],
    }),
  }),
});

export const { useListReviewsInfiniteQuery, useCreateReviewMutation } = reviewsApi;
