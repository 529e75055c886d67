import { MINUTES_PER_DAY } from '@hearthcut/core/durations';
import type { Interval } from '@hearthcut/core/intervals';
import type { BrowseQuery } from '@hearthcut/core/schemas/stylists';
import { SLOT_STEP_MIN } from '@hearthcut/core/slots';
import { getZonedDayAt, listZonedDays } from '@hearthcut/core/zoned-days';
import type { SortKey } from './sort-keys';
import { getStartRange, hasTimeFilter } from './start-range';

/** One weekday's hours in one time zone. Times are wall-clock minutes after its midnight. */
export interface HoursFilter {
  timeZone: string;
  weekday: number;
  /** The day's first opening must lie between these two, inclusive. */
  minOpening: number;
  maxOpening: number;
  /** If set, the hours must allow a start between these two, inclusive. */
  minStart?: number;
  maxStart?: number;
}

/** One ordered pass over the index of listings. */
export interface IndexScan {
  order: 'nearest' | 'price' | 'rating' | 'opening';
  /** Added to the ordered column to give a lower bound of the stylist's sort value. */
  valueOffset: number;
  hours?: HoursFilter;
}

/** The opening of a stylist who has no hours, which is the largest smallint. */
const NO_OPENING = 32767;

/** A stylist who has any hours opens again within this many days. */
const LOOKAHEAD_DAY_COUNT = 8;

/**
 * The epoch minute from which wall-clock minutes count on the day of `instant`. It has two values
 * if the clocks change within `dayCount` days, and each use takes the one that admits more.
 */
function getMidnights(
  timeZone: string,
  instant: number,
  dayCount: number,
): { earliest: number; latest: number } {
  const days = listZonedDays(timeZone, {
    start: instant,
    end: instant + (dayCount + 1) * MINUTES_PER_DAY,
  });
  const midnights = days
    .slice(0, dayCount + 1)
    .map((day, index) => day.start - index * MINUTES_PER_DAY);
  return { earliest: Math.min(...midnights), latest: Math.max(...midnights) };
}

/** `starts` must lie within one day. The work may run into the next. */
function createStartFilter(timeZone: string, starts: Interval): HoursFilter & { midnight: number } {
  const { earliest, latest } = getMidnights(timeZone, starts.start, 2);
  const maxStart = starts.end - 1 - earliest;
  return {
    timeZone,
    weekday: getZonedDayAt(timeZone, starts.start).weekday,
    midnight: earliest,
    minOpening: 0,
    maxOpening: maxStart,
    minStart: starts.start - latest,
    maxStart,
  };
}

function listSoonestScans(
  query: BrowseQuery,
  timeZone: string,
  { start, end }: Interval,
): IndexScan[] {
  const day = getZonedDayAt(timeZone, start);
  const scans: IndexScan[] = [];
  if (start < end) {
    const hours = createStartFilter(timeZone, { start, end: Math.min(end, day.end) });
    const startMin = start - hours.midnight;
    scans.push(
      // Those who have opened by `start` all tie on it, and those who open later that day follow.
      { order: 'nearest', valueOffset: start, hours: { ...hours, maxOpening: startMin } },
      {
        order: 'opening',
        valueOffset: hours.midnight,
        hours: { ...hours, minOpening: startMin + 1 },
      },
    );
  }
  if (hasTimeFilter(query)) return scans;

  // Then everyone, by their first opening from the next day on.
  const nextDay = { timeZone, weekday: (day.weekday + 1) % 7 };
  const midnight = getMidnights(timeZone, day.end, LOOKAHEAD_DAY_COUNT).earliest;
  return [
    ...scans,
    {
      order: 'opening',
      valueOffset: midnight,
      hours: { ...nextDay, minOpening: 0, maxOpening: NO_OPENING },
    },
  ];
}

/** The scans that together yield every match in `timeZone`, in ascending order of their bounds. */
export function listTimedScans(
  query: BrowseQuery,
  timeZone: string,
  now: Date,
  cursorKey?: SortKey,
): IndexScan[] {
  const range = getStartRange(query, timeZone, now);
  const roundUp = (minute: number): number => Math.ceil(minute / SLOT_STEP_MIN) * SLOT_STEP_MIN;
  const starts = { start: roundUp(range.start), end: range.end };
  if (starts.start >= starts.end) return [];
  if (query.sort !== 'soonest') {
    return [{ order: query.sort, valueOffset: 0, hours: createStartFilter(timeZone, starts) }];
  }
  if (!cursorKey || cursorKey[0] < starts.start) return listSoonestScans(query, timeZone, starts);

  // First those who tie with the cursor, then the order starts again from the next step.
  const start = roundUp(Math.min(cursorKey[0], starts.end));
  return [
    {
      order: 'nearest',
      valueOffset: start,
      hours: createStartFilter(timeZone, { start, end: start + 1 }),
    },
    ...listSoonestScans(query, timeZone, { start: start + SLOT_STEP_MIN, end: starts.end }),
  ];
}
