import type { Slots } from '@hearthcut/core/schemas/availability';
import type { BrowsePage, BrowseQuery, StylistProfile } from '@hearthcut/core/schemas/stylists';
import { baseApi, cursorPaging, type Cursor } from './base-api';

export type BrowseFilters = Omit<BrowseQuery, 'cursor'>;

export const stylistsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    browseStylists: build.infiniteQuery<BrowsePage, BrowseFilters, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: filters, pageParam: cursor }) => ({
        url: '/stylists',
        params: { ...filters, cursor },
      }),
      providesTags: ['Stylist'],
    }),
    getStylist: build.query<StylistProfile, string>({
      query: (stylistId) => `/stylists/${stylistId}`,
      providesTags: ['Stylist'],
    }),
    getSlots: build.query<Slots, { stylistId: string; serviceIds: readonly string[] }>({
      query: ({ stylistId, serviceIds }) => ({
        url: `/stylists/${stylistId}/slots`,
        params: { serviceIds: serviceIds.join(',') },
      }),
      providesTags: ['Slots'],
    }),
  }),
});

export const { useBrowseStylistsInfiniteQuery, useGetStylistQuery, useGetSlotsQuery } = stylistsApi;
