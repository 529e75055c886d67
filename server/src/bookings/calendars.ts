import { DomainError } from '@hearthcut/core/errors';
import type { Interval } from '@hearthcut/core/intervals';
import type { Availability } from '@hearthcut/core/schemas/availability';
import { getSlotState, listSlotDays, type Calendar } from '@hearthcut/core/slots';
import { sql, type AliasedRawBuilder, type Expression, type RawBuilder } from 'kysely';
import { prepareQuery, type Operand, type Placeholders } from '../database/prepared-query';
import type { QueryScope } from '../database/unit-of-work';
import type { FreeSlots } from './slots-reply';

/** The future time that a stylist's bookings hold. */
export function selectBookedIntervals(
  stylistId: Expression<string>,
  now: Operand<Date>,
  ignoredBookingId?: Operand<string | undefined>,
): RawBuilder<Interval[]> {
  return sql`to_json(array(select booked from (
    select (date_part('epoch', start_at) / 60)::int as start,
      (date_part('epoch', end_at) / 60)::int as end
    from bookings
    where stylist_id = ${stylistId} and holds_time and end_at > ${now}
      ${ignoredBookingId ? sql`and id is distinct from ${ignoredBookingId}` : sql``}
  ) as booked))`;
}

/** The same, as a column of a query on `stylistProfiles`. */
export function createBookedColumn(
  now: Operand<Date>,
  ignoredBookingId?: Operand<string | undefined>,
): AliasedRawBuilder<Interval[], 'booked'> {
  return selectBookedIntervals(sql`stylist_profiles.user_id`, now, ignoredBookingId).as('booked');
}

export function toCalendar(stylist: {
  availability: Availability;
  timeZone: string;
  booked: Interval[];
}): Calendar {
  const { rules, blackouts, timeOff } = stylist.availability;
  return { rules, blackouts, timeOff, timeZone: stylist.timeZone, booked: stylist.booked };
}

const calendarQuery = prepareQuery(
  (db, values: Placeholders<{ stylistId: string; now: Date; ignoredBookingId?: string }>) =>
    db
      .selectFrom('stylistProfiles')
      .select(['availability', 'timeZone', createBookedColumn(values.now, values.ignoredBookingId)])
      .where('userId', '=', values.stylistId),
);

export async function loadCalendar(
  { db, now }: QueryScope,
  stylistId: string,
  ignoredBookingId?: string,
): Promise<Calendar> {
  return toCalendar(
    await calendarQuery.executeTakeFirstOrThrow(db, { stylistId, now, ignoredBookingId }),
  );
}

export function buildSlots(calendar: Calendar, durationMin: number, now: Date): FreeSlots {
  return { timeZone: calendar.timeZone, days: listSlotDays(calendar, durationMin, now) };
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
