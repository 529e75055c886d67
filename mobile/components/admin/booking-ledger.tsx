import type { AdminBooking } from '@hearthcut/core/schemas/admin';
import type { PaymentStatus } from '@hearthcut/core/schemas/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { Text } from '../common/text';

const AMOUNT_COLORS: Record<PaymentStatus, ColorName> = {
  pending: 'star',
  settled: 'price',
  refunded: 'price',
  failed: 'secondary',
};

interface LedgerRowProps {
  title: string;
  details: (string | null)[];
  amount: string;
  status: PaymentStatus;
}

function LedgerRow({ title, details, amount, status }: LedgerRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Text variant="row" color={AMOUNT_COLORS[status]} isBold>
          {amount}
        </Text>
      }
    />
  );
}

/** Every charge attempt and refund, and what is still due. */
export function BookingLedger({ record }: { record: AdminBooking }): ReactNode {
  const { booking, payments, refunds } = record;
  const { t } = useTranslation(['admin', 'payments']);
  const { formatMoney } = useMoney(booking.currency);
  const { formatDayAndTime } = useVisitTime();

  return (
    <RowGroup role="group" aria-label={t('ledger.title')}>
      {payments.length === 0 && <ListRow icon="credit-card-off-outline" title={t('ledger.none')} />}
      {payments.map(
        ({ id, status, brand, last4, tipCents, amountCents, failureReason, createdAt }) => (
          <LedgerRow
            key={id}
            title={t(`ledger.charge.${status}`)}
            details={[
              formatDayAndTime(createdAt, booking.timeZone),
              last4 && t('payments:card.label', { brand, last4 }),
              tipCents > 0 ? t('ledger.tip', { amount: formatMoney(tipCents) }) : null,
              failureReason,
            ]}
            amount={formatMoney(amountCents)}
            status={status}
          />
        ),
      )}
      {refunds.map(({ id, status, amountCents, reason, createdAt }) => (
        <LedgerRow
          key={id}
          title={t(`ledger.refund.${status}`)}
          details={[formatDayAndTime(createdAt, booking.timeZone), reason]}
          amount={formatMoney(-amountCents)}
          status={status}
        />
      ))}
      {booking.dueCents > 0 && (
        <LedgerRow
          title={t('ledger.due')}
          details={[t(booking.cancelFeeCents > 0 ? 'ledger.dueFee' : 'ledger.dueVisit')]}
          amount={formatMoney(booking.dueCents)}
          status="pending"
        />
      )}
    </RowGroup>
  );
}
