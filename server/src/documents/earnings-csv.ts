import { formatDecimalAmount } from '@hearthcut/core/money';
import type { EarningsEntry } from '@hearthcut/core/schemas/earnings';
import { stringify } from 'csv-stringify/sync';

const KIND_LABELS = { visit: 'Visit', late_cancel_fee: 'Late cancellation', refund: 'Refund' };
const HEADER = [
  'Date',
  'Type',
  'Reference',
  'Client',
  'Items',
  'Currency',
  'Services',
  'Travel',
  'Tip',
  'Earned',
  'Refunded',
];

export function createEarningsCsv(entries: EarningsEntry[], currency: string): string {
  const rows = entries.map((entry) => {
    // Refunds have a column of their own, because a leading minus sign is escaped as a formula.
    const amountsCents = [
      entry.servicesCents,
      entry.travelCents,
      entry.tipCents,
      Math.max(entry.amountCents, 0),
      Math.max(-entry.amountCents, 0),
    ];
    return [
      entry.date,
      KIND_LABELS[entry.kind],
      entry.ref,
      entry.clientName,
      entry.serviceNames.join(', '),
      currency,
      ...amountsCents.map(formatDecimalAmount),
    ];
  });
  return stringify([HEADER, ...rows], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  });
}
