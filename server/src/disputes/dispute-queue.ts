import type { AdminDispute, DisputeListQuery } from '@hearthcut/core/schemas/admin';
import type { Page } from '@hearthcut/core/schemas/common';
import type { InferResult } from 'kysely';
import * as z from 'zod';
import { toBookingSummary } from '../admin/booking-summaries';
import { partyColumns } from '../bookings/booking-rows';
import type { Database } from '../database/connection';
import { fetchPage, instantKeySchema } from '../database/pagination';
import { withIsoCreatedAt } from '../database/rows';

const priorityKeySchema = z.tuple([z.int32(), z.int()]);

/** Open disputes come urgent first, then oldest first; closed ones most recently closed first. */
export function listDisputes(
  db: Database,
  { state, cursor }: DisputeListQuery,
): Promise<Page<AdminDispute>> {
  const query = db
    .selectFrom('disputes')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .selectAll('disputes')
    .select(['ref', 'status', 'startAt', 'timeZone', 'totalCents', ...partyColumns]);
  const toItem = (row: InferResult<typeof query>[number]): AdminDispute => ({
    ...withIsoCreatedAt(row),
    booking: toBookingSummary({ ...row, id: row.bookingId }),
  });

  if (state === 'open') {
    return fetchPage(query.where('disputes.closedAt', 'is', null), {
      cursor,
      columns: ['priority', 'sequenceNumber'],
      direction: 'asc',
      keySchema: priorityKeySchema,
      getKey: (row) => [row.priority, row.sequenceNumber],
      toItem,
    });
  }
  return fetchPage(query.where('disputes.closedAt', 'is not', null), {
    cursor,
    columns: ['disputes.closedAt', 'disputes.id'],
    direction: 'desc',
    keySchema: instantKeySchema,
    getKey: (row) => [row.closedAt, row.id],
    toItem,
  });
}
