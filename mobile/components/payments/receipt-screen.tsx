import { getFirstName } from '@hearthcut/core/names';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { Receipt } from '@hearthcut/core/schemas/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useShareFile } from '../../hooks/use-share-file';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useGetStylistQuery } from '../../store/api/stylists-api';
import { BookingQueryState, useRouteBooking } from '../booking-parts/booking-query-state';
import { PartyRow } from '../booking-parts/party-row';
import { SuccessHeader } from '../booking-parts/success-header';
import { PastBookingFooter } from '../bookings/past-booking-footer';
import { Card } from '../common/card';
import { Divider } from '../common/divider';
import { EmptyState } from '../common/empty-state';
import { IconButton } from '../common/icon-button';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { ValueRow } from '../common/value-row';
import { FavouriteButton } from '../favourites/favourite-button';
import { DisputeList } from '../safety/dispute-list';
import { ReportProblemButton } from '../safety/report-problem-button';
import { ReceiptLines } from './receipt-lines';

function ShareReceiptButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('payments');
  const { shareFile, isSharing } = useShareFile();
  return (
    <IconButton
      icon="export-variant"
      label={t('receipt.share')}
      onPress={() =>
        shareFile({
          url: `/bookings/${booking.id}/receipt.pdf`,
          name: `hearthcut-receipt-${booking.ref}.pdf`,
          mimeType: 'application/pdf',
        })
      }
      isDisabled={isSharing}
      requiresNetwork
    />
  );
}

function ReceiptBody({ booking, receipt }: { booking: Booking; receipt: Receipt }): ReactNode {
  const { t } = useTranslation('payments');
  const { formatMoney } = useMoney(booking.currency);
  const { formatVisitTime } = useVisitTime();
  const { currentData: stylist } = useGetStylistQuery(booking.stylistId);
  const { paymentState, addressSnapshot } = booking;
  const hasRefund = paymentState === 'refunded' || paymentState === 'partially_refunded';
  return (
    <ScreenBody footer={<PastBookingFooter booking={booking} />}>
      <SuccessHeader
        title={t('receipt.paid', { amount: formatMoney(receipt.amountCents) })}
        message={
          hasRefund
            ? t(`receipt.${paymentState}`)
            : t('receipt.thanks', { name: getFirstName(booking.client.name) })
        }
      />
      <Card variant="raised">
        <PartyRow
          party={booking.stylist}
          subtitle={formatVisitTime(booking)}
          trailing={
            stylist && (
              <FavouriteButton
                stylistId={stylist.id}
                name={stylist.name}
                isFavourite={stylist.isFavourite}
              />
            )
          }
        />
        <Divider />
        <ReceiptLines booking={booking} receipt={receipt} />
        {addressSnapshot && <ValueRow label={t('receipt.address')} value={addressSnapshot.line} />}
        <ValueRow label={t('receipt.reference')} value={booking.ref} />
      </Card>
      <DisputeList booking={booking} />
      <ReportProblemButton booking={booking} />
    </ScreenBody>
  );
}

export function ReceiptScreen(): ReactNode {
  const { t } = useTranslation('payments');
  const query = useRouteBooking();
  return (
    <DetailScreen
      title={t('receipt.title')}
      backButton={{ kind: 'close' }}
      right={query.currentData?.receipt && <ShareReceiptButton booking={query.currentData} />}
    >
      <BookingQueryState query={query}>
        {(booking) =>
          booking.receipt ? (
            <ReceiptBody booking={booking} receipt={booking.receipt} />
          ) : (
            <EmptyState
              drawing="wallet"
              title={t('receipt.none')}
              message={t('receipt.noneMessage')}
            />
          )
        }
      </BookingQueryState>
    </DetailScreen>
  );
}
