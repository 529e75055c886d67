import type { PaymentMethod } from '@hearthcut/core/schemas/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListPaymentMethodsQuery } from '../../store/api/payments-api';
import { Button } from '../common/button';
import { QueryState } from '../common/query-state';
import { Sheet } from '../common/sheet';
import { RowGroupSkeleton } from '../common/skeleton';
import { CardList } from './card-list';
import { useAddCardButton } from './use-add-card-button';

interface CardSheetProps {
  selectedId: string | undefined;
  /** Also receives a card that the client adds from the sheet. `onClose` follows it. */
  onSelect: (card: PaymentMethod) => void;
  onClose: () => void;
}

export function CardSheet({ selectedId, onSelect, onClose }: CardSheetProps): ReactNode {
  const { t } = useTranslation('payments');
  const query = useListPaymentMethodsQuery();

  function selectCard(card: PaymentMethod): void {
    onSelect(card);
    onClose();
  }
  const addCardButton = useAddCardButton(selectCard);

  return (
    <Sheet title={t('card.choose')} onClose={onClose}>
      <QueryState query={query} skeleton={<RowGroupSkeleton rowCount={2} />}>
        {(cards) => <CardList cards={cards} selectedId={selectedId} onPress={selectCard} />}
      </QueryState>
      <Button variant="outline" {...addCardButton} />
    </Sheet>
  );
}
