import { addMilliseconds, fromEpochMinute, toEpochMinute } from '@hearthcut/core/durations';
import { createFieldError } from '@hearthcut/core/errors';
import { DEPARTURE_OPENS_BEFORE_START_MS, UNFINISHED_STATUSES } from '@hearthcut/core/lifecycle';
import { LIMITS } from '@hearthcut/core/limits';
import { memoize } from '@hearthcut/core/memoize';
import type { PartyRole, Role } from '@hearthcut/core/schemas/accounts';
import type { Booking, BookingListQuery, BookingScope } from '@hearthcut/core/schemas/bookings';
import type { Page } from '@hearthcut/core/schemas/common';
import { getZonedDayAt } from '@hearthcut/core/zoned-days';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Party, Viewer } from '../accounts/viewer';
import type { Database, Tables } from '../database/connection';
import { instantKeySchema, preparePagedQuery } from '../database/pagination';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import { createNotFoundError } from '../database/rows';
import type { QueryScope } from '../database/unit-of-work';
import { getStylistRow } from '../stylists/stylist-rows';
import { selectBookingDetails } from './booking-details';
import type { BookingLookup, BookingRow } from './booking-rows';
import { presentBooking } from './present-booking';
import { loadRequestContexts } from './request-context';

const eb = expressionBuilder<Tables, 'bookings'>();
const isActive = eb('closedAt', 'is', null);
const isScheduled = isActive.and('status', 'in', UNFINISHED_STATUSES);

/** The instants are set only for the `today` scope. */
interface ListValues {
  partyId: string;
  dayStart?: Date;
  dayEnd?: Date;
  departureLimit?: Date;
}

const SCOPE_FILTERS: Record<Exclude<BookingScope, 'today'>, Expression<SqlBool>> = {
  all: eb.lit(true),
  upcoming: isActive,
  past: eb.not(isActive),
  requests: isActive.and('status', '=', 'requested'),
  scheduled: isScheduled,
};

/** A stylist's accepted jobs that start today, and any other that they can or must act on now. */
function createTodayFilter(db: Database, values: Placeholders<ListValues>): Expression<SqlBool> {
  const jobIds = db.selectFrom('bookings').select('id').where('stylistId', '=', values.partyId);
  const startingToday = jobIds
    .where('status', 'in', [...UNFINISHED_STATUSES, 'completed'])
    .where(sql<boolean>`start_at >= ${values.dayStart} and start_at < ${values.dayEnd}`);
  const actionable = jobIds
    .where(isScheduled)
    .where(sql<boolean>`start_at <= ${values.departureLimit}`);
  return eb('id', 'in', startingToday.unionAll(actionable));
}

async function getTodayValues({ db, now }: QueryScope, party: Party): Promise<ListValues> {
  if (party.role !== 'stylist') {
    throw createFieldError('scope', 'invalid_input', 'Only stylists have a list of today’s jobs.');
  }
  const { timeZone } = await getStylistRow(db, party.id);
  const today = getZonedDayAt(timeZone, toEpochMinute(now));
  return {
    partyId: party.id,
    dayStart: fromEpochMinute(today.start),
    dayEnd: fromEpochMinute(today.end),
    departureLimit: addMilliseconds(now, DEPARTURE_OPENS_BEFORE_START_MS),
  };
}

const getDetailsQuery = memoize((role: Role) =>
  prepareQuery((db, { bookingId, viewerId }: BookingLookup) =>
    selectBookingDetails(db, { role, id: viewerId }).where('id', '=', bookingId),
  ),
);

const getListQuery = memoize((role: PartyRole) =>
  memoize((scope: BookingScope) =>
    preparePagedQuery(
      (db: Database, values: Placeholders<ListValues>) =>
        selectBookingDetails(db, { role, id: values.partyId }).where(
          scope === 'today' ? createTodayFilter(db, values) : SCOPE_FILTERS[scope],
        ),
      {
        columns: ['startAt', 'id'],
        direction: scope === 'past' || scope === 'all' ? 'desc' : 'asc',
        keySchema: instantKeySchema,
        getKey: (row) => [row.startAt, row.id],
      },
    ),
  ),
);

function listUnansweredIds(viewer: Viewer, rows: BookingRow[]): string[] {
  if (viewer.role !== 'stylist') return [];
  return rows.filter((row) => row.status === 'requested').map((row) => row.id);
}

export async function getBooking(
  { db, now }: QueryScope,
  viewer: Viewer,
  bookingId: string,
): Promise<Booking> {
  const lookup = { bookingId, viewerId: viewer.id };
  const row = await getDetailsQuery(viewer.role).executeTakeFirstOrThrow(
    db,
    lookup,
    createNotFoundError,
  );
  const contexts = await loadRequestContexts(db, listUnansweredIds(viewer, [row]));
  return presentBooking(row, viewer.role, now, contexts.get(row.id));
}

export async function listBookings(
  queryScope: QueryScope,
  party: Party,
  { scope, cursor }: BookingListQuery,
): Promise<Page<Booking>> {
  const { db, now } = queryScope;
  const values =
    scope === 'today' ? await getTodayValues(queryScope, party) : { partyId: party.id };
  const query = getListQuery(party.role)(scope);
  const { items: rows, nextCursor } = await query.fetchPage(
    db,
    { ...values, cursor },
    (row) => row,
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
