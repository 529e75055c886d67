import { addMilliseconds, DAY_MS, MINUTE_MS } from '@hearthcut/core/durations';
import { TRAVEL_BUFFER_MIN } from '@hearthcut/core/slots';

export function getBookingTimes(
  startAt: Date,
  durationMin: number,
): { startAt: Date; endAt: Date; bufferedEndAt: Date } {
  const endAt = addMilliseconds(startAt, durationMin * MINUTE_MS);
  return { startAt, endAt, bufferedEndAt: addMilliseconds(endAt, TRAVEL_BUFFER_MIN * MINUTE_MS) };
}

/** Null when the visit is under a day away: the client has only just heard about it. */
export function getVisitNoticeTime(startAt: Date, now: Date): Date | null {
  const dueAt = addMilliseconds(startAt, -DAY_MS);
  return dueAt > now ? dueAt : null;
}
