import type { EarningsEntry } from '@hearthcut/core/schemas/earnings';

type AmountField = 'amountCents' | 'servicesCents' | 'travelCents' | 'tipCents';

interface EarningsPart {
  name: 'services' | 'travel' | 'tips' | 'lateFees' | 'refunds';
  amountCents: number;
}

export function sumEntries(entries: EarningsEntry[], field: AmountField = 'amountCents'): number {
  return entries.reduce((sum, entry) => sum + entry[field], 0);
}

function filterByKind(entries: EarningsEntry[], kind: EarningsEntry['kind']): EarningsEntry[] {
  return entries.filter((entry) => entry.kind === kind);
}

export function countPaidJobs(entries: EarningsEntry[]): number {
  return filterByKind(entries, 'visit').length;
}

/** Parts that add up to the entries' total. Late fees and refunds are omitted when they are 0. */
export function splitEarnings(entries: EarningsEntry[]): EarningsPart[] {
  const occasionalParts: EarningsPart[] = [
    { name: 'lateFees', amountCents: sumEntries(filterByKind(entries, 'late_cancel_fee')) },
    { name: 'refunds', amountCents: sumEntries(filterByKind(entries, 'refund')) },
  ];
  return [
    { name: 'services', amountCents: sumEntries(entries, 'servicesCents') },
    { name: 'travel', amountCents: sumEntries(entries, 'travelCents') },
    { name: 'tips', amountCents: sumEntries(entries, 'tipCents') },
    ...occasionalParts.filter((part) => part.amountCents !== 0),
  ];
}
