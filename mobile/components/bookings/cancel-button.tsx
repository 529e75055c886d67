import { getFirstName } from '@hearthcut/core/names';
import { LATE_CANCEL_FEE_PERCENT } from '@hearthcut/core/pricing';
import {
  statusInputSchema,
  type Booking,
  type BookingAction,
} from '@hearthcut/core/schemas/bookings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useChangeBookingStatusMutation } from '../../store/api/bookings-api';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { IconLine } from '../common/icon-line';
import { TextEntrySheet } from '../common/text-entry-sheet';

const optionalReasonSchema = statusInputSchema.shape.reason.unwrap();

interface CancelSheetProps {
  booking: Booking;
  feeCents: number;
  onClose: () => void;
}

/** After `fee_changed` the booking reloads, so the sheet stays open and states the new fee. */
function CancelSheet({ booking, feeCents, onClose }: CancelSheetProps): ReactNode {
  const { t } = useTranslation('bookings');
  const { formatMoney } = useMoney(booking.currency);
  const { formatTime } = useVisitTime();
  const { showMessage } = useSnackbar();
  const [changeStatus] = useChangeBookingStatusMutation();
  const name = getFirstName(booking.stylist.name);
  const fee = formatMoney(feeCents);

  async function cancelBooking(reason: string): Promise<void> {
    const { receipt } = await changeStatus({
      bookingId: booking.id,
      status: 'cancelled',
      reason,
      expectedFeeCents: feeCents,
    }).unwrap();
    showMessage(receipt ? t('cancel.doneWithFee', { fee }) : t('cancel.done'));
  }

  return (
    <TextEntrySheet
      title={t('cancel.title')}
      fieldLabel={t('cancel.reason')}
      schema={optionalReasonSchema}
      confirmLabel={feeCents > 0 ? t('cancel.confirmWithFee', { fee }) : t('cancel.confirm')}
      variant="danger"
      onSubmit={cancelBooking}
      onClose={onClose}
    >
      {feeCents > 0 ? (
        <Banner
          tone="warning"
          title={t('cancel.fee', { fee })}
          message={t('cancel.feeMessage', {
            percent: LATE_CANCEL_FEE_PERCENT,
            subtotal: formatMoney(booking.subtotalCents),
          })}
        />
      ) : (
        <Banner
          tone="success"
          title={t('cancel.free')}
          message={t('cancel.freeMessage', { name })}
        />
      )}
      {booking.expiresAt && (
        <IconLine icon="timer-sand">
          {t('notice.lapses', { name, time: formatTime(booking.expiresAt, booking.timeZone) })}
        </IconLine>
      )}
    </TextEntrySheet>
  );
}

export function CancelButton({
  booking,
  action,
}: {
  booking: Booking;
  action: BookingAction;
}): ReactNode {
  const { t } = useTranslation('bookings');
  const { formatShortMoney } = useMoney(booking.currency);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { feeCents = 0 } = action;
  return (
    <>
      <Button
        label={
          feeCents > 0
            ? t('cancel.openWithFee', { fee: formatShortMoney(feeCents) })
            : t('cancel.open')
        }
        variant="danger"
        onPress={() => setIsSheetOpen(true)}
        requiresNetwork
      />
      {isSheetOpen && (
        <CancelSheet booking={booking} feeCents={feeCents} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
