import type { PaymentMethod } from '@hearthcut/core/schemas/payments';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useListPaymentMethodsQuery } from '../../store/api/payments-api';
import { Button } from '../common/button';
import { EmptyState } from '../common/empty-state';
import { PinnedFooter } from '../common/pinned-footer';
import { QueryState } from '../common/query-state';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { RowGroupSkeleton } from '../common/skeleton';
import { CardList } from './card-list';
import { CardOptionsSheet } from './card-options-sheet';
import { useAddCardButton } from './use-add-card-button';

export function CardsScreen(): ReactNode {
  const { t } = useTranslation('payments');
  const { showMessage } = useSnackbar();
  const query = useListPaymentMethodsQuery();
  const addCardButton = useAddCardButton(() => showMessage(t('cards.saved')));
  const [openCard, setOpenCard] = useState<PaymentMethod | null>(null);

  function renderCards(cards: PaymentMethod[]): ReactNode {
    if (cards.length === 0) {
      return (
        <EmptyState
          drawing="wallet"
          title={t('cards.emptyTitle')}
          message={t('cards.emptyMessage')}
          action={addCardButton}
        />
      );
    }
    return (
      <ScreenBody
        onRefresh={query.refetch}
        footer={
          <PinnedFooter>
            <Button size="large" {...addCardButton} />
          </PinnedFooter>
        }
      >
        <CardList cards={cards} onPress={setOpenCard} />
      </ScreenBody>
    );
  }

  return (
    <DetailScreen title={t('cards.title')}>
      <QueryState
        query={query}
        skeleton={
          <ScreenBody>
            <RowGroupSkeleton rowCount={2} />
          </ScreenBody>
        }
      >
        {renderCards}
      </QueryState>
      {openCard && <CardOptionsSheet card={openCard} onClose={() => setOpenCard(null)} />}
    </DetailScreen>
  );
}
