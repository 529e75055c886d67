import * as Location from 'expo-location';
import { toPoint } from './coordinates';
import { createFixThrottle, LOCATION_UPDATE_OPTIONS } from './location-updates';
import { POSITION_TIMEOUT_MS, type PositionPort, type PositionResult } from './ports';

/** expo-location has no timeout option, and indoors its promise may never settle. */
function getFixWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function startWatching(
  onResult: (result: PositionResult) => void,
): Promise<Location.LocationSubscription | null> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) {
      onResult({ status: 'denied' });
      return null;
    }
    const acceptFix = createFixThrottle();
    return await Location.watchPositionAsync(
      LOCATION_UPDATE_OPTIONS,
      (fix) => {
        if (acceptFix(fix)) onResult({ status: 'located', point: toPoint(fix.coords) });
      },
      () => onResult({ status: 'unavailable' }),
    );
  } catch {
    onResult({ status: 'unavailable' });
    return null;
  }
}

export const position: PositionPort = {
  async getCurrentPosition() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      const fix = await getFixWithTimeout();
      return { status: 'located', point: toPoint(fix.coords) };
    } catch {
      return { status: 'unavailable' };
    }
  },

  watchPosition(onResult) {
    // The caller may unsubscribe while the permission prompt is still open.
    let isSubscribed = true;
    const pendingSubscription = startWatching((result) => {
      if (isSubscribed) onResult(result);
    });
    return () => {
      isSubscribed = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
