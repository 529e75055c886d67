import { hasStatus } from '@hearthcut/core/lifecycle';
import { getFirstName } from '@hearthcut/core/names';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { formatZonedDate } from '@hearthcut/core/time-format';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitTime } from '../../hooks/use-visit-time';
import { BookingQueryState, useRouteBooking } from '../booking-parts/booking-query-state';
import { PartyRow } from '../booking-parts/party-row';
import { PriceBreakdown } from '../booking-parts/price-breakdown';
import { SuccessHeader } from '../booking-parts/success-header';
import { VisitFacts } from '../bookings/visit-facts';
import { Button } from '../common/button';
import { Card } from '../common/card';
import { Divider } from '../common/divider';
import { IconLine } from '../common/icon-line';
import { PinnedFooter } from '../common/pinned-footer';
import { RowGroup } from '../common/row-group';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { AddToCalendarRow } from '../jobs/add-to-calendar-row';
import { ContactButtons } from '../messages/contact-buttons';

function openUpcomingBookings(): void {
  router.dismissTo('/bookings?scope=upcoming');
}

function ConfirmationBody({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['booking-form', 'bookings', 'common']);
  const { formatTime, formatTimeRange } = useVisitTime();
  const { expiresAt, timeZone } = booking;
  const name = getFirstName(booking.stylist.name);
  const day = formatZonedDate(booking.startAt, timeZone, 'long');
  const footer = (
    <PinnedFooter>
      <Button label={t('common:actions.done')} size="large" onPress={openUpcomingBookings} />
    </PinnedFooter>
  );
  return (
    <ScreenBody footer={footer}>
      {expiresAt ? (
        <SuccessHeader
          title={t('confirmation.requested')}
          message={t('bookings:notice.lapses', { name, time: formatTime(expiresAt, timeZone) })}
        />
      ) : (
        <SuccessHeader
          title={t('confirmation.confirmed')}
          message={t('confirmation.accepted', { name })}
        />
      )}
      <Card>
        <PartyRow
          party={booking.stylist}
          subtitle={t('confirmation.reference', { ref: booking.ref })}
          trailing={<ContactButtons booking={booking} />}
        />
        <Divider />
        <IconLine icon="calendar-blank-outline" isBold>
          {`${day}, ${formatTimeRange(booking)}`}
        </IconLine>
        <VisitFacts booking={booking} />
      </Card>
      <Card variant="raised">
        <PriceBreakdown price={booking} />
      </Card>
      <RowGroup>
        <AddToCalendarRow booking={booking} />
      </RowGroup>
    </ScreenBody>
  );
}

/** It follows the booking live, and gives way to its detail once it is called off or under way. */
export function ConfirmationScreen(): ReactNode {
  const { t } = useTranslation('booking-form');
  const query = useRouteBooking();
  return (
    <DetailScreen
      title={t('confirmation.title')}
      backButton={{ kind: 'close', onPress: openUpcomingBookings }}
    >
      <BookingQueryState query={query}>
        {(booking) =>
          hasStatus(booking, ['requested', 'confirmed']) ? (
            <ConfirmationBody booking={booking} />
          ) : (
            <Redirect href={`/booking/${booking.id}`} />
          )
        }
      </BookingQueryState>
    </DetailScreen>
  );
}
