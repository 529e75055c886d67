import { findAction } from '@hearthcut/core/booking-actions';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useChangeBookingStatusMutation } from '../../store/api/bookings-api';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { TextEntrySheet } from '../common/text-entry-sheet';
import { AddToCalendarRow } from './add-to-calendar-row';

function CancelJobRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('jobs');
  const { showMessage } = useSnackbar();
  const [changeStatus] = useChangeBookingStatusMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name } = booking.client;

  async function cancelJob(reason: string): Promise<void> {
    await changeStatus({ bookingId: booking.id, status: 'cancelled', reason }).unwrap();
    showMessage(t('cancel.done', { name }));
  }

  return (
    <>
      <ListRow
        icon="cancel"
        iconColor="danger"
        title={t('cancel.row')}
        titleColor="danger"
        onPress={() => setIsSheetOpen(true)}
        requiresNetwork
      />
      {isSheetOpen && (
        <TextEntrySheet
          title={t('cancel.title')}
          message={t('cancel.message', { name })}
          confirmLabel={t('cancel.confirm')}
          variant="danger"
          onSubmit={cancelJob}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Move, calendar and cancel. None of them applies once the stylist has arrived. */
export function JobOptions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('jobs');
  if (!findAction(booking, 'cancel')) return null;
  // A request is declined instead of cancelled.
  const isAccepted = booking.status !== 'requested';
  return (
    <RowGroup>
      {findAction(booking, 'propose_move') && (
        <ListRow
          icon="calendar-clock-outline"
          title={t('proposeMove')}
          onPress={() => router.push(`/booking/${booking.id}/move`)}
          requiresNetwork
        />
      )}
      {isAccepted && <AddToCalendarRow booking={booking} />}
      {isAccepted && <CancelJobRow booking={booking} />}
    </RowGroup>
  );
}
