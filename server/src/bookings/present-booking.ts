import { listBookingActions } from '@hearthcut/core/booking-actions';
import { isContactShared } from '@hearthcut/core/booking-windows';
import type { Role } from '@hearthcut/core/schemas/accounts';
import type { Booking, RequestContext, Tracking } from '@hearthcut/core/schemas/bookings';
import type { Receipt } from '@hearthcut/core/schemas/payments';
import { buildTracking, isLocationShared } from '@hearthcut/core/travel';
import { withIsoCreatedAt } from '../database/rows';
import type { BookingDetails } from './booking-details';
import { presentParty } from './parties';

function presentTracking(row: BookingDetails, role: Role, now: Date): Tracking | null {
  if (role === 'admin' || !row.ping || !row.addressSnapshot) return null;
  if (!isLocationShared(row, now)) return null;
  return buildTracking({ ...row.ping, at: new Date(row.ping.at) }, row.addressSnapshot, now);
}

function presentDuePayment({
  dueCents,
  lastPayment,
  paymentMethodId,
}: BookingDetails): Booking['payment'] {
  if (dueCents === 0) return null;
  const lastAttempt = lastPayment?.attempt ?? 0;
  const isPending = lastPayment?.status === 'pending';
  return {
    attempt: isPending ? lastAttempt : lastAttempt + 1,
    isPending,
    declineReason: lastPayment?.failureReason ?? null,
    paymentMethodId,
  };
}

function presentReceipt(
  { paidAt, lastPayment, settledRefunds, disputes }: BookingDetails,
  role: Role,
): Receipt | null {
  if (!paidAt || !lastPayment) return null;
  // The operator's reason may describe a safety report, which its subject must not learn of.
  const isReasonHidden =
    role !== 'admin' &&
    disputes.some(({ kind, reporterRole }) => kind === 'safety' && reporterRole !== role);
  return {
    amountCents: lastPayment.amountCents,
    tipCents: lastPayment.tipCents,
    brand: role === 'stylist' ? null : lastPayment.brand,
    last4: role === 'stylist' ? null : lastPayment.last4,
    paidAt: paidAt.toISOString(),
    refunds: settledRefunds.map(({ stylistShareCents, ...refund }) => ({
      ...withIsoCreatedAt(refund),
      reason: isReasonHidden ? 'Refunded by Hearthcut.' : refund.reason,
    })),
  };
}

function calculateNetEarnings({
  paidAt,
  lastPayment,
  settledRefunds,
}: BookingDetails): number | null {
  if (!paidAt || !lastPayment) return null;
  return settledRefunds.reduce(
    (net, refund) => net - refund.stylistShareCents,
    lastPayment.stylistShareCents,
  );
}

/** Decides what each role sees of a booking. Fields are listed one by one so that none leaks. */
export function presentBooking(
  row: BookingDetails,
  role: Role,
  now: Date,
  requestContext: RequestContext | null = null,
): Booking {
  const isAddressVisible = role !== 'stylist' || isContactShared(row, now);
  const { moveStartAt, moveProposedBy } = row;
  return {
    id: row.id,
    ref: row.ref,
    status: row.status,
    actions: listBookingActions(row, role, now),
    clientId: row.clientId,
    stylistId: row.stylistId,
    client: presentParty(row, 'client', role, now),
    stylist: presentParty(row, 'stylist', role, now),

    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    timeZone: row.timeZone,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.status === 'requested' ? row.expiresAt.toISOString() : null,
    move:
      moveStartAt && moveProposedBy
        ? { startAt: moveStartAt.toISOString(), proposedBy: moveProposedBy }
        : null,

    addressSnapshot: isAddressVisible ? row.addressSnapshot : null,
    addressId: role === 'client' ? row.addressId : null,
    area: row.area,
    distanceKm: role === 'stylist' ? row.distanceKm : null,
    tracking: presentTracking(row, role, now),

    items: row.items,
    notes: row.notes,
    patchTest: row.patchTest,
    requestContext,

    currency: row.currency,
    subtotalCents: row.subtotalCents,
    travelFeeCents: row.travelFeeCents,
    platformFeeCents: row.platformFeeCents,
    totalCents: row.totalCents,
    paymentState: row.paymentState,
    dueCents: row.dueCents,
    isWaived: row.isWaived,
    payment: role === 'client' ? presentDuePayment(row) : null,
    receipt: presentReceipt(row, role),
    earnedCents: role === 'stylist' ? calculateNetEarnings(row) : null,
    reminderSentAt: row.reminderSentAt?.toISOString() ?? null,

    cancelledBy: row.cancelledBy,
    cancelReason: row.cancelReason,
    cancelFeeCents: row.cancelFeeCents,
    isNoShow: row.isNoShow && row.status === 'cancelled',

    reviewRating: row.reviewRating,
    disputes: row.disputes
      .filter((dispute) => role === 'admin' || dispute.reporterRole === role)
      .map(withIsoCreatedAt),
    hasMessages: row.unreadCount !== null,
    unreadMessageCount: row.unreadCount ?? 0,
  };
}
