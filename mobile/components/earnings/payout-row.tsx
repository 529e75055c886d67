import type { Payout } from '@hearthcut/core/schemas/earnings';
import type { ReactNode } from 'react';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { ListRow } from '../common/list-row';
import { Text } from '../common/text';

export function PayoutRow({ payout }: { payout: Payout }): ReactNode {
  const { formatMoney } = useMoney();
  const { formatDay } = useVisitTime();
  return (
    <ListRow
      icon="bank-outline"
      title={formatDay(payout.createdAt)}
      subtitle={payout.reference}
      trailing={
        <Text variant="row" color="price" isBold>
          {formatMoney(payout.amountCents)}
        </Text>
      }
    />
  );
}
