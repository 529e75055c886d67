import { calculateDistanceKm, type Point } from '@hearthcut/core/geo';
import { splitWords } from './address-words';
import { COUNTY_ALIASES } from './county-aliases';
import ukTowns from './data/uk-towns.json' with { type: 'json' };

export interface Town extends Point {
  name: string;
  county: string;
  nation: string;
}

const MAX_NEAREST_TOWN_KM = 25;

/** Short names in everyday use, by the town's name in GeoNames. */
const SHORT_NAMES: Record<string, string> = {
  'Camden Town': 'Camden',
  'City of Westminster': 'Westminster',
  'Enfield Town': 'Enfield',
  'Kingston upon Hull': 'Hull',
  'Kingston upon Thames': 'Kingston',
  'Newcastle under Lyme': 'Newcastle',
  'Newcastle upon Tyne': 'Newcastle',
  'Royal Leamington Spa': 'Leamington Spa',
  'Royal Tunbridge Wells': 'Tunbridge Wells',
  'Southend-on-Sea': 'Southend',
  'Stockton-on-Tees': 'Stockton',
  'Stoke-on-Trent': 'Stoke',
};

const TOWNS: Town[] = ukTowns;

/** Keys are names as normalised by `splitWords`, joined by single spaces. */
function indexTowns(listNames: (town: Town) => string[]): ReadonlyMap<string, Town[]> {
  const index = new Map<string, Town[]>();
  for (const town of TOWNS) {
    for (const name of new Set(listNames(town))) {
      const key = splitWords(name).join(' ');
      const towns = index.get(key) ?? [];
      towns.push(town);
      index.set(key, towns);
    }
  }
  return index;
}

export const TOWNS_BY_NAME = indexTowns(({ name }) => [name, SHORT_NAMES[name] ?? name]);

/** The towns in each county and nation. */
export const TOWNS_BY_REGION = indexTowns(({ county, nation }) => [
  county,
  nation,
  ...Object.keys(COUNTY_ALIASES).filter((alias) => COUNTY_ALIASES[alias]?.includes(county)),
]);

export function findNearestTown(point: Point): Town | undefined {
  let nearestTown: Town | undefined;
  let nearestDistanceKm = MAX_NEAREST_TOWN_KM;
  for (const town of TOWNS) {
    // A degree of latitude is over 100 km, which rules out most towns without trigonometry.
    if (Math.abs(town.lat - point.lat) * 100 > nearestDistanceKm) continue;
    const distanceKm = calculateDistanceKm(point, town);
    if (distanceKm < nearestDistanceKm) {
      nearestTown = town;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestTown;
}

/** "Newport, Isle of Wight", or "Newport, Wales" where the county is named after the town. */
export function formatTownLabel({ name, county, nation }: Town): string {
  return `${name}, ${county === name || county === `Greater ${name}` ? nation : county}`;
}
