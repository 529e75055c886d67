import type { PartyRole } from '@hearthcut/core/schemas/accounts';
import type { NotificationKind } from '@hearthcut/core/schemas/notifications';
import type { Generated } from 'kysely';
import type { SequencedRow } from './accounts';

export interface MessagingTables {
  messages: SequencedRow & {
    bookingId: string;
    senderRole: PartyRole;
    text: string;
    createdAt: Date;
  };
  conversations: {
    bookingId: string;
    userId: string;
    lastMessageNumber: number;
    unreadCount: number;
  };
  notifications: SequencedRow & {
    userId: string;
    bookingId: string | null;
    kind: NotificationKind;
    title: string;
    body: string;
    isRead: Generated<boolean>;
    createdAt: Date;
  };
}
