import type {
  AdminBooking,
  AdminDispute,
  AdminLogEntry,
  AdminStylist,
  AdminStylistQuery,
  Balance,
  BookingSummary,
  DisputeListQuery,
  PayoutInput,
  QueueCounts,
  RefundInput,
  SettlementInput,
  StylistDecision,
  SuspensionPreview,
} from '@hearthcut/core/schemas/admin';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { Page, ReasonInput } from '@hearthcut/core/schemas/common';
import type { Payout } from '@hearthcut/core/schemas/earnings';
import {
  baseApi,
  createIdempotentPost,
  cursorPaging,
  getItems,
  type Cursor,
  type Idempotent,
} from './base-api';
import { defineBookingMutation, type ForBooking } from './bookings-api';

const adminApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getQueueCounts: build.query<QueueCounts, void>({
      query: () => '/admin/queue-counts',
      providesTags: ['Admin'],
    }),
    listPendingLicences: build.infiniteQuery<Page<AdminStylist>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/admin/licences', params: { cursor } }),
      providesTags: ['Admin'],
    }),
    listAdminStylists: build.infiniteQuery<
      Page<AdminStylist>,
      Omit<AdminStylistQuery, 'cursor'>,
      Cursor
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: filters, pageParam: cursor }) => ({
        url: '/admin/stylists',
        params: { ...filters, cursor },
      }),
      providesTags: ['Admin'],
    }),
    getAdminStylist: build.query<AdminStylist, string>({
      query: (stylistId) => `/admin/stylists/${stylistId}`,
      providesTags: ['Admin'],
    }),
    getSuspensionPreview: build.query<SuspensionPreview, string>({
      query: (stylistId) => `/admin/stylists/${stylistId}/suspension-preview`,
      providesTags: ['Admin'],
    }),
    changeStylistStatus: build.mutation<AdminStylist, StylistDecision & { stylistId: string }>({
      query: ({ stylistId, ...data }) => ({
        method: 'POST',
        url: `/admin/stylists/${stylistId}/status`,
        data,
      }),
      invalidatesTags: ['Admin', 'Stylist'],
    }),
    listDisputes: build.infiniteQuery<Page<AdminDispute>, DisputeListQuery['state'], Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: state, pageParam: cursor }) => ({
        url: '/admin/disputes',
        params: { state, cursor },
      }),
      providesTags: ['Admin'],
    }),
    closeDispute: build.mutation<unknown, ReasonInput & { disputeId: string }>({
      query: ({ disputeId, ...data }) => ({
        method: 'POST',
        url: `/admin/disputes/${disputeId}/close`,
        data,
      }),
      invalidatesTags: ['Admin'],
    }),
    findBookingsByRef: build.query<BookingSummary[], string>({
      query: (ref) => ({ url: '/admin/bookings', params: { ref } }),
      transformResponse: getItems<BookingSummary>,
      providesTags: ['Admin'],
    }),
    getAdminBooking: build.query<AdminBooking, string>({
      query: (bookingId) => `/admin/bookings/${bookingId}`,
      providesTags: ['Admin'],
    }),
    refundBooking: build.mutation<Booking, ForBooking<Idempotent<RefundInput>>>({
      query: ({ bookingId, ...input }) =>
        createIdempotentPost(`/admin/bookings/${bookingId}/refunds`, input),
      invalidatesTags: ['Admin'],
    }),
    waiveDebt: build.mutation<Booking, ForBooking<ReasonInput>>(
      defineBookingMutation('waive', '/admin/bookings'),
    ),
    settleBooking: build.mutation<Booking, ForBooking<SettlementInput>>(
      defineBookingMutation('settle', '/admin/bookings'),
    ),
    listBalances: build.infiniteQuery<Page<Balance>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/admin/balances', params: { cursor } }),
      providesTags: ['Admin'],
    }),
    getBalance: build.query<Balance, string>({
      query: (stylistId) => `/admin/balances/${stylistId}`,
      providesTags: ['Admin'],
    }),
    listStylistPayouts: build.infiniteQuery<Page<Payout>, string, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: stylistId, pageParam: cursor }) => ({
        url: `/admin/stylists/${stylistId}/payouts`,
        params: { cursor },
      }),
      providesTags: ['Admin'],
    }),
    recordPayout: build.mutation<Payout, Idempotent<PayoutInput> & { stylistId: string }>({
      query: ({ stylistId, ...input }) =>
        createIdempotentPost(`/admin/stylists/${stylistId}/payouts`, input),
      invalidatesTags: ['Admin'],
    }),
    listAdminLog: build.infiniteQuery<Page<AdminLogEntry>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/admin/log', params: { cursor } }),
      providesTags: ['Admin'],
    }),
  }),
});

export const {
  useGetQueueCountsQuery,
  useListPendingLicencesInfiniteQuery,
  useListAdminStylistsInfiniteQuery,
  useGetAdminStylistQuery,
  useGetSuspensionPreviewQuery,
  useChangeStylistStatusMutation,
  useListDisputesInfiniteQuery,
  useCloseDisputeMutation,
  useLazyFindBookingsByRefQuery,
  useGetAdminBookingQuery,
  useRefundBookingMutation,
  useWaiveDebtMutation,
  useSettleBookingMutation,
  useListBalancesInfiniteQuery,
  useGetBalanceQuery,
  useListStylistPayoutsInfiniteQuery,
  useRecordPayoutMutation,
  useListAdminLogInfiniteQuery,
} = adminApi;
