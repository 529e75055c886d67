import type { Role } from '@hearthcut/core/schemas/accounts';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { prepareQuery, type Placeholders } from '../database/prepared-query';

export interface SessionIdentity {
  id: string;
  userId: string;
  role: Role | null;
}

export type FindSession = (sessionId: string) => Promise<SessionIdentity | undefined>;

const MAX_BATCH_SIZE = 100;

const sessionsQuery = prepareQuery((db, { ids }: Placeholders<{ ids: readonly string[] }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'role'])
    .where(sql<boolean>`sessions.id = any(${ids})`)
    .where('deletedAt', 'is', null),
);

/** Requests that arrive in the same turn of the event loop share one query. Nothing is cached. */
export function createSessionFinder(db: Database): FindSession {
  const loader = new DataLoader(
    async (ids: readonly string[]) => {
      const sessions = await sessionsQuery.execute(db, { ids });
      return ids.map((id) => sessions.find((session) => session.id === id));
    },
    { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
  );
  return (sessionId) => loader.load(sessionId);
}
