import { memoize } from '@hearthcut/core/memoize';
import type { PartyRole, Role } from '@hearthcut/core/schemas/accounts';
import {
  expressionBuilder,
  sql,
  type AliasedRawBuilder,
  type Expression,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
  type Updateable,
} from 'kysely';
import type { Viewer } from '../accounts/viewer';
import type { Database, Tables } from '../database/connection';
import { prepareQuery, type Operand, type Placeholders } from '../database/prepared-query';
import { createNotFoundError } from '../database/rows';
import type { UnitOfWork } from '../database/unit-of-work';
import { lockStylist, type StylistRow } from '../stylists/stylist-rows';
import { PARTY_ID_COLUMNS, type BookingIdentity, type PartyRow } from './parties';

export interface BookingRow extends Selectable<Tables['bookings']>, Record<PartyRole, PartyRow> {
  reviewRating: number | null;
}

export type BookingQuery<Row = BookingRow> = SelectQueryBuilder<Tables, 'bookings', Row>;
export type BookingChanges = Updateable<Tables['bookings']>;

export interface ViewerOperand {
  role: Role;
  id: Operand<string>;
}

export type BookingLookup = Placeholders<{ bookingId: string; viewerId: string }>;

const eb = expressionBuilder<Tables, 'bookings'>();

function createPartyColumn<Role extends PartyRole>(role: Role): AliasedRawBuilder<PartyRow, Role> {
  return sql<PartyRow>`(
    select json_build_object('name', name, 'phone', phone, 'photoId', photo_id)
    from users where users.id = ${sql.ref(`bookings.${PARTY_ID_COLUMNS[role]}`)}
  )`.as(role);
}

export const partyColumns = [createPartyColumn('client'), createPartyColumn('stylist')] as const;

const reviewRatingColumn = eb
  .selectFrom('reviews')
  .select('rating')
  .whereRef('bookingId', '=', 'bookings.id')
  .where('bookings.paidAt', 'is not', null)
  .as('reviewRating');

export const hasOpenDispute = sql<boolean>`exists (
  select from disputes where booking_id = bookings.id and disputes.closed_at is null
)`;

export function involvesUser(userId: string): Expression<SqlBool> {
  return eb('bookings.clientId', '=', userId).or('bookings.stylistId', '=', userId);
}

export function isBookingVisibleTo(viewer: ViewerOperand): Expression<SqlBool> {
  return viewer.role === 'admin' ? eb.lit(true) : eb(PARTY_ID_COLUMNS[viewer.role], '=', viewer.id);
}

export function selectBookings(db: Database): BookingQuery {
  return db
    .selectFrom('bookings')
    .selectAll('bookings')
    .select([...partyColumns, reviewRatingColumn]);
}

const getBookingQueries = memoize((role: Role) => {
  const selectBooking = (db: Database, { bookingId, viewerId }: BookingLookup): BookingQuery =>
    selectBookings(db)
      .where('id', '=', bookingId)
      .where(isBookingVisibleTo({ role, id: viewerId }));
  return {
    read: prepareQuery(selectBooking),
    lock: prepareQuery((db, lookup: BookingLookup) => selectBooking(db, lookup).forNoKeyUpdate()),
  };
});

const systemLockQuery = prepareQuery((db, { bookingId }: Placeholders<{ bookingId: string }>) =>
  selectBookings(db).where('id', '=', bookingId).forNoKeyUpdate(),
);

export function getBookingRow(
  db: Database,
  viewer: Viewer,
  bookingId: string,
): Promise<BookingRow> {
  const { read } = getBookingQueries(viewer.role);
  return read.executeTakeFirstOrThrow(db, { bookingId, viewerId: viewer.id }, createNotFoundError);
}

/** Every change to a booking, its payments, its disputes or its messages holds this lock. */
export function lockBooking(
  { db }: UnitOfWork,
  viewer: Viewer,
  bookingId: string,
): Promise<BookingRow> {
  const { lock } = getBookingQueries(viewer.role);
  return lock.executeTakeFirstOrThrow(db, { bookingId, viewerId: viewer.id }, createNotFoundError);
}

export function lockBookingAsSystem({ db }: UnitOfWork, bookingId: string): Promise<BookingRow> {
  return systemLockQuery.executeTakeFirstOrThrow(db, { bookingId });
}

/** Locks the stylist before the booking, as the lock order requires. */
export async function lockBookingWithStylist(
  work: UnitOfWork,
  viewer: Viewer,
  bookingId: string,
): Promise<{ booking: BookingRow; stylist: StylistRow }> {
  const { stylistId } = await getBookingRow(work.db, viewer, bookingId);
  const [stylist, booking] = await Promise.all([
    lockStylist(work, stylistId),
    lockBooking(work, viewer, bookingId),
  ]);
  return { stylist, booking };
}

export function updateBooking(work: UnitOfWork, bookingId: string, changes: BookingChanges): void {
  work.defer(work.db.updateTable('bookings').set(changes).where('id', '=', bookingId).execute());
}

export function publishBookingChange(work: UnitOfWork, booking: BookingIdentity): void {
  work.publishEvent([booking.clientId, booking.stylistId], 'booking:changed', {
    bookingId: booking.id,
  });
}
