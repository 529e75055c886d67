import type { Page } from '@hearthcut/core/schemas/common';
import type {
  EarningsEntry,
  EarningsSummary,
  EarningsWeek,
  Payout,
} from '@hearthcut/core/schemas/earnings';
import { baseApi, cursorPaging, type Cursor } from './base-api';

const earningsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getEarnings: build.query<EarningsSummary, void>({
      query: () => '/me/earnings',
      providesTags: ['Earnings'],
    }),
    getEarningsWeek: build.query<EarningsWeek, { date?: string }>({
      query: (params) => ({ url: '/me/earnings/week', params }),
      providesTags: ['Earnings'],
    }),
    listAwaitingEarnings: build.infiniteQuery<Page<EarningsEntry>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/me/earnings/awaiting', params: { cursor } }),
      providesTags: ['Earnings'],
    }),
    listPayouts: build.infiniteQuery<Page<Payout>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/me/payouts', params: { cursor } }),
      providesTags: ['Earnings'],
    }),
  }),
});

export const {
  useGetEarningsQuery,
  useGetEarningsWeekQuery,
  useListAwaitingEarningsInfiniteQuery,
  useListPayoutsInfiniteQuery,
} = earningsApi;
