import { bookingScopeSchema, type Booking } from '@hearthcut/core/schemas/bookings';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { accountApi } from '../api/account-api';
import { addressesApi } from '../api/addresses-api';
import { flattenPages, type Cursor } from '../api/base-api';
import { bookingsApi } from '../api/bookings-api';
import { businessApi } from '../api/business-api';
import { stylistsApi } from '../api/stylists-api';
import type { AppThunk, RootState } from '../store';
import { redactContactDetails, redactSavedData } from './redaction';
import { contactDetailsChecked, type SavedData } from './saved-data-slice';

function getVisibleSavedData({ savedData, session, connection }: RootState): SavedData {
  if (!session.user) return savedData;
  return redactSavedData(
    savedData,
    session.user.id,
    new Date(Date.now() + connection.clockOffsetMs),
  );
}

function toInfiniteData<SavedPage>(page: SavedPage): InfiniteData<SavedPage, Cursor> {
  return { pages: [page], pageParams: [null] };
}

/** Copies saved data into each RTK Query entry that has no data of its own. */
export function fillMissingCacheEntries(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { account, addresses, stylistSettings, browseResults, bookings, bookingIdsByScope } =
      getVisibleSavedData(state);

    if (account && !accountApi.endpoints.getAccount.select()(state).data) {
      dispatch(
        accountApi.util.upsertQueryEntries([
          { endpointName: 'getAccount', arg: undefined, value: account },
        ]),
      );
    }
    if (addresses && !addressesApi.endpoints.listAddresses.select()(state).data) {
      dispatch(
        addressesApi.util.upsertQueryEntries([
          { endpointName: 'listAddresses', arg: undefined, value: addresses },
        ]),
      );
    }
    if (stylistSettings && !businessApi.endpoints.getStylistSettings.select()(state).data) {
      dispatch(
        businessApi.util.upsertQueryEntries([
          { endpointName: 'getStylistSettings', arg: undefined, value: stylistSettings },
        ]),
      );
    }
    for (const { filters, page } of browseResults) {
      if (stylistsApi.endpoints.browseStylists.select(filters)(state).data) continue;
      dispatch(
        stylistsApi.util.upsertQueryEntries([
          { endpointName: 'browseStylists', arg: filters, value: toInfiniteData(page) },
        ]),
      );
    }
    for (const scope of bookingScopeSchema.options) {
      const bookingIds = bookingIdsByScope[scope];
      if (!bookingIds || bookingsApi.endpoints.listBookings.select(scope)(state).data) continue;
      const items = bookingIds.flatMap((id) => bookings.find((booking) => booking.id === id) ?? []);
      const value = toInfiniteData({ items, nextCursor: null });
      dispatch(
        bookingsApi.util.upsertQueryEntries([{ endpointName: 'listBookings', arg: scope, value }]),
      );
    }
  };
}

/** Serves the latest saved copy of a booking, which may only ever have been part of a list. */
export function fillBookingCacheEntry(bookingId: string): AppThunk {
  return (dispatch, getState) => {
    const value = getVisibleSavedData(getState()).bookings.find(({ id }) => id === bookingId);
    if (!value) return;
    dispatch(
      bookingsApi.util.upsertQueryEntries([{ endpointName: 'getBooking', arg: bookingId, value }]),
    );
  };
}

/** Contact details lapse with time alone, when no event or response replaces the cached copies. */
export function removeLapsedContactDetails(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { user } = state.session;
    if (!user || user.role === 'admin') return;
    const nowMs = Date.now() + state.connection.clockOffsetMs;
    const { selectCachedArgsForQuery, updateQueryData } = bookingsApi.util;
    const redactBooking = (booking: Booking): void =>
      redactContactDetails(booking, user.id, new Date(nowMs));

    dispatch(contactDetailsChecked({ userId: user.id, nowMs }));
    for (const bookingId of selectCachedArgsForQuery(state, 'getBooking')) {
      dispatch(updateQueryData('getBooking', bookingId, redactBooking));
    }
    for (const scope of bookingScopeSchema.options) {
      dispatch(
        updateQueryData('listBookings', scope, (data) => flattenPages(data).forEach(redactBooking)),
      );
    }
  };
}
