import { findAction } from '@hearthcut/core/booking-actions';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOtherParty } from '../../hooks/use-other-party';
import { usePhoneCall } from '../../hooks/use-phone-call';
import { IconButton } from '../common/icon-button';

/** Renders nothing unless the other party's phone number is shared. */
export function CallButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('messages');
  const { firstName: name, phone } = useOtherParty(booking);
  const callPhone = usePhoneCall();
  if (!phone) return null;
  return (
    <IconButton
      icon="phone-outline"
      label={t('contact.call', { name })}
      variant="tile"
      onPress={() => callPhone(phone)}
    />
  );
}

export function ContactButtons({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('messages');
  const { firstName: name } = useOtherParty(booking);
  const unreadCount = booking.unreadMessageCount;
  return (
    <View className="flex-row gap-2">
      {(booking.hasMessages || findAction(booking, 'message')) && (
        <IconButton
          icon="message-outline"
          label={
            unreadCount > 0
              ? t('contact.messageUnread', { name, unreadCount })
              : t('contact.message', { name })
          }
          variant="tile"
          badgeCount={unreadCount}
          onPress={() => router.push(`/booking/${booking.id}/chat`)}
        />
      )}
      <CallButton booking={booking} />
    </View>
  );
}
