import { PLATFORM_FEE_PERCENT, type PriceBreakdown as Price } from '@hearthcut/core/pricing';
import type { BookingItem } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { Divider } from '../common/divider';
import { ValueRow } from '../common/value-row';

interface PriceBreakdownProps {
  /** A `Booking`, or a quote: the result of core's `calculatePrice` with its items. */
  price: Price & {
    items: readonly Pick<BookingItem, 'nameSnapshot' | 'priceCents' | 'forName'>[];
    currency?: string;
  };
  /** Adds the tip and a final total, as on Pay and on a receipt. */
  charge?: { tipCents: number; tipPercent?: number; totalLabel: string; totalCents: number };
  /** Plays the total down, where the caller adds a last line of its own. */
  isSubtotal?: boolean;
}

/** The one breakdown for quotes, bookings and receipts. It only displays: it never adds up. */
export function PriceBreakdown({
  price,
  charge,
  isSubtotal = charge !== undefined,
}: PriceBreakdownProps): ReactNode {
  const { t } = useTranslation('booking-parts');
  const { formatMoney } = useMoney(price.currency);
  return (
    <View role="group" aria-label={t('price.label')} className="gap-2">
      {price.items.map(({ nameSnapshot: service, forName, priceCents }, index) => (
        <ValueRow
          key={index}
          label={forName ? t('price.itemFor', { service, name: forName }) : service}
          value={formatMoney(priceCents)}
        />
      ))}
      <ValueRow label={t('price.travelFee')} value={formatMoney(price.travelFeeCents)} />
      <ValueRow
        label={t('price.platformFee', { percent: PLATFORM_FEE_PERCENT })}
        value={formatMoney(price.platformFeeCents)}
      />
      <Divider />
      <ValueRow
        label={t(isSubtotal ? 'price.bookingTotal' : 'price.total')}
        value={formatMoney(price.totalCents)}
        emphasis={isSubtotal ? 'subtotal' : 'total'}
      />
      {charge && (
        <>
          <ValueRow
            label={
              charge.tipPercent
                ? t('price.tipPercent', { percent: charge.tipPercent })
                : t('price.tip')
            }
            value={formatMoney(charge.tipCents)}
          />
          <Divider />
          <ValueRow
            label={charge.totalLabel}
            value={formatMoney(charge.totalCents)}
            emphasis="total"
          />
        </>
      )}
    </View>
  );
}
