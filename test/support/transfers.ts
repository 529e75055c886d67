import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { Payout } from '@hearthcut/core/schemas/earnings';
import { randomUUID } from 'node:crypto';
import type { HttpClient } from './http-client';

export const REFUND_REASON = 'The fringe was uneven.';

export function refundBooking(
  admin: HttpClient,
  booking: { id: string },
  amountCents: number,
  idempotencyKey: string = randomUUID(),
): Promise<Booking> {
  return admin.post(
    `/admin/bookings/${booking.id}/refunds`,
    { amountCents, reason: REFUND_REASON },
    { 'idempotency-key': idempotencyKey },
  );
}

export function recordPayout(
  admin: HttpClient,
  stylist: { id: string },
  amountCents: number,
  idempotencyKey: string = randomUUID(),
): Promise<Payout> {
  return admin.post(
    `/admin/stylists/${stylist.id}/payouts`,
    { amountCents, reference: 'BACS 0042' },
    { 'idempotency-key': idempotencyKey },
  );
}
