import { toEpochMinute } from '@hearthcut/core/durations';
import type { Interval } from '@hearthcut/core/intervals';
import type { BrowseQuery } from '@hearthcut/core/schemas/stylists';
import { getBookingWindow } from '@hearthcut/core/slots';
import { getZonedDay, resolveWallClockRange } from '@hearthcut/core/zoned-days';

export function hasTimeFilter(query: BrowseQuery): boolean {
  return query.at !== undefined || query.date !== undefined;
}

function getRequestedRange({ at, date, startMin }: BrowseQuery, timeZone: string): Interval {
  if (at) {
    const start = toEpochMinute(new Date(at));
    return { start, end: Math.floor(start) + 1 };
  }
  if (!date) return { start: -Infinity, end: Infinity };
  const day = getZonedDay(timeZone, date);
  if (startMin === undefined) return day;
  const { start } = resolveWallClockRange(day, { startMin, endMin: startMin });
  return { start, end: start + 1 };
}

/** The starts that both the query and the booking window allow, in epoch minutes. May be empty. */
export function getStartRange(query: BrowseQuery, timeZone: string, now: Date): Interval {
  const requested = getRequestedRange(query, timeZone);
  const window = getBookingWindow(now);
  return {
    start: Math.max(requested.start, window.start),
    end: Math.min(requested.end, window.end),
  };
}
