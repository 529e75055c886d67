import { createFieldError } from '@hearthcut/core/errors';
import { calculateStylistRefundShare } from '@hearthcut/core/pricing';
import {
  refundInputSchema,
  stylistDecisionSchema,
  type AdminStylist,
  type QueueCounts,
} from '@hearthcut/core/schemas/admin';
import { randomUUID } from 'node:crypto';
import { presentBooking, publishBookingChange } from '../bookings';
import { defineRoute, toPage } from '../route';
import { getById, type State, type User } from '../state';
import { presentStylistSummary } from '../stylists';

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

export const adminRoutes = [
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

  defineRoute('POST /admin/bookings/:id/refunds', ['admin'], (context) => {
    const { state, id, body, now } = context;
    const { amountCents, reason } = refundInputSchema.parse(body);
    const booking = getById(state.bookings, id);
    const { amountCents: chargedCents = 0, refunds = [] } = booking.receipt ?? {};
    const remainderCents = refunds.reduce((sum, refund) => sum - refund.amountCents, chargedCents);
    if (amountCents > remainderCents)
      throw createFieldError('amountCents', 'refund_exceeds_charge');

    const createdAt = now.toISOString();
    refunds.push({ id: randomUUID(), amountCents, reason, status: 'settled', createdAt });
    booking.paymentState = amountCents === remainderCents ? 'refunded' : 'partially_refunded';
    booking.earnedCents -= calculateStylistRefundShare(amountCents, {
      amountCents: remainderCents,
      stylistShareCents: booking.earnedCents,
    });
    publishBookingChange(state, booking);
    return presentBooking(booking, context);
  }),
];
