import {
  calculatePrice,
  calculateStylistEarnings,
  PLATFORM_FEE_PERCENT,
} from '@hearthcut/core/pricing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../hooks/use-money';
import { Card } from '../../common/card';
import { Divider } from '../../common/divider';
import { Text } from '../../common/text';
import { ValueRow } from '../../common/value-row';

interface PriceSplitProps {
  /** Undefined while the typed price is not valid. */
  priceCents: number | undefined;
  travelFeeCents: number;
}

/** What a visit for this one service costs the client and earns the stylist. */
export function PriceSplit({ priceCents, travelFeeCents }: PriceSplitProps): ReactNode {
  const { t } = useTranslation('business');
  const { formatMoney } = useMoney();
  const price = calculatePrice([{ priceCents: priceCents ?? 0 }], travelFeeCents);

  function formatQuote(amountCents: number): string {
    return priceCents === undefined ? '–' : formatMoney(amountCents);
  }

  return (
    <Card variant="raised" role="group" aria-label={t('split.title')}>
      <ValueRow label={t('split.price')} value={formatQuote(price.subtotalCents)} />
      <ValueRow label={t('split.travelFee')} value={formatMoney(travelFeeCents)} />
      <ValueRow
        label={t('split.platformFee', { percent: PLATFORM_FEE_PERCENT })}
        value={formatQuote(price.platformFeeCents)}
      />
      <Divider />
      <ValueRow
        label={t('split.total')}
        value={formatQuote(price.totalCents)}
        emphasis="subtotal"
      />
      <ValueRow
        label={t('split.earnings')}
        value={formatQuote(calculateStylistEarnings(price, 0))}
        emphasis="total"
      />
      <Text variant="meta" color="secondary">
        {t('split.note')}
      </Text>
    </Card>
  );
}
