import type { Pool, PoolClient } from 'pg';
import { createDatabaseOnClients, type Database } from './connection';
import { withPreparedStatements, type StatementClient } from './statements';

/** Statements run in the order in which they are issued, whether or not each is awaited. */
export interface Transaction {
  db: Database;
  /** Leaves a write to be awaited before the commit, so that it can share a round trip. */
  defer(write: Promise<unknown>): void;
}

/** Sends the statements issued in one turn of the event loop with one system call. */
function batchWrites({ connection: { stream } }: PoolClient): void {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * Kysely's own transactions wait for each reply before sending the next statement, and a round
 * trip costs more than most of our statements. `pool` must have the `pipeline` option.
 */
export async function runPipelinedTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const statements = withPreparedStatements(client);
  let isOpen = true;
  let firstFailure: unknown;

  const query: StatementClient['query'] = (text, values) => {
    if (!isOpen) throw new Error('The transaction has ended');
    batchWrites(client);
    return statements.query(text, values);
  };
  const deferredWrites: Promise<unknown>[] = [];
  const defer: Transaction['defer'] = (write) => {
    deferredWrites.push(write.catch((error) => (firstFailure ??= error)));
  };
  const connection = { query, release: () => {} };
  const db = createDatabaseOnClients(async () => connection);

  try {
    // Kysely initialises on first use, during which statements could change order.
    await db.connection().execute(async () => defer(query('begin', [])));
    const result = await operation({ db, defer });
    await Promise.all(deferredWrites);
    if (firstFailure) throw firstFailure;

    isOpen = false;
    const { command } = await statements.query('commit', []);
    if (command !== 'COMMIT') throw new Error('A failed statement rolled the transaction back');
    statements.release();
    return result;
  } catch (error) {
    // After a failed write, later statements report only that the transaction is aborted.
    const cause = firstFailure ?? error;
    isOpen = false;
    // A connection that cannot roll back may still hold the transaction open, so it is discarded.
    const [rollback] = await Promise.allSettled([statements.query('rollback', [])]);
    statements.release(rollback.status === 'rejected');
    throw cause;
  }
}
