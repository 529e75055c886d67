import { Temporal } from 'temporal-polyfill';
import { fromDayNumber, getWeekday, toDayNumber } from './calendar-dates';
import { MINUTE_MS, MINUTES_PER_DAY } from './durations';
import type { Interval } from './intervals';
import { memoize } from './memoize';

/** One calendar day in a time zone. `start` and `end` are epoch minutes. */
export interface ZonedDay extends Interval {
  timeZone: string;
  date: string;
  weekday: number;
}

/** Minutes after midnight on the wall clock; `endMin` may be 1440. */
export interface WallClockRange {
  startMin: number;
  endMin: number;
}

function computeDayStart(timeZone: string, dayNumber: number): number {
  const date = Temporal.PlainDate.from(fromDayNumber(dayNumber));
  return date.toZonedDateTime(timeZone).epochMilliseconds / MINUTE_MS;
}

// Time zone lookups cost far more than the slot arithmetic, so each day is resolved once.
const getDayResolver = memoize((timeZone: string) =>
  memoize((dayNumber: number): ZonedDay => {
    const date = fromDayNumber(dayNumber);
    const start = computeDayStart(timeZone, dayNumber);
    const end = computeDayStart(timeZone, dayNumber + 1);
    return { timeZone, date, weekday: getWeekday(date), start, end };
  }),
);

export function getZonedDay(timeZone: string, date: string): ZonedDay {
  return getDayResolver(timeZone)(toDayNumber(date));
}

export function getZonedDayAt(timeZone: string, epochMinute: number): ZonedDay {
  const resolveDay = getDayResolver(timeZone);
  let dayNumber = Math.floor(epochMinute / MINUTES_PER_DAY) - 1;
  while (resolveDay(dayNumber).end <= epochMinute) dayNumber++;
  return resolveDay(dayNumber);
}

/** The days of `timeZone` that overlap `range`, in order. */
export function listZonedDays(timeZone: string, range: Interval): ZonedDay[] {
  const resolveDay = getDayResolver(timeZone);
  // A local date differs from the UTC date by at most one day.
  const firstDayNumber = Math.floor(range.start / MINUTES_PER_DAY) - 1;
  const lastDayNumber = Math.floor(range.end / MINUTES_PER_DAY) + 1;
  const days: ZonedDay[] = [];
  for (let dayNumber = firstDayNumber; dayNumber <= lastDayNumber; dayNumber++) {
    const day = resolveDay(dayNumber);
    if (day.end > range.start && day.start < range.end) days.push(day);
  }
  return days;
}

/** A repeated wall-clock time resolves to `occurrence`; a skipped one to the clock change. */
function resolveWallClockTime(
  day: ZonedDay,
  minuteOfDay: number,
  occurrence: 'earlier' | 'later',
): number {
  if (minuteOfDay === MINUTES_PER_DAY) return day.end;
  const wallClock = Temporal.PlainDateTime.from(day.date).add({ minutes: minuteOfDay });
  const resolved = wallClock.toZonedDateTime(day.timeZone, { disambiguation: occurrence });
  if (resolved.toPlainDateTime().equals(wallClock)) return resolved.epochMilliseconds / MINUTE_MS;

  const beforeGap = wallClock.toZonedDateTime(day.timeZone, { disambiguation: 'earlier' });
  return (beforeGap.getTimeZoneTransition('next') ?? resolved).epochMilliseconds / MINUTE_MS;
}

const getClockChangeResolver = memoize((day: ZonedDay) =>
  memoize((minuteOfDay: number) => ({
    earlier: resolveWallClockTime(day, minuteOfDay, 'earlier'),
    later: resolveWallClockTime(day, minuteOfDay, 'later'),
  })),
);

/** All the real time between the two wall-clock ends of `range`, in epoch minutes. */
export function resolveWallClockRange(day: ZonedDay, range: WallClockRange): Interval {
  if (day.end - day.start === MINUTES_PER_DAY) {
    return { start: day.start + range.startMin, end: day.start + range.endMin };
  }
  const resolveMinute = getClockChangeResolver(day);
  return { start: resolveMinute(range.startMin).earlier, end: resolveMinute(range.endMin).later };
}
