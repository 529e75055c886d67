import type { Device } from '@hearthcut/core/schemas/notifications';
import { lockUser } from '../accounts/accounts';
import type { Session } from '../accounts/sessions';
import { attemptAdapterCall, callAdapterOrThrow } from '../adapter-calls';
import type { AppContext } from '../context';
import { runInTransaction } from '../database/unit-of-work';

/** A token belongs to the latest sign-in that registered it, and is dropped with that sign-in. */
export async function registerDevice(
  context: AppContext,
  session: Session,
  device: Device,
): Promise<void> {
  const sessionId = session.id;
  await runInTransaction(context, async (work) => {
    await lockUser(work, session.userId);
    await work.db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
    await work.db
      .insertInto('devices')
      .values({ ...device, sessionId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
      .execute();
  });
  await callAdapterOrThrow(context, 'registerDevice', 'temporarily_unavailable', () =>
    context.notifier.registerDevice(session.userId, device),
  );
}

export async function deliverPush(context: AppContext, notificationId: string): Promise<void> {
  const notification = await context.db
    .selectFrom('notifications')
    .select(['userId', 'kind', 'bookingId', 'title', 'body'])
    .where('id', '=', notificationId)
    .executeTakeFirst();
  // Account deletion removes notifications.
  if (!notification) return;

  const devices = await context.db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select(['token', 'platform'])
    .where('userId', '=', notification.userId)
    .execute();
  const message = { ...notification, bookingId: notification.bookingId ?? undefined };
  const outcome = await attemptAdapterCall(context, 'send', () =>
    context.notifier.send(message.userId, message, devices),
  );
  // A timeout is not retried: the push may have gone out, and a reminder must not repeat.
  if (outcome.status === 'threw')
    throw new Error(`notifier.send failed for notification ${notificationId}`);
}
