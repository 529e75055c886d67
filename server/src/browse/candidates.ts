import { MINUTES_PER_DAY } from '@hearthcut/core/durations';
import { SERVICE_CATEGORIES } from '@hearthcut/core/schemas/services';
import type { BrowseQuery } from '@hearthcut/core/schemas/stylists';
import { SLOT_STEP_MIN } from '@hearthcut/core/slots';
import { listZonedDays } from '@hearthcut/core/zoned-days';
import type { QueryScope } from '../database/unit-of-work';
import { getCandidateQuery, type HoursProbe } from './candidate-queries';
import type { SortKey } from './sort-keys';
import { getStartRange, hasTimeFilter } from './start-range';

export interface Search {
  clientId: string;
  query: BrowseQuery;
  cursorKey?: SortKey;
  /** Set when the result depends on working hours, which are searched one time zone at a time. */
  timeZone?: string;
}

/** Returns the next `count` candidates, or fewer once there are no more. */
type CandidateReader = (count: number) => Promise<SortKey[]>;

/** A stylist who has any hours opens again within this time. */
const LOOKAHEAD_MIN = 9 * MINUTES_PER_DAY;

/** Bookings rule out candidates, and reading spare ones costs less than scanning the index again. */
const READ_AHEAD_FACTOR = 6;

function createHoursProbe({ query, cursorKey }: Search, timeZone: string, now: Date): HoursProbe {
  const range = getStartRange(query, timeZone, now);
  const resumeAt = query.sort === 'soonest' && cursorKey ? Math.min(cursorKey[0], range.end) : 0;
  const firstStart = Math.ceil(Math.max(range.start, resumeAt) / SLOT_STEP_MIN) * SLOT_STEP_MIN;

  const days = listZonedDays(timeZone, { start: firstStart, end: firstStart + LOOKAHEAD_MIN });
  const firstWeekday = days[0]?.weekday ?? 0;
  const weekStarts = days.map((day, index) => day.start - (firstWeekday + index) * MINUTES_PER_DAY);
  return {
    timeZone,
    firstStart,
    startLimit: hasTimeFilter(query) ? range.end : undefined,
    earliestWeekStart: Math.min(...weekStarts),
    latestWeekStart: Math.max(...weekStarts),
  };
}

/**
 * Reads the stylists who may match, each as a lower bound of their sort key, in ascending order.
 * No match is left out, but a candidate may turn out not to match, or to sort later than its bound.
 */
export function createCandidateReader({ db, now }: QueryScope, search: Search): CandidateReader {
  const { query, cursorKey, timeZone } = search;
  const filters = {
    lat: query.lat,
    lng: query.lng,
    categoryIndex: query.service ? SERVICE_CATEGORIES.indexOf(query.service) + 2 : 1,
    maxPrice: query.maxPrice,
    search: query.search,
    cursorValue: cursorKey?.[0],
    cursorId: cursorKey?.[1],
    ...(timeZone && createHoursProbe(search, timeZone, now)),
  };
  let candidates: SortKey[] = [];
  let readCount = 0;
  let isExhausted = false;

  return async (count) => {
    readCount += count;
    if (readCount > candidates.length && !isExhausted) {
      const [afterValue, afterId] = candidates.at(-1) ?? [];
      const limit = timeZone ? readCount * READ_AHEAD_FACTOR : count;
      const rows = await getCandidateQuery(query.sort).execute(db, {
        ...filters,
        afterValue,
        afterId,
        limit,
      });
      const bounds = rows[0]?.bounds ?? [];
      candidates = candidates.concat(bounds);
      isExhausted = bounds.length < limit;
    }
    return candidates.slice(readCount - count, readCount);
  };
}
