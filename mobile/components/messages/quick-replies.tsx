import type { BookingStatus } from '@hearthcut/core/lifecycle';
import type { PartyRole } from '@hearthcut/core/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useRole } from '../../hooks/use-account';
import type messages from '../../i18n/en/messages.json';
import { Chip } from '../common/chip';

type ReplyKey = keyof typeof messages.quickReplies;

const REPLY_KEYS: Partial<Record<BookingStatus, Record<PartyRole, ReplyKey[]>>> = {
  confirmed: {
    stylist: ['seeYouThen', 'runningLate', 'askParking', 'outside'],
    client: ['seeYouThen', 'runningLate', 'ringBell'],
  },
  on_the_way: {
    stylist: ['outside', 'runningLate', 'askParking'],
    client: ['ringBell', 'runningLate', 'noProblem'],
  },
  arrived: { stylist: ['outside', 'askDoor'], client: ['comingToDoor', 'ringBell'] },
  completed: { stylist: ['thanks'], client: ['thanks'] },
};

interface QuickRepliesProps {
  status: BookingStatus;
  isDisabled: boolean;
  onSelect: (text: string) => void;
}

/** One-tap messages that suit the reader's role and the stage of the visit. */
export function QuickReplies({ status, isDisabled, onSelect }: QuickRepliesProps): ReactNode {
  const { t } = useTranslation('messages');
  const role = useRole() === 'stylist' ? 'stylist' : 'client';
  const replies = REPLY_KEYS[status]?.[role].map((key) => t(`quickReplies.${key}`));
  if (!replies) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1"
      contentContainerClassName="gap-1.5 px-4"
    >
      {replies.map((text) => (
        <Chip key={text} label={text} isDisabled={isDisabled} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}
