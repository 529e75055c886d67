import { MAX_QUEUE_COUNT, type QueueCounts } from '@hearthcut/core/schemas/admin';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { countUpTo } from '../database/rows';

export function getQueueCounts(db: Database): Promise<QueueCounts> {
  const pendingLicences = sql`select from stylist_profiles where status = 'pending'`;
  const openDisputes = sql`select from disputes where closed_at is null`;
  return db
    .selectNoFrom([
      countUpTo(MAX_QUEUE_COUNT, pendingLicences).as('pendingLicenceCount'),
      countUpTo(MAX_QUEUE_COUNT, openDisputes).as('openDisputeCount'),
    ])
    .executeTakeFirstOrThrow();
}
