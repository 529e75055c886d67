import { findAction } from '@hearthcut/core/booking-actions';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherParty } from '../../hooks/use-other-party';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useAcceptMoveMutation, useDeclineMoveMutation } from '../../store/api/bookings-api';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { ButtonRow } from '../common/button-row';
import { LateCancelNotice } from './late-cancel-notice';

/** A pending proposal to move the visit, with its answers. Renders nothing without one. */
export function MoveSection({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('moves');
  const { formatDayAndTime } = useVisitTime();
  const { showMessage, showError } = useSnackbar();
  const { firstName: name } = useOtherParty(booking);
  const [acceptMove, { isLoading: isAccepting }] = useAcceptMoveMutation();
  const [declineMove, { isLoading: isDeclining }] = useDeclineMoveMutation();

  const canAccept = findAction(booking, 'accept_move') !== undefined;
  if (!booking.move || !(canAccept || findAction(booking, 'withdraw_move'))) return null;
  const { startAt } = booking.move;
  const direction = canAccept ? 'received' : 'sent';

  async function acceptProposal(): Promise<void> {
    const { error } = await acceptMove({ bookingId: booking.id, startAt });
    if (error) showError(error);
    else showMessage(t('moved'));
  }

  async function declineProposal(): Promise<void> {
    const { error } = await declineMove({ bookingId: booking.id });
    if (error) showError(error);
    else showMessage(t('kept'));
  }

  return (
    <Banner
      tone="info"
      icon="calendar-clock-outline"
      title={t(`${direction}.title`, { name, time: formatDayAndTime(startAt, booking.timeZone) })}
      message={t(`${direction}.message`, { name })}
    >
      <LateCancelNotice booking={booking} newStartAt={startAt} />
      <ButtonRow>
        <Button
          label={t(`${direction}.decline`)}
          variant="muted"
          onPress={declineProposal}
          isLoading={isDeclining}
          isDisabled={isAccepting}
          requiresNetwork
        />
        {canAccept && (
          <Button
            label={t('received.accept')}
            variant="go"
            onPress={acceptProposal}
            isLoading={isAccepting}
            isDisabled={isDeclining}
            requiresNetwork
          />
        )}
      </ButtonRow>
    </Banner>
  );
}
