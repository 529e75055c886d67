import type { PaymentMethod, Receipt } from '@hearthcut/core/schemas/payments';
import { i18n } from '../../i18n/i18n';

/** "Visa ···· 4242" */
export function formatCard({ brand, last4 }: Pick<Receipt, 'brand' | 'last4'>): string {
  return i18n.t('card.label', { ns: 'payments', brand, last4 });
}

/** The card with `preferredId` while it is still saved, otherwise the default card. */
export function findCard(
  cards: readonly PaymentMethod[] | undefined,
  preferredId: string | null,
): PaymentMethod | undefined {
  return cards?.find(({ id }) => id === preferredId) ?? cards?.find(({ isDefault }) => isDefault);
}
