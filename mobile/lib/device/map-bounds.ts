import { EARTH_RADIUS_KM, type Point } from '@hearthcut/core/geo';
import type { EdgePadding, MapCircle } from './ports';

export interface MapBounds {
  north: number;
  east: number;
  south: number;
  west: number;
}

/** Space around the fitted bounds, so that a marker on their edge is not clipped. */
export const FIT_MARGIN_PX = 36;

export const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

export const RADIANS_PER_DEGREE = Math.PI / 180;
const STREET_LEVEL_RADIUS_KM = 0.25;
const GREAT_BRITAIN_BOUNDS: MapBounds = { north: 58.7, east: 1.8, south: 50, west: -6.4 };

export function calculateCircleBounds({ center, radiusKm }: MapCircle): MapBounds {
  const latDelta = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    north: center.lat + latDelta,
    east: center.lng + lngDelta,
    south: center.lat - latDelta,
    west: center.lng - lngDelta,
  };
}

/** The smallest bounds that contain `circle` and the streets around each of `points`. */
export function calculateMapBounds(points: readonly Point[], circle?: MapCircle): MapBounds {
  const circles = points.map((center) => ({ center, radiusKm: STREET_LEVEL_RADIUS_KM }));
  if (circle) circles.push(circle);
  if (circles.length === 0) return GREAT_BRITAIN_BOUNDS;

  return circles.map(calculateCircleBounds).reduce((union, bounds) => ({
    north: Math.max(union.north, bounds.north),
    east: Math.max(union.east, bounds.east),
    south: Math.min(union.south, bounds.south),
    west: Math.min(union.west, bounds.west),
  }));
}
