import type { Booking } from '@hearthcut/core/schemas/bookings';

/** An accepted job loses its address 24 hours after its end, when it goes to the operator. */
export function isOverdue(job: Booking): boolean {
  return job.status !== 'completed' && job.addressSnapshot === null;
}
