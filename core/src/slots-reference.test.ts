import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, getWeekday } from './calendar-dates';
import { fromEpochMinute, MINUTES_PER_DAY, toEpochMinute } from './durations';
import { findFirstFreeStart, isStartFree, listFreeStarts, type Calendar } from './slots';
import { toWallClock } from './time-format';
import type { WallClockRange } from './zoned-days';

// The reference reads the wall clock at every 5-minute tick and does no interval arithmetic.
const TICK_MIN = 5;
const TICKS_PER_DAY = MINUTES_PER_DAY / TICK_MIN;
const SAMPLED_DAY_COUNT = 8;

interface Tick {
  epochMinute: number;
  date: string;
  minuteOfDay: number;
}

function listTicks(timeZone: string, firstMinute: number): Tick[] {
  return Array.from({ length: SAMPLED_DAY_COUNT * TICKS_PER_DAY }, (_, index) => {
    const epochMinute = firstMinute + index * TICK_MIN;
    const { date, time } = toWallClock(fromEpochMinute(epochMinute), timeZone);
    return {
      epochMinute,
      date,
      minuteOfDay: Number(time.slice(0, 2)) * 60 + Number(time.slice(3)),
    };
  });
}

/** From the first time that the clock reaches `startMin` to the last time that it reaches `endMin`. */
function listTicksInRange(ticks: Tick[], date: string, { startMin, endMin }: WallClockRange) {
  const dayTicks = ticks.filter((tick) => tick.date === date);
  const startIndex = dayTicks.findIndex((tick) => tick.minuteOfDay >= startMin);
  const lastIndex = dayTicks.findLastIndex((tick) => tick.minuteOfDay <= endMin);
  const endIndex = dayTicks[lastIndex]?.minuteOfDay === endMin ? lastIndex : lastIndex + 1;
  return dayTicks.slice(startIndex, endIndex);
}

function listReferenceStarts(calendar: Calendar, durationMin: number, ticks: Tick[]) {
  const workingTicks = new Set(
    [...new Set(ticks.map((tick) => tick.date))]
      .filter((date) => !calendar.blackouts.includes(date))
      .flatMap((date) =>
        calendar.rules
          .filter((rule) => rule.weekday === getWeekday(date))
          .flatMap((rule) => listTicksInRange(ticks, date, rule)),
      ),
  );
  for (const timeOff of calendar.timeOff) {
    for (const tick of listTicksInRange(ticks, timeOff.date, timeOff)) workingTicks.delete(tick);
  }

  const fitsInHours = (index: number) =>
    ticks.slice(index, index + durationMin / TICK_MIN).every((tick) => workingTicks.has(tick));
  const isClearOfBookings = (start: number) =>
    calendar.booked.every((job) => start >= job.end + 30 || start + durationMin + 30 <= job.start);
  return ticks
    .filter((tick, index) => tick.minuteOfDay % 15 === 0 && fitsInHours(index))
    .map((tick) => tick.epochMinute)
    .filter(isClearOfBookings);
}

function generateMinutes(minMinutes: number, maxMinutes: number) {
  return fc
    .integer({ min: minMinutes / TICK_MIN, max: maxMinutes / TICK_MIN })
    .map((tickCount) => tickCount * TICK_MIN);
}

function generateCalendar(timeZone: string, centreDate: string): fc.Arbitrary<Calendar> {
  const centreMinute = toEpochMinute(new Date(centreDate));
  // Clocks change in the first three hours of a day or in its last hour.
  const minuteOfDay = fc.oneof(
    generateMinutes(0, 180),
    generateMinutes(0, 1440),
    generateMinutes(1380, 1440),
    fc.constantFrom(0, 1440),
  );
  const range = fc
    .uniqueArray(minuteOfDay, { minLength: 2, maxLength: 2 })
    .map((ends) => ({ startMin: Math.min(...ends), endMin: Math.max(...ends) }));
  const date = fc.integer({ min: -2, max: 2 }).map((offset) => addDays(centreDate, offset));
  const rule = fc.tuple(fc.nat(6), range).map(([weekday, ends]) => ({ weekday, ...ends }));
  const timeOff = fc.tuple(date, range).map(([day, ends]) => ({ date: day, ...ends }));
  const booking = fc
    .tuple(generateMinutes(centreMinute - 2880, centreMinute + 2880), generateMinutes(15, 240))
    .map(([start, durationMin]) => ({ start, end: start + durationMin }));

  return fc.record({
    timeZone: fc.constant(timeZone),
    rules: fc.array(rule, { minLength: 7, maxLength: 21 }),
    blackouts: fc.array(date, { maxLength: 1 }),
    timeOff: fc.array(timeOff, { maxLength: 2 }),
    booked: fc.array(booking, { maxLength: 6 }),
  });
}

test.for([
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/Los_Angeles', '2027-11-07'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Asia/Kathmandu', '2027-06-15'],
  ['Pacific/Kiritimati', '2027-12-31'],
] as const)('slots in %s around %s match a brute-force reference', ([timeZone, date]) => {
  const centreMinute = toEpochMinute(new Date(date));
  const ticks = listTicks(timeZone, centreMinute - 4 * MINUTES_PER_DAY);
  const range = {
    start: centreMinute - 2 * MINUTES_PER_DAY,
    end: centreMinute + 2 * MINUTES_PER_DAY,
  };

  const property = fc.property(
    generateCalendar(timeZone, date),
    fc.oneof(generateMinutes(15, 60), generateMinutes(15, 480)),
    generateMinutes(range.start, range.end - TICK_MIN),
    (calendar, durationMin, sampleStart) => {
      const expected = listReferenceStarts(calendar, durationMin, ticks).filter(
        (start) => start >= range.start && start < range.end,
      );

      expect(listFreeStarts(calendar, durationMin, range)).toEqual(expected);
      expect(findFirstFreeStart(calendar, durationMin, range)).toBe(expected[0] ?? null);
      expect(isStartFree(calendar, durationMin, sampleStart)).toBe(expected.includes(sampleStart));
    },
  );

  fc.assert(property, { seed: 1, numRuns: 60 });
});
