import { findAction } from '@hearthcut/core/booking-actions';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '../common/icon-line';
import { ContactButtons } from '../messages/contact-buttons';
import { MoveSection } from '../moves/move-section';
import { SafetyButton } from '../safety/safety-button';
import { SharingNotice } from '../tracking/sharing-notice';
import { ClientRow } from './client-row';
import { JobCardFrame } from './job-card-frame';
import { JobFacts } from './job-facts';
import { findNextStep, NextStepButton } from './next-step-button';
import { RequestButtons } from './request-buttons';

function JobCardActions({ booking }: { booking: Booking }): ReactNode {
  const step = findNextStep(booking);
  return (
    <>
      <MoveSection booking={booking} />
      <SharingNotice booking={booking} />
      <RequestButtons booking={booking} />
      {step && (
        <View className="flex-row flex-wrap items-start gap-2">
          <ContactButtons booking={booking} />
          {findAction(booking, 'report_safety') && (
            <SafetyButton booking={booking} variant="tile" />
          )}
          <View className="max-w-full grow">
            <NextStepButton booking={booking} step={step} />
          </View>
        </View>
      )}
    </>
  );
}

/** A request or a job on Today, with all that the stylist needs to act on it. */
export function JobCard({ booking }: { booking: Booking }): ReactNode {
  return (
    <JobCardFrame
      booking={booking}
      onPress={() => router.push(`/booking/${booking.id}`)}
      actions={<JobCardActions booking={booking} />}
    >
      <ClientRow booking={booking} />
      {booking.status !== 'completed' && <JobFacts booking={booking} />}
    </JobCardFrame>
  );
}

interface CompactJobCardProps {
  booking: Booking;
  isDayHidden?: boolean;
}

export function CompactJobCard({ booking, isDayHidden }: CompactJobCardProps): ReactNode {
  const { t } = useTranslation('jobs');
  const location = booking.addressSnapshot?.line ?? booking.area;
  return (
    <JobCardFrame
      booking={booking}
      isDayHidden={isDayHidden}
      onPress={() => router.push(`/booking/${booking.id}`)}
      actions={<MoveSection booking={booking} />}
    >
      <ClientRow booking={booking} />
      {location ? <IconLine icon="map-marker-outline">{location}</IconLine> : null}
      {booking.unreadMessageCount > 0 && (
        <IconLine icon="message-badge-outline" color="accentLight">
          {t('unreadMessages', { count: booking.unreadMessageCount })}
        </IconLine>
      )}
    </JobCardFrame>
  );
}
