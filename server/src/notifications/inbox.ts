import type { Page } from '@hearthcut/core/schemas/common';
import {
  MAX_UNREAD_COUNT,
  type InboxItem,
  type UnreadCounts,
} from '@hearthcut/core/schemas/notifications';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { prepareNewestFirstQuery } from '../database/pagination';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import { countUpTo, withIsoCreatedAt } from '../database/rows';

const inboxQuery = prepareNewestFirstQuery(
  (db: Database, { userId }: Placeholders<{ userId: string }>) =>
    db
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', userId)
      .where('kind', '<>', 'message'),
  'sequenceNumber',
);

export function listInbox(
  db: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<InboxItem>> {
  return inboxQuery.fetchPage(db, { userId, cursor }, withIsoCreatedAt);
}

export async function markInboxRead(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where(sql<boolean>`not is_read`)
    .execute();
}

const unreadCountsQuery = prepareQuery((db, { userId }: Placeholders<{ userId: string }>) => {
  const notificationCount = countUpTo(
    MAX_UNREAD_COUNT,
    sql`select from notifications where user_id = ${userId} and not is_read`,
  );
  const maxCount = sql.lit(MAX_UNREAD_COUNT);
  const messageCount = sql<number>`(
    select least(coalesce(sum(unread_count), 0), ${maxCount}) from (
      select unread_count from conversations
      where user_id = ${userId} and unread_count > 0 limit ${maxCount}
    ) as unread
  )`;
  return db.selectNoFrom([
    notificationCount.as('notificationCount'),
    messageCount.as('messageCount'),
  ]);
});

export function getUnreadCounts(db: Database, userId: string): Promise<UnreadCounts> {
  return unreadCountsQuery.executeTakeFirstOrThrow(db, { userId });
}
