import type { InboxItem, NotificationKind } from '@hearthcut/core/schemas/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useAppSelector } from '../../store/hooks';
import { STATUS_APPEARANCES } from '../booking-parts/status-label';
import { Card } from '../common/card';
import { Icon, type IconName } from '../common/icon';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { openNotification } from './open-notification';
import { SendAgainButton } from './send-again-button';

const APPEARANCES: Record<NotificationKind, { icon: IconName; color: ColorName }> = {
  new_request: STATUS_APPEARANCES.requested,
  accepted: STATUS_APPEARANCES.confirmed,
  declined: STATUS_APPEARANCES.declined,
  expired: STATUS_APPEARANCES.expired,
  cancelled: STATUS_APPEARANCES.cancelled,
  on_the_way: STATUS_APPEARANCES.on_the_way,
  arrived: STATUS_APPEARANCES.arrived,
  visit_tomorrow: { icon: 'calendar-outline', color: 'info' },
  payment_reminder: { icon: 'credit-card-outline', color: 'info' },
  payment_received: { icon: 'cash-check', color: 'price' },
  refund: { icon: 'cash-refund', color: 'price' },
  debt_waived: { icon: 'cash-remove', color: 'info' },
  booking_settled: { icon: 'scale-balance', color: 'info' },
  payout: { icon: 'wallet-outline', color: 'price' },
  new_review: { icon: 'star-outline', color: 'star' },
  message: { icon: 'message-outline', color: 'go' },
  move_proposed: { icon: 'calendar-clock-outline', color: 'star' },
  move_accepted: { icon: 'calendar-check-outline', color: 'go' },
  move_declined: { icon: 'calendar-outline', color: 'info' },
  licence_submitted: { icon: 'card-account-details-outline', color: 'star' },
  licence_approved: { icon: 'check-decagram-outline', color: 'go' },
  licence_rejected: { icon: 'card-account-details-outline', color: 'danger' },
  suspended: { icon: 'account-cancel-outline', color: 'danger' },
  reinstated: { icon: 'account-check-outline', color: 'go' },
  dispute_opened: { icon: 'flag-outline', color: 'danger' },
  dispute_closed: { icon: 'flag-checkered', color: 'info' },
};

export function InboxRow({ item }: { item: InboxItem }): ReactNode {
  const { t } = useTranslation('inbox');
  const { formatTime } = useVisitTime();
  const user = useAppSelector((state) => state.session.user);
  const { icon, color } = APPEARANCES[item.kind];
  if (!user) return null;
  return (
    <Card role="group" variant={item.isRead ? 'outline' : 'raised'}>
      <Touchable onPress={() => openNotification(item, user)} className="flex-row gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-hairline">
          <Icon name={icon} size={22} color={color} />
        </View>
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="row" isBold className="flex-1">
              {item.title}
            </Text>
            <Text variant="meta" color="secondary">
              {formatTime(item.createdAt)}
            </Text>
            {!item.isRead && (
              <View role="img" aria-label={t('new')} className="h-2 w-2 rounded-full bg-accent" />
            )}
          </View>
          <Text color="secondary">{item.body}</Text>
        </View>
      </Touchable>
      {item.kind === 'expired' && user.role === 'client' && item.bookingId !== null && (
        <SendAgainButton bookingId={item.bookingId} />
      )}
    </Card>
  );
}
