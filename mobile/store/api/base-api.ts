import type { Page } from '@hearthcut/core/schemas/common';
import { createApi, type BaseQueryFn, type TagDescription } from '@reduxjs/toolkit/query/react';
import type { ApiClient, ApiRequest } from '../../lib/api/api-client';
import { toApiError, type ApiError } from '../../lib/api/api-error';

const UNUSED_DATA_LIFETIME_S = 600;

const TAG_TYPES = [
  'Account',
  'Address',
  'Admin',
  'Availability',
  'Booking',
  'BookingList',
  'Clash',
  'ClientRecord',
  'Conversation',
  'Earnings',
  'Favourite',
  'Message',
  'Notification',
  'PaymentMethod',
  'Portfolio',
  'Review',
  'Service',
  'Slots',
  'Stylist',
  'StylistSettings',
  'Unread',
] as const;

export type Tag = TagDescription<(typeof TAG_TYPES)[number]>;

const sendQuery: BaseQueryFn<string | ApiRequest, unknown, ApiError> = async (
  request,
  { extra, signal },
) => {
  const { client } = extra as { client: ApiClient };
  const config = typeof request === 'string' ? { url: request } : request;
  try {
    return { data: await client.sendRequest({ ...config, signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each subject adds its endpoints from its own file in this directory. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_S,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // The default would hold back socket events for as long as an upload or a charge is pending.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Null requests the first page. */
export type Cursor = string | null;

export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

/** Unwraps a list that the API always returns in one page. */
export function getItems<Item>(page: Page<Item>): Item[] {
  return page.items;
}

/** The items of every page that an infinite query has loaded. */
export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap(getItems) ?? [];
}

export type Idempotent<Input> = Input & { idempotencyKey: string };

export function createIdempotentPost(
  url: string,
  { idempotencyKey, ...data }: Idempotent<object>,
): ApiRequest {
  return { method: 'POST', url, data, headers: { 'Idempotency-Key': idempotencyKey } };
}
