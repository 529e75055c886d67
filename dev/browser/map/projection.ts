import { EARTH_RADIUS_KM, type Point } from '@hearthcut/core/geo';
import { zoomIdentity, type ZoomTransform } from 'd3-zoom';
import {
  FIT_MARGIN_PX,
  RADIANS_PER_DEGREE,
  type MapBounds,
} from '../../../mobile/lib/device/map-bounds';
import type { EdgePadding } from '../../../mobile/lib/device/ports';

export type Vector = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

/** The zoom range, in pixels per world unit. */
export const MIN_SCALE = 0.0001;
export const MAX_SCALE = 3;

/** World coordinates are Mercator, scaled so that one unit is a metre at this latitude. */
const TRUE_SCALE_LATITUDE = 52;
const WORLD_RADIUS = EARTH_RADIUS_KM * 1000 * Math.cos(TRUE_SCALE_LATITUDE * RADIANS_PER_DEGREE);

export function projectPoint({ lat, lng }: Point): Vector {
  return [
    WORLD_RADIUS * lng * RADIANS_PER_DEGREE,
    -WORLD_RADIUS * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  ];
}

export function unprojectPoint([x, y]: Vector): Point {
  return {
    lat: Math.atan(Math.sinh(-y / WORLD_RADIUS)) / RADIANS_PER_DEGREE,
    lng: x / WORLD_RADIUS / RADIANS_PER_DEGREE,
  };
}

/** The transform that centres `bounds` in the part of the viewport that `padding` leaves visible. */
export function calculateFitTransform(
  bounds: MapBounds,
  size: Size,
  padding: EdgePadding,
): ZoomTransform {
  const [minX, minY] = projectPoint({ lat: bounds.north, lng: bounds.west });
  const [maxX, maxY] = projectPoint({ lat: bounds.south, lng: bounds.east });
  const visibleWidth = size.width - padding.left - padding.right;
  const visibleHeight = size.height - padding.top - padding.bottom;
  const scale = Math.min(
    (visibleWidth - 2 * FIT_MARGIN_PX) / (maxX - minX),
    (visibleHeight - 2 * FIT_MARGIN_PX) / (maxY - minY),
  );
  return zoomIdentity
    .translate(padding.left + visibleWidth / 2, padding.top + visibleHeight / 2)
    .scale(Math.max(scale, MIN_SCALE))
    .translate(-(minX + maxX) / 2, -(minY + maxY) / 2);
}
