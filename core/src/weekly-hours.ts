import { mergeIntervals } from './intervals';
import type { AvailabilityRule } from './schemas/availability';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Sorts the rules and joins ranges of one weekday that touch or overlap. */
export function mergeAvailabilityRules(rules: readonly AvailabilityRule[]): AvailabilityRule[] {
  return WEEKDAYS.flatMap((weekday) => {
    const ranges = rules
      .filter((rule) => rule.weekday === weekday)
      .map((rule) => ({ start: rule.startMin, end: rule.endMin }));
    return mergeIntervals(ranges).map(({ start, end }) => ({
      weekday,
      startMin: start,
      endMin: end,
    }));
  });
}
