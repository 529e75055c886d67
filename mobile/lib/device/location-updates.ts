import { SECOND_MS } from '@hearthcut/core/durations';
import { Accuracy, type LocationObject, type LocationOptions } from 'expo-location';

const MIN_FIX_INTERVAL_MS = 10 * SECOND_MS;

/** There is no distance filter, because a stylist held in traffic must not appear stale. */
export const LOCATION_UPDATE_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  distanceInterval: 0,
  timeInterval: MIN_FIX_INTERVAL_MS / 2,
};

/** Returns a predicate that accepts one fix per interval. iOS ignores `timeInterval`. */
export function createFixThrottle(): (fix: LocationObject) => boolean {
  let lastAcceptedAtMs = -Infinity;
  return ({ timestamp }) => {
    if (timestamp - lastAcceptedAtMs < MIN_FIX_INTERVAL_MS) return false;
    lastAcceptedAtMs = timestamp;
    return true;
  };
}
