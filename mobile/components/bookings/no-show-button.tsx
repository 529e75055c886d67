import { findAction } from '@hearthcut/core/booking-actions';
import { getFirstName } from '@hearthcut/core/names';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/use-confirm';
import { useNow } from '../../hooks/use-now';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useReportNoShowMutation } from '../../store/api/bookings-api';
import { Button } from '../common/button';
import { IconLine } from '../common/icon-line';

/** Hidden before the start. From then until the action opens, it only says when that will be. */
export function NoShowButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const now = useNow();
  const confirm = useConfirm();
  const { formatTime } = useVisitTime();
  const { showMessage, showError } = useSnackbar();
  const [reportNoShow, { isLoading }] = useReportNoShowMutation();
  const action = findAction(booking, 'report_no_show');
  const name = getFirstName(booking.stylist.name);

  async function submitNoShow(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('noShow.title', { name }),
      message: t('noShow.message', { name }),
      confirmLabel: t('noShow.confirm'),
      cancelLabel: t('noShow.cancel'),
    });
    if (!isConfirmed) return;
    const { error } = await reportNoShow({ bookingId: booking.id });
    if (error) showError(error);
    else showMessage(t('cancel.done'));
  }

  if (!action || now < new Date(booking.startAt)) return null;
  if (action.opensAt && now < new Date(action.opensAt)) {
    return (
      <IconLine icon="information-outline" color="secondary">
        {t('noShow.opensAt', { name, time: formatTime(action.opensAt, booking.timeZone) })}
      </IconLine>
    );
  }
  return (
    <Button
      label={t('noShow.open')}
      variant="outline"
      onPress={submitNoShow}
      isLoading={isLoading}
      requiresNetwork
    />
  );
}
