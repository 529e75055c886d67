import { fromEpochMinute, toEpochMinute } from '@hearthcut/core/durations';
import { SLOT_STEP_MIN } from '@hearthcut/core/slots';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatSlots } from './slots-reply';

const FIRST_START = toEpochMinute(new Date('2027-12-31T22:00:00Z'));
const STARTS_AROUND_MIDNIGHT = Array.from(
  { length: 16 },
  (_, step) => FIRST_START + step * SLOT_STEP_MIN,
);

test('the text equals the JSON of the plain reply', () => {
  const timeZone = 'America/New_York';
  const dayArbitrary = fc.record({
    date: fc.constant('2027-12-31'),
    starts: fc.subarray(STARTS_AROUND_MIDNIGHT),
  });
  const property = fc.property(fc.array(dayArbitrary), (days) => {
    const plainDays = days.map(({ date, starts }) => ({
      date,
      starts: starts.map(fromEpochMinute),
    }));
    expect(formatSlots({ timeZone, days })).toBe(JSON.stringify({ timeZone, days: plainDays }));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
