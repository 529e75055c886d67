import { afterEach, describe, expect, test, vi } from 'vitest';
import { formatDate, formatDuration, formatMinuteOfDay, toWallClock } from './time-format';

describe.for(['America/Los_Angeles', 'Pacific/Kiritimati'])('on a device set to %s', (zone) => {
  /** A fresh copy of the module, because its formatters are cached. */
  function importInDeviceZone() {
    vi.stubEnv('TZ', zone).resetModules();
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    return import('./time-format');
  }

  afterEach(() => void vi.unstubAllEnvs());

  test("Device's zone: a London visit keeps its own day and time", async () => {
    const device = await importInDeviceZone();
    expect(device.formatDateTime('2027-06-15T06:00:00Z', 'Europe/London', 'long')).toBe(
      'Tuesday 15 June, 07:00',
    );
  });

  test('Date picker a day out: a blocked date is shown as the date stored', async () => {
    const device = await importInDeviceZone();
    expect(device.formatDate('2027-06-15', 'withYear')).toBe('15 June 2027');
  });
});

test.for([
  ['2027-06-09T23:30:00Z', 'Europe/London', '2027-06-10', '00:30'],
  ['2027-03-28T00:59:00Z', 'Europe/London', '2027-03-28', '00:59'],
  ['2027-03-28T01:00:00Z', 'Europe/London', '2027-03-28', '02:00'],
  ['2027-10-31T00:30:00Z', 'Europe/London', '2027-10-31', '01:30'],
  ['2027-10-31T01:30:00Z', 'Europe/London', '2027-10-31', '01:30'],
  ['2027-12-31T18:15:00Z', 'Asia/Kathmandu', '2028-01-01', '00:00'],
] as const)('%s in %s is %s at %s', ([instant, timeZone, date, time]) => {
  expect(toWallClock(instant, timeZone)).toEqual({ date, time });
});

test.for([
  ['weekday', 'Thu'],
  ['dayMonth', '17 June'],
  ['short', 'Thu 17 June'],
  ['long', 'Thursday 17 June'],
  ['withYear', '17 June 2027'],
  ['monthYear', 'June 2027'],
] as const)('the %s date style reads "%s"', ([style, expected]) => {
  expect(formatDate('2027-06-17', style)).toBe(expected);
});

test.for([
  [0, '00:00'],
  [545, '09:05'],
  [1440, '24:00'],
] as const)('minute %i of the day reads %s', ([minuteOfDay, expected]) => {
  expect(formatMinuteOfDay(minuteOfDay)).toBe(expected);
});

test.for([
  [45, '45 min'],
  [60, '1 h'],
  [150, '2 h 30 min'],
] as const)('%i minutes reads "%s"', ([durationMin, expected]) => {
  expect(formatDuration(durationMin)).toBe(expected);
});
