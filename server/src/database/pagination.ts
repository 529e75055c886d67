import { createFieldError } from '@hearthcut/core/errors';
import { LIMITS } from '@hearthcut/core/limits';
import { idSchema, instantSchema, type Page } from '@hearthcut/core/schemas/common';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import * as z from 'zod';

const sequenceKeySchema = z.tuple([z.int()]);
export const instantKeySchema = z.tuple([
  instantSchema.transform((text) => new Date(text)),
  idSchema,
]);

export function encodeCursor(key: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'invalid_input', 'That page doesn’t exist. Reload the list.');
  }
}

interface KeysetOptions<DB, Table extends keyof DB, Row, Item> {
  cursor: string | undefined;
  /** The sort key, which must be unique across the rows. */
  columns: StringReference<DB, Table>[];
  direction: 'asc' | 'desc';
  keySchema: z.ZodType<unknown[]>;
  getKey: (row: Row) => unknown[];
  toItem: (row: Row) => Item;
}

/** Keyset pagination: any page costs one index range scan, however deep it is. */
export async function fetchPage<DB, Table extends keyof DB, Row, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  options: KeysetOptions<DB, Table, Row, Item>,
): Promise<Page<Item>> {
  const columns = options.columns.map((column) => sql.ref(column));
  let pageQuery = query.limit(sql.lit(LIMITS.pageSize + 1));
  for (const column of columns) pageQuery = pageQuery.orderBy(column, options.direction);
  if (options.cursor) {
    const key = decodeCursor(options.cursor, options.keySchema);
    const operator = sql.raw(options.direction === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(
      sql<boolean>`(${sql.join(columns)}) ${operator} (${sql.join(key)})`,
    );
  }

  const rows = await pageQuery.execute();
  const lastRow = rows.length > LIMITS.pageSize ? rows[LIMITS.pageSize - 1] : undefined;
  return {
    items: rows.slice(0, LIMITS.pageSize).map(options.toItem),
    nextCursor: lastRow ? encodeCursor(options.getKey(lastRow)) : null,
  };
}

/** Pages by a table's sequence number, newest first. */
export function fetchNewestPage<
  DB,
  Table extends keyof DB,
  Row extends { sequenceNumber: number },
  Item,
>(
  query: SelectQueryBuilder<DB, Table, Row>,
  sequenceColumn: StringReference<DB, Table>,
  cursor: string | undefined,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  return fetchPage(query, {
    cursor,
    columns: [sequenceColumn],
    direction: 'desc',
    keySchema: sequenceKeySchema,
    getKey: (row) => [row.sequenceNumber],
    toItem,
  });
}

/** For lists that a limit keeps short. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
