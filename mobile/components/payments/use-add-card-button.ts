import type { PaymentMethod } from '@hearthcut/core/schemas/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayments } from '../../hooks/use-payments';
import { useSnackbar } from '../../hooks/use-snackbar';
import type { ButtonProps } from '../common/button';

/** Props for a button that opens the processor's card page. */
export function useAddCardButton(onSaved: (card: PaymentMethod) => void): ButtonProps {
  const { t } = useTranslation('payments');
  const { savePaymentMethod } = usePayments();
  const { showError } = useSnackbar();
  const [isLoading, setIsLoading] = useState(false);

  async function addCard(): Promise<void> {
    setIsLoading(true);
    const card = await savePaymentMethod().catch(showError);
    setIsLoading(false);
    if (card) onSaved(card);
  }

  return { label: t('card.add'), icon: 'plus', onPress: addCard, isLoading, requiresNetwork: true };
}
