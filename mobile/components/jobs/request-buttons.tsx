import { findAction } from '@hearthcut/core/booking-actions';
import { statusInputSchema, type Booking } from '@hearthcut/core/schemas/bookings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useChangeBookingStatusMutation } from '../../store/api/bookings-api';
import { Button, type ButtonProps } from '../common/button';
import { ButtonRow } from '../common/button-row';
import { TextEntrySheet } from '../common/text-entry-sheet';

/** Decline and Accept. Renders nothing unless the booking awaits the stylist's answer. */
export function RequestButtons({
  booking,
  size,
}: { booking: Booking } & Pick<ButtonProps, 'size'>): ReactNode {
  const { t } = useTranslation('jobs');
  const { showMessage, showError } = useSnackbar();
  const [changeStatus, { isLoading }] = useChangeBookingStatusMutation();
  const [isDeclining, setIsDeclining] = useState(false);
  const { name } = booking.client;
  if (!findAction(booking, 'accept')) return null;

  async function acceptRequest(): Promise<void> {
    const { error } = await changeStatus({ bookingId: booking.id, status: 'confirmed' });
    if (error) showError(error);
    else showMessage(t('request.accepted', { name }));
  }

  async function declineRequest(reason: string): Promise<void> {
    await changeStatus({ bookingId: booking.id, status: 'declined', reason }).unwrap();
    showMessage(t('request.declined', { name }));
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t('request.decline')}
          variant="danger"
          size={size}
          onPress={() => setIsDeclining(true)}
          isDisabled={isLoading}
          requiresNetwork
        />
        <Button
          label={t('request.accept')}
          variant="go"
          size={size}
          onPress={acceptRequest}
          isLoading={isLoading && !isDeclining}
          requiresNetwork
        />
      </ButtonRow>
      {isDeclining && (
        <TextEntrySheet
          title={t('request.declineTitle')}
          message={t('request.declineMessage', { name })}
          fieldLabel={t('request.declineField')}
          schema={statusInputSchema.shape.reason.unwrap()}
          confirmLabel={t('request.declineConfirm')}
          variant="danger"
          onSubmit={declineRequest}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  );
}
