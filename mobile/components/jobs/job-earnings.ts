import { calculateJobEarnings } from '@hearthcut/core/job-earnings';
import { CALLED_OFF_STATUSES, hasStatus } from '@hearthcut/core/lifecycle';
import type { Booking } from '@hearthcut/core/schemas/bookings';

interface JobEarnings {
  amountCents: number;
  state: 'expected' | 'unpaid' | 'earned';
}

/** The stylist's share of a job, or null when nothing is or will be charged for it. */
export function getJobEarnings(booking: Booking): JobEarnings | null {
  if (booking.earnedCents !== null) return { amountCents: booking.earnedCents, state: 'earned' };
  const isCalledOff = hasStatus(booking, CALLED_OFF_STATUSES);
  const amountCents = calculateJobEarnings(booking, 0);
  if (booking.dueCents > 0) return { amountCents, state: 'unpaid' };
  return isCalledOff || booking.isWaived ? null : { amountCents, state: 'expected' };
}
