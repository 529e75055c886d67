import type { Balance } from '@hearthcut/core/schemas/admin';
import { idSchema, type Page } from '@hearthcut/core/schemas/common';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import type { Database, Tables } from '../database/connection';
import { preparePagedQuery } from '../database/pagination';
import { createNotFoundError } from '../database/rows';
import type { UnitOfWork } from '../database/unit-of-work';
import { getAvatarUrl } from '../photos/photo-urls';

type BalanceRow = Selectable<Tables['stylistBalances']> & { name: string; photoId: string | null };

const owedKeySchema = z.tuple([z.int(), idSchema]);

export function addToEarnings(work: UnitOfWork, stylistId: string, amountCents: number): void {
  work.defer(
    work.db
      .updateTable('stylistBalances')
      .set((eb) => ({ earnedCents: eb('earnedCents', '+', amountCents) }))
      .where('stylistId', '=', stylistId)
      .execute(),
  );
}

function selectBalances(
  db: Database,
): SelectQueryBuilder<Tables, 'stylistBalances' | 'users', BalanceRow> {
  return db
    .selectFrom('stylistBalances')
    .innerJoin('users', 'users.id', 'stylistId')
    .selectAll('stylistBalances')
    .select(['name', 'photoId']);
}

function toBalance(row: BalanceRow): Balance {
  return {
    ...row,
    photoUrl: getAvatarUrl(row.photoId),
    lastPayoutAt: row.lastPayoutAt?.toISOString() ?? null,
  };
}

export async function getBalance(db: Database, stylistId: string): Promise<Balance> {
  return toBalance(
    await selectBalances(db)
      .where('stylistId', '=', stylistId)
      .executeTakeFirstOrThrow(createNotFoundError),
  );
}

const balancesQuery = preparePagedQuery(
  (db: Database) =>
    selectBalances(db).where(sql<boolean>`(earned_cents > 0 or paid_out_cents > 0)`),
  {
    columns: ['owedCents', 'stylistId'],
    direction: 'desc',
    keySchema: owedKeySchema,
    getKey: (row) => [row.owedCents, row.stylistId],
  },
);

/** Stylists who have ever earned, largest amount owed first. */
export function listBalances(db: Database, cursor: string | undefined): Promise<Page<Balance>> {
  return balancesQuery.fetchPage(db, { cursor }, toBalance);
}
