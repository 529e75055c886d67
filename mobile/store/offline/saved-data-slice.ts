import { accountSchema } from '@hearthcut/core/schemas/accounts';
import { addressSchema } from '@hearthcut/core/schemas/addresses';
import { bookingSchema, bookingScopeSchema, type Booking } from '@hearthcut/core/schemas/bookings';
import { stylistSettingsSchema } from '@hearthcut/core/schemas/stylist-settings';
import { browsePageSchema } from '@hearthcut/core/schemas/stylists';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import * as z from 'zod';
import { accountApi } from '../api/account-api';
import { addressesApi } from '../api/addresses-api';
import { flattenPages } from '../api/base-api';
import { bookingsApi } from '../api/bookings-api';
import { businessApi } from '../api/business-api';
import { stylistsApi, type BrowseFilters } from '../api/stylists-api';
import { signedOut } from '../session-slice';
import { redactContactDetails } from './redaction';

// These bounds keep the stored value well under Android's 2 MB limit for one AsyncStorage row.
const MAX_BROWSE_RESULTS = 6;
const MAX_LIST_LENGTH = 60;
const MAX_UNLISTED_BOOKINGS = 20;

/** The latest replies that stay readable offline. Unlike RTK Query's cache, it is never evicted. */
export const savedDataSchema = z.object({
  /** When the latest reply arrived, in epoch milliseconds on the device's clock. */
  savedAtMs: z.number().nullable(),
  account: accountSchema.nullable(),
  addresses: z.array(addressSchema).nullable(),
  stylistSettings: stylistSettingsSchema.nullable(),
  /** Most recently fetched first. */
  browseResults: z.array(z.object({ filters: z.custom<BrowseFilters>(), page: browsePageSchema })),
  /** Most recently fetched first, one copy of each. */
  bookings: z.array(bookingSchema),
  bookingIdsByScope: z.partialRecord(bookingScopeSchema, z.array(z.string())),
});
export type SavedData = z.infer<typeof savedDataSchema>;

const initialState: SavedData = {
  savedAtMs: null,
  account: null,
  addresses: null,
  stylistSettings: null,
  browseResults: [],
  bookings: [],
  bookingIdsByScope: {},
};

function saveBookings(state: SavedData, fetchedBookings: Booking[]): void {
  const fetchedIds = new Set(fetchedBookings.map(({ id }) => id));
  const listedIds = new Set(Object.values(state.bookingIdsByScope).flat());
  state.bookings = [
    ...fetchedBookings,
    ...state.bookings.filter(({ id }) => !fetchedIds.has(id)),
  ].filter(({ id }, index) => listedIds.has(id) || index < MAX_UNLISTED_BOOKINGS);
}

const { getAccount } = accountApi.endpoints;
const { listAddresses } = addressesApi.endpoints;
const { getBooking, listBookings } = bookingsApi.endpoints;
const { getStylistSettings } = businessApi.endpoints;
const { browseStylists } = stylistsApi.endpoints;

export const savedDataSlice = createSlice({
  name: 'savedData',
  initialState,
  reducers: {
    savedDataRestored: (_state, { payload }: PayloadAction<SavedData>) => payload,
    contactDetailsChecked(state, { payload }: PayloadAction<{ userId: string; nowMs: number }>) {
      const now = new Date(payload.nowMs);
      state.bookings.forEach((booking) => redactContactDetails(booking, payload.userId, now));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(getAccount.matchFulfilled, (state, { payload }) => {
        state.account = payload;
      })
      .addMatcher(listAddresses.matchFulfilled, (state, { payload }) => {
        state.addresses = payload;
      })
      .addMatcher(getStylistSettings.matchFulfilled, (state, { payload }) => {
        state.stylistSettings = payload;
      })
      .addMatcher(browseStylists.matchFulfilled, (state, { payload, meta }) => {
        const filters = meta.arg.originalArgs;
        const page = {
          items: flattenPages(payload).slice(0, MAX_LIST_LENGTH),
          isCovered: payload.pages.some(({ isCovered }) => isCovered),
          nextCursor: null,
        };
        const others = state.browseResults.filter((saved) => !shallowEqual(saved.filters, filters));
        state.browseResults = [{ filters, page }, ...others].slice(0, MAX_BROWSE_RESULTS);
      })
      .addMatcher(listBookings.matchFulfilled, (state, { payload, meta }) => {
        const bookings = flattenPages(payload).slice(0, MAX_LIST_LENGTH);
        state.bookingIdsByScope[meta.arg.originalArgs] = bookings.map(({ id }) => id);
        saveBookings(state, bookings);
      })
      .addMatcher(getBooking.matchFulfilled, (state, { payload }) => saveBookings(state, [payload]))
      .addMatcher(
        isAnyOf(
          getAccount.matchFulfilled,
          browseStylists.matchFulfilled,
          listBookings.matchFulfilled,
        ),
        (state, { meta }) => {
          state.savedAtMs = meta.fulfilledTimeStamp;
        },
      ),
});

export const { savedDataRestored, contactDetailsChecked } = savedDataSlice.actions;
