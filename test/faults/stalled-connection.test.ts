import { createDatabase, createPool } from '@hearthcut/server/database/connection';
import { createLogger } from '@hearthcut/server/logger';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/cluster-test';
import { startDatabaseProxy } from './database-proxy';

test('a write does not join a transaction whose rollback timed out', async ({ cluster }) => {
  await cluster.pool.query('create table writes (label text)');
  const proxy = await startDatabaseProxy(cluster.databaseUrl);
  const pool = createPool(proxy.url, createLogger('silent'), { max: 1, query_timeout: 2000 });
  const db = createDatabase(pool);

  const stalledTransaction = db.transaction().execute(async (transaction) => {
    proxy.bufferReplies();
    await sql`insert into writes values ('refused')`.execute(transaction);
  });
  await expect(stalledTransaction).rejects.toThrow();
  proxy.flushReplies();
  await sql`insert into writes values ('acknowledged')`.execute(db);
  await pool.end();

  const { rows } = await cluster.pool.query('select label from writes');
  expect(rows).toEqual([{ label: 'acknowledged' }]);
});
