import { isMessagingOpen } from '@hearthcut/core/booking-windows';
import { DomainError } from '@hearthcut/core/errors';
import { getFirstName } from '@hearthcut/core/names';
import type { Page } from '@hearthcut/core/schemas/common';
import type { Message, MessageInput } from '@hearthcut/core/schemas/messages';
import { sql } from 'kysely';
import type { Party, Viewer } from '../accounts/viewer';
import { getBookingRow, lockBooking, type BookingRow } from '../bookings/booking-rows';
import { getOtherRole, getPartyId } from '../bookings/parties';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { prepareNewestFirstQuery } from '../database/pagination';
import type { Placeholders } from '../database/prepared-query';
import { withIsoCreatedAt } from '../database/rows';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { notifyParty } from '../notifications/notify';

function announceMessage(
  work: UnitOfWork,
  booking: BookingRow,
  sender: Party,
  lastMessageNumber: number,
): void {
  const bookingId = booking.id;
  const recipientRole = getOtherRole(sender.role);
  const recipientId = getPartyId(booking, recipientRole);
  work.defer(
    work.db
      .insertInto('conversations')
      .values([
        { bookingId, lastMessageNumber, userId: sender.id, unreadCount: 0 },
        { bookingId, lastMessageNumber, userId: recipientId, unreadCount: 1 },
      ])
      .onConflict((conflict) =>
        conflict.columns(['bookingId', 'userId']).doUpdateSet({
          lastMessageNumber,
          unreadCount: sql`conversations.unread_count + excluded.unread_count`,
        }),
      )
      .execute(),
  );

  work.publishEvent([sender.id, recipientId], 'message:new', { bookingId });
  notifyParty(work, booking, recipientRole, {
    kind: 'message',
    title: 'New message',
    body: `${getFirstName(booking[sender.role].name)} sent you a message.`,
  });
}

export async function sendMessage(
  context: AppContext,
  sender: Party,
  bookingId: string,
  { id, text }: MessageInput,
): Promise<Message> {
  await context.rateLimiter.consume('messagesPerUser', sender.id);
  return runInTransaction(context, async (work) => {
    const { db, now } = work;
    const booking = await lockBooking(work, sender, bookingId);
    const sentMessage =
      id &&
      (await db
        .selectFrom('messages')
        .selectAll()
        .where((eb) => eb.and({ bookingId, id }))
        .executeTakeFirst());
    if (sentMessage) return withIsoCreatedAt(sentMessage);
    if (!isMessagingOpen(booking, now)) {
      throw new DomainError('action_unavailable', { message: 'This conversation has closed.' });
    }

    const message = await db
      .insertInto('messages')
      .values({ id, text, bookingId, senderRole: sender.role, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    announceMessage(work, booking, sender, message.sequenceNumber);
    return withIsoCreatedAt(message);
  });
}

const messagesQuery = prepareNewestFirstQuery(
  (db: Database, { bookingId }: Placeholders<{ bookingId: string }>) =>
    db.selectFrom('messages').selectAll().where('bookingId', '=', bookingId),
  'sequenceNumber',
);

export async function listMessages(
  db: Database,
  viewer: Viewer,
  bookingId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  await getBookingRow(db, viewer, bookingId);
  if (viewer.role === 'admin') {
    const dispute = await db
      .selectFrom('disputes')
      .select('id')
      .where('bookingId', '=', bookingId)
      .executeTakeFirst();
    if (!dispute) throw new DomainError('forbidden');
  }
  return messagesQuery.fetchPage(db, { bookingId, cursor }, withIsoCreatedAt);
}
