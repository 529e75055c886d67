import type { Device } from '@hearthcut/core/schemas/notifications';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { lockUser } from '../accounts/accounts';
import type { Session } from '../accounts/sessions';
import { attemptAdapterCall, callAdapterOrThrow } from '../adapter-calls';
import type { AppContext } from '../context';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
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
    work.defer(work.db.deleteFrom('devices').where('sessionId', '=', sessionId).execute());
    work.defer(
      work.db
        .insertInto('devices')
        .values({ ...device, sessionId })
        .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
        .execute(),
    );
  });
  await callAdapterOrThrow(context, 'registerDevice', 'temporarily_unavailable', () =>
    context.notifier.registerDevice(session.userId, device),
  );
}

const deliveryQuery = prepareQuery(
  (db, { notificationId }: Placeholders<{ notificationId: string }>) =>
    db
      .selectFrom('notifications')
      .select(['userId', 'kind', 'bookingId', 'title', 'body'])
      .select((eb) =>
        jsonArrayFrom(
          eb
            .selectFrom('devices')
            .innerJoin('sessions', 'sessions.id', 'sessionId')
            .select(['token', 'platform'])
            .whereRef('sessions.userId', '=', 'notifications.userId'),
        ).as('devices'),
      )
      .where('id', '=', notificationId),
);

export async function deliverPush(context: AppContext, notificationId: string): Promise<void> {
  const delivery = await deliveryQuery.executeTakeFirst(context.db, { notificationId });
  // Account deletion removes notifications.
  if (!delivery) return;

  const { devices, ...notification } = delivery;
  const message = { ...notification, bookingId: notification.bookingId ?? undefined };
  const outcome = await attemptAdapterCall(context, 'send', () =>
    context.notifier.send(message.userId, message, devices),
  );
  // A timeout is not retried: the push may have gone out, and a reminder must not repeat.
  if (outcome.status === 'threw')
    throw new Error(`notifier.send failed for notification ${notificationId}`);
}
