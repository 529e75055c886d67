import type { Point } from '@hearthcut/core/geo';
import type { Dispute } from '@hearthcut/core/schemas/disputes';
import type { PaymentStatus, Refund } from '@hearthcut/core/schemas/payments';
import { expressionBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Viewer } from '../accounts/viewer';
import type { Database, Tables } from '../database/connection';
import {
  isBookingVisibleTo,
  selectBookings,
  type BookingQuery,
  type BookingRow,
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

const detailColumns = [
  jsonObjectFrom(
    eb
      .selectFrom('payments')
      .select(['attempt', 'payments.status', 'amountCents', 'tipCents', 'stylistShareCents'])
      .select(['brand', 'last4', 'failureReason'])
      .whereRef('bookingId', '=', 'bookings.id')
      .orderBy((payment) => payment('payments.status', '=', 'failed'))
      .orderBy('attempt', 'desc')
      .limit(eb.lit(1)),
  ).as('lastPayment'),
  jsonArrayFrom(
    eb
      .selectFrom('refunds')
      .select(['refunds.id', 'amountCents', 'stylistShareCents', 'reason'])
      .select(['refunds.status', 'refunds.createdAt'])
      .whereRef('bookingId', '=', 'bookings.id')
      .where('refunds.status', '=', 'settled')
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
      .whereRef('bookingId', '=', 'bookings.id'),
  ).as('ping'),
] as const;

export function selectBookingDetails(db: Database, viewer: Viewer): BookingQuery<BookingDetails> {
  const unreadCountColumn = eb
    .selectFrom('conversations')
    .select('unreadCount')
    .whereRef('bookingId', '=', 'bookings.id')
    .where('userId', '=', viewer.id)
    .as('unreadCount');
  return selectBookings(db)
    .select([...detailColumns, unreadCountColumn])
    .where(isBookingVisibleTo(viewer));
}
