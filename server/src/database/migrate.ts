import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../logger';
import { createDatabase, createPool, NO_QUERY_TIMEOUT } from './connection';
import { accountsMigration } from './migrations/0001-accounts';
import { stylistsMigration } from './migrations/0002-stylists';
import { bookingsMigration } from './migrations/0003-bookings';
import { paymentsMigration } from './migrations/0004-payments';
import { messagingMigration } from './migrations/0005-messaging';
import { infrastructureMigration } from './migrations/0006-infrastructure';
import { listingsMigration } from './migrations/0007-listings';

function toMigration(statements: string): Migration {
  return {
    up: async (db) => {
      await sql.raw(statements).execute(db);
    },
  };
}

const MIGRATIONS = {
  '0001-accounts': toMigration(accountsMigration),
  '0002-stylists': toMigration(stylistsMigration),
  '0003-bookings': toMigration(bookingsMigration),
  '0004-payments': toMigration(paymentsMigration),
  '0005-messaging': toMigration(messagingMigration),
  '0006-infrastructure': toMigration(infrastructureMigration),
  '0007-listings': toMigration(listingsMigration),
};

/** Brings our schema and the job queue's up to date. Concurrent callers run one at a time. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger, NO_QUERY_TIMEOUT);
  const db = createDatabase(pool);
  try {
    await db.transaction().execute(async (lockHolder) => {
      await sql`select pg_advisory_xact_lock(hashtext('hearthcut.migrate'))`.execute(lockHolder);
      const provider = { getMigrations: async () => MIGRATIONS };
      const { error } = await new Migrator({ db, provider }).migrateToLatest();
      if (error) throw error;
      await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    });
  } finally {
    await pool.end();
  }
}
