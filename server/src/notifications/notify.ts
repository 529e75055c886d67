import type { PartyRole } from '@hearthcut/core/schemas/accounts';
import type { PushMessage } from '@hearthcut/core/schemas/notifications';
import type { Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { getPartyId, type BookingIdentity } from '../bookings/parties';
import type { Tables } from '../database/connection';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import type { UnitOfWork } from '../database/unit-of-work';
import { enqueueJob } from '../jobs/job-queue';

/** Shown on lock screens, so it never quotes text that a user typed, which may hold an address. */
export type Notification = Omit<PushMessage, 'userId'>;

type NotificationRow = Omit<Selectable<Tables['notifications']>, 'sequenceNumber'>;

const insertNotificationQuery = prepareQuery(
  (
    db,
    { id, userId, bookingId, kind, title, body, isRead, createdAt }: Placeholders<NotificationRow>,
  ) =>
    db
      .insertInto('notifications')
      .values({ id, userId, bookingId, kind, title, body, isRead, createdAt }),
);

/** Adds the notification to the user's inbox and queues its push. */
export function notifyUser(
  work: UnitOfWork,
  userId: string,
  { kind, title, body, bookingId }: Notification,
): void {
  const id = randomUUID();
  // Messages have an unread count of their own.
  const isRead = kind === 'message';
  const row = {
    id,
    userId,
    bookingId: bookingId ?? null,
    kind,
    title,
    body,
    isRead,
    createdAt: work.now,
  };
  work.defer(insertNotificationQuery.execute(work.db, row));
  enqueueJob(work, 'deliver_push', { notificationId: id });
  work.publishEvent([userId], 'notification:new', { kind });
}

export function notifyParty(
  work: UnitOfWork,
  booking: BookingIdentity,
  role: PartyRole,
  notification: Notification,
): void {
  notifyUser(work, getPartyId(booking, role), { ...notification, bookingId: booking.id });
}

export async function notifyAdmins(work: UnitOfWork, notification: Notification): Promise<void> {
  const admins = await work.db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.ref('isAdmin'))
    .execute();
  for (const admin of admins) notifyUser(work, admin.id, notification);
}
