import type { TimelineEvent } from '@hearthcut/core/schemas/admin';
import type { Database } from '../database/connection';
import { withIsoCreatedAt } from '../database/rows';
import type { UnitOfWork } from '../database/unit-of-work';

export function recordTimelineEvent(
  work: UnitOfWork,
  bookingId: string,
  event: Omit<TimelineEvent, 'createdAt'>,
): void {
  work.defer(
    work.db
      .insertInto('bookingEvents')
      .values({ ...event, bookingId, createdAt: work.now })
      .execute(),
  );
}

/** The request itself is not stored as an event, since the booking's row records it. */
export async function listTimeline(
  db: Database,
  booking: { id: string; createdAt: string },
): Promise<TimelineEvent[]> {
  const events = await db
    .selectFrom('bookingEvents')
    .select(['type', 'actor', 'reason', 'createdAt'])
    .where('bookingId', '=', booking.id)
    .orderBy('sequenceNumber')
    .execute();
  return [
    { type: 'requested', actor: 'client', reason: null, createdAt: booking.createdAt },
    ...events.map(withIsoCreatedAt),
  ];
}
