import type { AdminLogEntry } from '@hearthcut/core/schemas/admin';
import type { Page } from '@hearthcut/core/schemas/common';
import type { Insertable } from 'kysely';
import type { Database, Tables } from '../database/connection';
import { prepareNewestFirstQuery } from '../database/pagination';
import { withIsoCreatedAt } from '../database/rows';
import type { QueryScope } from '../database/unit-of-work';

export async function logAdminAction(
  { db, now }: QueryScope,
  action: Omit<Insertable<Tables['adminActions']>, 'createdAt'>,
): Promise<void> {
  await db
    .insertInto('adminActions')
    .values({ ...action, createdAt: now })
    .execute();
}

const adminLogQuery = prepareNewestFirstQuery(
  (db: Database) =>
    db
      .selectFrom('adminActions')
      .leftJoin('users as admin', 'admin.id', 'adminId')
      .leftJoin('users as subject', 'subject.id', 'subjectId')
      .leftJoin('bookings', 'bookings.id', 'bookingId')
      .selectAll('adminActions')
      .select(['adminActions.id as sequenceNumber', 'ref as bookingRef'])
      .select(['admin.name as adminName', 'subject.name as subjectName']),
  'adminActions.id',
);

export function listAdminLog(
  db: Database,
  cursor: string | undefined,
): Promise<Page<AdminLogEntry>> {
  return adminLogQuery.fetchPage(db, { cursor }, withIsoCreatedAt);
}
