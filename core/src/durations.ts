export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;

/** Adds elapsed time, which a clock change does not affect. */
export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

export function toEpochMinute(instant: Date): number {
  return instant.getTime() / MINUTE_MS;
}

export function fromEpochMinute(epochMinute: number): Date {
  return new Date(epochMinute * MINUTE_MS);
}

export function sumDurations(items: readonly { durationMin: number }[]): number {
  return items.reduce((sum, item) => sum + item.durationMin, 0);
}
