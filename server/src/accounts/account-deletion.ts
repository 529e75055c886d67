import { DomainError } from '@hearthcut/core/errors';
import type { DeletionPreview } from '@hearthcut/core/schemas/accounts';
import { hasOpenDispute, involvesUser } from '../bookings/booking-rows';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { runInTransaction } from '../database/unit-of-work';
import { lockStylist } from '../stylists/stylist-rows';
import { lockUser } from './accounts';
import { erasePersonalData } from './personal-data-erasure';

export async function countUnsettledBookings(db: Database, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('bookings')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(involvesUser(userId))
    .where((eb) =>
      eb.or([
        eb('closedAt', 'is', null),
        eb('clientId', '=', userId).and('dueCents', '>', 0),
        hasOpenDispute,
      ]),
    )
    .executeTakeFirstOrThrow();
  return count;
}

export async function previewDeletion(db: Database, userId: string): Promise<DeletionPreview> {
  const balance = await db
    .selectFrom('stylistBalances')
    .select('owedCents')
    .where('stylistId', '=', userId)
    .executeTakeFirst();
  return {
    blockingBookingCount: await countUnsettledBookings(db, userId),
    owedCents: balance?.owedCents ?? 0,
  };
}

export function deleteAccount(context: AppContext, userId: string): Promise<void> {
  return runInTransaction(context, async (work) => {
    // A new booking takes the same locks, so none can appear between the check and the erasure.
    const user = await lockUser(work, userId);
    if (user.chosenRole === 'stylist') await lockStylist(work, userId);
    if ((await countUnsettledBookings(work.db, userId)) > 0) {
      throw new DomainError('account_has_active_bookings');
    }
    await erasePersonalData(work, user);
  });
}
