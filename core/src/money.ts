import { memoize } from './memoize';

const getCurrencyFormat = memoize(
  (currency: string) => new Intl.NumberFormat('en-GB', { style: 'currency', currency }),
);

/** Always shows the minor unit: "£49.00". */
export function formatMoney(amountCents: number, currency: string): string {
  return getCurrencyFormat(currency).format(amountCents / 100);
}

/** Omits a zero minor unit: "£49", but "£24.80". */
export function formatShortMoney(amountCents: number, currency: string): string {
  return formatMoney(amountCents, currency).replace(/\.00$/, '');
}

/** A plain decimal for form fields and spreadsheets: "49.00". */
export function formatDecimalAmount(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}

export type ParsedMoney = { amountCents: number } | { error: string };

const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([,\s]\d{3})+([.,]\d{0,2})?$/;
const THOUSANDS_SEPARATOR = /[,\s](?=\d{3})/g;
const DECIMAL_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;

/** Parses a typed amount. A comma is a thousands separator only before exactly three digits. */
export function parseMoney(text: string): ParsedMoney {
  const amount = text.normalize('NFKC').replace(/[£$€]/g, ' ').trim();
  if (amount === '') return { error: 'Enter an amount.' };
  if (/^[-−–]/.test(amount)) return { error: 'The amount can’t be negative.' };

  const ungrouped = GROUPED_THOUSANDS.test(amount)
    ? amount.replace(THOUSANDS_SEPARATOR, '')
    : amount;
  const [, whole = '', fraction = ''] = DECIMAL_AMOUNT.exec(ungrouped) ?? [];
  if (whole === '' && fraction === '') return { error: 'Enter an amount in figures, like 12.50.' };
  if (fraction.length > 2) return { error: 'Use at most two decimal places, like 12.50.' };
  return { amountCents: Number(whole) * 100 + Number(fraction.padEnd(2, '0')) };
}
