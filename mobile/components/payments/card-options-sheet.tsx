import type { PaymentMethod } from '@hearthcut/core/schemas/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/use-confirm';
import { useSnackbar } from '../../hooks/use-snackbar';
import {
  useDeletePaymentMethodMutation,
  useSetDefaultPaymentMethodMutation,
} from '../../store/api/payments-api';
import { Button } from '../common/button';
import { Sheet } from '../common/sheet';
import { formatCard } from './cards';

interface CardOptionsSheetProps {
  card: PaymentMethod;
  onClose: () => void;
}

export function CardOptionsSheet({ card, onClose }: CardOptionsSheetProps): ReactNode {
  const { t } = useTranslation('payments');
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const [setDefaultPaymentMethod] = useSetDefaultPaymentMethodMutation();
  const [deletePaymentMethod] = useDeletePaymentMethodMutation();
  const label = formatCard(card);

  async function makeDefault(): Promise<void> {
    onClose();
    const { error } = await setDefaultPaymentMethod(card.id);
    if (error) showError(error);
    else showMessage(t('cards.madeDefault', { card: label }));
  }

  async function removeCard(): Promise<void> {
    onClose();
    const isConfirmed = await confirm({
      title: t('cards.removeTitle', { card: label }),
      message: t('cards.removeMessage'),
      confirmLabel: t('cards.remove'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    const { error } = await deletePaymentMethod(card.id);
    if (error) showError(error);
    else showMessage(t('cards.removed'));
  }

  return (
    <Sheet title={label} onClose={onClose}>
      {!card.isDefault && (
        <Button label={t('cards.makeDefault')} onPress={makeDefault} requiresNetwork />
      )}
      <Button label={t('cards.remove')} variant="danger" onPress={removeCard} requiresNetwork />
    </Sheet>
  );
}
