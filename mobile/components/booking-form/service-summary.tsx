import type { Service } from '@hearthcut/core/schemas/services';
import { formatDuration } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useMoney } from '../../hooks/use-money';
import { Text } from '../common/text';

/** "1 h · £40", for use inside a line of text. */
export function ServiceSummary({
  service,
}: {
  service: Pick<Service, 'durationMin' | 'priceCents'>;
}): ReactNode {
  const { formatShortMoney } = useMoney();
  return (
    <>
      {formatDuration(service.durationMin)}
      {' · '}
      <Text color="price" isBold>
        {formatShortMoney(service.priceCents)}
      </Text>
    </>
  );
}
