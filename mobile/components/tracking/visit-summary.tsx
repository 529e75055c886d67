import type { Booking } from '@hearthcut/core/schemas/bookings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { PriceBreakdown } from '../booking-parts/price-breakdown';
import { formatServiceNames } from '../booking-parts/service-names';
import { Card } from '../common/card';
import { IconLine } from '../common/icon-line';
import { Sheet } from '../common/sheet';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

/** What, when, where and the total. Pressing it opens the price breakdown. */
export function VisitSummary({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['tracking', 'booking-parts']);
  const { formatMoney } = useMoney(booking.currency);
  const { formatVisitTime } = useVisitTime();
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  return (
    <>
      <Touchable accessibilityHint={t('openBreakdown')} onPress={() => setIsBreakdownOpen(true)}>
        <Card variant="raised">
          <View className="flex-row items-start justify-between gap-3">
            <IconLine icon="content-cut">{formatServiceNames(booking.items)}</IconLine>
            <View className="flex-row items-center gap-2">
              <Text color="secondary">{t('booking-parts:price.total')}</Text>
              <Text variant="row" color="price" isBold>
                {formatMoney(booking.totalCents)}
              </Text>
            </View>
          </View>
          <IconLine icon="clock-outline">{formatVisitTime(booking)}</IconLine>
          <IconLine icon="map-marker-outline">
            {booking.addressSnapshot?.line ?? booking.area}
          </IconLine>
        </Card>
      </Touchable>
      {isBreakdownOpen && (
        <Sheet
          title={t('reference', { ref: booking.ref })}
          onClose={() => setIsBreakdownOpen(false)}
        >
          <Card variant="raised">
            <PriceBreakdown price={booking} />
          </Card>
        </Sheet>
      )}
    </>
  );
}
