import { calculateJobEarnings, type JobPrice } from '@hearthcut/core/job-earnings';
import { getFirstName } from '@hearthcut/core/names';
import type { Page } from '@hearthcut/core/schemas/common';
import type { EarningsEntry } from '@hearthcut/core/schemas/earnings';
import { toWallClock } from '@hearthcut/core/time-format';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { BookingRow } from '../bookings/booking-rows';
import type { Database, Tables } from '../database/connection';
import { instantKeySchema, preparePagedQuery } from '../database/pagination';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import type { StylistRow } from '../stylists/stylist-rows';

interface Job extends JobPrice, Pick<BookingRow, 'ref' | 'items'> {
  bookingId: string;
  clientName: string;
}

export const isMoneyDue = sql<boolean>`due_cents > 0`;

function selectJobs(
  db: Database,
  stylistId: Expression<string>,
): SelectQueryBuilder<Tables, 'bookings' | 'users', Job> {
  return db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'clientId')
    .select(['bookings.id as bookingId', 'ref', 'items', 'users.name as clientName'])
    .select(['bookings.status', 'subtotalCents', 'travelFeeCents', 'cancelFeeCents'])
    .where('bookings.stylistId', '=', stylistId);
}

function toJobEntry(job: Job, tipCents: number, date: string): EarningsEntry {
  const isVisit = job.status === 'completed';
  return {
    id: job.bookingId,
    kind: isVisit ? 'visit' : 'late_cancel_fee',
    bookingId: job.bookingId,
    ref: job.ref,
    clientName: getFirstName(job.clientName),
    serviceNames: job.items.map((item) => item.nameSnapshot),
    date,
    amountCents: calculateJobEarnings(job, tipCents),
    servicesCents: isVisit ? job.subtotalCents : 0,
    travelCents: isVisit ? job.travelFeeCents : 0,
    tipCents,
  };
}

type Period = Placeholders<{ userId: string; start: Date; end: Date }>;

const paymentsQuery = prepareQuery((db, { userId, start, end }: Period) =>
  selectJobs(db, userId)
    .innerJoin('payments', 'payments.bookingId', 'bookings.id')
    .select((eb) => ['tipCents', eb.ref('paidAt').$notNull().as('paidAt')])
    .where('payments.status', '<>', 'failed')
    .where('paidAt', '>=', start)
    .where('paidAt', '<', end)
    .orderBy('paidAt'),
);

const refundsQuery = prepareQuery((db, { userId, start, end }: Period) =>
  selectJobs(db, userId)
    .innerJoin('refunds', 'refunds.bookingId', 'bookings.id')
    .select(['refunds.id', 'stylistShareCents', 'refunds.createdAt'])
    .where('refunds.stylistId', '=', userId)
    .where('refunds.status', '=', 'settled')
    .where('refunds.createdAt', '>=', start)
    .where('refunds.createdAt', '<', end)
    .orderBy('sequenceNumber'),
);

/** Payments and refunds from `period.start` up to but excluding `period.end`, by date. */
export async function listEarningsEntries(
  db: Database,
  { userId, timeZone }: StylistRow,
  period: { start: Date; end: Date },
): Promise<EarningsEntry[]> {
  const payments = await paymentsQuery.execute(db, { userId, ...period });
  const refunds = await refundsQuery.execute(db, { userId, ...period });

  const paymentEntries = payments.map((job) =>
    toJobEntry(job, job.tipCents, toWallClock(job.paidAt, timeZone).date),
  );
  const refundEntries = refunds.map((refund): EarningsEntry => ({
    ...toJobEntry(refund, 0, toWallClock(refund.createdAt, timeZone).date),
    id: refund.id,
    kind: 'refund',
    amountCents: -refund.stylistShareCents,
    servicesCents: 0,
    travelCents: 0,
  }));
  return [...paymentEntries, ...refundEntries].sort((a, b) => a.date.localeCompare(b.date));
}

const awaitingJobsQuery = preparePagedQuery(
  (db: Database, { userId }: Placeholders<{ userId: string }>) =>
    selectJobs(db, userId).select('startAt').where(isMoneyDue),
  {
    columns: ['startAt', 'bookings.id'],
    direction: 'desc',
    keySchema: instantKeySchema,
    getKey: (job) => [job.startAt, job.bookingId],
  },
);

export function listAwaitingEntries(
  db: Database,
  { userId, timeZone }: StylistRow,
  cursor: string | undefined,
): Promise<Page<EarningsEntry>> {
  return awaitingJobsQuery.fetchPage(db, { userId, cursor }, (job) =>
    toJobEntry(job, 0, toWallClock(job.startAt, timeZone).date),
  );
}
