import type { Unsubscribe } from '../../lib/device/ports';
import type { AppThunk } from '../store';
import { syncConnectivity } from './connectivity-sync';
import { syncOfflineCache } from './offline-cache-sync';
import { syncSession } from './session-sync';
import { syncSocketEvents } from './socket-sync';

/** Connects the store to the session, the network, the socket and the device's storage. */
export function startSync(): AppThunk<Unsubscribe> {
  return (dispatch) => {
    const subscriptions = [
      dispatch(syncConnectivity()),
      dispatch(syncOfflineCache()),
      dispatch(syncSocketEvents()),
      dispatch(syncSession()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
