import { createFieldError } from '@hearthcut/core/errors';
import { LIMITS } from '@hearthcut/core/limits';
import { idSchema, instantSchema, type Page, type PageQuery } from '@hearthcut/core/schemas/common';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import * as z from 'zod';
import type { Database } from './connection';
import { prepareQuery, type Placeholders } from './prepared-query';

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

interface Keyset<DB, Table extends keyof DB, Row> {
  /** The sort key, which must be unique across the rows. */
  columns: StringReference<DB, Table>[];
  direction: 'asc' | 'desc';
  keySchema: z.ZodType<unknown[]>;
  getKey: (row: Row) => unknown[];
}

export interface PagedQuery<Values, Row> {
  fetchPage<Item>(
    db: Database,
    values: Values & PageQuery,
    toItem: (row: Row) => Item,
  ): Promise<Page<Item>>;
}

/** Keyset pagination: any page costs one index range scan, however deep it is. */
export function preparePagedQuery<Values, DB, Table extends keyof DB, Row>(
  buildQuery: (db: Database, values: Placeholders<Values>) => SelectQueryBuilder<DB, Table, Row>,
  { columns, direction, keySchema, getKey }: NoInfer<Keyset<DB, Table, Row>>,
): PagedQuery<Values, Row> {
  const references = columns.map((column) => sql.ref(column));

  function selectPage(
    db: Database,
    values: Placeholders<Values>,
  ): SelectQueryBuilder<DB, Table, Row> {
    // As a parameter, the limit makes the planner prefer index order even where lists are short.
    const query = buildQuery(db, values).limit(LIMITS.pageSize + 1);
    return references.reduce((ordered, column) => ordered.orderBy(column, direction), query);
  }
  const firstPageQuery = prepareQuery(selectPage);
  // The parts of the cursor's key are the values named 0, 1 and so on.
  const laterPageQuery = prepareQuery<Values & Record<number, unknown>, Row>((db, values) => {
    const key = columns.map((_column, index) => values[index]);
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    return selectPage(db, values).where(
      sql<boolean>`(${sql.join(references)}) ${operator} (${sql.join(key)})`,
    );
  });

  return {
    async fetchPage(db, values, toItem) {
      const rows: Row[] = await (values.cursor
        ? laterPageQuery.execute(db, { ...values, ...decodeCursor(values.cursor, keySchema) })
        : firstPageQuery.execute(db, values));
      const lastRow = rows.length > LIMITS.pageSize ? rows[LIMITS.pageSize - 1] : undefined;
      return {
        items: rows.slice(0, LIMITS.pageSize).map(toItem),
        nextCursor: lastRow ? encodeCursor(getKey(lastRow)) : null,
      };
    },
  };
}

/** Pages by a table's sequence number, newest first. */
export function prepareNewestFirstQuery<
  Values,
  DB,
  Table extends keyof DB,
  Row extends { sequenceNumber: number },
>(
  buildQuery: (db: Database, values: Placeholders<Values>) => SelectQueryBuilder<DB, Table, Row>,
  sequenceColumn: NoInfer<StringReference<DB, Table>>,
): PagedQuery<Values, Row> {
  return preparePagedQuery(buildQuery, {
    columns: [sequenceColumn],
    direction: 'desc',
    keySchema: sequenceKeySchema,
    getKey: (row) => [row.sequenceNumber],
  });
}

/** For lists that a limit keeps short. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
