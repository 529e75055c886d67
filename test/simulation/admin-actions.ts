import type { Action } from './action-context';

const reason = 'Agreed with both parties';

function createBookingAction(condition: string, path: string, body: object = {}): Action {
  return {
    weight: 1,
    run: async ({ pickBooking, sendAsAdmin }) => {
      const { id } = await pickBooking(condition);
      await sendAsAdmin(`POST /admin/bookings/${id}/${path}`, { ...body, reason });
    },
  };
}

function createStylistAction(weight: number, currentStatus: string, status: string): Action {
  return {
    weight,
    run: async ({ pickRow, sendAsAdmin }) => {
      const { id } = await pickRow(
        'select user_id as id from stylist_profiles where status = $1 order by sequence_number',
        currentStatus,
      );
      await sendAsAdmin(`POST /admin/stylists/${id}/status`, { status, reason });
    },
  };
}

export const ADMIN_ACTIONS: Record<string, Action> = {
  refund: {
    weight: 4,
    outcomes: ['refunded', 'partially_refunded'],
    run: async ({ random, pickBooking, sendAsAdmin }) => {
      const { id } = await pickBooking(`payment_state in ('paid', 'partially_refunded')`);
      const { refundableCents } = await sendAsAdmin(`GET /admin/bookings/${id}`);
      const amountCents =
        refundableCents > 0 && random.pickBoolean(35)
          ? refundableCents
          : random.pickInteger(1, 2500);
      const booking = await sendAsAdmin(`POST /admin/bookings/${id}/refunds`, {
        amountCents,
        reason,
      });
      return booking.paymentState;
    },
  },
  waive: createBookingAction('due_cents > 0', 'waive'),
  settleAsCancelled: createBookingAction('closed_at is null or due_cents > 0', 'settle', {
    status: 'cancelled',
  }),
  settleAsCompleted: createBookingAction(
    `is_no_show or (closed_at is null and start_at < clock.now + '1 hour')`,
    'settle',
    { status: 'completed' },
  ),
  closeDispute: {
    weight: 3,
    run: async ({ pickRow, sendAsAdmin }) => {
      const { id } = await pickRow(
        'select id from disputes where closed_at is null order by sequence_number',
      );
      await sendAsAdmin(`POST /admin/disputes/${id}/close`, { reason });
    },
  },
  suspend: createStylistAction(1, 'approved', 'suspended'),
  reinstate: createStylistAction(8, 'suspended', 'approved'),
  payOut: {
    weight: 3,
    run: async ({ random, pickRow, sendAsAdmin }) => {
      const balance = await pickRow(
        'select * from stylist_balances where owed_cents > 0 order by owed_cents',
      );
      await sendAsAdmin(`POST /admin/stylists/${balance.stylist_id}/payouts`, {
        amountCents: random.pickInteger(1, balance.owed_cents + 100),
        reference: 'Bank transfer',
      });
    },
  },
};
