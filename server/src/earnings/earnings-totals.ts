import { addDays, getWeekStart } from '@hearthcut/core/calendar-dates';
import { DAYS_PER_WEEK, fromEpochMinute } from '@hearthcut/core/durations';
import { calculateJobEarnings } from '@hearthcut/core/job-earnings';
import type { EarningsSummary, EarningsWeek } from '@hearthcut/core/schemas/earnings';
import { toWallClock } from '@hearthcut/core/time-format';
import { getZonedDay } from '@hearthcut/core/zoned-days';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection';
import type { QueryScope } from '../database/unit-of-work';
import { getStylistRow } from '../stylists/stylist-rows';
import { isMoneyDue, listEarningsEntries } from './earnings-entries';

export async function getEarningsSummary(
  db: Database,
  stylistId: string,
): Promise<EarningsSummary> {
  const unpaidJobsQuery = db
    .selectFrom('bookings')
    .select(['status', 'subtotalCents', 'travelFeeCents', 'cancelFeeCents'])
    .where('stylistId', '=', stylistId)
    .where(isMoneyDue);
  const { unpaidJobs, lastPayoutAt, ...totals } = await db
    .selectFrom('stylistBalances')
    .innerJoin('stylistProfiles', 'userId', 'stylistId')
    .select(['earnedCents', 'paidOutCents', 'lastPayoutAt', 'timeZone'])
    .select(jsonArrayFrom(unpaidJobsQuery).as('unpaidJobs'))
    .where('stylistId', '=', stylistId)
    .executeTakeFirstOrThrow();
  return {
    ...totals,
    awaitingCents: unpaidJobs.reduce((sum, job) => sum + calculateJobEarnings(job, 0), 0),
    lastPayoutAt: lastPayoutAt?.toISOString() ?? null,
  };
}

export async function getEarningsWeek(
  { db, now }: QueryScope,
  stylistId: string,
  dateInWeek: string | undefined,
): Promise<EarningsWeek> {
  const stylist = await getStylistRow(db, stylistId);
  const monday = getWeekStart(dateInWeek ?? toWallClock(now, stylist.timeZone).date);
  const entries = await listEarningsEntries(db, stylist, {
    start: fromEpochMinute(getZonedDay(stylist.timeZone, monday).start),
    end: fromEpochMinute(getZonedDay(stylist.timeZone, addDays(monday, DAYS_PER_WEEK)).start),
  });
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(monday, dayIndex);
    const dayEntries = entries.filter((entry) => entry.date === date);
    return { date, amountCents: dayEntries.reduce((sum, entry) => sum + entry.amountCents, 0) };
  });
  return { days, entries };
}
