import { getFirstName } from '@hearthcut/core/names';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitTime } from '../../hooks/use-visit-time';
import { Text } from '../common/text';
import type { Journey } from './use-journey';

interface TrackingHeadlineProps {
  booking: Booking;
  journey: Journey | null;
}

export function TrackingHeadline({ booking, journey }: TrackingHeadlineProps): ReactNode {
  const { t } = useTranslation('tracking');
  const { formatTime } = useVisitTime();
  const { status, endAt, timeZone } = booking;
  const name = getFirstName(booking.stylist.name);

  function describeJourney(): string {
    if (!journey) return t('journey.noPosition');
    const distanceKm = Math.max(0.1, Number(journey.distanceKm.toFixed(1)));
    if (!journey.eta) return t('journey.stale', { distanceKm });
    return t('journey.live', { distanceKm, time: formatTime(journey.eta.arrivalAt, timeZone) });
  }

  function describeStatus(): { title: string; detail: string } {
    if (status === 'on_the_way') {
      return { title: t('journey.title', { name }), detail: describeJourney() };
    }
    const stage = status === 'arrived' ? 'arrived' : 'started';
    return {
      title: t(`${stage}.title`, { name }),
      detail: t(`${stage}.detail`, { time: formatTime(endAt, timeZone) }),
    };
  }

  const { title, detail } = describeStatus();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" aria-live="polite" variant="section">
          {title}
        </Text>
        <Text color="secondary">{detail}</Text>
      </View>
      {journey?.eta && (
        <View accessible role="timer" className="items-end">
          <Text variant="hero" color="accent">
            {t('eta.minutes', { minutes: journey.eta.minutes })}
          </Text>
          <Text variant="meta" color="secondary">
            {t('eta.label')}
          </Text>
        </View>
      )}
    </View>
  );
}
