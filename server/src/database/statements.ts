import { memoize } from '@hearthcut/core/memoize';
import { hash } from 'node:crypto';
import pg from 'pg';
import { parseJsonWithCamelCaseKeys, toCamelCase } from './naming';

type Row = Record<string, unknown>;

interface StatementResult extends Pick<pg.QueryResult, 'command' | 'rowCount'> {
  rows: Row[];
}

/** The part of a pooled client that Kysely uses. */
export interface StatementClient {
  query(text: string, values: unknown[]): Promise<StatementResult>;
  release(shouldDiscard?: boolean): void;
}

/** PostgreSQL's reply to a prepared statement whose columns a migration has since changed. */
const STALE_STATEMENT_CODE = '0A000';

const { builtins } = pg.types;
const types = createNumberTypes();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text));
types.setTypeParser(builtins.JSON, parseJsonWithCamelCaseKeys);

/** Our counts, sums and averages are far below 2^53. */
export function createNumberTypes(): pg.TypeOverrides {
  const overrides = new pg.TypeOverrides();
  overrides.setTypeParser(builtins.INT8, Number);
  overrides.setTypeParser(builtins.NUMERIC, Number);
  return overrides;
}

// A script of several statements, such as a migration, cannot be prepared.
const getStatement = memoize((text: string) => ({
  name: text.includes(';') ? undefined : hash('sha1', text),
}));

const getRowMapper = memoize((columnList: string) => {
  const keys = columnList.split(',').map(toCamelCase);
  // Copying a template gives every row the same hidden class, which keeps access to it fast.
  const template: Row = Object.fromEntries(keys.map((key) => [key, null]));
  return (values: unknown[]): Row => {
    const row = { ...template };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  };
});

/** Names each statement, so that PostgreSQL plans it once for each connection. */
export function withPreparedStatements(client: pg.PoolClient): StatementClient {
  let hasStaleStatement = false;
  return {
    async query(text, values) {
      try {
        const { name } = getStatement(text);
        const result = await client.query({ name, text, values, types, rowMode: 'array' });
        const { command, rowCount, fields = [], rows = [] } = result;
        const toRow = getRowMapper(fields.map((field) => field.name).join());
        return { command, rowCount, rows: rows.map(toRow) };
      } catch (thrown) {
        const error = thrown as pg.DatabaseError;
        hasStaleStatement ||= error.code === STALE_STATEMENT_CODE;
        throw error;
      }
    },
    release: (shouldDiscard) => client.release(shouldDiscard || hasStaleStatement),
  };
}
