import { getFirstName } from '@hearthcut/core/names';
import type { ClientRecord, ClientRecordUpdate } from '@hearthcut/core/schemas/client-records';
import type { Page } from '@hearthcut/core/schemas/common';
import { sql } from 'kysely';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { prepareNewestFirstQuery } from '../database/pagination';
import type { Placeholders } from '../database/prepared-query';
import { createNotFoundError } from '../database/rows';
import { runInTransaction } from '../database/unit-of-work';

/** A stylist has a record, at first empty, of each client who has sent them a request. */
export async function getClientRecord(
  db: Database,
  stylistId: string,
  clientId: string,
): Promise<ClientRecord> {
  const { name, notes, isBlocked } = await db
    .selectFrom('users')
    .leftJoin('clientRecords', (join) =>
      join.onRef('clientId', '=', 'users.id').on('stylistId', '=', stylistId),
    )
    .select(['name', 'notes', 'isBlocked'])
    .where('users.id', '=', clientId)
    .where('deletedAt', 'is', null)
    .where(
      sql<boolean>`exists (select from bookings where client_id = users.id and stylist_id = ${stylistId})`,
    )
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    clientId,
    firstName: getFirstName(name),
    notes: notes ?? '',
    isBlocked: isBlocked ?? false,
  };
}

export function updateClientRecord(
  context: AppContext,
  stylistId: string,
  clientId: string,
  update: ClientRecordUpdate,
): Promise<ClientRecord> {
  return runInTransaction(context, async ({ db }) => {
    // Waits for a concurrent update or account deletion, so that neither is undone.
    await db.selectFrom('users').select('id').where('id', '=', clientId).forNoKeyUpdate().execute();
    const record = { ...(await getClientRecord(db, stylistId, clientId)), ...update };
    const fields = { notes: record.notes, isBlocked: record.isBlocked };
    await db
      .insertInto('clientRecords')
      .values({ stylistId, clientId, ...fields })
      .onConflict((conflict) => conflict.columns(['clientId', 'stylistId']).doUpdateSet(fields))
      .execute();
    return record;
  });
}

const clientRecordsQuery = prepareNewestFirstQuery(
  (db: Database, { stylistId }: Placeholders<{ stylistId: string }>) =>
    db
      .selectFrom('clientRecords')
      .innerJoin('users', 'users.id', 'clientId')
      .select(['sequenceNumber', 'clientId', 'name', 'notes', 'isBlocked'])
      .where('stylistId', '=', stylistId)
      .where((eb) => eb('isBlocked', 'is', true).or('notes', '<>', '')),
  'sequenceNumber',
);

export function listClientRecords(
  db: Database,
  stylistId: string,
  cursor: string | undefined,
): Promise<Page<ClientRecord>> {
  return clientRecordsQuery.fetchPage(db, { stylistId, cursor }, (row) => ({
    ...row,
    firstName: getFirstName(row.name),
  }));
}
