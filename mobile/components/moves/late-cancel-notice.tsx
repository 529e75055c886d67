import { quoteCancelFee } from '@hearthcut/core/lifecycle';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../hooks/use-account';
import { useMoney } from '../../hooks/use-money';
import { useNow } from '../../hooks/use-now';
import { IconLine } from '../common/icon-line';

interface LateCancelNoticeProps {
  booking: Booking;
  newStartAt: string;
}

/** Warns a client when `newStartAt` is too close to be cancelled for free. */
export function LateCancelNotice({ booking, newStartAt }: LateCancelNoticeProps): ReactNode {
  const { t } = useTranslation('moves');
  const { formatShortMoney } = useMoney(booking.currency);
  const role = useRole();
  const now = useNow();
  const movedBooking = { ...booking, startAt: new Date(newStartAt) };
  const feeCents = role ? quoteCancelFee(movedBooking, role, now) : 0;
  if (feeCents === 0) return null;
  return (
    <IconLine icon="alert-outline" color="warningLight">
      {t('lateCancel', { fee: formatShortMoney(feeCents) })}
    </IconLine>
  );
}
