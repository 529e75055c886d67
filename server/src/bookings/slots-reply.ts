import { fromEpochMinute, MINUTES_PER_DAY } from '@hearthcut/core/durations';
import { memoize } from '@hearthcut/core/memoize';
import { SLOT_STEP_MIN, type SlotDay } from '@hearthcut/core/slots';
import type { FastifyReply } from 'fastify';

export interface FreeSlots {
  timeZone: string;
  days: SlotDay[];
}

const STEPS_PER_DAY = MINUTES_PER_DAY / SLOT_STEP_MIN;
const ELEMENT_LENGTH = ',"2027-01-01T00:00:00.000Z"'.length;

/** Every start on a UTC day, as JSON array elements that each begin with a comma. */
const getDayElements = memoize((dayStart: number) =>
  Array.from(
    { length: STEPS_PER_DAY },
    (_, step) => `,"${fromEpochMinute(dayStart + step * SLOT_STEP_MIN).toISOString()}"`,
  ).join(''),
);

/** Each run of consecutive starts within a UTC day is one slice of that day's elements. */
function formatStarts(starts: number[]): string {
  let text = '';
  let runLength = 0;
  starts.forEach((start, index) => {
    runLength++;
    const nextStart = start + SLOT_STEP_MIN;
    if (starts[index + 1] === nextStart && nextStart % MINUTES_PER_DAY !== 0) return;

    const minuteOfDay = start % MINUTES_PER_DAY;
    const endOffset = (minuteOfDay / SLOT_STEP_MIN + 1) * ELEMENT_LENGTH;
    const startOffset = endOffset - runLength * ELEMENT_LENGTH + (text ? 0 : ','.length);
    text += getDayElements(start - minuteOfDay).slice(startOffset, endOffset);
    runLength = 0;
  });
  return `[${text}]`;
}

/**
 * Writes the JSON of `slotsSchema` directly. Formatting and quoting over a thousand instants one
 * by one would cost more than the rest of the request.
 */
export function formatSlots({ timeZone, days }: FreeSlots): string {
  let daysText = '';
  for (const { date, starts } of days) {
    daysText += `${daysText && ','}{"date":"${date}","starts":${formatStarts(starts)}}`;
  }
  return `{"timeZone":${JSON.stringify(timeZone)},"days":[${daysText}]}`;
}

export function sendSlots(reply: FastifyReply, slots: FreeSlots): FastifyReply {
  // The text is ASCII, so it can be copied without the slower UTF-8 encoder.
  return reply
    .type('application/json; charset=utf-8')
    .send(Buffer.from(formatSlots(slots), 'ascii'));
}
