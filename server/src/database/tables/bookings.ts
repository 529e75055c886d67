import type { Actor, BookingStatus } from '@hearthcut/core/lifecycle';
import type { PriceBreakdown } from '@hearthcut/core/pricing';
import type { PartyRole } from '@hearthcut/core/schemas/accounts';
import type { AddressSnapshot } from '@hearthcut/core/schemas/addresses';
import type { TimelineEvent } from '@hearthcut/core/schemas/admin';
import type { BookingItem, PatchTest, PaymentState } from '@hearthcut/core/schemas/bookings';
import type { DisputeKind, DisputeOutcome } from '@hearthcut/core/schemas/disputes';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { SequencedRow } from './accounts';

export interface BookingTables {
  bookings: PriceBreakdown & {
    id: Generated<string>;
    ref: string;
    clientId: string;
    stylistId: string;
    idempotencyKey: string;
    inputHash: string;
    status: BookingStatus;

    startAt: Date;
    endAt: Date;
    bufferedEndAt: Date;
    timeZone: string;
    holdsTime: GeneratedAlways<boolean>;
    moveStartAt: Date | null;
    moveProposedBy: PartyRole | null;

    addressId: string | null;
    paymentMethodId: string | null;
    addressSnapshot: JSONColumnType<AddressSnapshot | null, string, string | null>;
    area: string;
    distanceKm: number;
    items: JSONColumnType<BookingItem[]>;
    notes: string | null;
    patchTest: PatchTest | null;

    currency: string;
    cancelFeeCents: Generated<number>;
    paymentState: Generated<PaymentState>;
    isWaived: Generated<boolean>;
    dueCents: GeneratedAlways<number>;

    cancelledBy: Actor | null;
    cancelReason: string | null;
    isNoShow: Generated<boolean>;

    createdAt: Date;
    expiresAt: Date;
    acceptedAt: Date | null;
    /** Null exactly while the status is active. */
    closedAt: Date | null;
    paidAt: Date | null;
    visitNoticeDueAt: Date | null;
    reminderSentAt: Date | null;
    escalatedAt: Date | null;
  };
  bookingEvents: Omit<TimelineEvent, 'createdAt'> & {
    bookingId: string;
    sequenceNumber: GeneratedAlways<number>;
    createdAt: Date;
  };
  locationPings: { bookingId: string; lat: number; lng: number; at: Date };
  reviews: SequencedRow & {
    bookingId: string;
    clientId: string;
    stylistId: string;
    rating: number;
    text: string;
    createdAt: Date;
  };
  disputes: SequencedRow & {
    bookingId: string;
    kind: DisputeKind;
    priority: GeneratedAlways<number>;
    reporterRole: PartyRole | null;
    text: string;
    outcome: DisputeOutcome | null;
    resolution: string | null;
    createdAt: Date;
    closedAt: Date | null;
  };
}
