import { findAction } from '@hearthcut/core/booking-actions';
import { ACTIVE_STATUSES, getFreeCancelDeadline, hasStatus } from '@hearthcut/core/lifecycle';
import { getFirstName } from '@hearthcut/core/names';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { BookingCardFrame } from '../booking-parts/booking-card-frame';
import { BookingQueryState } from '../booking-parts/booking-query-state';
import { PartyRow } from '../booking-parts/party-row';
import { PriceBreakdown } from '../booking-parts/price-breakdown';
import { formatServiceNames } from '../booking-parts/service-names';
import { StatusLabel } from '../booking-parts/status-label';
import { Card } from '../common/card';
import { Divider } from '../common/divider';
import { ListRow } from '../common/list-row';
import type { QueryResult } from '../common/query-state';
import { RowGroup } from '../common/row-group';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { ValueRow } from '../common/value-row';
import { AddToCalendarRow } from '../jobs/add-to-calendar-row';
import { ContactButtons } from '../messages/contact-buttons';
import { MoveSection } from '../moves/move-section';
import { ReceiptLines } from '../payments/receipt-lines';
import { DisputeList } from '../safety/dispute-list';
import { SafetyButton } from '../safety/safety-button';
import { getBookingAmount } from './booking-amount';
import { PayButton } from './booking-buttons';
import { PastBookingFooter } from './past-booking-footer';
import { ProblemActions } from './problem-actions';
import { StatusNotice } from './status-notice';
import { VisitFacts } from './visit-facts';

function PriceCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const { formatMoney } = useMoney(booking.currency);
  const { formatDayAndTime } = useVisitTime();
  const { state } = getBookingAmount(booking);
  if (booking.receipt) {
    return (
      <Card variant="raised">
        <ReceiptLines booking={booking} receipt={booking.receipt} />
      </Card>
    );
  }
  return (
    <Card variant="raised">
      <PriceBreakdown price={booking} />
      <Divider className="-mx-3 my-1" />
      {booking.cancelFeeCents > 0 && (
        <ValueRow label={t('card.lateFee')} value={formatMoney(booking.cancelFeeCents)} />
      )}
      <ValueRow
        label={t('detail.payment')}
        value={t(state === 'total' ? 'detail.payLater' : `amount.${state}`)}
      />
      {findAction(booking, 'cancel')?.feeCents === 0 && (
        <ValueRow
          label={t('detail.freeCancel')}
          value={formatDayAndTime(
            getFreeCancelDeadline(new Date(booking.startAt)),
            booking.timeZone,
          )}
        />
      )}
    </Card>
  );
}

function BookingLinks({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  return (
    <RowGroup>
      {findAction(booking, 'propose_move') && (
        <ListRow
          icon="calendar-clock-outline"
          title={t('actions.move')}
          onPress={() => router.push(`/booking/${booking.id}/move`)}
          requiresNetwork
        />
      )}
      {hasStatus(booking, ACTIVE_STATUSES) && <AddToCalendarRow booking={booking} />}
      {booking.receipt && (
        <ListRow
          icon="receipt-text-outline"
          title={t('actions.receipt')}
          onPress={() => router.push(`/client/receipt/${booking.id}`)}
        />
      )}
      <ListRow
        icon="account-outline"
        title={t('actions.profile', { name: getFirstName(booking.stylist.name) })}
        onPress={() => router.push(`/stylist/${booking.stylistId}`)}
        requiresNetwork
      />
    </RowGroup>
  );
}

function BookingDetail({
  booking,
  onRefresh,
}: {
  booking: Booking;
  onRefresh: () => unknown;
}): ReactNode {
  const { formatVisitTime } = useVisitTime();
  const isActive = hasStatus(booking, ACTIVE_STATUSES);
  const isPayable = findAction(booking, 'pay') !== undefined;
  return (
    <ScreenBody
      onRefresh={onRefresh}
      footer={!isActive && !isPayable && <PastBookingFooter booking={booking} />}
    >
      <StatusNotice booking={booking} />
      <MoveSection booking={booking} />
      <BookingCardFrame
        status={<StatusLabel status={booking.status} />}
        time={formatVisitTime(booking)}
        // Not pinned: the second half of a double tap would land on the button that charges.
        actions={isPayable && <PayButton booking={booking} />}
      >
        <PartyRow
          party={booking.stylist}
          subtitle={formatServiceNames(booking.items)}
          trailing={<ContactButtons booking={booking} />}
        />
        <VisitFacts booking={booking} />
      </BookingCardFrame>
      <DisputeList booking={booking} />
      <PriceCard booking={booking} />
      <BookingLinks booking={booking} />
      <ProblemActions booking={booking} />
    </ScreenBody>
  );
}

/** The client's view of a booking that is not being tracked, and any role's view while it loads. */
export function BookingDetailScreen({ query }: { query: QueryResult<Booking> }): ReactNode {
  const { t } = useTranslation('bookings');
  const booking = query.currentData;
  return (
    <DetailScreen
      title={t('detail.title')}
      subtitle={booking && t('detail.reference', { ref: booking.ref })}
      right={booking?.status === 'confirmed' && <SafetyButton booking={booking} />}
    >
      <BookingQueryState query={query}>
        {(loadedBooking) => <BookingDetail booking={loadedBooking} onRefresh={query.refetch} />}
      </BookingQueryState>
    </DetailScreen>
  );
}
