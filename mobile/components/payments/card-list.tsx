import type { PaymentMethod } from '@hearthcut/core/schemas/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../common/icon-line';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { Text } from '../common/text';
import { formatCard } from './cards';

interface CardListProps {
  cards: readonly PaymentMethod[];
  /** Makes the list a radio group. */
  selectedId?: string;
  onPress: (card: PaymentMethod) => void;
}

export function CardList({ cards, selectedId, onPress }: CardListProps): ReactNode {
  const { t } = useTranslation('payments');
  return (
    <>
      {cards.length > 0 && (
        <RowGroup role={selectedId ? 'radiogroup' : 'group'} aria-label={t('cards.title')}>
          {cards.map((card) => (
            <ListRow
              key={card.id}
              icon="credit-card-outline"
              title={formatCard(card)}
              trailing={card.isDefault && <Text color="secondary">{t('card.default')}</Text>}
              isSelected={selectedId ? card.id === selectedId : undefined}
              onPress={() => onPress(card)}
            />
          ))}
        </RowGroup>
      )}
      <IconLine icon="lock-outline" color="secondary">
        {t('card.security')}
      </IconLine>
    </>
  );
}
