import { toDayNumber } from '@hearthcut/core/calendar-dates';
import { formatDate, toWallClock, type Instant } from '@hearthcut/core/time-format';
import { i18n } from '../i18n/i18n';

interface Visit {
  startAt: Instant;
  endAt: Instant;
  timeZone: string;
}

/** A time is followed by its zone, as in "(London time)", when the device's clock reads otherwise. */
export interface VisitTimeFormatters {
  deviceTimeZone: string;
  /** `YYYY-MM-DD` */
  getToday: (timeZone: string) => string;
  /** "Today", "Thu 17 June" or, in another year, "17 June 2026" */
  formatDay: (instant: Instant, timeZone?: string) => string;
  /** "14:00" */
  formatTime: (instant: Instant, timeZone?: string) => string;
  /** "Today, 14:00" */
  formatDayAndTime: (instant: Instant, timeZone?: string) => string;
  /** "14:00–15:00" */
  formatTimeRange: (visit: Visit) => string;
  /** "Today, 14:00–15:00" */
  formatVisitTime: (visit: Visit) => string;
  /** "London time", or null when the device's clock reads the same at `instant`. */
  getZoneLabel: (instant: Instant, timeZone: string) => string | null;
}

const RELATIVE_DAYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** An omitted `timeZone` is the device's. */
export function createVisitTimeFormatters(now: Date, deviceTimeZone: string): VisitTimeFormatters {
  function getToday(timeZone: string): string {
    return toWallClock(now, timeZone).date;
  }

  function getZoneLabel(instant: Instant, timeZone: string): string | null {
    if (timeZone === deviceTimeZone) return null;
    const zoneClock = toWallClock(instant, timeZone);
    const deviceClock = toWallClock(instant, deviceTimeZone);
    if (zoneClock.date === deviceClock.date && zoneClock.time === deviceClock.time) return null;
    return i18n.t('time.zone', { city: timeZone.replace(/.*\//, '').replaceAll('_', ' ') });
  }

  function appendZoneLabel(text: string, instant: Instant, timeZone: string): string {
    const label = getZoneLabel(instant, timeZone);
    return label ? `${text} (${label})` : text;
  }

  function formatDay(instant: Instant, timeZone = deviceTimeZone): string {
    const { date } = toWallClock(instant, timeZone);
    const today = getToday(timeZone);
    const relativeDay = RELATIVE_DAYS[toDayNumber(date) - toDayNumber(today)];
    if (relativeDay) return i18n.t(`time.${relativeDay}`);
    const isThisYear = new Date(date).getUTCFullYear() === new Date(today).getUTCFullYear();
    return formatDate(date, isThisYear ? 'short' : 'withYear');
  }

  function formatTime(instant: Instant, timeZone = deviceTimeZone): string {
    return appendZoneLabel(toWallClock(instant, timeZone).time, instant, timeZone);
  }

  function formatTimeRange({ startAt, endAt, timeZone }: Visit): string {
    const range = `${toWallClock(startAt, timeZone).time}–${toWallClock(endAt, timeZone).time}`;
    return appendZoneLabel(range, startAt, timeZone);
  }

  return {
    deviceTimeZone,
    getToday,
    getZoneLabel,
    formatDay,
    formatTime,
    formatTimeRange,
    formatDayAndTime: (instant, timeZone) =>
      `${formatDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`,
    formatVisitTime: (visit) =>
      `${formatDay(visit.startAt, visit.timeZone)}, ${formatTimeRange(visit)}`,
  };
}
