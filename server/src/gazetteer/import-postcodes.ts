import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { parse, type Info, type Options } from 'csv-parse';
import type { Pool, PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import {
  findColumnIndexes,
  isHeaderRow,
  parsePostcodeRow,
  type ColumnIndexes,
} from './postcode-rows';

const DELIMITERS = [',', ';', '\t', '|'];
const PROGRESS_INTERVAL_ROWS = 100_000;
const COPY_CHUNK_LENGTH = 64 * 1024;
/** Keeps an unclosed quote from buffering the rest of the file. */
const MAX_RECORD_LENGTH = 64 * 1024;

interface ImportResult {
  importedCount: number;
  /** Rows whose postcode has no position. */
  skippedCount: number;
}

type ProgressListener = (rowCount: number) => void;

/** Finds the header, which may follow title rows, and takes the file's delimiter from it. */
async function locateHeader(filePath: string): Promise<Options> {
  const head = await text(createReadStream(filePath, { end: MAX_RECORD_LENGTH }));
  for (const [index, line] of head.split(/\r\n|\n|\r/).entries()) {
    const delimiter = DELIMITERS.find((candidate) => isHeaderRow(line.split(candidate)));
    if (delimiter) return { delimiter, from_line: index + 1 };
  }
  return {};
}

/** Streams the file into the temporary table `staged_postcodes`. */
async function stagePostcodes(
  client: PoolClient,
  filePath: string,
  onProgress: ProgressListener,
): Promise<ImportResult> {
  let rowCount = 0;
  let skippedCount = 0;

  async function* formatCopyChunks(
    records: AsyncIterable<{ record: string[]; info: Info }>,
  ): AsyncGenerator<string> {
    let columnIndexes: ColumnIndexes | undefined;
    let chunk = '';
    for await (const { record, info } of records) {
      const row = { cells: record, lineNumber: info.lines };
      if (!columnIndexes) {
        columnIndexes = findColumnIndexes(row);
        continue;
      }
      const postcode = parsePostcodeRow(row, columnIndexes);
      if (postcode) chunk += `${postcode.code}\t${postcode.lat}\t${postcode.lng}\t${info.lines}\n`;
      else skippedCount += 1;

      rowCount += 1;
      if (rowCount % PROGRESS_INTERVAL_ROWS === 0) onProgress(rowCount);
      if (chunk.length >= COPY_CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
      }
    }
    yield chunk;
  }

  await client.query(`
    create temporary table staged_postcodes (like postcodes, line_number integer) on commit drop`);
  const headerOptions = await locateHeader(filePath);
  await pipeline(
    createReadStream(filePath),
    parse({
      ...headerOptions,
      bom: true,
      info: true,
      ltrim: true,
      max_record_size: MAX_RECORD_LENGTH,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    }),
    formatCopyChunks,
    client.query(copyFrom('copy staged_postcodes from stdin')),
  );
  if (rowCount % PROGRESS_INTERVAL_ROWS !== 0) onProgress(rowCount);
  return { importedCount: rowCount - skippedCount, skippedCount };
}

async function assertNoConflictingRows(client: PoolClient): Promise<void> {
  const { rows } = await client.query<{ code: string; lines: number[] }>(`
    select code, array[min(line_number), max(line_number)] as lines
    from staged_postcodes
    group by code
    having min(lat) <> max(lat) or min(lng) <> max(lng)
    limit 1`);
  const [conflict] = rows;
  if (!conflict) return;
  throw new Error(
    `Lines ${conflict.lines.join(' and ')}: postcode "${conflict.code}" is repeated with different positions.`,
  );
}

async function mergeStagedPostcodes(client: PoolClient): Promise<void> {
  await client.query(`
    insert into postcodes (code, lat, lng)
    select distinct on (code) code, lat, lng from staged_postcodes order by code
    on conflict (code) do update set lat = excluded.lat, lng = excluded.lng
    where (postcodes.lat, postcodes.lng) <> (excluded.lat, excluded.lng)`);
  // Not TRUNCATE, whose lock would block lookups until the commit.
  await client.query('delete from postcode_districts');
  await client.query(`
    insert into postcode_districts (code, lat, lng)
    select left(code, -3), avg(lat), avg(lng) from postcodes group by 1`);
}

/**
 * Adds or updates the postcodes in the CSV file at `filePath`, in one transaction. Postcodes from
 * earlier imports stay, and retired ones are imported too, because people go on typing them.
 */
export async function importPostcodes(
  pool: Pool,
  filePath: string,
  onProgress: ProgressListener,
): Promise<ImportResult> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    await client.query('set local statement_timeout = 0');
    // This mode makes a second import wait, but not a reader.
    await client.query('lock table postcodes in share row exclusive mode');
    const result = await stagePostcodes(client, filePath, onProgress);
    if (result.importedCount === 0) throw new Error(`${filePath} has no postcode with a position.`);
    await assertNoConflictingRows(client);
    await mergeStagedPostcodes(client);
    await client.query('commit');
    return result;
  } finally {
    // Closing the connection rolls back a failed import, even in the middle of a COPY.
    client.release(true);
  }
}
