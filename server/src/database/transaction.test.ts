import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import type { TestApi } from '../../../test/support/test-api';
import type { Database } from './connection';
import { runPipelinedTransaction } from './transaction';

const UNIQUE_VIOLATION = '23505';

function insertPostcode(db: Database, code: string) {
  return sql`insert into postcodes values (${code}, 0, 0)`.execute(db);
}

async function listPostcodes(api: TestApi) {
  const { rows } = await api.pool.query('select code from postcodes order by code');
  return rows.map((row) => row.code);
}

test('deferred writes are committed before the result is returned', async ({ api }) => {
  await runPipelinedTransaction(api.context.pool, async ({ db, defer }) => {
    defer(insertPostcode(db, 'N1'));
    defer(insertPostcode(db, 'N2'));
  });
  expect(await listPostcodes(api)).toEqual(['N1', 'N2']);
});

test('a read sees a deferred write that was issued before it', async ({ api }) => {
  const { rows } = await runPipelinedTransaction(api.context.pool, ({ db, defer }) => {
    defer(insertPostcode(db, 'N1'));
    return sql`select code from postcodes`.execute(db);
  });
  expect(rows).toEqual([{ code: 'N1' }]);
});

test('a failed deferred write rolls back the others', async ({ api }) => {
  const transaction = runPipelinedTransaction(api.context.pool, async ({ db, defer }) => {
    for (const code of ['N1', 'N1', 'N2']) defer(insertPostcode(db, code));
  });
  await expect(transaction).rejects.toMatchObject({ code: UNIQUE_VIOLATION });
  expect(await listPostcodes(api)).toEqual([]);
});

test('a failed deferred write is reported in place of the failures that it causes', async ({
  api,
}) => {
  const transaction = runPipelinedTransaction(api.context.pool, async ({ db, defer }) => {
    for (const code of ['N1', 'N1']) defer(insertPostcode(db, code));
    await insertPostcode(db, 'N2');
  });
  await expect(transaction).rejects.toMatchObject({ code: UNIQUE_VIOLATION });
});

test('an error thrown straight after a deferred write is reported, and undoes it', async ({
  api,
}) => {
  const error = new Error('Refused');
  const transaction = runPipelinedTransaction(api.context.pool, async ({ db, defer }) => {
    defer(insertPostcode(db, 'N1'));
    throw error;
  });
  await expect(transaction).rejects.toBe(error);
  expect(await listPostcodes(api)).toEqual([]);
});

test('a failure that the operation swallowed is not reported as a commit', async ({ api }) => {
  const transaction = runPipelinedTransaction(api.context.pool, ({ db }) =>
    Promise.allSettled([insertPostcode(db, 'N1'), insertPostcode(db, 'N1')]),
  );
  await expect(transaction).rejects.toThrow('rolled the transaction back');
});

test('a transaction’s handle refuses statements once it has ended', async ({ api }) => {
  const { db } = await runPipelinedTransaction(
    api.context.pool,
    async (transaction) => transaction,
  );
  await expect(insertPostcode(db, 'N1')).rejects.toThrow('The transaction has ended');
});
