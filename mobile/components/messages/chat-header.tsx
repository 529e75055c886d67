import type { Booking } from '@hearthcut/core/schemas/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRole } from '../../hooks/use-account';
import { useOtherParty } from '../../hooks/use-other-party';
import { useVisitTime } from '../../hooks/use-visit-time';
import { Avatar } from '../common/avatar';
import { BackButton } from '../common/back-button';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { CallButton } from './contact-buttons';

function ChatTitle({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('messages');
  const { formatDayAndTime } = useVisitTime();
  const isAdmin = useRole() === 'admin';
  const { name, photoUrl } = useOtherParty(booking);
  return (
    <>
      <Touchable
        accessibilityHint={t('chat.openBooking')}
        onPress={() => router.push(`/booking/${booking.id}`)}
        className="flex-1 flex-row items-center gap-3"
      >
        <Avatar name={name} photoUrl={photoUrl} size={40} />
        <View className="flex-1">
          <Text variant="row" isBold numberOfLines={1}>
            {isAdmin ? t('chat.bothParties', { stylist: name, client: booking.client.name }) : name}
          </Text>
          <Text variant="meta" color="secondary" numberOfLines={2}>
            {t('visitAt', { time: formatDayAndTime(booking.startAt, booking.timeZone) })}
          </Text>
        </View>
      </Touchable>
      {!isAdmin && <CallButton booking={booking} />}
    </>
  );
}

export function ChatHeader({ booking }: { booking: Booking | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 border-b border-hairline py-2 pl-1.5 pr-4">
      <BackButton />
      {booking ? (
        <ChatTitle booking={booking} />
      ) : (
        <Text role="heading" variant="header">
          {t('tabs.messages')}
        </Text>
      )}
    </View>
  );
}
