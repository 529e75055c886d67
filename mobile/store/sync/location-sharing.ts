import type { Point } from '@hearthcut/core/geo';
import { i18n } from '../../i18n/i18n';
import { postLocationPing } from '../../lib/api/location-ping';
import type { PositionResult, Unsubscribe } from '../../lib/device/ports';
import type { AppThunk } from '../store';

export type SharingStatus = 'locating' | PositionResult['status'];

/** Emits `location:ping`, or posts it while the socket is down. A failed ping is never queued. */
function sendLocationPing(bookingId: string, point: Point): AppThunk {
  return (_dispatch, _getState, { client, liveConnection: { socket } }) => {
    if (socket.connected) socket.emit('location:ping', { bookingId, ...point });
    else void postLocationPing(client, bookingId, point);
  };
}

/**
 * Starts the background task, which Android allows only while the app is open, and then the
 * foreground pings. The returned function stops the foreground pings only.
 */
export function startLocationSharing(
  bookingId: string,
  onStatusChange: (status: SharingStatus) => void,
): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { ports: { backgroundLocation, position } }) => {
    let isStopped = false;
    let stopWatching: Unsubscribe | undefined;

    function handlePosition(result: PositionResult): void {
      onStatusChange(result.status);
      if (result.status === 'located') dispatch(sendLocationPing(bookingId, result.point));
    }

    onStatusChange('locating');
    const notice = i18n.t('sharing.notice', { ns: 'tracking', returnObjects: true });
    void backgroundLocation.startSharing(bookingId, notice).then((result) => {
      if (isStopped) return;
      if (result === 'denied') onStatusChange('denied');
      else stopWatching = position.watchPosition(handlePosition);
    });

    return () => {
      isStopped = true;
      stopWatching?.();
    };
  };
}
