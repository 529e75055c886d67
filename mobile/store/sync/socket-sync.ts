import { SECOND_MS } from '@hearthcut/core/durations';
import type { ServerToClientEvents } from '@hearthcut/core/schemas/socket-events';
import { isAnyOf } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../../lib/device/ports';
import { baseApi, type Tag } from '../api/base-api';
import { bookingsApi, listBookingTags } from '../api/bookings-api';
import { listNewMessageTags } from '../api/messages-api';
import { connectionChanged } from '../connection-slice';
import { signedIn, signedOut } from '../session-slice';
import type { AppThunk } from '../store';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Licence decisions, payouts and the operator's queues have no event besides the notification. */
const NOTIFICATION_TAGS: Tag[] = ['Notification', 'Unread', 'StylistSettings', 'Earnings', 'Admin'];

/** Everything that socket events keep current. */
const LIVE_TAGS: Tag[] = [...listBookingTags(), ...NOTIFICATION_TAGS, 'Message'];

/** Feeds socket events into the cache while signed in, and polls while the socket is down. */
export function syncSocketEvents(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { liveConnection, startListening }) => {
    const { socket, openConnection, closeConnection } = liveConnection;

    function invalidateTags(tags: Tag[]): void {
      dispatch(baseApi.util.invalidateTags(tags));
    }

    const eventHandlers: ServerToClientEvents & Record<'connect' | 'disconnect', () => void> = {
      connect() {
        dispatch(connectionChanged({ isSocketConnected: true }));
        // The server does not replay the events sent before this connection.
        invalidateTags(LIVE_TAGS);
      },
      disconnect: () => dispatch(connectionChanged({ isSocketConnected: false })),
      'booking:status': ({ bookingId }) => invalidateTags(listBookingTags(bookingId)),
      'booking:changed': ({ bookingId }) => invalidateTags(listBookingTags(bookingId)),
      'message:new': ({ bookingId }) => invalidateTags(listNewMessageTags(bookingId)),
      'notification:new': () => invalidateTags(NOTIFICATION_TAGS),
      'location:update': ({ bookingId, ...tracking }) =>
        dispatch(
          bookingsApi.util.updateQueryData('getBooking', bookingId, (booking) => {
            if (booking.status === 'on_the_way') booking.tracking = tracking;
          }),
        ),
    };
    const eventNames = Object.keys(eventHandlers) as (keyof typeof eventHandlers)[];
    eventNames.forEach((name) => socket.on(name, eventHandlers[name]));

    const pollTimer = setInterval(() => {
      const { session, connection } = getState();
      if (session.user && !socket.connected && !connection.isOffline) invalidateTags(LIVE_TAGS);
    }, POLL_INTERVAL_MS);

    const stopListening = startListening({
      matcher: isAnyOf(signedIn, signedOut),
      effect: () => (getState().session.user ? openConnection() : closeConnection()),
    });

    return () => {
      stopListening();
      clearInterval(pollTimer);
      eventNames.forEach((name) => socket.off(name, eventHandlers[name]));
      closeConnection();
    };
  };
}
