import type { Page } from '@hearthcut/core/schemas/common';
import type { Favourite } from '@hearthcut/core/schemas/favourites';
import { baseApi, cursorPaging, flattenPages, type Cursor } from './base-api';
import { stylistsApi } from './stylists-api';

const favouritesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFavourites: build.infiniteQuery<Page<Favourite>, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/me/favourites', params: { cursor } }),
      providesTags: ['Favourite'],
    }),
    setFavourite: build.mutation<unknown, { stylistId: string; isFavourite: boolean }>({
      query: ({ stylistId, isFavourite }) => {
        const url = `/me/favourites/${stylistId}`;
        return isFavourite ? { method: 'PUT', url, data: {} } : { method: 'DELETE', url };
      },
      invalidatesTags: ['Favourite'],
      // Updates the profile and every browse result optimistically.
      onQueryStarted({ stylistId, isFavourite }, { dispatch, getState, queryFulfilled }) {
        const { updateQueryData, selectCachedArgsForQuery } = stylistsApi.util;
        const updates = [
          updateQueryData('getStylist', stylistId, (profile) => {
            profile.isFavourite = isFavourite;
          }),
          ...selectCachedArgsForQuery(getState(), 'browseStylists').map((filters) =>
            updateQueryData('browseStylists', filters, (results) => {
              const card = flattenPages(results).find(({ id }) => id === stylistId);
              if (card) card.isFavourite = isFavourite;
            }),
          ),
        ];
        const patches = updates.map((update) => dispatch(update));
        queryFulfilled.catch(() => patches.forEach((patch) => patch.undo()));
      },
    }),
  }),
});

export const { useListFavouritesInfiniteQuery, useSetFavouriteMutation } = favouritesApi;
