import { sql } from 'kysely';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import type { UnitOfWork } from '../database/unit-of-work';

export interface JobPayloads {
  deliver_push: { notificationId: string };
  remove_card: { cardToken: string };
}

// Retries back off exponentially: a push is stale within minutes, but a card must be removed.
const MAX_ATTEMPTS: Record<keyof JobPayloads, number> = { deliver_push: 6, remove_card: 25 };

const addJobQuery = prepareQuery(
  (_db, job: Placeholders<{ name: string; payload: string; maxAttempts: number }>) =>
    sql`select from graphile_worker.add_job(${job.name}, ${job.payload}, max_attempts => ${job.maxAttempts})`,
);

/** The job is stored in the caller's transaction, so it exists exactly when its cause does. */
export function enqueueJob<Name extends keyof JobPayloads>(
  work: UnitOfWork,
  name: Name,
  payload: JobPayloads[Name],
): void {
  const job = { name, payload: JSON.stringify(payload), maxAttempts: MAX_ATTEMPTS[name] };
  work.defer(addJobQuery.execute(work.db, job));
}
