import { calculatePrice } from '@hearthcut/core/pricing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { Text } from '../common/text';

interface AllInPriceProps {
  priceCents: number;
  travelFeeCents: number;
  prefix?: string;
  /** Puts the total on a line of its own. */
  isStacked?: boolean;
}

/** "£40 · £49 with travel and fee" */
export function AllInPrice({
  priceCents,
  travelFeeCents,
  prefix,
  isStacked = false,
}: AllInPriceProps): ReactNode {
  const { t } = useTranslation('stylist-profile');
  const { formatShortMoney } = useMoney();
  const { totalCents } = calculatePrice([{ priceCents }], travelFeeCents);
  return (
    <Text color="secondary" className="shrink">
      {prefix && `${prefix} `}
      <Text color="price" isBold>
        {formatShortMoney(priceCents)}
      </Text>
      {isStacked ? '\n' : ' · '}
      {t('allIn', { total: formatShortMoney(totalCents) })}
    </Text>
  );
}
