import { BOOKING_HORIZON_DAYS } from './booking-horizon';
import { MINUTES_PER_DAY, toEpochMinute } from './durations';
import { mergeIntervals, subtractIntervals, type Interval } from './intervals';
import type { Availability } from './schemas/availability';
import { listZonedDays, resolveWallClockRange } from './zoned-days';

export const SLOT_STEP_MIN = 15;
export const TRAVEL_BUFFER_MIN = 30;
const MIN_NOTICE_MIN = 120;

/** All that decides a stylist's free time. Instants in this module are epoch minutes. */
export interface Calendar extends Availability {
  timeZone: string;
  /** The bookings that hold time, without their travel buffers. */
  booked: readonly Interval[];
}

export interface SlotDay {
  date: string;
  starts: number[];
}

/** The range in which a booking made at `now` may start. */
export function getBookingWindow(now: Date): Interval {
  const nowMinute = toEpochMinute(now);
  return {
    start: Math.ceil(nowMinute + MIN_NOTICE_MIN),
    end: Math.floor(nowMinute + BOOKING_HORIZON_DAYS * MINUTES_PER_DAY) + 1,
  };
}

function listFreeIntervals(calendar: Calendar, range: Interval): Interval[] {
  const working: Interval[] = [];
  const busy = calendar.booked.map(({ start, end }) => ({
    start: start - TRAVEL_BUFFER_MIN,
    end: end + TRAVEL_BUFFER_MIN,
  }));
  for (const day of listZonedDays(calendar.timeZone, range)) {
    if (calendar.blackouts.includes(day.date)) continue;
    for (const rule of calendar.rules) {
      if (rule.weekday === day.weekday) working.push(resolveWallClockRange(day, rule));
    }
    for (const timeOff of calendar.timeOff) {
      if (timeOff.date === day.date) busy.push(resolveWallClockRange(day, timeOff));
    }
  }
  return subtractIntervals(mergeIntervals(working), mergeIntervals(busy));
}

/** The one slot rule: every start within `startRange` at which `durationMin` of work fits. */
export function listFreeStarts(
  calendar: Calendar,
  durationMin: number,
  startRange: Interval,
  maxCount = Infinity,
): number[] {
  const workRange = { start: startRange.start, end: startRange.end + durationMin };
  const starts: number[] = [];
  for (const free of listFreeIntervals(calendar, workRange)) {
    // Every UTC offset is a multiple of the step, so UTC alignment is wall-clock alignment.
    const first = Math.ceil(Math.max(free.start, startRange.start) / SLOT_STEP_MIN) * SLOT_STEP_MIN;
    const last = Math.min(free.end - durationMin, startRange.end - 1);
    for (let start = first; start <= last; start += SLOT_STEP_MIN) {
      if (starts.push(start) === maxCount) return starts;
    }
  }
  return starts;
}

/** Free starts for each day from today to the booking horizon, including days with none. */
export function listSlotDays(calendar: Calendar, durationMin: number, now: Date): SlotDay[] {
  const window = getBookingWindow(now);
  const starts = listFreeStarts(calendar, durationMin, window);
  const days = listZonedDays(calendar.timeZone, { start: toEpochMinute(now), end: window.end });
  let endIndex = 0;
  return days.map((day) => {
    const startIndex = endIndex;
    while ((starts[endIndex] ?? Infinity) < day.end) endIndex++;
    return { date: day.date, starts: starts.slice(startIndex, endIndex) };
  });
}

const FIRST_START_SEARCH_STEP_MIN = 3 * MINUTES_PER_DAY;

/** Searches a few days at a time, since most stylists are free soon. */
export function findFirstFreeStart(
  calendar: Calendar,
  durationMin: number,
  startRange: Interval,
): number | null {
  for (let start = startRange.start; start < startRange.end; start += FIRST_START_SEARCH_STEP_MIN) {
    const end = Math.min(start + FIRST_START_SEARCH_STEP_MIN, startRange.end);
    const [firstStart] = listFreeStarts(calendar, durationMin, { start, end }, 1);
    if (firstStart !== undefined) return firstStart;
  }
  return null;
}

/** Whether the work fits at exactly `start`, regardless of the booking window. */
export function isStartFree(calendar: Calendar, durationMin: number, start: number): boolean {
  return listFreeStarts(calendar, durationMin, { start, end: start + 1 }).length > 0;
}

export type SlotState = 'free' | 'taken' | 'not_offered';

export function getSlotState(
  calendar: Calendar,
  durationMin: number,
  startAt: Date,
  now: Date,
): SlotState {
  const start = toEpochMinute(startAt);
  const window = getBookingWindow(now);
  if (start < window.start || start >= window.end) return 'not_offered';
  if (isStartFree(calendar, durationMin, start)) return 'free';
  return isStartFree({ ...calendar, booked: [] }, durationMin, start) ? 'taken' : 'not_offered';
}
