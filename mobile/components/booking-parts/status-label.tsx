import type { BookingStatus } from '@hearthcut/core/lifecycle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import type { IconName } from '../common/icon';
import { IconLine } from '../common/icon-line';

export const STATUS_APPEARANCES: Record<BookingStatus, { icon: IconName; color: ColorName }> = {
  requested: { icon: 'clock-outline', color: 'star' },
  confirmed: { icon: 'check-circle-outline', color: 'go' },
  on_the_way: { icon: 'car', color: 'accent' },
  arrived: { icon: 'map-marker-outline', color: 'accent' },
  in_progress: { icon: 'content-cut', color: 'accent' },
  completed: { icon: 'check-all', color: 'info' },
  cancelled: { icon: 'cancel', color: 'danger' },
  declined: { icon: 'close-circle-outline', color: 'danger' },
  expired: { icon: 'timer-sand-complete', color: 'warning' },
};

export function StatusLabel({ status }: { status: BookingStatus }): ReactNode {
  const { t } = useTranslation('booking-parts');
  return (
    <IconLine {...STATUS_APPEARANCES[status]} isBold>
      {t(`status.${status}`)}
    </IconLine>
  );
}
