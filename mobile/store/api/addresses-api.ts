import type { Address, AddressInput, GeocodeMatch } from '@hearthcut/core/schemas/addresses';
import { baseApi, getItems } from './base-api';

export const addressesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    geocodeAddress: build.query<GeocodeMatch[], string>({
      query: (text) => ({ url: '/geocode', params: { text } }),
      transformResponse: getItems<GeocodeMatch>,
    }),
    listAddresses: build.query<Address[], void>({
      query: () => '/me/addresses',
      transformResponse: getItems<Address>,
      providesTags: ['Address'],
    }),
    createAddress: build.mutation<Address, AddressInput>({
      query: (data) => ({ method: 'POST', url: '/me/addresses', data }),
      invalidatesTags: ['Address'],
      // The screen under the form selects the new address, and must not wait for the refetch.
      async onQueryStarted(_input, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (!result) return;
        dispatch(
          addressesApi.util.updateQueryData('listAddresses', undefined, (addresses) => {
            addresses.push(result.data);
          }),
        );
      },
    }),
    updateAddress: build.mutation<Address, AddressInput & { addressId: string }>({
      query: ({ addressId, ...data }) => ({
        method: 'PUT',
        url: `/me/addresses/${addressId}`,
        data,
      }),
      invalidatesTags: ['Address'],
    }),
    deleteAddress: build.mutation<unknown, string>({
      query: (addressId) => ({ method: 'DELETE', url: `/me/addresses/${addressId}` }),
      invalidatesTags: ['Address'],
    }),
  }),
});

export const {
  useLazyGeocodeAddressQuery,
  useListAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
} = addressesApi;
