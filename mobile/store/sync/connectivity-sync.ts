import { MINUTE_MS, SECOND_MS } from '@hearthcut/core/durations';
import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../lib/device/ports';
import { baseApi } from '../api/base-api';
import { listBookingTags } from '../api/bookings-api';
import { connectionChanged } from '../connection-slice';
import type { AppThunk } from '../store';

const OFFLINE_PROBE_INTERVAL_MS = 3 * SECOND_MS;

/**
 * Only a request to our own API decides whether the app is offline. NetInfo, which can be wrong
 * in both directions, merely prompts such a request.
 */
export function syncConnectivity(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { client: { transport }, liveConnection: { socket } }) =>
    setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
      let probeTimer: ReturnType<typeof setInterval> | undefined;

      function probeApi(): void {
        // The transport records the outcome in `isOffline`.
        transport.sendRequest({ url: '/health' }).catch(() => undefined);
      }

      function applyOfflineState(isOffline: boolean): void {
        clearInterval(probeTimer);
        if (isOffline) probeTimer = setInterval(probeApi, OFFLINE_PROBE_INTERVAL_MS);
        dispatch(connectionChanged({ isOffline }));
        dispatch(isOffline ? onOffline() : onOnline());
      }

      function applyClockOffset(clockOffsetMs: number): void {
        const { session, connection } = getState();
        const hasJumped = Math.abs(clockOffsetMs - connection.clockOffsetMs) > MINUTE_MS;
        dispatch(connectionChanged({ clockOffsetMs }));
        // The actions of a booking depend on the time at which it was fetched.
        if (session.user && hasJumped) dispatch(baseApi.util.invalidateTags(listBookingTags()));
      }

      // The background task may have used the transport before the store existed.
      applyOfflineState(transport.isOffline.getValue());
      applyClockOffset(transport.clockOffsetMs.getValue());

      // By default NetInfo polls a third-party host.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      socket.io.on('error', probeApi);
      const appStateSubscription = AppState.addEventListener('change', (status) => {
        dispatch(status === 'active' ? onFocus() : onFocusLost());
      });
      const subscriptions = [
        transport.isOffline.subscribe(applyOfflineState),
        transport.clockOffsetMs.subscribe(applyClockOffset),
        NetInfo.addEventListener(probeApi),
      ];

      return () => {
        clearInterval(probeTimer);
        socket.io.off('error', probeApi);
        appStateSubscription.remove();
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    });
}
