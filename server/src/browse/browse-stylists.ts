import { LIMITS } from '@hearthcut/core/limits';
import type { BrowsePage, BrowseQuery } from '@hearthcut/core/schemas/stylists';
import { decodeCursor, encodeCursor } from '../database/pagination';
import type { QueryScope } from '../database/unit-of-work';
import { fetchCandidates, timeZonesQuery, type Candidate, type Search } from './candidate-queries';
import { listTimedScans, type IndexScan } from './index-scans';
import { findOffer, toCard, type Listing, type Offer } from './listings';
import { compareSortKeys, NEVER_FREE, sortKeySchema, type SortKey } from './sort-keys';
import { hasTimeFilter } from './start-range';

interface Match {
  key: SortKey;
  listing: Listing;
  offer: Offer;
}

/** Bookings rule out some candidates, and a few spare ones cost less than another scan. */
const SPARE_CANDIDATE_COUNT = 10;
const MAX_BATCH_SIZE = 200;

function checkCandidate(listing: Candidate, { query, cursorKey }: Search, now: Date): Match | null {
  const offer = findOffer(listing, query, now);
  if (!offer) return null;

  let value = listing.valueBound;
  if (query.sort === 'price') value = offer.lowestPriceCents;
  if (query.sort === 'soonest') value = offer.nextStart ?? NEVER_FREE;
  const key: SortKey = [value, listing.pinDistance, listing.id];
  return cursorKey && compareSortKeys(key, cursorKey) <= 0 ? null : { key, listing, offer };
}

/** Returns matches in no order, among them the first `count` after the cursor. */
async function findMatches(
  scope: QueryScope,
  search: Search,
  scans: IndexScan[],
  count: number,
): Promise<Match[]> {
  const matches: Match[] = [];
  const checkedIds = new Set<string>();
  let limit = count + (scans[0]?.hours ? SPARE_CANDIDATE_COUNT : 0);

  for (const scan of scans) {
    let afterKey: SortKey | undefined;
    let hasMore = true;
    while (hasMore) {
      const candidates = await fetchCandidates(scope, search, scan, { afterKey, limit });
      for (const candidate of candidates) {
        const match = !checkedIds.has(candidate.id) && checkCandidate(candidate, search, scope.now);
        if (match) matches.push(match);
        checkedIds.add(candidate.id);
      }
      const last = candidates.at(-1);
      if (!last) break;

      // No unread candidate can sort before the last bound, so the matches up to it are final.
      const bound: SortKey = [last.valueBound, last.pinDistance, last.id];
      const finalCount = matches.filter(({ key }) => compareSortKeys(key, bound) <= 0).length;
      if (finalCount >= count) return matches;

      afterKey = bound;
      hasMore = candidates.length === limit;
      const expectedCount = Math.ceil(((count - finalCount) * checkedIds.size) / (finalCount + 1));
      if (hasMore)
        limit = Math.min(expectedCount + SPARE_CANDIDATE_COUNT, 2 * limit, MAX_BATCH_SIZE);
    }
  }
  return matches;
}

/** Working hours are on the stylist's own clock, so they are searched one time zone at a time. */
async function listScanSequences(
  scope: QueryScope,
  { query, cursorKey }: Search,
): Promise<IndexScan[][]> {
  if (query.sort !== 'soonest' && !hasTimeFilter(query))
    return [[{ order: query.sort, valueOffset: 0 }]];
  const zones = await timeZonesQuery.execute(scope.db, query);
  return zones.map(({ timeZone }) => listTimedScans(query, timeZone, scope.now, cursorKey));
}

async function isPointCovered(scope: QueryScope, { clientId, query }: Search): Promise<boolean> {
  const search: Search = { clientId, query: { lat: query.lat, lng: query.lng, sort: 'nearest' } };
  return (await findMatches(scope, search, [{ order: 'nearest', valueOffset: 0 }], 1)).length > 0;
}

export async function browseStylists(
  scope: QueryScope,
  clientId: string,
  query: BrowseQuery,
): Promise<BrowsePage> {
  const cursorKey = query.cursor ? decodeCursor(query.cursor, sortKeySchema) : undefined;
  const search = { clientId, query, cursorKey };
  const matches: Match[] = [];
  for (const scans of await listScanSequences(scope, search)) {
    matches.push(...(await findMatches(scope, search, scans, LIMITS.pageSize + 1)));
  }
  matches.sort((a, b) => compareSortKeys(a.key, b.key));

  const lastMatch = matches.length > LIMITS.pageSize ? matches[LIMITS.pageSize - 1] : undefined;
  return {
    items: matches
      .slice(0, LIMITS.pageSize)
      .map(({ listing, offer }) => toCard(listing, offer, query)),
    nextCursor: lastMatch ? encodeCursor(lastMatch.key) : null,
    isCovered: matches.length > 0 || (await isPointCovered(scope, search)),
  };
}
