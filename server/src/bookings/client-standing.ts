import { DomainError } from '@hearthcut/core/errors';
import { LIMITS } from '@hearthcut/core/limits';
import { sql } from 'kysely';
import type { QueryScope } from '../database/unit-of-work';
import { hasOpenDispute } from './booking-rows';

export async function assertClientMayBook(
  { db, now }: QueryScope,
  clientId: string,
): Promise<void> {
  const bookingCount = db
    .selectFrom('bookings')
    .select(db.fn.countAll<number>().as('count'))
    .where('clientId', '=', clientId);
  const { openRequestCount, unpaidCount } = await db
    .selectNoFrom([
      bookingCount
        .where('closedAt', 'is', null)
        .where('status', '=', 'requested')
        .where('expiresAt', '>', now)
        .as('openRequestCount'),
      bookingCount.where(sql<boolean>`due_cents > 0 and not ${hasOpenDispute}`).as('unpaidCount'),
    ])
    .executeTakeFirstOrThrow();
  if (Number(unpaidCount) >= LIMITS.maxUnpaidBookings)
    throw new DomainError('too_many_unpaid_bookings');
  if (Number(openRequestCount) >= LIMITS.maxOpenRequests)
    throw new DomainError('too_many_open_requests');
}
