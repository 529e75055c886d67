import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { Receipt } from '@hearthcut/core/schemas/payments';
import { formatZonedDate } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { Divider } from '../common/divider';
import { Text } from '../common/text';
import { ValueRow } from '../common/value-row';
import { formatCard } from './cards';
import { ChargeBreakdown } from './charge-breakdown';

interface ReceiptLinesProps {
  booking: Booking;
  receipt: Receipt;
}

/** The charge, its refunds, the card and the date. Put them in a `Card`. */
export function ReceiptLines({ booking, receipt }: ReceiptLinesProps): ReactNode {
  const { t } = useTranslation('payments');
  const { formatMoney } = useMoney(booking.currency);
  const { formatTime } = useVisitTime();
  const { timeZone } = booking;

  function formatFullDate(instant: string): string {
    return formatZonedDate(instant, timeZone, 'withYear');
  }

  return (
    <>
      <ChargeBreakdown
        booking={booking}
        tipCents={receipt.tipCents}
        totalCents={receipt.amountCents}
        totalLabel={t('receipt.charged')}
      />
      {receipt.refunds.map((refund) => (
        <View key={refund.id}>
          <ValueRow
            label={t('receipt.refund', { date: formatFullDate(refund.createdAt) })}
            value={formatMoney(-refund.amountCents)}
            valueColor="info"
            emphasis="subtotal"
          />
          <Text color="secondary">{refund.reason}</Text>
        </View>
      ))}
      <Divider className="-mx-3 my-1" />
      <ValueRow label={t('receipt.paidWith')} value={formatCard(receipt)} />
      <ValueRow
        label={t('receipt.paidOn')}
        value={`${formatFullDate(receipt.paidAt)}, ${formatTime(receipt.paidAt, timeZone)}`}
      />
    </>
  );
}
