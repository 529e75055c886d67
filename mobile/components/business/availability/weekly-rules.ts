import { MINUTES_PER_DAY } from '@hearthcut/core/durations';
import type { AvailabilityRule } from '@hearthcut/core/schemas/availability';
import { formatMinuteOfDay } from '@hearthcut/core/time-format';
import { mergeAvailabilityRules } from '@hearthcut/core/weekly-hours';

export type TimeRange = Pick<AvailabilityRule, 'startMin' | 'endMin'>;

export const DEFAULT_WORKING_RANGE: TimeRange = { startMin: 9 * 60, endMin: 17 * 60 };

const SUGGESTED_BREAK_MIN = 60;
const SUGGESTED_LENGTH_MIN = 120;

/** A range that starts an hour after the last of `dayRules`, as far as the day allows. */
export function suggestNextRange(dayRules: AvailabilityRule[]): TimeRange {
  const lastRule = dayRules.at(-1);
  if (!lastRule) return DEFAULT_WORKING_RANGE;
  const startMin = Math.min(
    lastRule.endMin + SUGGESTED_BREAK_MIN,
    MINUTES_PER_DAY - SUGGESTED_BREAK_MIN,
  );
  return { startMin, endMin: Math.min(startMin + SUGGESTED_LENGTH_MIN, MINUTES_PER_DAY) };
}

export function getDayRules(rules: AvailabilityRule[], weekday: number): AvailabilityRule[] {
  return rules.filter((rule) => rule.weekday === weekday);
}

/** Gives each of `weekdays` exactly `ranges`, and leaves the other days as they are. */
export function replaceDayRanges(
  rules: AvailabilityRule[],
  weekdays: number[],
  ranges: TimeRange[],
): AvailabilityRule[] {
  return mergeAvailabilityRules([
    ...rules.filter((rule) => !weekdays.includes(rule.weekday)),
    ...weekdays.flatMap((weekday) => ranges.map((range) => ({ ...range, weekday }))),
  ]);
}

export function formatRange({ startMin, endMin }: TimeRange): string {
  return `${formatMinuteOfDay(startMin)}–${formatMinuteOfDay(endMin)}`;
}
