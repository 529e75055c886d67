import type { Role } from '@hearthcut/core/schemas/accounts';
import type { NotificationKind } from '@hearthcut/core/schemas/notifications';
import { router } from 'expo-router';
import type { SessionUser } from '../../store/session-slice';

/** The fields that a push and an inbox item have in common. */
interface NotificationSubject {
  kind: NotificationKind;
  bookingId?: string | null;
}

const TAB_PATHS: Partial<Record<NotificationKind, string>> = {
  licence_submitted: '/licences',
  licence_approved: '/today',
  suspended: '/today',
  reinstated: '/today',
};

function getBookingPath(kind: NotificationKind, bookingId: string, role: Role | null): string {
  if (role === 'admin') return `/admin/booking/${bookingId}`;
  if (kind === 'message') return `/booking/${bookingId}/chat`;
  if (kind === 'payment_reminder') return `/client/pay/${bookingId}`;
  if (kind === 'refund' && role === 'client') return `/client/receipt/${bookingId}`;
  return `/booking/${bookingId}`;
}

function getDetailPath({ kind, bookingId }: NotificationSubject, user: SessionUser): string {
  if (kind === 'licence_rejected') return '/business/licence';
  if (kind === 'payout') return '/business/payouts';
  if (kind === 'new_review') return `/stylist/${user.id}/reviews`;
  return bookingId ? getBookingPath(kind, bookingId, user.role) : '/inbox';
}

/** Opens the screen that a push or an inbox item is about. */
export function openNotification(subject: NotificationSubject, user: SessionUser): void {
  const tabPath = TAB_PATHS[subject.kind];
  if (!tabPath) router.push(getDetailPath(subject, user));
  else if (router.canDismiss()) router.dismissTo(tabPath);
  else router.navigate(tabPath);
}
