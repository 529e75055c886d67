import { sql } from 'kysely';
import type { UnitOfWork } from '../database/unit-of-work';

export interface JobPayloads {
  deliver_push: { notificationId: string };
  remove_card: { cardToken: string };
}

// Retries back off exponentially: a push is stale within minutes, but a card must be removed.
const MAX_ATTEMPTS: Record<keyof JobPayloads, number> = { deliver_push: 6, remove_card: 25 };

/** The job is stored in the caller's transaction, so it exists exactly when its cause does. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  work: UnitOfWork,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}, max_attempts => ${MAX_ATTEMPTS[name]}
    )`.execute(work.db);
}
