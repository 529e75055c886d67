import { formatPhone } from '@hearthcut/core/phone';
import type { PartyRole } from '@hearthcut/core/schemas/accounts';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitTime } from '../../hooks/use-visit-time';
import { BookingCardFrame } from '../booking-parts/booking-card-frame';
import { PartyRow } from '../booking-parts/party-row';
import { StatusLabel } from '../booking-parts/status-label';
import { IconLine } from '../common/icon-line';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';

export function BookingOverview({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('admin');
  const { formatVisitTime } = useVisitTime();

  function describeParty(role: PartyRole): string {
    const { phone } = booking[role];
    return [t(`actors.${role}`), phone && formatPhone(phone)].filter(Boolean).join(' · ');
  }

  return (
    <>
      <BookingCardFrame
        status={<StatusLabel status={booking.status} />}
        time={formatVisitTime(booking)}
      >
        <PartyRow party={booking.client} subtitle={describeParty('client')} />
        <PartyRow party={booking.stylist} subtitle={describeParty('stylist')} />
        {booking.addressSnapshot && (
          <IconLine icon="map-marker-outline">{booking.addressSnapshot.line}</IconLine>
        )}
        {booking.notes ? <IconLine icon="note-text-outline">{booking.notes}</IconLine> : null}
      </BookingCardFrame>
      <RowGroup>
        {booking.disputes.length > 0 && (
          <ListRow
            icon="message-outline"
            title={t('booking.messages')}
            onPress={() => router.push(`/booking/${booking.id}/chat`)}
          />
        )}
        <ListRow
          icon="card-account-details-outline"
          title={t('booking.stylistRecord')}
          onPress={() => router.push(`/admin/stylist/${booking.stylistId}`)}
        />
      </RowGroup>
    </>
  );
}
