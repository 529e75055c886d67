import { CALLED_OFF_STATUSES, hasStatus } from '@hearthcut/core/lifecycle';
import { getFirstName } from '@hearthcut/core/names';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { Banner } from '../common/banner';

/** Explains a booking that is waiting or was called off. Other statuses need no explanation. */
export function StatusNotice({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const { formatMoney } = useMoney(booking.currency);
  const { formatTime } = useVisitTime();
  const { status, expiresAt, cancelledBy, cancelReason, cancelFeeCents } = booking;
  const name = getFirstName(booking.stylist.name);

  function describeOutcome(): string {
    if (status === 'declined' || status === 'expired') return t(`notice.${status}`, { name });
    if (booking.isNoShow) return t('notice.noShow', { name });
    return t(`notice.cancelledBy.${cancelledBy ?? 'system'}`, { name });
  }

  function describeCost(): string {
    if (cancelFeeCents === 0) return t('notice.notCharged');
    if (booking.isWaived) return t('notice.feeWaived');
    return t(booking.receipt ? 'notice.feeCharged' : 'notice.feeDue', {
      fee: formatMoney(cancelFeeCents),
    });
  }

  if (expiresAt) {
    return (
      <Banner
        tone="info"
        icon="timer-sand"
        title={t('notice.requested', { name })}
        message={t('notice.lapses', { name, time: formatTime(expiresAt, booking.timeZone) })}
      />
    );
  }
  if (!hasStatus(booking, CALLED_OFF_STATUSES)) return null;

  const reason = cancelReason && !booking.isNoShow && t('notice.reason', { reason: cancelReason });
  const lines = [reason, booking.payment?.declineReason, describeCost()].filter(Boolean);
  return (
    <Banner
      tone={booking.payment?.declineReason ? 'warning' : 'info'}
      title={describeOutcome()}
      message={lines.join('\n')}
    />
  );
}
