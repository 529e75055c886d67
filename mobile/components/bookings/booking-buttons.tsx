import type { Booking } from '@hearthcut/core/schemas/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../common/button';

interface RebookButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  booking: Booking;
}

/** Opens the Pay screen. It charges nothing itself. */
export function PayButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  return (
    <Button
      label={t(booking.payment?.isPending ? 'actions.checkPayment' : 'actions.pay')}
      icon="credit-card-outline"
      variant="go"
      onPress={() => router.push(`/client/pay/${booking.id}`)}
      requiresNetwork
    />
  );
}

export function RebookButton({ booking, ...buttonProps }: RebookButtonProps): ReactNode {
  const { t } = useTranslation('bookings');
  return (
    <Button
      label={t(booking.status === 'expired' ? 'actions.sendAgain' : 'actions.rebook')}
      icon="repeat"
      onPress={() => router.push(`/client/book/${booking.stylistId}?fromBookingId=${booking.id}`)}
      requiresNetwork
      {...buttonProps}
    />
  );
}
