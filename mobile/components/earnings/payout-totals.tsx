import type { EarningsSummary } from '@hearthcut/core/schemas/earnings';
import { formatZonedDate } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { Card } from '../common/card';
import { Divider } from '../common/divider';
import { Text } from '../common/text';
import { ValueRow } from '../common/value-row';

export function PayoutTotals({ summary }: { summary: EarningsSummary }): ReactNode {
  const { t } = useTranslation('earnings');
  const { formatMoney } = useMoney();
  const { earnedCents, paidOutCents, lastPayoutAt, timeZone } = summary;
  const owedCents = earnedCents - paidOutCents;
  const paidOutLabel = lastPayoutAt
    ? t('payouts.paidOutOn', {
        date: formatZonedDate(lastPayoutAt, timeZone, 'dayMonth'),
      })
    : t('payouts.paidOut');
  return (
    <Card role="group" aria-label={t('payouts.title')}>
      <ValueRow label={t('payouts.earned')} value={formatMoney(earnedCents)} />
      <ValueRow label={paidOutLabel} value={formatMoney(paidOutCents)} />
      <Divider />
      <ValueRow
        label={t('payouts.owed')}
        value={formatMoney(owedCents)}
        valueColor={owedCents < 0 ? 'danger' : undefined}
        emphasis="total"
      />
      {owedCents < 0 && (
        <Text variant="meta" color="secondary">
          {t('payouts.overpaid')}
        </Text>
      )}
    </Card>
  );
}
