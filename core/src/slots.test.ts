import { describe, expect, test } from 'vitest';
import { addDays } from './calendar-dates';
import { fromEpochMinute, toEpochMinute } from './durations';
import {
  findFirstFreeStart,
  getBookingWindow,
  getSlotState,
  listSlotDays,
  type Calendar,
} from './slots';
import { toWallClock } from './time-format';

/** Monday, 09:00 in London. */
const NOW = new Date('2027-06-14T08:00:00Z');
const THURSDAY = '2027-06-17';
/** 12:00–13:00 in London. */
const NOON_BOOKING = {
  start: toEpochMinute(new Date('2027-06-17T11:00:00Z')),
  end: toEpochMinute(new Date('2027-06-17T12:00:00Z')),
};

function buildDailyRules(...hourRanges: [number, number][]) {
  return [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) =>
    hourRanges.map(([start, end]) => ({ weekday, startMin: start * 60, endMin: end * 60 })),
  );
}

function buildCalendar(overrides?: Partial<Calendar>): Calendar {
  const rules = buildDailyRules([9, 17]);
  return { timeZone: 'Europe/London', rules, blackouts: [], timeOff: [], booked: [], ...overrides };
}

/** The starts of a 60-minute service on `date`, as seen three days earlier. */
function listStarts(date: string, overrides?: Partial<Calendar>) {
  const days = listSlotDays(buildCalendar(overrides), 60, new Date(addDays(date, -3)));
  return days.filter((day) => day.date === date).flatMap((day) => day.starts.map(fromEpochMinute));
}

function listTimes(date: string, overrides?: Partial<Calendar>) {
  return listStarts(date, overrides)
    .map((start) => toWallClock(start, overrides?.timeZone ?? 'Europe/London').time)
    .join(' ');
}

describe('working hours', () => {
  test('the work must fit in the hours, but the buffer need not', () => {
    expect(listTimes(THURSDAY, { rules: buildDailyRules([9, 10.5]) })).toBe('09:00 09:15 09:30');
  });

  test.for(['Europe/London', 'Asia/Kathmandu'])(
    'starts fall on quarter hours in %s',
    (timeZone) => {
      const rules = [{ weekday: 4, startMin: 9 * 60 + 10, endMin: 10 * 60 + 40 }];
      expect(listTimes(THURSDAY, { rules, timeZone })).toBe('09:15 09:30');
    },
  );

  test('work does not span a break between two ranges', () => {
    const rules = buildDailyRules([9, 10], [10.25, 11.25]);
    expect(listTimes(THURSDAY, { rules })).toBe('09:00 10:15');
  });

  test('ranges that touch or overlap are one range', () => {
    const rules = buildDailyRules([9.5, 10], [9, 9.5], [9.75, 10.25]);
    expect(listTimes(THURSDAY, { rules })).toBe('09:00 09:15');
  });

  test('work runs past midnight when the next day’s hours continue', () => {
    const rules = buildDailyRules([0, 0.5], [23, 24]);
    expect(listTimes(THURSDAY, { rules })).toBe('23:00 23:15 23:30');
  });

  test('work does not run into a blocked date', () => {
    const rules = buildDailyRules([0, 0.5], [23, 24]);
    expect(listTimes(THURSDAY, { rules, blackouts: ['2027-06-18'] })).toBe('23:00');
  });

  test('time off removes part of a day, with no travel buffer', () => {
    const timeOff = [{ date: THURSDAY, startMin: 10 * 60, endMin: 16 * 60 }];
    expect(listTimes(THURSDAY, { timeOff })).toBe('09:00 16:00');
  });
});

test('Buffer on one side: around 12:00–13:00, 10:30 and 13:30 are offered and nothing between', () => {
  expect(listTimes(THURSDAY, { booked: [NOON_BOOKING] })).toContain('10:15 10:30 13:30 13:45');
});

test('Everything blocked: every day is listed and none has a start', () => {
  const blackouts = Array.from({ length: 61 }, (_, index) => addDays('2027-06-14', index));
  const calendar = buildCalendar({ blackouts });

  expect(listSlotDays(calendar, 60, NOW)).toEqual(blackouts.map((date) => ({ date, starts: [] })));
  expect(findFirstFreeStart(calendar, 60, getBookingWindow(NOW))).toBeNull();
});

describe('Clock change', () => {
  test.for([
    ['2027-03-21', '2027-03-21T09:00:00Z'],
    ['2027-03-28', '2027-03-28T08:00:00Z'],
    ['2027-10-31', '2027-10-31T09:00:00Z'],
  ] as const)('the first slot on %s is 09:00, which is %s', ([date, instant]) => {
    expect(listStarts(date)[0]).toEqual(new Date(instant));
  });

  test('00:00–03:00 covers two hours when the clocks go forward', () => {
    const rules = buildDailyRules([0, 3]);
    expect(listTimes('2027-03-28', { rules })).toBe('00:00 00:15 00:30 00:45 02:00');
  });

  test('01:00–02:00 covers two hours when the clocks go back', () => {
    const rules = buildDailyRules([1, 2]);
    expect(listTimes('2027-10-31', { rules })).toBe('01:00 01:15 01:30 01:45 01:00');
  });

  test('a range that starts in the skipped hour starts at the change', () => {
    expect(listTimes('2027-03-28', { rules: buildDailyRules([1.5, 3]) })).toBe('02:00');
  });
});

test.for([
  ['exactly 2 h ahead', '2027-06-14T08:00:00.000Z', '2027-06-14T10:00:00Z', 'free'],
  ['1 ms under 2 h ahead', '2027-06-14T08:00:00.001Z', '2027-06-14T10:00:00Z', 'not_offered'],
  ['exactly 60 days ahead', '2027-06-14T08:00:00.000Z', '2027-08-13T08:00:00Z', 'free'],
  ['1 ms over 60 days ahead', '2027-06-14T07:59:59.999Z', '2027-08-13T08:00:00Z', 'not_offered'],
  ['off the quarter hour', '2027-06-14T08:00:00.000Z', '2027-06-16T10:05:00Z', 'not_offered'],
  ['a second early', '2027-06-14T08:00:00.000Z', '2027-06-16T09:59:59Z', 'not_offered'],
  ['outside the hours', '2027-06-14T08:00:00.000Z', '2027-06-16T15:15:00Z', 'not_offered'],
  ['in a booking’s buffer', '2027-06-14T08:00:00.000Z', '2027-06-17T12:15:00Z', 'taken'],
] as const)('the state of a start %s', ([, now, startAt, expected]) => {
  const calendar = buildCalendar({ booked: [NOON_BOOKING] });
  expect(getSlotState(calendar, 60, new Date(startAt), new Date(now))).toBe(expected);
});
