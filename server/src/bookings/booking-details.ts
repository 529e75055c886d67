import type { Point } from '@hearthcut/core/geo';
import type { Dispute } from '@hearthcut/core/schemas/disputes';
import type { PaymentStatus, Refund } from '@hearthcut/core/schemas/payments';
import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../database/connection';
import {
  isBookingVisibleTo,
  selectBookings,
  type BookingQuery,
  type BookingRow,
  type ViewerOperand,
} from './booking-rows';

/** A booking with everything that its reply needs. Nested timestamps are not yet in UTC. */
export interface BookingDetails extends BookingRow {
  /** The live payment, or else the latest failed one. */
  lastPayment: {
    attempt: number;
    status: PaymentStatus;
    amountCents: number;
    tipCents: number;
    stylistShareCents: number;
    brand: string | null;
    last4: string | null;
    failureReason: string | null;
  } | null;
  settledRefunds: (Refund & { stylistShareCents: number })[];
  disputes: Dispute[];
  ping: (Point & { at: string }) | null;
  /** Null while the booking has no messages. */
  unreadCount: number | null;
}

const eb = expressionBuilder<Tables, 'bookings'>();

// A condition on the booking's own columns spares a lookup that could find nothing.
const detailColumns = [
  sql<BookingDetails['lastPayment']>`(select to_json(payment) from (
    select attempt, status, amount_cents as "amountCents", tip_cents as "tipCents",
      stylist_share_cents as "stylistShareCents", brand, last4, failure_reason as "failureReason"
    from payments where booking_id = bookings.id and bookings.closed_at is not null
    order by status = 'failed', attempt desc limit 1
  ) as payment)`.as('lastPayment'),
  jsonArrayFrom(
    eb
      .selectFrom('refunds')
      .select(['refunds.id', 'amountCents', 'stylistShareCents', 'reason'])
      .select(['refunds.status', 'refunds.createdAt'])
      .whereRef('bookingId', '=', 'bookings.id')
      .where('refunds.status', '=', 'settled')
      .where('bookings.paymentState', 'in', ['refunded', 'partially_refunded'])
      .orderBy('sequenceNumber'),
  ).as('settledRefunds'),
  jsonArrayFrom(
    eb
      .selectFrom('disputes')
      .select(['disputes.id', 'kind', 'reporterRole', 'text', 'outcome', 'resolution'])
      .select('disputes.createdAt')
      .whereRef('bookingId', '=', 'bookings.id')
      .orderBy('sequenceNumber'),
  ).as('disputes'),
  jsonObjectFrom(
    eb
      .selectFrom('locationPings')
      .select(['lat', 'lng', 'at'])
      .whereRef('bookingId', '=', 'bookings.id')
      .where('bookings.status', '=', 'on_the_way'),
  ).as('ping'),
] as const;

export function selectBookingDetails(
  db: Database,
  viewer: ViewerOperand,
): BookingQuery<BookingDetails> {
  const unreadCountColumn = eb
    .selectFrom('conversations')
    .select('unreadCount')
    .whereRef('bookingId', '=', 'bookings.id')
    // With `=`, the planner may search all of the user's conversations for each booking.
    .where('userId', 'is not distinct from', viewer.id)
    .as('unreadCount');
  return selectBookings(db)
    .select([...detailColumns, unreadCountColumn])
    .where(isBookingVisibleTo(viewer));
}
