import { addMilliseconds } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import type { LocationPing } from '@hearthcut/core/schemas/socket-events';
import {
  buildTracking,
  isLocationShared,
  LOCATION_SHARING_AFTER_START_MS,
} from '@hearthcut/core/travel';
import type { AppContext } from '../context';
import { createNotFoundError } from '../database/rows';
import { runInTransaction, type QueryScope } from '../database/unit-of-work';

/** Keeps only the latest position, and sends it to the booking's client. */
export function recordLocationPing(
  context: AppContext,
  stylistId: string,
  { bookingId, lat, lng }: LocationPing,
): Promise<void> {
  return runInTransaction(context, async ({ db, now, publishEvent }) => {
    const booking = await db
      .selectFrom('bookings')
      .select(['clientId', 'status', 'startAt', 'addressSnapshot'])
      .where((eb) => eb.and({ id: bookingId, stylistId }))
      // Waits for a concurrent status change, so that no position is stored after arrival.
      .forShare()
      .executeTakeFirstOrThrow(createNotFoundError);
    if (!isLocationShared(booking, now) || !booking.addressSnapshot) {
      throw new DomainError('action_unavailable');
    }

    const position = { lat, lng, at: now };
    await db
      .insertInto('locationPings')
      .values({ bookingId, ...position })
      .onConflict((conflict) => conflict.column('bookingId').doUpdateSet(position))
      .execute();
    const tracking = buildTracking(position, booking.addressSnapshot, now);
    publishEvent([booking.clientId], 'location:update', { bookingId, ...tracking });
  });
}

export async function deleteExpiredPings({ db, now }: QueryScope): Promise<void> {
  await db
    .deleteFrom('locationPings')
    .using('bookings')
    .whereRef('bookings.id', '=', 'bookingId')
    .where('startAt', '<=', addMilliseconds(now, -LOCATION_SHARING_AFTER_START_MS))
    .execute();
}
