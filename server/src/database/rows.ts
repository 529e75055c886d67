import { DomainError } from '@hearthcut/core/errors';
import { sql, type RawBuilder } from 'kysely';

/** For `executeTakeFirstOrThrow`. Someone else's record is reported the same way as a missing one. */
export function createNotFoundError(): DomainError {
  return new DomainError('not_found');
}

/** Timestamps nested in JSON arrive as text in the connection's time zone, others as dates. */
export function withIsoCreatedAt<Row extends { createdAt: Date | string }>(
  row: Row,
): Omit<Row, 'createdAt'> & { createdAt: string } {
  return { ...row, createdAt: new Date(row.createdAt).toISOString() };
}

/** A LIKE pattern that matches `text` literally, anywhere in a value. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Counts the rows of `query` but stops at `maxCount`, so a badge costs the same for any backlog. */
export function countUpTo(maxCount: number, query: RawBuilder<unknown>): RawBuilder<number> {
  return sql<number>`(select count(*) from (${query} limit ${sql.lit(maxCount)}) as counted)`;
}
