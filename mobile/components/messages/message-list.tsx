import { findAction } from '@hearthcut/core/booking-actions';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { Message } from '@hearthcut/core/schemas/messages';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIST_KEYBOARD_PROPS } from '../../constants/list-keyboard';
import { spacing } from '../../constants/theme';
import { useRole } from '../../hooks/use-account';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { useVisitTime } from '../../hooks/use-visit-time';
import { flattenPages } from '../../store/api/base-api';
import {
  useListMessagesInfiniteQuery,
  useMarkMessagesReadMutation,
} from '../../store/api/messages-api';
import { EmptyState } from '../common/empty-state';
import { QueryState } from '../common/query-state';
import { ScreenBody } from '../common/screen-body';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { Spinner } from '../common/spinner';
import { Text } from '../common/text';
import { MessageBubble } from './message-bubble';

const ESTIMATED_MESSAGE_HEIGHT = 72;

export function MessageListSkeleton(): ReactNode {
  return (
    <Skeleton repeatCount={2} className="mt-auto px-4 pb-12">
      <SkeletonBlock className="h-14 w-3/5" />
      <SkeletonBlock className="h-10 w-1/2 self-end" />
    </Skeleton>
  );
}

interface MessageRowProps {
  booking: Booking;
  message: Message;
  previousMessage: Message | undefined;
}

function MessageRow({ booking, message, previousMessage }: MessageRowProps): ReactNode {
  const { formatDay, formatTime } = useVisitTime();
  const role = useRole();
  const { timeZone } = booking;
  const sender = booking[message.senderRole];
  const day = formatDay(message.createdAt, timeZone);
  const time = formatTime(message.createdAt, timeZone);
  const startsNewDay = !previousMessage || formatDay(previousMessage.createdAt, timeZone) !== day;
  // An admin sees the thread laid out as the client does, with each sender named.
  const outgoingRole = role === 'admin' ? 'client' : role;
  return (
    <>
      {startsNewDay && (
        <Text variant="meta" color="secondary" isBold className="py-3 text-center">
          {day}
        </Text>
      )}
      <MessageBubble
        text={message.text}
        caption={role === 'admin' ? `${sender.name} · ${time}` : time}
        sender={sender}
        isOutgoing={message.senderRole === outgoingRole}
      />
    </>
  );
}

/** The thread, oldest at the top. It marks the messages as read while it is on screen. */
export function MessageList({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('messages');
  const query = useListMessagesInfiniteQuery(booking.id);
  const [markMessagesRead] = useMarkMessagesReadMutation();
  const listRef = useRef<LegendListRef>(null);
  const messages = flattenPages(query.currentData).reverse();
  const newestMessageId = messages.at(-1)?.id;
  const isNewestMessageOwn = useRole() === messages.at(-1)?.senderRole;
  const shouldMarkRead = useIsScreenVisible() && booking.unreadMessageCount > 0;

  useEffect(() => {
    if (shouldMarkRead && newestMessageId) void markMessagesRead(booking.id);
  }, [shouldMarkRead, newestMessageId, booking.id, markMessagesRead]);

  useEffect(() => {
    if (isNewestMessageOwn) void listRef.current?.scrollToEnd({ animated: false });
  }, [isNewestMessageOwn, newestMessageId]);

  return (
    <QueryState query={query} skeleton={<MessageListSkeleton />}>
      {() =>
        messages.length === 0 ? (
          <ScreenBody>
            <EmptyState
              drawing="chat"
              title={t(findAction(booking, 'message') ? 'chat.empty' : 'chat.emptyClosed')}
              message={t('chat.emptyAdvice')}
            />
          </ScreenBody>
        ) : (
          <LegendList
            ref={listRef}
            data={messages}
            keyExtractor={(message) => message.id}
            renderItem={({ item, index, data }) => (
              <MessageRow booking={booking} message={item} previousMessage={data[index - 1]} />
            )}
            // Loading older messages changes which row starts a day.
            extraData={messages.length}
            estimatedItemSize={ESTIMATED_MESSAGE_HEIGHT}
            recycleItems={false}
            alignItemsAtEnd
            initialScrollAtEnd
            maintainScrollAtEnd
            maintainVisibleContentPosition
            onStartReached={() => query.hasNextPage && query.fetchNextPage()}
            ListHeaderComponent={query.hasNextPage ? <Spinner /> : null}
            {...LIST_KEYBOARD_PROPS}
            style={{ flex: 1 }}
            contentContainerStyle={{ paddingLeft: spacing.large, paddingRight: spacing.large }}
          />
        )
      }
    </QueryState>
  );
}
