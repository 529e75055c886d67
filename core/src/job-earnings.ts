import { CALLED_OFF_STATUSES, hasStatus } from './lifecycle';
import { calculateStylistEarnings } from './pricing';
import type { Booking } from './schemas/bookings';

export type JobPrice = Pick<
  Booking,
  'status' | 'subtotalCents' | 'travelFeeCents' | 'cancelFeeCents'
>;

/** The stylist earns the whole of a late-cancel fee. */
export function calculateJobEarnings(job: JobPrice, tipCents: number): number {
  return hasStatus(job, CALLED_OFF_STATUSES)
    ? job.cancelFeeCents
    : calculateStylistEarnings(job, tipCents);
}
