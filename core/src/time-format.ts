import { memoize } from './memoize';

export type Instant = Date | string;

export interface WallClock {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

export function toWallClock(instant: Instant, timeZone: string): WallClock {
  const parts = getWallClockFormat(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const DATE_STYLES = {
  /** Thu */
  weekday: { weekday: 'short' },
  /** 17 June */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Thu 17 June */
  short: { weekday: 'short', day: 'numeric', month: 'long' },
  /** Thursday 17 June */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 17 June 2027 */
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** June 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const getDateFormat = memoize(
  (style: DateStyle) =>
    new Intl.DateTimeFormat('en-GB', { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

/** Formats a `YYYY-MM-DD` date. The device's time zone has no effect. */
export function formatDate(date: string, style: DateStyle): string {
  // ICU versions disagree on a comma after the weekday.
  return getDateFormat(style).format(new Date(date)).replace(',', '');
}

/** The date of `instant` on the wall clock of `timeZone`. */
export function formatZonedDate(instant: Instant, timeZone: string, style: DateStyle): string {
  return formatDate(toWallClock(instant, timeZone).date, style);
}

/** "Thu 17 June, 14:00" on the wall clock of `timeZone`. */
export function formatDateTime(
  instant: Instant,
  timeZone: string,
  style: DateStyle = 'short',
): string {
  const { date, time } = toWallClock(instant, timeZone);
  return `${formatDate(date, style)}, ${time}`;
}

/** 540 gives "09:00" and 1440 gives "24:00". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}

/** "45 min", "1 h" or "1 h 30 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
