/** A half-open range of minutes: `start` is inside it and `end` is not. */
export interface Interval {
  start: number;
  end: number;
}

/** Sorts the intervals and joins those that touch or overlap. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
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
