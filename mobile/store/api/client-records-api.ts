import type { ClientRecord, ClientRecordUpdate } from '@hearthcut/core/schemas/client-records';
import type { Page } from '@hearthcut/core/schemas/common';
import { baseApi, cursorPaging, type Cursor } from './base-api';

const clientRecordsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listClientRecords: build.infiniteQuery<Page<ClientRecord>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/me/clients', params: { cursor } }),
      providesTags: ['ClientRecord'],
    }),
    getClientRecord: build.query<ClientRecord, string>({
      query: (clientId) => `/me/clients/${clientId}`,
      providesTags: ['ClientRecord'],
    }),
    updateClientRecord: build.mutation<ClientRecord, ClientRecordUpdate & { clientId: string }>({
      query: ({ clientId, ...data }) => ({ method: 'PATCH', url: `/me/clients/${clientId}`, data }),
      invalidatesTags: ['ClientRecord'],
    }),
  }),
});

export const {
  useListClientRecordsInfiniteQuery,
  useGetClientRecordQuery,
  useUpdateClientRecordMutation,
} = clientRecordsApi;
