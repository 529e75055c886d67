import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Pool } from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../../test/support/api-test';
import { importPostcodes } from './import-postcodes';

const HEADER = 'postcode,latitude,longitude';
const VALID_ROW = 'N1 1AA,51.5,-0.1';
const STORED_ROW = { code: 'N11AA', lat: 51.5, lng: -0.1 };

async function importLines(pool: Pool, lines: string[], onProgress = vi.fn()) {
  const directory = await mkdtemp(join(tmpdir(), 'postcodes-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'postcodes.csv');
  await writeFile(filePath, lines.join('\n'));
  return importPostcodes(pool, filePath, onProgress);
}

async function listRows(pool: Pool, table = 'postcodes') {
  return (await pool.query(`select * from ${table} order by code`)).rows;
}

/** Runs a PL/pgSQL `statement` in the import's transaction, after its last write. */
async function addImportTrigger(pool: Pool, statement: string) {
  await pool.query(`
    create function run_test_statement() returns trigger language plpgsql
      as $$ begin ${statement}; return null; end $$;
    create trigger after_import after insert on postcode_districts
      execute function run_test_statement()`);
  onTestFinished(async () => {
    await pool.query('drop function run_test_statement cascade');
  });
}

test('reads the columns of the ONS directory, retired postcodes included', async ({ api }) => {
  await importLines(api.pool, [
    'pcd,pcds,doterm,oslaua,lat,long',
    '"N1  1AA","N1 1AA","201610","E09000019",51.5,-0.1',
  ]);
  expect(await listRows(api.pool)).toEqual([STORED_ROW]);
});

test.for([
  ['other headers in another order', ['Lng, Post_Code ,LAT', '-0.1,n11aa ,51.5']],
  ['a byte order mark', [`\ufeff${HEADER}`, VALID_ROW]],
  ['mixed line endings', [`${HEADER}\r`, VALID_ROW, '']],
  ['empty rows', [HEADER, '', '  ', ',,', VALID_ROW]],
  ['semicolons and decimal commas', ['postcode;latitude;longitude', 'N1 1AA;51,5;-0,1']],
  ['tabs', ['postcode\tlatitude\tlongitude', 'N1 1AA\t51.5\t-0.1']],
  ['a title above the header', ['Postcode list, May 2027', '', HEADER, VALID_ROW]],
  ['a repeated row', [HEADER, VALID_ROW, VALID_ROW]],
] as [string, string[]][])('reads a file with %s', async ([, lines], { api }) => {
  await importLines(api.pool, lines);
  expect(await listRows(api.pool)).toEqual([STORED_ROW]);
});

test('skips and counts postcodes with no position', async ({ api }) => {
  const lines = [HEADER, VALID_ROW, 'N1 1AB,99.999999,0.000000', 'N1 1AD,,', 'N1 1AE,0,0'];
  expect(await importLines(api.pool, lines)).toEqual({ importedCount: 1, skippedCount: 3 });
});

test('centres each district on its postcodes', async ({ api }) => {
  await importLines(api.pool, [HEADER, 'N1 1AA,51,-1', 'N1 2AA,52,0', 'N11 1AA,53,-2']);
  expect(await listRows(api.pool, 'postcode_districts')).toEqual([
    { code: 'N1', lat: 51.5, lng: -0.5 },
    { code: 'N11', lat: 53, lng: -2 },
  ]);
});

test('updates the postcodes in a later file and keeps the others', async ({ api }) => {
  await importLines(api.pool, [HEADER, VALID_ROW, 'N2 2BB,51,-1']);
  await importLines(api.pool, [HEADER, 'N2 2BB,52,-2']);
  expect(await listRows(api.pool)).toEqual([STORED_ROW, { code: 'N22BB', lat: 52, lng: -2 }]);
});

test('stores every row of a file that spans several chunks', async ({ api }) => {
  const rows = Array.from({ length: 9000 }, (_, index) => `N${1000 + index}AA,51.5,-0.1`);
  await importLines(api.pool, [HEADER, ...rows]);
  expect(await listRows(api.pool)).toHaveLength(9000);
});

test('reports the number of rows read', async ({ api }) => {
  const onProgress = vi.fn();
  await importLines(api.pool, [HEADER, VALID_ROW, 'N1 1AD,,'], onProgress);
  expect(onProgress).toHaveBeenLastCalledWith(2);
});

test.for([
  ['N1,51.5,-0.1', 'Line 3: postcode "N1"'],
  ['N1 2AA,north,-0.1', 'Line 3: latitude "north"'],
  ['N1 2AA,91,-0.1', 'Line 3: latitude "91"'],
  ['N1 2AA,51.5,', 'Line 3: longitude ""'],
  ['N1 2AA,51.5', 'on line 3'],
  ['N1 1AA,52,-0.1', 'Lines 2 and 3: postcode "N11AA"'],
])('names the line of the invalid row %j', async ([row, expectedMessage], { api }) => {
  await expect(importLines(api.pool, [HEADER, VALID_ROW, row])).rejects.toThrow(expectedMessage);
});

test('names a missing column', async ({ api }) => {
  await expect(importLines(api.pool, ['postcode,easting,northing', 'N1 1AA,1,2'])).rejects.toThrow(
    'has no latitude column',
  );
});

test('refuses a file with no postcodes', async ({ api }) => {
  await expect(importLines(api.pool, [HEADER])).rejects.toThrow('has no postcode with a position');
});

test('changes nothing when a row is invalid', async ({ api }) => {
  await importLines(api.pool, [HEADER, VALID_ROW]);
  await expect(importLines(api.pool, [HEADER, 'N1 1AA,52,-2', 'N2 2BB,x,y'])).rejects.toThrow(
    'Line 3',
  );
  expect(await listRows(api.pool)).toEqual([STORED_ROW]);
});

test('runs without the pool’s statement timeout', async ({ api }) => {
  await addImportTrigger(api.pool, `assert current_setting('statement_timeout') = '0'`);
  expect(await importLines(api.pool, [HEADER, VALID_ROW])).toMatchObject({ importedCount: 1 });
});

test('lookups return the previous positions until the import commits', async ({ api }) => {
  const { pool, context } = api;
  await importLines(pool, [HEADER, VALID_ROW]);
  await addImportTrigger(pool, 'perform pg_advisory_xact_lock(1)');
  const lockHolder = await pool.connect();
  await lockHolder.query('select pg_advisory_lock(1)');

  const runningImport = importLines(pool, [HEADER, 'N1 1AA,52,-2']);
  const blockedSessions =
    'select from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))';
  await vi.waitUntil(async () => (await lockHolder.query(blockedSessions)).rowCount, {
    timeout: 60_000,
  });
  const matches = await Promise.all(['N1 1AA', 'N1'].map(context.geocoder.geocode));
  lockHolder.release(true);
  await runningImport;

  expect(matches.flat()).toMatchObject([{ lat: 51.5 }, { lat: 51.5 }]);
});
