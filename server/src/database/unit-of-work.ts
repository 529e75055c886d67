import type { AppContext } from '../context';
import type { PublishEvent } from '../realtime/event-hub';
import type { Database } from './connection';
import { runPipelinedTransaction, type Transaction } from './transaction';

/** A database handle and the instant at which its queries are evaluated. */
export interface QueryScope {
  db: Database;
  now: Date;
}

/** One transaction at one instant. It has no adapters, so no lock is held across a vendor call. */
export interface UnitOfWork extends QueryScope, Transaction {
  /** Queues a socket event, which is sent only if the transaction commits. */
  publishEvent: PublishEvent;
}

export function createQueryScope(context: AppContext): QueryScope {
  return { db: context.db, now: context.clock.now() };
}

/** To avoid deadlocks, lock rows in this order: user, stylist profile, booking, balance. */
export async function runInTransaction<Result>(
  context: AppContext,
  operation: (work: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  const events: Parameters<PublishEvent>[] = [];
  const publishEvent: PublishEvent = (...event) => void events.push(event);
  const result = await runPipelinedTransaction(context.pool, ({ db, defer }) =>
    operation({ db, defer, now: context.clock.now(), publishEvent }),
  );
  for (const event of events) context.publishEvent(...event);
  return result;
}
