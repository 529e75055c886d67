import { addMilliseconds, fromEpochMinute } from '@hearthcut/core/durations';
import { createFieldError } from '@hearthcut/core/errors';
import { DEPARTURE_OPENS_BEFORE_START_MS, UNFINISHED_STATUSES } from '@hearthcut/core/lifecycle';
import { LIMITS } from '@hearthcut/core/limits';
import type { Booking, BookingListQuery, BookingScope } from '@hearthcut/core/schemas/bookings';
import type { Page } from '@hearthcut/core/schemas/common';
import { toWallClock } from '@hearthcut/core/time-format';
import { getZonedDay } from '@hearthcut/core/zoned-days';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Party, Viewer } from '../accounts/viewer';
import type { Database, Tables } from '../database/connection';
import { fetchPage, instantKeySchema } from '../database/pagination';
import { createNotFoundError } from '../database/rows';
import type { QueryScope } from '../database/unit-of-work';
import { getStylistRow } from '../stylists/stylist-rows';
import { selectBookingDetails } from './booking-details';
import type { BookingRow } from './booking-rows';
import { presentBooking } from './present-booking';
import { loadRequestContexts } from './request-context';

const eb = expressionBuilder<Tables, 'bookings'>();
const isActive = eb('closedAt', 'is', null);
const isScheduled = isActive.and('status', 'in', UNFINISHED_STATUSES);

const SCOPE_FILTERS: Record<Exclude<BookingScope, 'today'>, Expression<SqlBool>> = {
  all: eb.lit(true),
  upcoming: isActive,
  past: eb.not(isActive),
  requests: isActive.and('status', '=', 'requested'),
  scheduled: isScheduled,
};

/** A stylist's accepted jobs that start today, and any other that they can or must act on now. */
async function createTodayFilter(
  { db, now }: QueryScope,
  { id: stylistId, role }: Party,
): Promise<Expression<SqlBool>> {
  if (role !== 'stylist') {
    throw createFieldError('scope', 'invalid_input', 'Only stylists have a list of today’s jobs.');
  }
  const { timeZone } = await getStylistRow(db, stylistId);
  const today = getZonedDay(timeZone, toWallClock(now, timeZone).date);
  const jobIds = db.selectFrom('bookings').select('id').where('stylistId', '=', stylistId);
  const startingToday = jobIds
    .where('status', 'in', [...UNFINISHED_STATUSES, 'completed'])
    .where('startAt', '>=', fromEpochMinute(today.start))
    .where('startAt', '<', fromEpochMinute(today.end));
  const actionable = jobIds
    .where(isScheduled)
    .where('startAt', '<=', addMilliseconds(now, DEPARTURE_OPENS_BEFORE_START_MS));
  return eb('id', 'in', startingToday.unionAll(actionable));
}

function listUnansweredIds(viewer: Viewer, rows: BookingRow[]): string[] {
  if (viewer.role !== 'stylist') return [];
  return rows.filter((row) => row.status === 'requested').map((row) => row.id);
}

export async function getBooking(
  { db, now }: QueryScope,
  viewer: Viewer,
  bookingId: string,
): Promise<Booking> {
  const row = await selectBookingDetails(db, viewer)
    .where('id', '=', bookingId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const contexts = await loadRequestContexts(db, listUnansweredIds(viewer, [row]));
  return presentBooking(row, viewer.role, now, contexts.get(row.id));
}

export async function listBookings(
  queryScope: QueryScope,
  party: Party,
  { scope, cursor }: BookingListQuery,
): Promise<Page<Booking>> {
  const { db, now } = queryScope;
  const filter =
    scope === 'today' ? await createTodayFilter(queryScope, party) : SCOPE_FILTERS[scope];
  const { items: rows, nextCursor } = await fetchPage(
    selectBookingDetails(db, party).where(filter),
    {
      cursor,
      columns: ['startAt', 'id'],
      direction: scope === 'past' || scope === 'all' ? 'desc' : 'asc',
      keySchema: instantKeySchema,
      getKey: (row) => [row.startAt, row.id],
      toItem: (row) => row,
    },
  );
  const contexts = await loadRequestContexts(db, listUnansweredIds(party, rows));
  const items = rows.map((row) => presentBooking(row, party.role, now, contexts.get(row.id)));
  return { items, nextCursor };
}

/** The names that the client's recent bookings were for, most recent first. */
export async function listFamilyNames(db: Database, clientId: string): Promise<string[]> {
  const bookings = await db
    .selectFrom('bookings')
    .select('items')
    .where('clientId', '=', clientId)
    .orderBy('startAt', 'desc')
    .limit(LIMITS.pageSize)
    .execute();
  const names = bookings.flatMap(({ items }) => items.flatMap((item) => item.forName ?? []));
  return [...new Set(names)];
}
