import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { Dispute } from '@hearthcut/core/schemas/disputes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitTime } from '../../hooks/use-visit-time';
import { BookingCardFrame } from '../booking-parts/booking-card-frame';
import { Banner } from '../common/banner';
import { IconLine } from '../common/icon-line';
import { Text } from '../common/text';

function DisputeCard({ dispute, timeZone }: { dispute: Dispute; timeZone: string }): ReactNode {
  const { t } = useTranslation('safety');
  const { formatDayAndTime } = useVisitTime();
  const kind = dispute.kind === 'safety' ? 'safety' : 'problem';
  return (
    <BookingCardFrame
      status={
        <IconLine icon={kind === 'safety' ? 'shield-alert-outline' : 'flag-outline'} isBold>
          {t(`reports.${kind}.title`)}
        </IconLine>
      }
      time={formatDayAndTime(dispute.createdAt, timeZone)}
    >
      {dispute.text ? <Text>{dispute.text}</Text> : null}
      {dispute.outcome ? (
        <Banner
          tone={dispute.outcome === 'no_action' ? 'info' : 'success'}
          title={t(`reports.outcomes.${dispute.outcome}`)}
          message={dispute.resolution ?? undefined}
        />
      ) : (
        <IconLine icon="clock-outline" color="star">
          {t(`reports.${kind}.open`)}
        </IconLine>
      )}
    </BookingCardFrame>
  );
}

/** The reader's own reports on the booking, each with the operator's answer once there is one. */
export function DisputeList({ booking }: { booking: Booking }): ReactNode {
  return booking.disputes.map((dispute) => (
    <DisputeCard key={dispute.id} dispute={dispute} timeZone={booking.timeZone} />
  ));
}
