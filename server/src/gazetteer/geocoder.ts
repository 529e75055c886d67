import type { Point } from '@hearthcut/core/geo';
import type { GeocodeMatch } from '@hearthcut/core/schemas/addresses';

export interface Geocoder {
  /** Locates a typed address. Several matches are a choice for the user; none means not found. */
  geocode(text: string): Promise<GeocodeMatch[]>;
  /**
   * The coarse area that a stylist sees before accepting, such as "Camden Town, NW1". It never has
   * a street, a house number or a full postcode, and is empty when no town is near.
   */
  describeArea(address: Point & { line: string }): string;
}
