import { fromEpochMinute } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import type { Interval } from '@hearthcut/core/intervals';
import type { Availability, Slots } from '@hearthcut/core/schemas/availability';
import { getSlotState, listSlotDays, type Calendar } from '@hearthcut/core/slots';
import { sql, type AliasedRawBuilder, type Expression, type RawBuilder } from 'kysely';
import type { QueryScope } from '../database/unit-of-work';

/** The future time that a stylist's bookings hold. */
export function selectBookedIntervals(
  stylistId: Expression<string>,
  now: Date | Expression<Date>,
  ignoredBookingId?: string,
): RawBuilder<Interval[]> {
  return sql`to_json(array(select booked from (
    select (date_part('epoch', start_at) / 60)::int as start,
      (date_part('epoch', end_at) / 60)::int as end
    from bookings
    where stylist_id = ${stylistId} and holds_time and end_at > ${now}
      ${ignoredBookingId ? sql`and id <> ${ignoredBookingId}` : sql``}
  ) as booked))`;
}

/** The same, as a column of a query on `stylistProfiles`. */
export function createBookedColumn(
  now: Date | Expression<Date>,
  ignoredBookingId?: string,
): AliasedRawBuilder<Interval[], 'booked'> {
  return selectBookedIntervals(sql`stylist_profiles.user_id`, now, ignoredBookingId).as('booked');
}

export function toCalendar(stylist: {
  availability: Availability;
  timeZone: string;
  booked: Interval[];
}): Calendar {
  return { ...stylist.availability, timeZone: stylist.timeZone, booked: stylist.booked };
}

export async function loadCalendar(
  { db, now }: QueryScope,
  stylistId: string,
  ignoredBookingId?: string,
): Promise<Calendar> {
  const stylist = await db
    .selectFrom('stylistProfiles')
    .select(['availability', 'timeZone', createBookedColumn(now, ignoredBookingId)])
    .where('userId', '=', stylistId)
    .executeTakeFirstOrThrow();
  return toCalendar(stylist);
}

export function buildSlots(calendar: Calendar, durationMin: number, now: Date): Slots {
  const days = listSlotDays(calendar, durationMin, now).map(({ date, starts }) => ({
    date,
    starts: starts.map((start) => fromEpochMinute(start).toISOString()),
  }));
  return { timeZone: calendar.timeZone, days };
}

export function assertSlotFree(
  calendar: Calendar,
  durationMin: number,
  startAt: Date,
  now: Date,
): void {
  const state = getSlotState(calendar, durationMin, startAt, now);
  if (state === 'taken') throw new DomainError('slot_taken');
  if (state === 'not_offered') {
    throw new DomainError('slot_taken', { message: 'That time isn’t available — pick another.' });
  }
}
