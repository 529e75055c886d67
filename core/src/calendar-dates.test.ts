import { expect, test } from 'vitest';
import { addDays, getWeekday, getWeekStart } from './calendar-dates';

test.for([
  ['2027-03-27', 2, '2027-03-29'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
] as const)('%s plus %i days is %s', ([date, dayCount, expected]) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('weekday 0 is Sunday', () => {
  expect(getWeekday('2027-06-20')).toBe(0);
});

test.for(['2027-06-14', '2027-06-17', '2027-06-20'])('the week of %s starts on Monday', (date) => {
  expect(getWeekStart(date)).toBe('2027-06-14');
});
