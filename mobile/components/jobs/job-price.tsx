import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { PriceBreakdown } from '../booking-parts/price-breakdown';
import { Card } from '../common/card';
import { Divider } from '../common/divider';
import { Text } from '../common/text';
import { ValueRow } from '../common/value-row';
import { getJobEarnings } from './job-earnings';

function StylistShare({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['jobs', 'booking-parts']);
  const { formatMoney } = useMoney(booking.currency);
  const { receipt, cancelFeeCents, isWaived } = booking;
  const earnings = getJobEarnings(booking);
  if (!earnings) {
    return <Text color="secondary">{t(isWaived ? 'price.waived' : 'price.notCharged')}</Text>;
  }
  const isLateCancel = cancelFeeCents > 0;
  return (
    <>
      {isLateCancel && (
        <ValueRow label={t('price.cancelFee')} value={formatMoney(cancelFeeCents)} />
      )}
      {receipt && receipt.tipCents > 0 && (
        <ValueRow label={t('booking-parts:price.tip')} value={formatMoney(receipt.tipCents)} />
      )}
      {receipt?.refunds.map(({ id, amountCents }) => (
        <ValueRow key={id} label={t('price.refund')} value={formatMoney(-amountCents)} />
      ))}
      <ValueRow
        label={t(`price.${earnings.state}`)}
        value={formatMoney(earnings.amountCents)}
        emphasis="total"
      />
      <Text variant="meta" color="secondary">
        {t(isLateCancel ? 'price.cancelFeeShare' : 'price.share')}
      </Text>
    </>
  );
}

/** The breakdown that the client sees, then the stylist's share of it. */
export function JobPrice({ booking }: { booking: Booking }): ReactNode {
  return (
    <Card variant="raised">
      <PriceBreakdown price={booking} isSubtotal />
      <Divider />
      <StylistShare booking={booking} />
    </Card>
  );
}
