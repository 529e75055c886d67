import type { Point } from '@hearthcut/core/geo';
import type { Pool } from 'pg';
import type { Geocoder } from './geocoder';
import { extractPostcode } from './postcodes';
import { findTowns } from './town-search';
import { findNearestTown, formatTownLabel } from './towns';

/** Geocodes by postcode, then by postcode district (both imported), then by town (bundled). */
export function createGazetteer(pool: Pool): Geocoder {
  async function findPoint(
    table: 'postcodes' | 'postcode_districts',
    code: string,
  ): Promise<Point | undefined> {
    const result = await pool.query<Point>(`select lat, lng from ${table} where code = $1`, [code]);
    return result.rows[0];
  }

  return {
    async geocode(text) {
      const { outwardCode, inwardCode, remainingText } = extractPostcode(text);
      if (outwardCode && inwardCode) {
        const point = await findPoint('postcodes', outwardCode + inwardCode);
        const label = `${outwardCode} ${inwardCode}`;
        if (point) return [{ ...point, label, precision: 'postcode' }];
      }
      if (outwardCode) {
        const point = await findPoint('postcode_districts', outwardCode);
        if (point) return [{ ...point, label: outwardCode, precision: 'district' }];
      }
      return findTowns(remainingText).map((town) => ({
        label: formatTownLabel(town),
        lat: town.lat,
        lng: town.lng,
        precision: 'town',
      }));
    },

    describeArea(address) {
      const town = findNearestTown(address);
      if (!town) return '';
      const { outwardCode } = extractPostcode(address.line);
      return outwardCode ? `${town.name}, ${outwardCode}` : town.name;
    },
  };
}
