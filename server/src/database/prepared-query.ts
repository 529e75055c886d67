import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './connection';

/** Stands for the values of a prepared query while it is being built. */
export type Placeholders<Values> = { [Name in keyof Values]-?: RawBuilder<Values[Name]> };

export type PreparedQuery<Values, Row> = (db: Database, values: Values) => Promise<Row[]>;

class Placeholder {
  constructor(readonly name: string | symbol) {}
}

const placeholders = new Proxy({}, { get: (_target, name) => sql.val(new Placeholder(name)) });

/**
 * Builds and compiles a query on its first use only. For a large query, Kysely's builder costs more
 * than the round trip to PostgreSQL.
 */
export function prepareQuery<Values, Row>(
  buildQuery: (
    db: Database,
    values: Placeholders<Values>,
  ) => { compile(db: Database): CompiledQuery<Row> },
): PreparedQuery<Values, Row> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    compiled ??= buildQuery(db, placeholders as Placeholders<Values>).compile(db);
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}
