import type {
  Account,
  AccountSetup,
  AccountUpdate,
  CodeRequest,
  CodeVerification,
  DeletionPreview,
  TokenPair,
} from '@hearthcut/core/schemas/accounts';
import { baseApi } from './base-api';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<unknown, CodeRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/code', data, isPublic: true }),
    }),
    verifyCode: build.mutation<TokenPair, CodeVerification>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data, isPublic: true }),
    }),
    setUpAccount: build.mutation<TokenPair, AccountSetup>({
      query: (data) => ({ method: 'POST', url: '/me/setup', data }),
      invalidatesTags: ['Account'],
    }),
    getAccount: build.query<Account, void>({ query: () => '/me', providesTags: ['Account'] }),
    updateAccount: build.mutation<Account, AccountUpdate>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: ['Account', 'Stylist'],
    }),
    getDeletionPreview: build.query<DeletionPreview, void>({
      query: () => '/me/deletion-preview',
      providesTags: ['BookingList'],
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSetUpAccountMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useGetDeletionPreviewQuery,
  useDeleteAccountMutation,
} = accountApi;
