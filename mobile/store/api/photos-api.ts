import { MINUTE_MS } from '@hearthcut/core/durations';
import type { Photo, PhotoKind } from '@hearthcut/core/schemas/photos';
import { baseApi, getItems } from './base-api';

/** A photo on a slow uplink takes longer than the default request timeout. */
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

interface PhotoUpload {
  kind: PhotoKind;
  file: Blob;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

const photosApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPortfolio: build.query<Photo[], void>({
      query: () => '/me/portfolio',
      transformResponse: getItems<Photo>,
      providesTags: ['Portfolio'],
    }),
    uploadPhoto: build.mutation<Photo, PhotoUpload>({
      query: ({ kind, file, onProgress }) => {
        const data = new FormData();
        data.append('file', file);
        return {
          method: 'POST',
          url: '/photos',
          params: { kind },
          data,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        };
      },
      invalidatesTags: ['Account', 'Portfolio', 'Stylist'],
      // The photo replaces its progress tile at once, even while the next upload delays the refetch.
      async onQueryStarted({ kind }, { dispatch, queryFulfilled }): Promise<void> {
        const reply = await queryFulfilled.catch(() => null);
        if (!reply || kind !== 'portfolio') return;
        dispatch(
          photosApi.util.updateQueryData('listPortfolio', undefined, (photos) => {
            if (!photos.some(({ id }) => id === reply.data.id)) photos.push(reply.data);
          }),
        );
      },
    }),
    deletePhoto: build.mutation<unknown, string>({
      query: (photoId) => ({ method: 'DELETE', url: `/photos/${photoId}` }),
      invalidatesTags: ['Account', 'Portfolio', 'Stylist'],
    }),
  }),
});

export const { useListPortfolioQuery, useUploadPhotoMutation, useDeletePhotoMutation } = photosApi;
