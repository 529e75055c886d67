import type { AdminDispute, DisputeListQuery } from '@hearthcut/core/schemas/admin';
import type { Page } from '@hearthcut/core/schemas/common';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { toBookingSummary } from '../admin/booking-summaries';
import { partyColumns, type BookingRow } from '../bookings/booking-rows';
import type { Database, Tables } from '../database/connection';
import { instantKeySchema, preparePagedQuery } from '../database/pagination';
import { withIsoCreatedAt } from '../database/rows';

const priorityKeySchema = z.tuple([z.int32(), z.int()]);

type DisputeRow = Selectable<Tables['disputes']> &
  Pick<BookingRow, 'ref' | 'status' | 'startAt' | 'timeZone' | 'totalCents' | 'client' | 'stylist'>;

function selectDisputes(
  db: Database,
): SelectQueryBuilder<Tables, 'disputes' | 'bookings', DisputeRow> {
  return db
    .selectFrom('disputes')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .selectAll('disputes')
    .select(['ref', 'status', 'startAt', 'timeZone', 'totalCents', ...partyColumns]);
}

const openDisputesQuery = preparePagedQuery(
  (db: Database) => selectDisputes(db).where('disputes.closedAt', 'is', null),
  {
    columns: ['priority', 'sequenceNumber'],
    direction: 'asc',
    keySchema: priorityKeySchema,
    getKey: (row) => [row.priority, row.sequenceNumber],
  },
);

const closedDisputesQuery = preparePagedQuery(
  (db: Database) => selectDisputes(db).where('disputes.closedAt', 'is not', null),
  {
    columns: ['disputes.closedAt', 'disputes.id'],
    direction: 'desc',
    keySchema: instantKeySchema,
    getKey: (row) => [row.closedAt, row.id],
  },
);

/** Open disputes come urgent first, then oldest first; closed ones most recently closed first. */
export function listDisputes(
  db: Database,
  { state, cursor }: DisputeListQuery,
): Promise<Page<AdminDispute>> {
  const query = state === 'open' ? openDisputesQuery : closedDisputesQuery;
  return query.fetchPage(db, { cursor }, (row) => ({
    ...withIsoCreatedAt(row),
    booking: toBookingSummary({ ...row, id: row.bookingId }),
  }));
}
