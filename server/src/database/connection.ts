import { SECOND_MS } from '@hearthcut/core/durations';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { hash } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { isDatabaseOutage } from './outage';
import type { AccountTables } from './tables/accounts';
import type { BookingTables } from './tables/bookings';
import type { MessagingTables } from './tables/messaging';
import type { PaymentTables } from './tables/payments';
import type { StylistTables } from './tables/stylists';

export interface Tables
  extends AccountTables, StylistTables, BookingTables, PaymentTables, MessagingTables {}

export type Database = Kysely<Tables>;

export const NO_QUERY_TIMEOUT: pg.PoolConfig = { statement_timeout: 0, query_timeout: 0 };

// Our counts, sums and averages are far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function createPool(
  databaseUrl: string,
  logger: Logger,
  config: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    // Shorter than the app's 15 s timeout, so that users get a 503 and not silence.
    connectionTimeoutMillis: 10 * SECOND_MS,
    statement_timeout: 10 * SECOND_MS,
    query_timeout: 12 * SECOND_MS,
    keepAlive: true,
    types,
    ...config,
  });
  // An unhandled 'error' event from a dropped connection would end the process.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Names each parameterised statement, so that PostgreSQL plans it once for each connection. */
function withPreparedStatements(client: pg.PoolClient): PostgresPoolClient {
  let isBroken = false;
  async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    try {
      return await client.query({
        text,
        values,
        name: values.length > 0 ? hash('sha1', text) : undefined,
      });
    } catch (error) {
      isBroken ||= isDatabaseOutage(error as Error);
      throw error;
    }
  }
  // After a timeout the connection may still hold an open transaction, so it is discarded.
  const release = (): void => client.release(isBroken);
  // Kysely's type also has a cursor overload, which we do not use.
  return { query, release } as unknown as PostgresPoolClient;
}

export function createDatabase(pool: pg.Pool): Database {
  const dialect = new PostgresDialect({
    pool: {
      connect: async () => withPreparedStatements(await pool.connect()),
      end: () => pool.end(),
    },
  });
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}
