import {
  calculatePercentage,
  LATE_CANCEL_FEE_PERCENT,
  TIP_PERCENTS,
} from '@hearthcut/core/pricing';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { PriceBreakdown } from '../booking-parts/price-breakdown';
import { Divider } from '../common/divider';
import { ValueRow } from '../common/value-row';

interface ChargeBreakdownProps {
  booking: Booking;
  tipCents: number;
  totalCents: number;
  totalLabel: string;
}

/** What a charge is made of: a visit and its tip, or a late-cancel fee. */
export function ChargeBreakdown({ booking, ...charge }: ChargeBreakdownProps): ReactNode {
  const { t } = useTranslation('payments');
  const { formatMoney, formatShortMoney } = useMoney(booking.currency);

  if (booking.status === 'completed') {
    const tipPercent = TIP_PERCENTS.find(
      (percent) => calculatePercentage(booking.subtotalCents, percent) === charge.tipCents,
    );
    return <PriceBreakdown price={booking} charge={{ ...charge, tipPercent }} />;
  }
  return (
    <>
      <ValueRow
        label={t('lateFee', {
          percent: LATE_CANCEL_FEE_PERCENT,
          subtotal: formatShortMoney(booking.subtotalCents),
        })}
        value={formatMoney(booking.cancelFeeCents)}
      />
      <Divider />
      <ValueRow label={charge.totalLabel} value={formatMoney(charge.totalCents)} emphasis="total" />
    </>
  );
}
