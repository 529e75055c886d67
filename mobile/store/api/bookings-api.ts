import type { Slots } from '@hearthcut/core/schemas/availability';
import type {
  Booking,
  BookingInput,
  BookingScope,
  MoveInput,
  StatusInput,
} from '@hearthcut/core/schemas/bookings';
import type { Created, Page } from '@hearthcut/core/schemas/common';
import type { DisputeInput, SafetyReportInput } from '@hearthcut/core/schemas/disputes';
import type { ApiRequest } from '../../lib/api/api-client';
import {
  baseApi,
  createIdempotentPost,
  cursorPaging,
  getItems,
  type Cursor,
  type Idempotent,
  type Tag,
} from './base-api';

export type ForBooking<Input = unknown> = Input & { bookingId: string };

/** Everything that a change to one booking can affect; to any booking if `bookingId` is omitted. */
export function listBookingTags(bookingId?: string): Tag[] {
  return [
    { type: 'Booking', id: bookingId },
    'BookingList',
    'Admin',
    'Clash',
    'Conversation',
    'Earnings',
    'Favourite',
    'Slots',
  ];
}

interface BookingMutationDefinition {
  query: (input: ForBooking) => ApiRequest;
  invalidatesTags: (result: unknown, error: unknown, input: ForBooking) => Tag[];
}

/** A refusal invalidates the booking too, since it usually means that the cached copy is stale. */
export function defineBookingMutation(
  subpath: string,
  basePath = '/bookings',
): BookingMutationDefinition {
  return {
    query: ({ bookingId, ...data }) => ({
      method: 'POST',
      url: `${basePath}/${bookingId}/${subpath}`,
      data,
    }),
    invalidatesTags: (_result, _error, { bookingId }) => listBookingTags(bookingId),
  };
}

export const bookingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBookings: build.infiniteQuery<Page<Booking>, BookingScope, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: scope, pageParam: cursor }) => ({
        url: '/me/bookings',
        params: { scope, cursor },
      }),
      providesTags: ['BookingList'],
    }),
    getBooking: build.query<Booking, string>({
      query: (bookingId) => `/bookings/${bookingId}`,
      providesTags: (_result, _error, bookingId) => [{ type: 'Booking', id: bookingId }],
    }),
    listFamilyNames: build.query<string[], void>({
      query: () => '/me/family-names',
      transformResponse: getItems<string>,
    }),
    createBooking: build.mutation<Booking, Idempotent<BookingInput>>({
      query: (input) => createIdempotentPost('/bookings', input),
      // Also applies after `slot_taken` and `price_changed`, which reloads the slots and prices.
      invalidatesTags: ['BookingList', 'Favourite', 'Slots', 'Stylist'],
    }),
    changeBookingStatus: build.mutation<Booking, ForBooking<StatusInput>>(
      defineBookingMutation('status'),
    ),
    reportNoShow: build.mutation<Booking, ForBooking>(defineBookingMutation('no-show')),
    getMoveSlots: build.query<Slots, string>({
      query: (bookingId) => `/bookings/${bookingId}/slots`,
      providesTags: ['Slots'],
    }),
    proposeMove: build.mutation<Booking, ForBooking<MoveInput>>(defineBookingMutation('move')),
    acceptMove: build.mutation<Booking, ForBooking<Partial<MoveInput>>>(
      defineBookingMutation('move/accept'),
    ),
    /** Also withdraws the caller's own proposal. */
    declineMove: build.mutation<Booking, ForBooking>(defineBookingMutation('move/decline')),
    reportProblem: build.mutation<Created, ForBooking<DisputeInput>>(
      defineBookingMutation('disputes'),
    ),
    reportSafety: build.mutation<Created, ForBooking<Partial<SafetyReportInput>>>(
      defineBookingMutation('safety-report'),
    ),
  }),
});

export const {
  useListBookingsInfiniteQuery,
  useGetBookingQuery,
  useListFamilyNamesQuery,
  useCreateBookingMutation,
  useChangeBookingStatusMutation,
  useReportNoShowMutation,
  useGetMoveSlotsQuery,
  useProposeMoveMutation,
  useAcceptMoveMutation,
  useDeclineMoveMutation,
  useReportProblemMutation,
  useReportSafetyMutation,
} = bookingsApi;
