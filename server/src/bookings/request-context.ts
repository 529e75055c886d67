import type { Point } from '@hearthcut/core/geo';
import type { RequestContext, TravelGap } from '@hearthcut/core/schemas/bookings';
import { assessTravelGap } from '@hearthcut/core/travel';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { prepareQuery, type Placeholders } from '../database/prepared-query';

interface AdjacentJob {
  address: Point | null;
  gapMin: number;
}

/** Jobs further apart than this are not one journey. */
const MAX_GAP = sql`interval '6 hours'`;

const jobBeforeColumn = sql<AdjacentJob | null>`(
  select json_build_object('address', job.address_snapshot,
    'gapMin', date_part('epoch', bookings.start_at - job.end_at) / 60)
  from bookings job
  where job.stylist_id = bookings.stylist_id and job.holds_time
    and job.end_at between bookings.start_at - ${MAX_GAP} and bookings.start_at
  order by job.end_at desc limit 1
)`.as('jobBefore');

const jobAfterColumn = sql<AdjacentJob | null>`(
  select json_build_object('address', job.address_snapshot,
    'gapMin', date_part('epoch', job.start_at - bookings.end_at) / 60)
  from bookings job
  where job.stylist_id = bookings.stylist_id and job.holds_time
    and job.start_at between bookings.end_at and bookings.end_at + ${MAX_GAP}
  order by job.start_at limit 1
)`.as('jobAfter');

const historyColumn = sql<Pick<RequestContext, 'completedVisitCount' | 'unpaidVisitCount'>>`(
  select json_build_object('completedVisitCount', count(*),
    'unpaidVisitCount', count(*) filter (where visit.due_cents > 0))
  from bookings visit where visit.client_id = bookings.client_id and visit.status = 'completed'
)`.as('history');

const contextsQuery = prepareQuery((db, { bookingIds }: Placeholders<{ bookingIds: string[] }>) =>
  db
    .selectFrom('bookings')
    .select(['id', 'addressSnapshot', historyColumn, jobBeforeColumn, jobAfterColumn])
    .where(sql<boolean>`id = any(${bookingIds})`),
);

function toTravelGap(address: Point | null, job: AdjacentJob | null): TravelGap | null {
  return address && job?.address ? assessTravelGap(address, job.address, job.gapMin) : null;
}

export async function loadRequestContexts(
  db: Database,
  bookingIds: string[],
): Promise<Map<string, RequestContext>> {
  if (bookingIds.length === 0) return new Map();
  const rows = await contextsQuery.execute(db, { bookingIds });
  return new Map(
    rows.map(({ id, addressSnapshot, history, jobBefore, jobAfter }) => [
      id,
      {
        ...history,
        gapBefore: toTravelGap(addressSnapshot, jobBefore),
        gapAfter: toTravelGap(addressSnapshot, jobAfter),
      },
    ]),
  );
}
