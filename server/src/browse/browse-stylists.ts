import { toEpochMinute } from '@hearthcut/core/durations';
import { LIMITS } from '@hearthcut/core/limits';
import type {
  BrowsePage,
  BrowseQuery,
  BrowseSort,
  StylistCard,
} from '@hearthcut/core/schemas/stylists';
import { decodeCursor, encodeCursor } from '../database/pagination';
import type { QueryScope } from '../database/unit-of-work';
import { timeZonesQuery } from './candidate-queries';
import { createCandidateReader, type Search } from './candidates';
import { buildCard, listingsQuery } from './listings';
import { compareSortKeys, NEVER_FREE, sortKeySchema, type SortKey } from './sort-keys';
import { hasTimeFilter } from './start-range';

interface Match {
  key: SortKey;
  card: StylistCard;
}

const MIN_BATCH_SIZE = 8;
const MAX_BATCH_SIZE = 100;

function getExactKey(card: StylistCard, sort: BrowseSort, bound: SortKey): SortKey {
  switch (sort) {
    case 'price':
      return [card.lowestPriceCents, card.id];
    case 'soonest':
      return [card.nextFreeAt ? toEpochMinute(new Date(card.nextFreeAt)) : NEVER_FREE, card.id];
    default:
      return bound;
  }
}

async function checkCandidates(
  { db, now }: QueryScope,
  { clientId, query, cursorKey }: Search,
  bounds: SortKey[],
): Promise<Match[]> {
  if (bounds.length === 0) return [];
  const stylistIds = bounds.map(([, id]) => id);
  const listings = await listingsQuery.execute(db, { stylistIds, clientId, now });
  const listingsById = new Map(listings.map((listing) => [listing.id, listing]));

  const matches: Match[] = [];
  for (const bound of bounds) {
    const listing = listingsById.get(bound[1]);
    const card = listing && buildCard(listing, query, now);
    if (!card) continue;
    const key = getExactKey(card, query.sort, bound);
    if (!cursorKey || compareSortKeys(key, cursorKey) > 0) matches.push({ key, card });
  }
  return matches;
}

/** Returns matches in no order, among them the first `count` after the cursor. */
async function findMatches(scope: QueryScope, search: Search, count: number): Promise<Match[]> {
  const readCandidates = createCandidateReader(scope, search);
  const matches: Match[] = [];
  let checkedCount = 0;
  let batchSize = count;
  for (;;) {
    const bounds = await readCandidates(batchSize);
    matches.push(...(await checkCandidates(scope, search, bounds)));
    const lastBound = bounds[batchSize - 1];
    if (!lastBound) return matches;

    // No unread candidate can sort before the last bound, so the matches up to it are final.
    const finalCount = matches.filter(({ key }) => compareSortKeys(key, lastBound) <= 0).length;
    if (finalCount >= count) return matches;

    checkedCount += batchSize;
    const expectedCount = Math.ceil(((count - finalCount) * checkedCount) / (finalCount + 1));
    batchSize = Math.min(MIN_BATCH_SIZE + expectedCount, MAX_BATCH_SIZE);
  }
}

async function findSortedMatches(scope: QueryScope, search: Search): Promise<Match[]> {
  const dependsOnHours = search.query.sort === 'soonest' || hasTimeFilter(search.query);
  const partitions = dependsOnHours ? await timeZonesQuery.execute(scope.db, search.query) : [{}];
  const matches: Match[] = [];
  for (const partition of partitions) {
    matches.push(...(await findMatches(scope, { ...search, ...partition }, LIMITS.pageSize + 1)));
  }
  return matches.sort((a, b) => compareSortKeys(a.key, b.key));
}

async function isPointCovered(scope: QueryScope, { clientId, query }: Search): Promise<boolean> {
  const unfiltered: BrowseQuery = { lat: query.lat, lng: query.lng, sort: 'nearest' };
  return (await findMatches(scope, { clientId, query: unfiltered }, 1)).length > 0;
}

export async function browseStylists(
  scope: QueryScope,
  clientId: string,
  query: BrowseQuery,
): Promise<BrowsePage> {
  const cursorKey = query.cursor ? decodeCursor(query.cursor, sortKeySchema) : undefined;
  const search = { clientId, query, cursorKey };
  const matches = await findSortedMatches(scope, search);
  const lastMatch = matches.length > LIMITS.pageSize ? matches[LIMITS.pageSize - 1] : undefined;
  return {
    items: matches.slice(0, LIMITS.pageSize).map((match) => match.card),
    nextCursor: lastMatch ? encodeCursor(lastMatch.key) : null,
    isCovered: matches.length > 0 || (await isPointCovered(scope, search)),
  };
}
