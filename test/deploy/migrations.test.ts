import { migrateDatabase } from '@hearthcut/server/database/migrate';
import { createLogger } from '@hearthcut/server/logger';
import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';
import { test } from '../support/cluster-test';

test('two processes that start together apply every migration once', async ({ cluster }) => {
  await Promise.all([cluster.startProcess(), cluster.startProcess()]);

  const { rows } = await cluster.pool.query('select name from kysely_migration order by name');
  expect(rows.map(({ name }) => `${name}.ts`)).toEqual(
    (await readdir('server/src/database/migrations')).sort(),
  );
});

test('a release refuses a database that a later release has migrated', async ({ cluster }) => {
  const migrate = () => migrateDatabase(cluster.databaseUrl, createLogger('error'));
  await migrate();
  await cluster.pool.query(`insert into kysely_migration values ('9999-later', '9999-01-01')`);

  await expect(migrate()).rejects.toThrow('9999-later');
});
