import { findAction } from '@hearthcut/core/booking-actions';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { formatZonedDate } from '@hearthcut/core/time-format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/button';
import { ButtonRow } from '../common/button-row';
import { PinnedFooter } from '../common/pinned-footer';
import { RebookButton } from './booking-buttons';

/** Review while it is open, and Rebook. */
export function PastBookingFooter({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const review = findAction(booking, 'review');

  function describeReview(): string | undefined {
    if (booking.reviewRating) return t('detail.reviewed', { count: booking.reviewRating });
    if (!review?.closesAt) return undefined;
    const date = formatZonedDate(review.closesAt, booking.timeZone, 'dayMonth');
    return t('detail.reviewUntil', { date });
  }

  return (
    <PinnedFooter note={describeReview()}>
      <ButtonRow>
        {review && (
          <Button
            label={t('actions.review')}
            icon="star-outline"
            size="large"
            onPress={() => router.push(`/client/review/${booking.id}`)}
            requiresNetwork
          />
        )}
        <RebookButton booking={booking} size="large" variant={review ? 'outline' : 'accent'} />
      </ButtonRow>
    </PinnedFooter>
  );
}
