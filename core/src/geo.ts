export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Snaps to a grid of 0.01°, about 1 km, so that a public pin does not reveal a home. */
export function roundPoint(point: Point): Point {
  return { lat: Math.round(point.lat * 100) / 100, lng: Math.round(point.lng * 100) / 100 };
}

/** Whole kilometres, at least 1: the precision shown before an address is shared. */
export function roundDistanceKm(distanceKm: number): number {
  return Math.max(1, Math.round(distanceKm));
}

/** Null until the stylist has set a base. */
export function getBasePoint(stylist: {
  baseLat: number | null;
  baseLng: number | null;
}): Point | null {
  const { baseLat: lat, baseLng: lng } = stylist;
  return lat === null || lng === null ? null : { lat, lng };
}
