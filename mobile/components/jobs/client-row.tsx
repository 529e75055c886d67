import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { PartyRow } from '../booking-parts/party-row';
import { describeItem } from './describe-item';
import { getJobEarnings } from './job-earnings';

interface ClientRowProps {
  booking: Booking;
  /** Shown in place of the earnings. */
  controls?: ReactNode;
}

/** The client, with their record on a request and the services on a job. */
export function ClientRow({ booking, controls }: ClientRowProps): ReactNode {
  const { t } = useTranslation('jobs');
  const { formatShortMoney } = useMoney(booking.currency);
  const { client, items, receipt, requestContext } = booking;

  function getSubtitle(): string {
    if (requestContext) {
      const { completedVisitCount: count, unpaidVisitCount } = requestContext;
      return t('clientHistory', { count, unpaidVisitCount });
    }
    const services = items.map(describeItem).join(', ');
    if (!receipt?.tipCents) return services;
    return t('paidWithTip', { services, tip: formatShortMoney(receipt.tipCents) });
  }

  if (controls) return <PartyRow party={client} subtitle={getSubtitle()} trailing={controls} />;
  const earnings = getJobEarnings(booking);
  return (
    <PartyRow
      party={client}
      subtitle={getSubtitle()}
      amount={earnings ? formatShortMoney(earnings.amountCents) : undefined}
      amountCaption={t(`earnings.${earnings?.state ?? 'none'}`)}
    />
  );
}
