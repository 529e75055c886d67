import type { Booking } from '@hearthcut/core/schemas/bookings';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { IconLine } from '../common/icon-line';
import { Text } from '../common/text';
import { describeItem } from './describe-item';
import { TravelGaps } from './travel-gaps';

/** "Cut £40 · Kids’ cut for Ava £18 · Travel £5" */
function PricedItems({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('jobs');
  const { formatShortMoney } = useMoney(booking.currency);
  const lines = booking.items.map((item) => ({
    label: describeItem(item),
    priceCents: item.priceCents,
  }));
  if (booking.travelFeeCents > 0) {
    lines.push({ label: t('facts.travel'), priceCents: booking.travelFeeCents });
  }
  return (
    <IconLine icon="content-cut">
      {lines.map(({ label, priceCents }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {label}&nbsp;
          <Text color="price" isBold>
            {formatShortMoney(priceCents)}
          </Text>
        </Fragment>
      ))}
    </IconLine>
  );
}

/** Where the job is and what it involves, as far as the server shares it at this stage. */
export function JobFacts({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('jobs');
  const { formatVisitTime } = useVisitTime();
  const { addressSnapshot: address, area, distanceKm, notes, patchTest, requestContext } = booking;
  const isRequest = booking.status === 'requested';
  const hasColour = booking.items.some((item) => item.category === 'colour');
  return (
    <View className="gap-2">
      {isRequest && <IconLine icon="calendar-blank-outline">{formatVisitTime(booking)}</IconLine>}
      {address ? (
        <IconLine icon="map-marker-outline">{address.line}</IconLine>
      ) : (
        <IconLine icon="map-marker-radius-outline">
          {[area, distanceKm && t('facts.distance', { distanceKm })].filter(Boolean).join(' · ')}
        </IconLine>
      )}
      {address?.notes ? <IconLine icon="door">{address.notes}</IconLine> : null}
      {isRequest && <PricedItems booking={booking} />}
      {notes ? <IconLine icon="note-text-outline">{notes}</IconLine> : null}
      {hasColour && (
        <IconLine icon="flask-outline" color={patchTest === 'within_6_months' ? undefined : 'star'}>
          {t(`facts.patchTest.${patchTest ?? 'unanswered'}`)}
        </IconLine>
      )}
      {requestContext && <TravelGaps context={requestContext} />}
    </View>
  );
}
