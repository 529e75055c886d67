import type { Booking } from '@hearthcut/core/schemas/bookings';
import { safetyReportInputSchema } from '@hearthcut/core/schemas/disputes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherParty } from '../../hooks/use-other-party';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useReportSafetyMutation } from '../../store/api/bookings-api';
import { IconButton } from '../common/icon-button';
import { TextEntrySheet } from '../common/text-entry-sheet';
import { SafetySheet } from './safety-sheet';

interface SafetyButtonProps {
  booking: Booking;
  variant?: 'plain' | 'tile' | 'floating';
}

export function SafetyButton({ booking, variant }: SafetyButtonProps): ReactNode {
  const { t } = useTranslation('safety');
  const { showMessage } = useSnackbar();
  const { firstName: name } = useOtherParty(booking);
  const [reportSafety] = useReportSafetyMutation();
  const [openSheet, setOpenSheet] = useState<'options' | 'report' | null>(null);

  async function submitReport(text: string): Promise<void> {
    await reportSafety({ bookingId: booking.id, text }).unwrap();
    showMessage(t('leave.sent'));
  }

  return (
    <>
      <IconButton
        icon="shield-alert-outline"
        label={t('title')}
        variant={variant}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' && (
        <SafetySheet
          booking={booking}
          onReport={() => setOpenSheet('report')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'report' && (
        <TextEntrySheet
          title={t('leave.title')}
          message={t('leave.message', { name })}
          fieldLabel={t('leave.field')}
          schema={safetyReportInputSchema.shape.text.unwrap()}
          confirmLabel={t('leave.send')}
          variant="accent"
          onSubmit={submitReport}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
