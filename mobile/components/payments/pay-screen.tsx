import type { Booking } from '@hearthcut/core/schemas/bookings';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingQueryState, useRouteBooking } from '../booking-parts/booking-query-state';
import { EmptyState } from '../common/empty-state';
import { DetailScreen } from '../common/screen';
import { PayForm } from './pay-form';

export function PayScreen(): ReactNode {
  const { t } = useTranslation('payments');
  const query = useRouteBooking();

  function renderBooking(booking: Booking): ReactNode {
    if (booking.receipt) return <Redirect href={`/client/receipt/${booking.id}`} />;
    if (booking.payment) return <PayForm booking={booking} payment={booking.payment} />;
    return (
      <EmptyState
        drawing="check"
        title={t('pay.nothingDue')}
        action={{
          label: t('pay.viewBooking'),
          onPress: () => router.replace(`/booking/${booking.id}`),
        }}
      />
    );
  }

  return (
    <DetailScreen title={t('pay.title')}>
      <BookingQueryState query={query}>{renderBooking}</BookingQueryState>
    </DetailScreen>
  );
}
