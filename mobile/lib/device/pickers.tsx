import { fromDayNumber } from '@hearthcut/core/calendar-dates';
import { DAY_MS } from '@hearthcut/core/durations';
import type { ReactElement } from 'react';
import { clampDate } from './clamp-date';
import { NativePicker } from './native-picker';
import type { DatePickerProps, TimePickerProps } from './ports';

// The native pickers show a Date on the device's wall clock, so every conversion here uses local
// fields. Going through UTC would shift the day for part of each night.

/** Noon exists on every day, whereas a clock change can skip midnight. */
function toLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function toCalendarDate(instant: Date): string {
  const utcMidnightMs = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return fromDayNumber(utcMidnightMs / DAY_MS);
}

/** Uses a fixed day without a clock change, so that every time can be chosen. */
function toLocalTime(minuteOfDay: number): Date {
  return new Date(2001, 0, 1, 0, minuteOfDay);
}

function toMinuteOfDay(instant: Date): number {
  return instant.getHours() * 60 + instant.getMinutes();
}

export function DatePicker({
  initialValue,
  minDate,
  maxDate,
  onConfirm,
  ...dialogProps
}: DatePickerProps): ReactElement {
  return (
    <NativePicker
      {...dialogProps}
      mode="date"
      initialValue={toLocalNoon(clampDate(initialValue, minDate, maxDate))}
      minimumDate={minDate ? toLocalNoon(minDate) : undefined}
      maximumDate={maxDate ? toLocalNoon(maxDate) : undefined}
      onConfirm={(instant) => onConfirm(toCalendarDate(instant))}
    />
  );
}

export function TimePicker({
  initialValue,
  onConfirm,
  ...dialogProps
}: TimePickerProps): ReactElement {
  return (
    <NativePicker
      {...dialogProps}
      mode="time"
      initialValue={toLocalTime(initialValue)}
      onConfirm={(instant) => onConfirm(toMinuteOfDay(instant))}
    />
  );
}
