import type { Page } from '@hearthcut/core/schemas/common';
import type { Conversation } from '@hearthcut/core/schemas/messages';
import type { Party } from '../accounts/viewer';
import { getBookingRow, partyColumns } from '../bookings/booking-rows';
import { getOtherRole, presentParty } from '../bookings/parties';
import type { Database } from '../database/connection';
import { prepareNewestFirstQuery } from '../database/pagination';
import type { Placeholders } from '../database/prepared-query';
import type { QueryScope } from '../database/unit-of-work';

const conversationsQuery = prepareNewestFirstQuery(
  (db: Database, { userId }: Placeholders<{ userId: string }>) =>
    db
      .selectFrom('conversations')
      .innerJoin('bookings', 'bookings.id', 'conversations.bookingId')
      .innerJoin('messages', 'sequenceNumber', 'lastMessageNumber')
      .select(['conversations.bookingId', 'unreadCount', 'status', 'startAt', 'endAt', 'timeZone'])
      .select(['sequenceNumber', 'messages.id', 'senderRole', 'text', 'messages.createdAt'])
      .select(partyColumns)
      .where('userId', '=', userId),
  'lastMessageNumber',
);

export function listConversations(
  { db, now }: QueryScope,
  party: Party,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  return conversationsQuery.fetchPage(db, { userId: party.id, cursor }, (row) => ({
    bookingId: row.bookingId,
    status: row.status,
    startAt: row.startAt.toISOString(),
    timeZone: row.timeZone,
    otherParty: presentParty(row, getOtherRole(party.role), party.role, now),
    lastMessage: {
      id: row.id,
      senderRole: row.senderRole,
      text: row.text,
      createdAt: row.createdAt.toISOString(),
    },
    unreadCount: row.unreadCount,
  }));
}

export async function markConversationRead(
  db: Database,
  party: Party,
  bookingId: string,
): Promise<void> {
  await getBookingRow(db, party, bookingId);
  await db
    .updateTable('conversations')
    .set({ unreadCount: 0 })
    .where((eb) => eb.and({ bookingId, userId: party.id }))
    .execute();
}
