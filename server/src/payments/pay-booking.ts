import { createFieldError, DomainError } from '@hearthcut/core/errors';
import {
  LATE_CANCEL_ATTEMPT,
  type PayInput,
  type PayResult,
} from '@hearthcut/core/schemas/payments';
import type { Party } from '../accounts/viewer';
import { lockBooking } from '../bookings/booking-rows';
import type { AppContext } from '../context';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { resolveCharge, sendCharge, toPayResult } from './charge-resolution';
import { insertPendingCharge, toPendingCharge, type PendingCharge } from './pending-charges';

type PaymentStep =
  { type: 'replay'; result: PayResult } | { type: 'send' | 'resolve'; charge: PendingCharge };

async function preparePayment(
  work: UnitOfWork,
  client: Party,
  bookingId: string,
  input: PayInput,
): Promise<PaymentStep> {
  const booking = await lockBooking(work, client, bookingId);
  const payments = await work.db
    .selectFrom('payments')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .execute();

  const sameAttempt = payments.find((payment) => payment.attempt === input.attempt);
  if (!sameAttempt && input.attempt === LATE_CANCEL_ATTEMPT) {
    throw createFieldError('attempt', 'invalid_input', 'Attempts are numbered from 1.');
  }
  if (sameAttempt && sameAttempt.status !== 'pending') {
    return { type: 'replay', result: toPayResult(sameAttempt) };
  }
  const pending = payments.find((payment) => payment.status === 'pending');
  if (pending) return { type: 'resolve', charge: toPendingCharge(pending, booking) };

  if (booking.dueCents === 0) throw new DomainError('nothing_due');
  if (booking.status !== 'completed' && input.tipCents > 0) {
    throw createFieldError('tipCents', 'invalid_input', 'A cancellation fee has no tip.');
  }
  const charge = await insertPendingCharge(work, booking, input);
  if (!charge) throw new DomainError('card_required');
  return { type: 'send', charge };
}

export async function payBooking(
  context: AppContext,
  client: Party,
  bookingId: string,
  input: PayInput,
): Promise<PayResult> {
  const step = await runInTransaction(context, (work) =>
    preparePayment(work, client, bookingId, input),
  );
  switch (step.type) {
    case 'replay':
      return step.result;
    case 'resolve':
      return resolveCharge(context, step.charge);
    case 'send':
      return sendCharge(context, step.charge);
  }
}
