import type { BookingParty } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../common/avatar';
import { Text } from '../common/text';

interface MessageBubbleProps {
  text: string;
  caption: string;
  sender: BookingParty;
  /** An outgoing message is green and at the right. */
  isOutgoing: boolean;
}

export function MessageBubble({
  text,
  caption,
  sender,
  isOutgoing,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation('messages');
  const surface = isOutgoing ? 'rounded-tl-dialog bg-go' : 'rounded-tr-dialog bg-field';
  return (
    <View
      accessible
      role="article"
      aria-label={t('chat.messageLabel', { name: sender.name, text, caption })}
      className={`gap-2 pb-3 ${isOutgoing ? 'flex-row-reverse' : 'flex-row'}`}
    >
      <Avatar name={sender.name} photoUrl={sender.photoUrl} size={32} />
      <View className={`max-w-[75%] gap-1 ${isOutgoing ? 'items-end' : 'items-start'}`}>
        <View className={`max-w-full rounded-b-dialog px-3.5 py-2 ${surface}`}>
          <Text variant="row" color={isOutgoing ? 'ground' : 'text'} selectable>
            {text}
          </Text>
        </View>
        <Text variant="meta" color="secondary" className="px-1">
          {caption}
        </Text>
      </View>
    </View>
  );
}
