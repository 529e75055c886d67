import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/use-snackbar';
import { bookingsApi } from '../../store/api/bookings-api';
import { Button } from '../common/button';

/** Opens Booking prefilled from an expired request. An inbox item does not name the stylist. */
export function SendAgainButton({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation('inbox');
  const { showError } = useSnackbar();
  const [getBooking, { isLoading }] = bookingsApi.useLazyGetBookingQuery();

  async function openBookingForm(): Promise<void> {
    const { data: booking, error } = await getBooking(bookingId);
    if (booking) router.push(`/client/book/${booking.stylistId}?fromBookingId=${bookingId}`);
    else showError(error);
  }

  return (
    <Button
      label={t('sendAgain')}
      variant="outline"
      icon="repeat"
      onPress={openBookingForm}
      isLoading={isLoading}
      requiresNetwork
    />
  );
}
