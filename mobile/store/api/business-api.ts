import type { Availability, AvailabilityInput, Clash } from '@hearthcut/core/schemas/availability';
import type { Service, ServiceInput, ServiceUpdate } from '@hearthcut/core/schemas/services';
import type {
  LicenceInput,
  StylistSettings,
  StylistSettingsUpdate,
} from '@hearthcut/core/schemas/stylist-settings';
import { baseApi, getItems, type Tag } from './base-api';

/** Any edit can change the setup checklist, the clashes and the public profile. */
const SETTINGS_TAGS: Tag[] = ['StylistSettings', 'Clash', 'Stylist', 'Slots'];

export const businessApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStylistSettings: build.query<StylistSettings, void>({
      query: () => '/me/stylist',
      providesTags: ['StylistSettings'],
    }),
    updateStylistSettings: build.mutation<StylistSettings, StylistSettingsUpdate>({
      query: (data) => ({ method: 'PATCH', url: '/me/stylist', data }),
      invalidatesTags: SETTINGS_TAGS,
      // Without this, the screen would show the old values until the refetch ends.
      async onQueryStarted(_update, { dispatch, queryFulfilled }): Promise<void> {
        const reply = await queryFulfilled.catch(() => null);
        if (!reply) return;
        dispatch(
          businessApi.util.updateQueryData('getStylistSettings', undefined, () => reply.data),
        );
      },
    }),
    submitLicence: build.mutation<StylistSettings, LicenceInput>({
      query: (data) => ({ method: 'PUT', url: '/me/licence', data }),
      invalidatesTags: SETTINGS_TAGS,
    }),
    getAvailability: build.query<Availability, void>({
      query: () => '/me/availability',
      providesTags: ['Availability'],
    }),
    updateAvailability: build.mutation<Availability, AvailabilityInput>({
      query: (data) => ({ method: 'PUT', url: '/me/availability', data }),
      invalidatesTags: ['Availability', ...SETTINGS_TAGS],
      async onQueryStarted(_input, { dispatch, queryFulfilled }): Promise<void> {
        const reply = await queryFulfilled.catch(() => null);
        if (!reply) return;
        dispatch(businessApi.util.updateQueryData('getAvailability', undefined, () => reply.data));
      },
    }),
    listClashes: build.query<Clash[], void>({
      query: () => '/me/clashes',
      transformResponse: getItems<Clash>,
      providesTags: ['Clash'],
    }),
    listServices: build.query<Service[], void>({
      query: () => '/me/services',
      transformResponse: getItems<Service>,
      providesTags: ['Service'],
    }),
    createService: build.mutation<Service, ServiceInput>({
      query: (data) => ({ method: 'POST', url: '/me/services', data }),
      invalidatesTags: ['Service', ...SETTINGS_TAGS],
    }),
    updateService: build.mutation<Service, ServiceUpdate & { serviceId: string }>({
      query: ({ serviceId, ...data }) => ({
        method: 'PATCH',
        url: `/me/services/${serviceId}`,
        data,
      }),
      invalidatesTags: ['Service', ...SETTINGS_TAGS],
    }),
    deleteService: build.mutation<unknown, string>({
      query: (serviceId) => ({ method: 'DELETE', url: `/me/services/${serviceId}` }),
      invalidatesTags: ['Service', ...SETTINGS_TAGS],
    }),
  }),
});

export const {
  useGetStylistSettingsQuery,
  useUpdateStylistSettingsMutation,
  useSubmitLicenceMutation,
  useGetAvailabilityQuery,
  useUpdateAvailabilityMutation,
  useListClashesQuery,
  useListServicesQuery,
  useCreateServiceMutation,
  useUpdateServiceMutation,
  useDeleteServiceMutation,
} = businessApi;
