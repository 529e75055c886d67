import type { Conversation } from '@hearthcut/core/schemas/messages';
import { toWallClock } from '@hearthcut/core/time-format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRole } from '../../hooks/use-account';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useListConversationsInfiniteQuery } from '../../store/api/messages-api';
import { BookingCardFrame, BookingCardSkeleton } from '../booking-parts/booking-card-frame';
import { StatusLabel } from '../booking-parts/status-label';
import { Avatar } from '../common/avatar';
import { Badge } from '../common/badge';
import { EmptyState } from '../common/empty-state';
import { PagedList } from '../common/paged-list';
import { TabScreen } from '../common/screen';
import { Text } from '../common/text';

function ConversationCard({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('messages');
  const { getToday, formatDay, formatTime, formatDayAndTime } = useVisitTime();
  const role = useRole();
  const { bookingId, status, startAt, timeZone, otherParty, unreadCount } = conversation;
  const { text, senderRole, createdAt } = conversation.lastMessage;
  const wasSentToday = toWallClock(createdAt, timeZone).date === getToday(timeZone);
  const isUnread = unreadCount > 0;
  return (
    <BookingCardFrame
      status={<StatusLabel status={status} />}
      time={formatDayAndTime(startAt, timeZone)}
      onPress={() => router.push(`/booking/${bookingId}/chat`)}
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={otherParty.name} photoUrl={otherParty.photoUrl} />
        <View className="flex-1">
          <Text variant="row" isBold numberOfLines={1}>
            {otherParty.name}
          </Text>
          <Text color={isUnread ? 'text' : 'secondary'} isBold={isUnread} numberOfLines={2}>
            {senderRole === role ? t('list.ownMessage', { text }) : text}
          </Text>
        </View>
        <View className="max-w-[30%] items-end gap-1 self-start pt-1">
          <Text variant="meta" color="secondary" className="text-right">
            {wasSentToday ? formatTime(createdAt, timeZone) : formatDay(createdAt, timeZone)}
          </Text>
          {isUnread && (
            <View role="img" aria-label={t('list.unread', { unreadCount })}>
              <Badge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </BookingCardFrame>
  );
}

export function ConversationsScreen(): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const query = useListConversationsInfiniteQuery();
  const role = useRole() === 'stylist' ? 'stylist' : 'client';
  return (
    <TabScreen title={t('common:tabs.messages')}>
      <PagedList
        query={query}
        getKey={(conversation) => conversation.bookingId}
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        estimatedItemHeight={110}
        skeleton={<BookingCardSkeleton />}
        emptyState={
          <EmptyState
            drawing="chat"
            title={t('list.empty')}
            message={t(`list.${role}.emptyAdvice`)}
            action={{
              label: t(`list.${role}.emptyAction`),
              onPress: () => router.navigate(role === 'stylist' ? '/schedule' : '/bookings'),
            }}
          />
        }
      />
    </TabScreen>
  );
}
