import { findAction } from '@hearthcut/core/booking-actions';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { disputeInputSchema } from '@hearthcut/core/schemas/disputes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useReportProblemMutation } from '../../store/api/bookings-api';
import { Button, type ButtonProps } from '../common/button';
import { TextEntrySheet } from '../common/text-entry-sheet';
import { hasOpenDispute } from './open-dispute';

interface ReportProblemButtonProps {
  booking: Booking;
  variant?: ButtonProps['variant'];
}

/** Renders nothing unless the booking can be reported. It is disabled while a report is open. */
export function ReportProblemButton({
  booking,
  variant = 'link',
}: ReportProblemButtonProps): ReactNode {
  const { t } = useTranslation('safety');
  const { showMessage } = useSnackbar();
  const [reportProblem] = useReportProblemMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!findAction(booking, 'report_problem')) return null;
  const isReported = hasOpenDispute(booking, 'problem');

  async function submitReport(text: string): Promise<void> {
    await reportProblem({ bookingId: booking.id, text }).unwrap();
    showMessage(t('problem.sent'));
  }

  return (
    <>
      <Button
        label={t(isReported ? 'problem.reported' : 'problem.title')}
        variant={variant}
        icon={variant === 'link' ? 'flag-outline' : undefined}
        onPress={() => setIsSheetOpen(true)}
        isDisabled={isReported}
        requiresNetwork
      />
      {isSheetOpen && (
        <TextEntrySheet
          title={t('problem.title')}
          message={t('problem.message')}
          fieldLabel={t('problem.field')}
          schema={disputeInputSchema.shape.text}
          confirmLabel={t('problem.send')}
          onSubmit={submitReport}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
