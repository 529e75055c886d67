import { addMilliseconds, HOUR_MS, MINUTE_MS } from './durations';
import { calculateDistanceKm, roundDistanceKm, type Point } from './geo';
import type { Tracking, TravelGap } from './schemas/bookings';

/** Straight-line speed in town traffic. */
const ASSUMED_SPEED_KMH = 20;
/** Time to pack up after one job and set up at the next. */
const CHANGEOVER_MIN = 10;

const POSITION_MAX_AGE_MS = 2 * MINUTE_MS;
export const LOCATION_SHARING_AFTER_START_MS = 2 * HOUR_MS;

function estimateTravelMinutes(distanceKm: number): number {
  return Math.max(1, Math.ceil((distanceKm / ASSUMED_SPEED_KMH) * 60));
}

export function isPositionStale(reportedAt: Date, now: Date): boolean {
  return now > addMilliseconds(reportedAt, POSITION_MAX_AGE_MS);
}

export function isLocationShared(booking: { status: string; startAt: Date }, now: Date): boolean {
  const sharingEndsAt = addMilliseconds(booking.startAt, LOCATION_SHARING_AFTER_START_MS);
  return booking.status === 'on_the_way' && now < sharingEndsAt;
}

export function buildTracking(ping: Point & { at: Date }, destination: Point, now: Date): Tracking {
  const etaMin = isPositionStale(ping.at, now)
    ? null
    : estimateTravelMinutes(calculateDistanceKm(ping, destination));
  return { lat: ping.lat, lng: ping.lng, at: ping.at.toISOString(), etaMin };
}

/** Works from the rounded distance, so the result reveals no more than the distance shown. */
export function assessTravelGap(from: Point, to: Point, gapMin: number): TravelGap {
  const distanceKm = roundDistanceKm(calculateDistanceKm(from, to));
  const requiredMin = estimateTravelMinutes(distanceKm) + CHANGEOVER_MIN;
  return { distanceKm, gapMin, requiredMin, isTooShort: gapMin < requiredMin };
}
