import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@hearthcut/core/durations';
import { calculateDistanceKm, type Point } from '@hearthcut/core/geo';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { isPositionStale } from '@hearthcut/core/travel';
import { useNow } from '../../hooks/use-now';

const AGE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export interface Journey {
  position: Point;
  ageMin: number;
  distanceKm: number;
  /** Null once the position is stale. */
  eta: { minutes: number; arrivalAt: Date } | null;
}

/** The stylist's progress, aged between pings. Null when no position is shared. */
export function useJourney({ tracking, addressSnapshot }: Booking): Journey | null {
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  if (!tracking || !addressSnapshot) return null;

  const { lat, lng, etaMin } = tracking;
  const reportedAt = new Date(tracking.at);
  return {
    position: { lat, lng },
    ageMin: Math.max(0, Math.floor((now.getTime() - reportedAt.getTime()) / MINUTE_MS)),
    distanceKm: calculateDistanceKm(tracking, addressSnapshot),
    eta:
      etaMin === null || isPositionStale(reportedAt, now)
        ? null
        : { minutes: etaMin, arrivalAt: addMilliseconds(reportedAt, etaMin * MINUTE_MS) },
  };
}
