import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../../test/support/api-test';
import { createDatabase, createPool, type Database } from './connection';
import { prepareQuery, type Placeholders } from './prepared-query';

test('a row has camelCase keys, numbers and dates', async ({ api }) => {
  const createdAt = new Date('2027-06-14T08:00:00.123Z');
  const query = sql`select ${createdAt}::timestamptz as created_at, 4.5 as rating_avg, count(*)`;
  expect((await query.execute(api.context.db)).rows).toEqual([
    { createdAt, ratingAvg: 4.5, count: 1 },
  ]);
});

test('an instant is read correctly in any session time zone', async ({ api }) => {
  const instant = new Date('2027-06-14T08:00:00.120Z');
  const { rows } = await api.context.db.transaction().execute(async (db) => {
    await sql`set local time zone 'Asia/Kathmandu'`.execute(db);
    return sql`select ${instant}::timestamptz as instant`.execute(db);
  });
  expect(rows).toEqual([{ instant }]);
});

test('a prepared query is built once, and each call has its own values', async ({ api }) => {
  const buildQuery = vi.fn(
    (_db: Database, { text }: Placeholders<{ text: string }>) =>
      sql`select ${text} || ${'!'} as text`,
  );
  const query = prepareQuery(buildQuery);

  const rows = await Promise.all(
    ['a', "'; --"].map((text) => query.executeTakeFirst(api.context.db, { text })),
  );
  expect(rows).toEqual([{ text: 'a!' }, { text: "'; --!" }]);
  expect(buildQuery).toHaveBeenCalledOnce();
});

test('a statement that a migration made stale fails only once', async ({ api }) => {
  const pool = createPool(api.databaseUrl, api.context.logger, { max: 1 });
  onTestFinished(() => pool.end());
  const selectAll = () => sql`select * from samples`.execute(createDatabase(pool));
  await api.pool.query('create table samples as select 1 as first_value');
  await selectAll();

  await api.pool.query('alter table samples add second_value int default 2');
  await expect(selectAll()).rejects.toThrow('cached plan');
  expect((await selectAll()).rows).toEqual([{ firstValue: 1, secondValue: 2 }]);
});
