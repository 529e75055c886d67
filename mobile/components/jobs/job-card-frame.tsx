import { MINUTE_MS } from '@hearthcut/core/durations';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { formatDuration, toWallClock } from '@hearthcut/core/time-format';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { useVisitTime } from '../../hooks/use-visit-time';
import { BookingCardFrame } from '../booking-parts/booking-card-frame';
import { StatusLabel } from '../booking-parts/status-label';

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

interface JobCardFrameProps extends PropsWithChildren {
  booking: Booking;
  /** For a card under a heading that names its day. */
  isDayHidden?: boolean;
  onPress?: () => void;
  actions?: ReactNode;
}

/** A job's status and time above `children`. */
export function JobCardFrame({
  booking,
  isDayHidden = false,
  ...frameProps
}: JobCardFrameProps): ReactNode {
  const timeLabel = useTimeLabel(booking, isDayHidden);
  return (
    <BookingCardFrame
      status={<StatusLabel status={booking.status} />}
      time={timeLabel}
      timeColor={booking.expiresAt ? 'star' : 'secondary'}
      {...frameProps}
    />
  );
}
