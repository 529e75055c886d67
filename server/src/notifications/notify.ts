import type { PartyRole } from '@hearthcut/core/schemas/accounts';
import type { PushMessage } from '@hearthcut/core/schemas/notifications';
import { getPartyId, type BookingIdentity } from '../bookings/parties';
import type { UnitOfWork } from '../database/unit-of-work';
import { enqueueJob } from '../jobs/job-queue';

/** Shown on lock screens, so it never quotes text that a user typed, which may hold an address. */
export type Notification = Omit<PushMessage, 'userId'>;

/** Adds the notification to the user's inbox and queues its push. */
export async function notifyUser(
  work: UnitOfWork,
  userId: string,
  notification: Notification,
): Promise<void> {
  const { kind } = notification;
  const { id } = await work.db
    .insertInto('notifications')
    // Messages have an unread count of their own.
    .values({ ...notification, userId, isRead: kind === 'message', createdAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(work, 'deliver_push', { notificationId: id });
  work.publishEvent([userId], 'notification:new', { kind });
}

export function notifyParty(
  work: UnitOfWork,
  booking: BookingIdentity,
  role: PartyRole,
  notification: Notification,
): Promise<void> {
  return notifyUser(work, getPartyId(booking, role), { ...notification, bookingId: booking.id });
}

export async function notifyAdmins(work: UnitOfWork, notification: Notification): Promise<void> {
  const admins = await work.db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.ref('isAdmin'))
    .execute();
  for (const admin of admins) await notifyUser(work, admin.id, notification);
}
