import { formatMoney, formatShortMoney } from '@hearthcut/core/money';
import { useAccount } from './use-account';

/** Applies only until the account has loaded. */
const FALLBACK_CURRENCY = 'GBP';

interface MoneyFormatters {
  currencySymbol: string;
  /** "£49.00" */
  formatMoney: (amountCents: number) => string;
  /** "£49", but "£24.80" */
  formatShortMoney: (amountCents: number) => string;
}

/** Formats in the account's currency, or in the one frozen on a booking if it is passed. */
export function useMoney(bookingCurrency?: string): MoneyFormatters {
  const account = useAccount();
  const currency = bookingCurrency ?? account?.currency ?? FALLBACK_CURRENCY;
  return {
    currencySymbol: formatShortMoney(0, currency).replace('0', '').trim(),
    formatMoney: (amountCents) => formatMoney(amountCents, currency),
    formatShortMoney: (amountCents) => formatShortMoney(amountCents, currency),
  };
}
