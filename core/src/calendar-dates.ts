import { DAY_MS } from './durations';

/** Days since 1970-01-01 for a `YYYY-MM-DD` date. No time zone is involved. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}
