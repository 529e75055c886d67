import { findAction } from '@hearthcut/core/booking-actions';
import { ACTIVE_STATUSES, hasStatus } from '@hearthcut/core/lifecycle';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { sumDurations } from '@hearthcut/core/durations';
import { formatDuration } from '@hearthcut/core/time-format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { BookingCardFrame } from '../booking-parts/booking-card-frame';
import { PartyRow } from '../booking-parts/party-row';
import { formatServiceNames } from '../booking-parts/service-names';
import { StatusLabel } from '../booking-parts/status-label';
import { Button } from '../common/button';
import { ButtonRow } from '../common/button-row';
import { IconLine } from '../common/icon-line';
import { ContactButtons } from '../messages/contact-buttons';
import { getBookingAmount } from './booking-amount';
import { PayButton, RebookButton } from './booking-buttons';
import { TRACKED_STATUSES } from './tracked-statuses';

function PastBookingButtons({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const { id, receipt } = booking;
  return (
    <ButtonRow>
      <Button
        label={t(receipt ? 'actions.receipt' : 'actions.details')}
        variant="outline"
        onPress={() => router.push(receipt ? `/client/receipt/${id}` : `/booking/${id}`)}
      />
      {findAction(booking, 'pay') ? (
        <PayButton booking={booking} />
      ) : (
        <RebookButton booking={booking} />
      )}
    </ButtonRow>
  );
}

function UpcomingBookingButtons({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const isTracked = hasStatus(booking, TRACKED_STATUSES);
  return (
    <View className="flex-row items-center gap-2">
      <Button
        label={t(isTracked ? 'actions.track' : 'actions.details')}
        icon={isTracked ? 'map-marker-path' : undefined}
        variant={isTracked ? 'accent' : 'outline'}
        onPress={() => router.push(`/booking/${booking.id}`)}
        className="flex-1"
      />
      <ContactButtons booking={booking} />
    </View>
  );
}

export function BookingCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const { formatMoney } = useMoney(booking.currency);
  const { formatDayAndTime, formatTime } = useVisitTime();
  const { items, expiresAt, move, timeZone } = booking;
  const { amountCents, state } = getBookingAmount(booking);
  const Buttons = hasStatus(booking, ACTIVE_STATUSES) ? UpcomingBookingButtons : PastBookingButtons;
  return (
    <BookingCardFrame
      status={<StatusLabel status={booking.status} />}
      time={formatDayAndTime(booking.startAt, timeZone)}
      onPress={() => router.push(`/booking/${booking.id}`)}
      actions={<Buttons booking={booking} />}
    >
      <PartyRow
        party={booking.stylist}
        subtitle={`${formatServiceNames(items)} · ${formatDuration(sumDurations(items))}`}
        amount={amountCents > 0 ? formatMoney(amountCents) : undefined}
        amountCaption={t(`amount.${state}`)}
      />
      <IconLine icon="map-marker-outline">{booking.addressSnapshot?.line ?? booking.area}</IconLine>
      {expiresAt && (
        <IconLine icon="timer-sand" color="secondary">
          {t('card.awaitingReply', { time: formatTime(expiresAt, timeZone) })}
        </IconLine>
      )}
      {move && (
        <IconLine icon="calendar-clock-outline" color="info">
          {t('card.moveProposed', { time: formatDayAndTime(move.startAt, timeZone) })}
        </IconLine>
      )}
      {booking.cancelFeeCents > 0 && (
        <IconLine icon="information-outline" color="secondary">
          {t('card.lateFee')}
        </IconLine>
      )}
    </BookingCardFrame>
  );
}
