import { findAction } from '@hearthcut/core/booking-actions';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useRole } from '../../hooks/use-account';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useRouteBooking } from '../booking-parts/booking-query-state';
import { IconLine } from '../common/icon-line';
import { PinnedFooter } from '../common/pinned-footer';
import { QueryState } from '../common/query-state';
import { Screen } from '../common/screen';
import { ChatHeader } from './chat-header';
import { MessageComposer } from './message-composer';
import { MessageList, MessageListSkeleton } from './message-list';

function ChatFooter({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('messages');
  const role = useRole();
  return (
    <PinnedFooter>
      {findAction(booking, 'message') ? (
        <MessageComposer booking={booking} />
      ) : (
        <IconLine icon="lock-outline" color="secondary">
          {t(role === 'admin' ? 'chat.readOnly' : 'chat.closed')}
        </IconLine>
      )}
    </PinnedFooter>
  );
}

export function ChatScreen(): ReactNode {
  const query = useRouteBooking();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <Screen header={<ChatHeader booking={query.currentData} />}>
        <QueryState query={query} skeleton={<MessageListSkeleton />}>
          {(booking) => (
            <>
              <View className="flex-1">
                <MessageList booking={booking} />
              </View>
              <ChatFooter booking={booking} />
            </>
          )}
        </QueryState>
      </Screen>
    </KeyboardAvoidingView>
  );
}
