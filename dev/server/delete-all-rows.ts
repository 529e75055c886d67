import type { Pool } from 'pg';

/** Empties the product's and the stand-ins' tables, and keeps the schema. */
export async function deleteAllRows(pool: Pool): Promise<void> {
  const { rows: tables } = await pool.query<{ name: string }>(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'dev') and tablename !~ '^(kysely_|state$)'`);
  // In one statement, foreign keys are checked only after every table is empty.
  const deletions = tables.map(({ name }, index) => `deletion_${index} as (delete from ${name})`);
  await pool.query(`with ${deletions.join(', ')} select`);
}
