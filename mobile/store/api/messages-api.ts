import type { Page } from '@hearthcut/core/schemas/common';
import type { Conversation, Message, MessageInput } from '@hearthcut/core/schemas/messages';
import { baseApi, cursorPaging, type Cursor, type Tag } from './base-api';
import type { ForBooking } from './bookings-api';

/** Everything that shows a booking's count of unread messages. */
function listUnreadCountTags(bookingId: string): Tag[] {
  return [{ type: 'Booking', id: bookingId }, 'BookingList', 'Conversation', 'Unread'];
}

export function listNewMessageTags(bookingId: string): Tag[] {
  return [{ type: 'Message', id: bookingId }, ...listUnreadCountTags(bookingId)];
}

const messagesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listConversations: build.infiniteQuery<Page<Conversation>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/me/conversations', params: { cursor } }),
      providesTags: ['Conversation'],
    }),
    /** Newest first. */
    listMessages: build.infiniteQuery<Page<Message>, string, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: bookingId, pageParam: cursor }) => ({
        url: `/bookings/${bookingId}/messages`,
        params: { cursor },
      }),
      providesTags: (_result, _error, bookingId) => [{ type: 'Message', id: bookingId }],
    }),
    sendMessage: build.mutation<Message, ForBooking<MessageInput>>({
      query: ({ bookingId, ...data }) => ({
        method: 'POST',
        url: `/bookings/${bookingId}/messages`,
        data,
      }),
      invalidatesTags: (_result, _error, { bookingId }) => listNewMessageTags(bookingId),
    }),
    markMessagesRead: build.mutation<unknown, string>({
      query: (bookingId) => ({
        method: 'POST',
        url: `/bookings/${bookingId}/messages/read`,
        data: {},
      }),
      invalidatesTags: (_result, _error, bookingId) => listUnreadCountTags(bookingId),
    }),
  }),
});

export const {
  useListConversationsInfiniteQuery,
  useListMessagesInfiniteQuery,
  useSendMessageMutation,
  useMarkMessagesReadMutation,
} = messagesApi;
