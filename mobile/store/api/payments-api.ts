import type {
  CardSetup,
  PayInput,
  PaymentMethod,
  PayResult,
} from '@hearthcut/core/schemas/payments';
import { baseApi, getItems } from './base-api';
import { defineBookingMutation, type ForBooking } from './bookings-api';

export const paymentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPaymentMethods: build.query<PaymentMethod[], void>({
      query: () => '/me/payment-methods',
      transformResponse: getItems<PaymentMethod>,
      providesTags: ['PaymentMethod'],
    }),
    beginCardSetup: build.mutation<CardSetup, void>({
      query: () => ({ method: 'POST', url: '/me/payment-methods/setup', data: {} }),
    }),
    finishCardSetup: build.mutation<PaymentMethod, string>({
      query: (setupId) => ({ method: 'POST', url: '/me/payment-methods', data: { setupId } }),
      invalidatesTags: ['PaymentMethod'],
    }),
    setDefaultPaymentMethod: build.mutation<unknown, string>({
      query: (methodId) => ({
        method: 'POST',
        url: `/me/payment-methods/${methodId}/default`,
        data: {},
      }),
      invalidatesTags: ['PaymentMethod'],
    }),
    deletePaymentMethod: build.mutation<unknown, string>({
      query: (methodId) => ({ method: 'DELETE', url: `/me/payment-methods/${methodId}` }),
      invalidatesTags: ['PaymentMethod'],
    }),
    payBooking: build.mutation<PayResult, ForBooking<PayInput>>(defineBookingMutation('pay')),
  }),
});

export const {
  useListPaymentMethodsQuery,
  useSetDefaultPaymentMethodMutation,
  useDeletePaymentMethodMutation,
} = paymentsApi;
