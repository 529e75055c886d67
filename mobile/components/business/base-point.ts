import type { Point } from '@hearthcut/core/geo';
import type { StylistSettings } from '@hearthcut/core/schemas/stylist-settings';

export function getBasePoint({
  baseLat,
  baseLng,
}: Pick<StylistSettings, 'baseLat' | 'baseLng'>): Point | null {
  return baseLat === null || baseLng === null ? null : { lat: baseLat, lng: baseLng };
}
