import type { AdminBooking } from '@hearthcut/core/schemas/admin';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAdminBookingQuery } from '../../store/api/admin-api';
import { BookingCardSkeleton } from '../booking-parts/booking-card-frame';
import { PriceBreakdown } from '../booking-parts/price-breakdown';
import { Card } from '../common/card';
import { QueryState } from '../common/query-state';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SectionHeader } from '../common/section-header';
import { BookingDispute } from './booking-dispute';
import { BookingLedger } from './booking-ledger';
import { BookingOverview } from './booking-overview';
import { BookingRulings } from './booking-rulings';
import { BookingTimeline } from './booking-timeline';

function BookingRecord({ record }: { record: AdminBooking }): ReactNode {
  const { t } = useTranslation('admin');
  const { booking, timeline } = record;
  return (
    <>
      {booking.disputes.map((dispute) => (
        <BookingDispute key={dispute.id} dispute={dispute} />
      ))}
      <BookingOverview booking={booking} />
      <BookingRulings record={record} />
      <SectionHeader title={t('ledger.title')} />
      <BookingLedger record={record} />
      <Card variant="raised">
        <PriceBreakdown price={booking} />
      </Card>
      <SectionHeader title={t('timeline.title')} />
      <BookingTimeline events={timeline} timeZone={booking.timeZone} />
    </>
  );
}

export function AdminBookingScreen(): ReactNode {
  const { t } = useTranslation('bookings');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetAdminBookingQuery(id);
  const ref = query.currentData?.booking.ref;
  return (
    <DetailScreen title={t('detail.title')} subtitle={ref && t('detail.reference', { ref })}>
      <ScreenBody onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<BookingCardSkeleton />}>
          {(record) => <BookingRecord record={record} />}
        </QueryState>
      </ScreenBody>
    </DetailScreen>
  );
}
