import { MINUTE_MS } from '@hearthcut/core/durations';
import { formatPhone } from '@hearthcut/core/phone';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { formatDuration, toWallClock } from '@hearthcut/core/time-format';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useNow } from '../../hooks/use-now';
import { useVisitTime } from '../../hooks/use-visit-time';
import { BookingCardFrame } from '../booking-parts/booking-card-frame';
import { PartyRow } from '../booking-parts/party-row';
import { StatusLabel } from '../booking-parts/status-label';
import { getJobEarnings } from './job-earnings';

/** A request's reply deadline, or else the job's time, with a countdown on the day. */
function useTimeLabel(booking: Booking, isDayHidden: boolean): string {
  const { t } = useTranslation('jobs');
  const now = useNow();
  const { getToday, formatTime, formatTimeRange, formatVisitTime } = useVisitTime();
  const { status, startAt, expiresAt, timeZone } = booking;

  function formatTimeUntil(instant: string): string {
    const durationMin = Math.floor((Date.parse(instant) - now.getTime()) / MINUTE_MS);
    return formatDuration(Math.max(1, durationMin));
  }

  if (expiresAt) {
    return t('replyBy', {
      time: formatTime(expiresAt, timeZone),
      left: formatTimeUntil(expiresAt),
    });
  }
  const timeRange = formatTimeRange(booking);
  if (toWallClock(startAt, timeZone).date !== getToday(timeZone)) {
    return isDayHidden ? timeRange : formatVisitTime(booking);
  }
  const isAwaited = (status === 'confirmed' || status === 'on_the_way') && now < new Date(startAt);
  return isAwaited ? t('startsIn', { timeRange, left: formatTimeUntil(startAt) }) : timeRange;
}

function ClientRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('jobs');
  const { formatShortMoney } = useMoney(booking.currency);
  const { items, receipt, requestContext } = booking;
  const earnings = getJobEarnings(booking);

  function describeJob(): string {
    if (requestContext) {
      const { completedVisitCount: count, unpaidVisitCount } = requestContext;
      return t('clientHistory', { count, unpaidVisitCount });
    }
    const services = items.map((item) => item.nameSnapshot).join(', ');
    if (!receipt?.tipCents) return services;
    return t('paidWithTip', { services, tip: formatShortMoney(receipt.tipCents) });
  }

  return (
    <PartyRow
      party={booking.client}
      subtitle={describeJob()}
      amount={earnings ? formatShortMoney(earnings.amountCents) : undefined}
      amountCaption={t(`earnings.${earnings?.state ?? 'none'}`)}
    />
  );
}

interface JobCardFrameProps extends PropsWithChildren {
  booking: Booking;
  /** For a card under a heading that names its day. */
  isDayHidden?: boolean;
  /** Replaces the summary beside the client's name with their phone number and these controls. */
  clientControls?: ReactNode;
  onPress?: () => void;
  actions?: ReactNode;
}

/** A job's status, time, client and earnings, above `children`. */
export function JobCardFrame({
  booking,
  isDayHidden = false,
  clientControls,
  children,
  ...frameProps
}: JobCardFrameProps): ReactNode {
  const { client } = booking;
  const timeLabel = useTimeLabel(booking, isDayHidden);
  return (
    <BookingCardFrame
      status={<StatusLabel status={booking.status} />}
      time={timeLabel}
      timeColor={booking.expiresAt ? 'star' : 'secondary'}
      {...frameProps}
    >
      {clientControls ? (
        <PartyRow
          party={client}
          subtitle={client.phone && formatPhone(client.phone)}
          trailing={clientControls}
        />
      ) : (
        <ClientRow booking={booking} />
      )}
      {children}
    </BookingCardFrame>
  );
}
