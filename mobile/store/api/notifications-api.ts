import type { Page } from '@hearthcut/core/schemas/common';
import type { Device, InboxItem, UnreadCounts } from '@hearthcut/core/schemas/notifications';
import { baseApi, cursorPaging, type Cursor } from './base-api';

const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<Page<InboxItem>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/me/notifications', params: { cursor } }),
      providesTags: ['Notification'],
    }),
    /** Leaves the loaded inbox as it is, so that new items stay highlighted while it is open. */
    markNotificationsRead: build.mutation<unknown, void>({
      query: () => ({ method: 'POST', url: '/me/notifications/read', data: {} }),
      invalidatesTags: ['Unread'],
    }),
    getUnreadCounts: build.query<UnreadCounts, void>({
      query: () => '/me/unread',
      providesTags: ['Unread'],
    }),
    registerDevice: build.mutation<unknown, Device>({
      query: (data) => ({ method: 'POST', url: '/me/devices', data }),
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
  useGetUnreadCountsQuery,
  useRegisterDeviceMutation,
} = notificationsApi;
