import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './connection';

/** Stands for the values of a prepared query while it is being built. */
export type Placeholders<Values> = { [Name in keyof Values]-?: RawBuilder<Values[Name]> };

/** For a query fragment that serves both ordinary and prepared queries. */
export type Operand<Value> = Value | RawBuilder<Value>;

/** The methods match those of Kysely's query builders. */
export interface PreparedQuery<Values, Row> {
  execute(db: Database, values: Values): Promise<Row[]>;
  executeTakeFirst(db: Database, values: Values): Promise<Row | undefined>;
  executeTakeFirstOrThrow(db: Database, values: Values, createError?: () => Error): Promise<Row>;
}

class Placeholder {
  constructor(readonly name: string | symbol) {}
}

const placeholders = new Proxy({}, { get: (_target, name) => sql.val(new Placeholder(name)) });

/**
 * Builds and compiles a query on its first use only. Use it for a frequent or large query, which
 * costs more to build than to send.
 */
export function prepareQuery<Values, Row>(
  buildQuery: (
    db: Database,
    values: Placeholders<Values>,
  ) => { compile(db: Database): CompiledQuery<Row> },
): PreparedQuery<Values, Row> {
  let compiled: CompiledQuery<Row> | undefined;

  async function execute(db: Database, values: Values): Promise<Row[]> {
    compiled ??= buildQuery(db, placeholders as Placeholders<Values>).compile(db);
    const { query, queryId } = compiled;
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return (await db.executeQuery<Row>({ query, queryId, sql: compiled.sql, parameters })).rows;
  }

  return {
    execute,
    executeTakeFirst: async (db, values) => (await execute(db, values))[0],
    async executeTakeFirstOrThrow(
      db,
      values,
      createError = () => new Error('Query returned no row'),
    ) {
      const [row] = await execute(db, values);
      if (!row) throw createError();
      return row;
    },
  };
}
