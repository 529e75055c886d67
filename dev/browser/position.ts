import { toPoint } from '../../mobile/lib/device/coordinates';
import {
  POSITION_TIMEOUT_MS,
  type PositionPort,
  type PositionResult,
} from '../../mobile/lib/device/ports';

function createCallbacks(
  onResult: (result: PositionResult) => void,
): [PositionCallback, PositionErrorCallback] {
  return [
    ({ coords }) => onResult({ status: 'located', point: toPoint(coords) }),
    (error) =>
      onResult({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
  ];
}

export const position: PositionPort = {
  getCurrentPosition() {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(...createCallbacks(resolve), {
        timeout: POSITION_TIMEOUT_MS,
      });
    });
  },

  watchPosition(onResult) {
    const watchId = navigator.geolocation.watchPosition(...createCallbacks(onResult));
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
