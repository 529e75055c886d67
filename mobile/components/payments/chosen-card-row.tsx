import type { PaymentMethod } from '@hearthcut/core/schemas/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/list-row';
import { Spinner } from '../common/spinner';
import { formatCard } from './cards';

interface ChosenCardRowProps {
  card: PaymentMethod | undefined;
  isLoading: boolean;
  onPress: () => void;
}

export function ChosenCardRow({ card, isLoading, onPress }: ChosenCardRowProps): ReactNode {
  const { t } = useTranslation(['payments', 'common']);
  return (
    <ListRow
      icon="credit-card-outline"
      title={card ? formatCard(card) : t('card.none')}
      titleColor={card ? 'text' : 'secondary'}
      trailing={isLoading && <Spinner />}
      actionLabel={t(card ? 'common:actions.change' : 'common:actions.add')}
      onPress={isLoading ? undefined : onPress}
    />
  );
}
