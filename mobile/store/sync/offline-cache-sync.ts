import { MINUTE_MS } from '@hearthcut/core/durations';
import type { Role } from '@hearthcut/core/schemas/accounts';
import type { BookingScope } from '@hearthcut/core/schemas/bookings';
import { isAnyOf, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { toApiError } from '../../lib/api/api-error';
import type { Unsubscribe } from '../../lib/device/ports';
import { accountApi } from '../api/account-api';
import { addressesApi } from '../api/addresses-api';
import { bookingsApi } from '../api/bookings-api';
import {
  fillBookingCacheEntry,
  fillMissingCacheEntries,
  removeLapsedContactDetails,
} from '../offline/cache-entries';
import { writeSnapshot } from '../offline/snapshot-storage';
import { signedIn, signedOut } from '../session-slice';
import type { AppThunk } from '../store';

const REDACTION_INTERVAL_MS = MINUTE_MS;

/** Each write serialises the whole snapshot, so a burst of replies is drawn first and saved once. */
const WRITE_DEBOUNCE_MS = 500;

/** The lists kept current from sign-in on, so that they are saved even if no screen shows them. */
const PREFETCHED_SCOPES: Record<Role, BookingScope[]> = {
  client: ['upcoming', 'past'],
  stylist: ['requests', 'today', 'scheduled', 'past'],
  admin: [],
};

/** The system may suspend or end a background app before a timer fires. */
function isInBackground(): boolean {
  return AppState.currentState !== 'active';
}

function isOfflineRejection(action: UnknownAction): boolean {
  return isRejectedWithValue(action) && toApiError(action.payload).code === 'offline';
}

/** Keeps the saved data current and on the device, and serves it to queries that fail offline. */
export function syncOfflineCache(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { startListening }) => {
    const stopPrefetching = startListening({
      actionCreator: signedIn,
      async effect({ payload: { role } }, { condition }) {
        const scopes = role ? PREFETCHED_SCOPES[role] : [];
        const queries = [
          dispatch(accountApi.endpoints.getAccount.initiate(undefined, { forceRefetch: true })),
          ...(role === 'client' ? [dispatch(addressesApi.endpoints.listAddresses.initiate())] : []),
          // A restored list is refetched when the socket connects, or else by the next poll.
          ...scopes.map((scope) =>
            dispatch(bookingsApi.endpoints.listBookings.initiate(scope, { forceRefetch: false })),
          ),
        ];
        await condition(isAnyOf(signedIn, signedOut));
        queries.forEach((query) => query.unsubscribe());
      },
    });

    const stopPersisting = startListening({
      predicate: (_action, state, previousState) =>
        state.session !== previousState.session ||
        state.savedData !== previousState.savedData ||
        state.preferences !== previousState.preferences,
      async effect(_action, { cancelActiveListeners, condition }) {
        cancelActiveListeners();
        if (!isInBackground()) await condition(isInBackground, WRITE_DEBOUNCE_MS);
        const { session, savedData, preferences, connection } = getState();
        if (!session.user) return;
        const { clockOffsetMs } = connection;
        await writeSnapshot(session.user.id, { savedData, preferences, clockOffsetMs });
      },
    });

    const stopServing = startListening({
      predicate: isOfflineRejection,
      effect(action) {
        if (bookingsApi.endpoints.getBooking.matchRejected(action)) {
          dispatch(fillBookingCacheEntry(action.meta.arg.originalArgs));
        } else {
          dispatch(fillMissingCacheEntries());
        }
      },
    });

    const redactionTimer = setInterval(
      () => dispatch(removeLapsedContactDetails()),
      REDACTION_INTERVAL_MS,
    );

    return () => {
      clearInterval(redactionTimer);
      stopPrefetching({ cancelActive: true });
      stopPersisting();
      stopServing();
    };
  };
}
