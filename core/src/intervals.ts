/** A half-open range of minutes: `start` is inside it and `end` is not. */
export interface Interval {
  start: number;
  end: number;
}

function isSorted(intervals: readonly Interval[]): boolean {
  let previousStart = -Infinity;
  for (const { start } of intervals) {
    if (start < previousStart) return false;
    previousStart = start;
  }
  return true;
}

/** Sorts the intervals and joins those that touch or overlap. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  // Most input is in order already, and checking costs far less than sorting.
  const sorted = isSorted(intervals) ? intervals : [...intervals].sort((a, b) => a.start - b.start);
  const merged: Interval[] = [];
  let previous: Interval | undefined;
  for (const { start, end } of sorted) {
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      previous = { start, end };
      merged.push(previous);
    }
  }
  return merged;
}

/** Both arguments must be sorted and disjoint, as `mergeIntervals` returns them. */
export function subtractIntervals(
  intervals: readonly Interval[],
  exclusions: readonly Interval[],
): Interval[] {
  const remainder: Interval[] = [];
  for (const interval of intervals) {
    let start = interval.start;
    for (const exclusion of exclusions) {
      if (exclusion.start >= interval.end) break;
      if (exclusion.start > start) remainder.push({ start, end: exclusion.start });
      start = Math.max(start, exclusion.end);
    }
    if (start < interval.end) remainder.push({ start, end: interval.end });
  }
  return remainder;
}
