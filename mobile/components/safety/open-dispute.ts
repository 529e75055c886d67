import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { DisputeKind } from '@hearthcut/core/schemas/disputes';

/** The server refuses a second report of the same kind until the first is closed. */
export function hasOpenDispute(booking: Booking, kind: DisputeKind): boolean {
  return booking.disputes.some((dispute) => dispute.kind === kind && dispute.outcome === null);
}
