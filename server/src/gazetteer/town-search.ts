import { calculateDistanceKm } from '@hearthcut/core/geo';
import { isStreetSuffix, splitWords } from './address-words';
import { TOWNS_BY_NAME, TOWNS_BY_REGION, type Town } from './towns';

/** Postal addresses cross boundaries: "Bromley, Kent" is in Greater London. */
const MAX_QUALIFIER_DISTANCE_KM = 20;

/** The comma in "12, Broadway" does not end a part. */
const HOUSE_NUMBER_WITH_COMMA = /^(\s*\d+[a-z]?)\s*,/i;
const PART_SEPARATOR = /[,;()\n]|\b(?:U\.?K|GB|United Kingdom|Great Britain)\b/i;

/** Words that make a different name of the town after them: "New York", "High Holborn". */
const NAME_PREFIXES = new Set(['great', 'high', 'little', 'new', 'old', 'the']);

/** Whether `name` is a place, and not the end of a street's name, when it follows `previousWord`. */
function isPlaceInContext(name: string, previousWord: string | undefined): boolean {
  if (previousWord === undefined) return true;
  // Street, Grove and Broadway are towns as well.
  if (isStreetSuffix(name)) return previousWord === 'street' || previousWord === 'road';
  return !/^\d/.test(previousWord) && !NAME_PREFIXES.has(previousWord);
}

/** The town and region names that `words` ends with, in order. The longest name wins. */
function readTrailingPlaceNames(words: string[]): string[] {
  for (const startIndex of words.keys()) {
    const name = words.slice(startIndex).join(' ');
    if (!TOWNS_BY_NAME.has(name) && !TOWNS_BY_REGION.has(name)) continue;
    if (!isPlaceInContext(name, words[startIndex - 1])) return [];
    return [...readTrailingPlaceNames(words.slice(0, startIndex)), name];
  }
  return [];
}

/** The `candidates` inside the region or town named `qualifier`, or else those close to it. */
function narrowTowns(candidates: Town[], qualifier: string): Town[] {
  const qualifierTowns = TOWNS_BY_REGION.get(qualifier) ?? TOWNS_BY_NAME.get(qualifier) ?? [];
  const townsInside = candidates.filter((candidate) => qualifierTowns.includes(candidate));
  if (townsInside.length > 0) return townsInside;
  return candidates.filter((candidate) =>
    qualifierTowns.some((town) => calculateDistanceKm(candidate, town) < MAX_QUALIFIER_DISTANCE_KM),
  );
}

/**
 * Finds the towns that an address may be in. Only the end of each part of `text` can name a place,
 * which keeps "London Road" from matching London. An address runs from small to large, so the
 * result is the first name that agrees with every name after it.
 */
export function findTowns(text: string): Town[] {
  const parts = text.replace(HOUSE_NUMBER_WITH_COMMA, '$1 ').split(PART_SEPARATOR);
  const names = parts.map(splitWords).flatMap(readTrailingPlaceNames);
  for (const [index, name] of names.entries()) {
    const towns = names.slice(index + 1).reduce(narrowTowns, TOWNS_BY_NAME.get(name) ?? []);
    if (towns.length > 0) return towns;
  }
  return [];
}
