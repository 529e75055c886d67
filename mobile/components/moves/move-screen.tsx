import { sumDurations } from '@hearthcut/core/durations';
import type { Slots } from '@hearthcut/core/schemas/availability';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { toWallClock } from '@hearthcut/core/time-format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useOtherParty } from '../../hooks/use-other-party';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useVisitTime } from '../../hooks/use-visit-time';
import { goBack } from '../../lib/navigation';
import { useGetMoveSlotsQuery, useProposeMoveMutation } from '../../store/api/bookings-api';
import { useRouteBooking } from '../booking-parts/booking-query-state';
import { PartyRow } from '../booking-parts/party-row';
import {
  getFreeStart,
  SlotPicker,
  SlotPickerSkeleton,
  type SlotSelection,
} from '../booking-parts/slot-picker';
import { Button } from '../common/button';
import { Card } from '../common/card';
import { PinnedFooter } from '../common/pinned-footer';
import { QueryState } from '../common/query-state';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SkeletonRow } from '../common/skeleton';
import { Text } from '../common/text';
import { LateCancelNotice } from './late-cancel-notice';

/** The server ignores the booking being moved, so its own start is among the free times. */
function excludeStart(slots: Slots, excludedStart: string): Slots {
  const days = slots.days.map(({ date, starts }) => ({
    date,
    starts: starts.filter((start) => start !== excludedStart),
  }));
  return { ...slots, days };
}

function MoveForm({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('moves');
  const { formatVisitTime } = useVisitTime();
  const { formatMoney } = useMoney(booking.currency);
  const { showMessage, showError } = useSnackbar();
  const otherParty = useOtherParty(booking);
  const slotsQuery = useGetMoveSlotsQuery(booking.id);
  const [proposeMove, { isLoading }] = useProposeMoveMutation();
  const [selection, setSelection] = useState<SlotSelection>({
    date: toWallClock(booking.startAt, booking.timeZone).date,
    startAt: null,
  });
  const startAt = getFreeStart(slotsQuery.currentData, selection);
  const name = otherParty.firstName;

  async function submitProposal(): Promise<void> {
    if (!startAt) return;
    const { error } = await proposeMove({ bookingId: booking.id, startAt });
    if (error) return showError(error);
    showMessage(t('form.sent', { name }));
    goBack();
  }

  return (
    <ScreenBody
      footer={
        <PinnedFooter note={t('form.free', { total: formatMoney(booking.totalCents) })}>
          <Button
            label={t(startAt ? 'form.propose' : 'form.chooseTime')}
            variant="go"
            size="large"
            onPress={submitProposal}
            isDisabled={!startAt}
            isLoading={isLoading}
            requiresNetwork
          />
        </PinnedFooter>
      }
    >
      <Card variant="raised">
        <PartyRow party={otherParty} subtitle={formatVisitTime(booking)} />
        <Text color="secondary">{t('sent.message', { name })}</Text>
      </Card>
      <QueryState query={slotsQuery} skeleton={<SlotPickerSkeleton />}>
        {(slots) => (
          <SlotPicker
            slots={excludeStart(slots, booking.startAt)}
            durationMin={sumDurations(booking.items)}
            selection={selection}
            onChange={setSelection}
          />
        )}
      </QueryState>
      {startAt !== null && <LateCancelNotice booking={booking} newStartAt={startAt} />}
    </ScreenBody>
  );
}

export function MoveScreen(): ReactNode {
  const { t } = useTranslation('moves');
  const query = useRouteBooking();
  return (
    <DetailScreen title={t('title')}>
      <QueryState
        query={query}
        skeleton={
          <ScreenBody>
            <Card variant="raised">
              <SkeletonRow />
            </Card>
            <SlotPickerSkeleton />
          </ScreenBody>
        }
      >
        {(booking) => <MoveForm booking={booking} />}
      </QueryState>
    </DetailScreen>
  );
}
