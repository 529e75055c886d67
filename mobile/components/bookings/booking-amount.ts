import { ACTIVE_STATUSES, hasStatus } from '@hearthcut/core/lifecycle';
import type { Booking, PaymentState } from '@hearthcut/core/schemas/bookings';

interface BookingAmount {
  /** The frozen total, or the late-cancel fee of a booking that was called off. */
  amountCents: number;
  state: PaymentState | 'total' | 'noCharge' | 'pending' | 'waived';
}

/** What a booking costs its client, and where its payment stands. */
export function getBookingAmount(booking: Booking): BookingAmount {
  if (hasStatus(booking, ACTIVE_STATUSES))
    return { amountCents: booking.totalCents, state: 'total' };
  const amountCents = booking.status === 'completed' ? booking.totalCents : booking.cancelFeeCents;
  if (amountCents === 0) return { amountCents, state: 'noCharge' };
  if (booking.isWaived) return { amountCents, state: 'waived' };
  return { amountCents, state: booking.payment?.isPending ? 'pending' : booking.paymentState };
}
