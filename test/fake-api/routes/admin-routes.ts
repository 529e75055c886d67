import { createFieldError } from '@hearthcut/core/errors';
import { calculateStylistRefundShare } from '@hearthcut/core/pricing';
import {
  refundInputSchema,
  stylistDecisionSchema,
  type AdminBooking,
  type AdminStylist,
  type Balance,
  type QueueCounts,
} from '@hearthcut/core/schemas/admin';
import { randomUUID } from 'node:crypto';
import { presentBooking, publishBookingChange } from '../bookings';
import { defineRoute, toPage } from '../route';
import { getById, type BookingRecord, type State, type User } from '../state';
import { presentStylistSummary, sumEarnings } from '../stylists';

function presentAdminStylist(state: State, stylist: User): AdminStylist {
  const { status, rejectReason, licence } = stylist.settings;
  return {
    ...presentStylistSummary(state, stylist),
    phone: stylist.phone,
    status,
    rejectReason,
    licence,
    ownEquipment: true,
    licenceDuplicates: [],
  };
}

function listStylists(state: State) {
  const stylists = state.users.filter(({ role }) => role === 'stylist');
  return stylists.map((stylist) => presentAdminStylist(state, stylist));
}

function listPendingStylists(state: State) {
  return listStylists(state).filter(({ status }) => status === 'pending');
}

function calculateRefundableCents({ receipt }: BookingRecord) {
  return (
    receipt?.refunds.reduce((sum, refund) => sum - refund.amountCents, receipt.amountCents) ?? 0
  );
}

export const adminRoutes = [
  defineRoute('GET /admin/stylists/:id', ['admin'], ({ state, id }) =>
    presentAdminStylist(state, getById(state.users, id)),
  ),

  defineRoute('GET /admin/stylists', ['admin'], ({ state }) => toPage(listStylists(state))),

  defineRoute('GET /admin/licences', ['admin'], ({ state }) => toPage(listPendingStylists(state))),

  defineRoute('GET /admin/queue-counts', ['admin'], ({ state }): QueueCounts => {
    return { pendingLicenceCount: listPendingStylists(state).length, openDisputeCount: 0 };
  }),

  defineRoute('POST /admin/stylists/:id/status', ['admin'], ({ state, id, body }) => {
    const { status, reason } = stylistDecisionSchema.parse(body);
    const stylist = getById(state.users, id);
    stylist.settings.status = status;
    stylist.settings.rejectReason = reason ?? null;
    return presentAdminStylist(state, stylist);
  }),

  defineRoute('GET /admin/balances/:id', ['admin'], ({ state, id }): Balance => {
    const stylist = getById(state.users, id);
    const earnedCents = sumEarnings(state, stylist);
    return {
      stylistId: id,
      name: stylist.name,
      photoUrl: null,
      earnedCents,
      paidOutCents: 0,
      owedCents: earnedCents,
      lastPayoutAt: null,
    };
  }),

  defineRoute('GET /admin/bookings/:id', ['admin'], (context): AdminBooking => {
    const booking = getById(context.state.bookings, context.id);
    return {
      booking: presentBooking(booking, context),
      timeline: [],
      payments: [],
      refunds: booking.receipt?.refunds ?? [],
      refundableCents: calculateRefundableCents(booking),
    };
  }),

  defineRoute('POST /admin/bookings/:id/refunds', ['admin'], (context) => {
    const { state, id, body, now } = context;
    const { amountCents, reason } = refundInputSchema.parse(body);
    const booking = getById(state.bookings, id);
    const remainderCents = calculateRefundableCents(booking);
    if (amountCents > remainderCents)
      throw createFieldError('amountCents', 'refund_exceeds_charge');

    const createdAt = now.toISOString();
    booking.receipt?.refunds.push({
      id: randomUUID(),
      amountCents,
      reason,
      status: 'settled',
      createdAt,
    });
    booking.paymentState = amountCents === remainderCents ? 'refunded' : 'partially_refunded';
    booking.earnedCents -= calculateStylistRefundShare(amountCents, {
      amountCents: remainderCents,
      stylistShareCents: booking.earnedCents,
    });
    publishBookingChange(state, booking);
    return presentBooking(booking, context);
  }),
];
