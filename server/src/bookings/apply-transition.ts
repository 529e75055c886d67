import {
  ACTIVE_STATUSES,
  assertTransitionAllowed,
  hasStatus,
  quoteCancelFee,
  TRANSITIONS,
  type Actor,
  type TransitionName,
} from '@hearthcut/core/lifecycle';
import { partyRoleSchema } from '@hearthcut/core/schemas/accounts';
import type { UnitOfWork } from '../database/unit-of-work';
import { notifyParty } from '../notifications/notify';
import { describeTransition } from './booking-notifications';
import { updateBooking, type BookingChanges, type BookingRow } from './booking-rows';
import { getVisitNoticeTime } from './booking-times';
import { recordTimelineEvent } from './timeline';

function getTransitionChanges(
  booking: BookingRow,
  name: TransitionName,
  actor: Actor,
  reason: string | null,
  now: Date,
): BookingChanges {
  switch (name) {
    case 'accept':
      return { acceptedAt: now, visitNoticeDueAt: getVisitNoticeTime(booking.startAt, now) };
    case 'decline':
      return { cancelReason: reason };
    case 'cancel':
      return {
        cancelledBy: actor,
        cancelReason: reason,
        cancelFeeCents: quoteCancelFee(booking, actor, now),
      };
    case 'report_no_show':
      return { cancelledBy: 'stylist', isNoShow: true };
    // The operator's reason stays in the timeline: it may describe a report hidden from one party.
    case 'settle_cancelled':
      return { cancelledBy: actor };
    case 'settle_completed':
      return { cancelledBy: null };
    default:
      return {};
  }
}

/** A proposed move and the day-before notice apply only until the stylist sets off. */
const CLEARED_PLANS: BookingChanges = {
  moveStartAt: null,
  moveProposedBy: null,
  visitNoticeDueAt: null,
};

/** The only writer of a booking's status. The caller holds the booking's lock. */
export function applyTransition(
  work: UnitOfWork,
  booking: BookingRow,
  name: TransitionName,
  actor: Actor,
  reason: string | null = null,
): void {
  const { db, now } = work;
  assertTransitionAllowed(name, booking, actor, now);

  const status = TRANSITIONS[name].to;
  updateBooking(work, booking.id, {
    status,
    closedAt: hasStatus({ status }, ACTIVE_STATUSES) ? null : now,
    ...(status !== 'confirmed' && CLEARED_PLANS),
    ...getTransitionChanges(booking, name, actor, reason, now),
  });
  if (booking.status === 'on_the_way') {
    work.defer(db.deleteFrom('locationPings').where('bookingId', '=', booking.id).execute());
  }
  recordTimelineEvent(work, booking.id, { type: status, actor, reason });
  work.publishEvent([booking.clientId, booking.stylistId], 'booking:status', {
    bookingId: booking.id,
    status,
  });

  const notice = describeTransition(booking, name, actor);
  for (const role of partyRoleSchema.options) {
    const body = notice?.[role];
    if (body) notifyParty(work, booking, role, { kind: notice.kind, title: notice.title, body });
  }
}
