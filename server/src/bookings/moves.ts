import { assertActionOffered } from '@hearthcut/core/booking-actions';
import { sumDurations } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import { getRequestExpiry } from '@hearthcut/core/lifecycle';
import type { Party } from '../accounts/viewer';
import type { AppContext } from '../context';
import { runInTransaction, type QueryScope, type UnitOfWork } from '../database/unit-of-work';
import { notifyParty, type Notification } from '../notifications/notify';
import { getVisitLabels } from './booking-notifications';
import {
  getBookingRow,
  lockBooking,
  lockBookingWithStylist,
  publishBookingChange,
  updateBooking,
  type BookingRow,
} from './booking-rows';
import { getBookingTimes, getVisitNoticeTime } from './booking-times';
import { assertSlotFree, buildSlots, loadCalendar } from './calendars';
import { getOtherRole } from './parties';
import type { FreeSlots } from './slots-reply';
import { recordTimelineEvent } from './timeline';

const NO_PROPOSAL = { moveStartAt: null, moveProposedBy: null };

export async function listMoveSlots(
  scope: QueryScope,
  party: Party,
  bookingId: string,
): Promise<FreeSlots> {
  const booking = await getBookingRow(scope.db, party, bookingId);
  assertActionOffered('propose_move', booking, party.role, scope.now);
  const calendar = await loadCalendar(scope, booking.stylistId, booking.id);
  return buildSlots(calendar, sumDurations(booking.items), scope.now);
}

async function assertMoveFits(work: UnitOfWork, booking: BookingRow, startAt: Date): Promise<void> {
  const calendar = await loadCalendar(work, booking.stylistId, booking.id);
  assertSlotFree(calendar, sumDurations(booking.items), startAt, work.now);
}

function announceToOtherParty(
  work: UnitOfWork,
  booking: BookingRow,
  party: Party,
  notification: Notification,
): void {
  publishBookingChange(work, booking);
  notifyParty(work, booking, getOtherRole(party.role), notification);
}

/** A proposal holds no time: the booking keeps its slot until the other party accepts. */
export function proposeMove(
  context: AppContext,
  party: Party,
  bookingId: string,
  startAt: Date,
): Promise<void> {
  return runInTransaction(context, async (work) => {
    const booking = await lockBooking(work, party, bookingId);
    assertActionOffered('propose_move', booking, party.role, work.now);
    if (startAt.getTime() === booking.startAt.getTime()) {
      throw new DomainError('action_unavailable', {
        message: 'The visit is already at that time.',
      });
    }
    const isRepeat =
      booking.moveProposedBy === party.role && booking.moveStartAt?.getTime() === startAt.getTime();
    if (isRepeat) return;

    await assertMoveFits(work, booking, startAt);
    updateBooking(work, bookingId, { moveStartAt: startAt, moveProposedBy: party.role });
    const labels = getVisitLabels({ ...booking, startAt });
    announceToOtherParty(work, booking, party, {
      kind: 'move_proposed',
      title: 'New time proposed',
      body: `${labels[party.role]} would like to move the visit to ${labels.time}.`,
    });
  });
}

export function acceptMove(
  context: AppContext,
  party: Party,
  bookingId: string,
  expectedStartAt: string | undefined,
): Promise<void> {
  return runInTransaction(context, async (work) => {
    const { booking } = await lockBookingWithStylist(work, party, bookingId);
    const startAt = booking.moveStartAt;
    const expectedTime = expectedStartAt ? Date.parse(expectedStartAt) : startAt?.getTime();
    const isRepeat = expectedTime === booking.startAt.getTime();
    if (isRepeat) return;

    assertActionOffered('accept_move', booking, party.role, work.now);
    if (!startAt || startAt.getTime() !== expectedTime) throw new DomainError('action_unavailable');
    await assertMoveFits(work, booking, startAt);

    const expiryForNewStart = getRequestExpiry(booking.createdAt, startAt);
    updateBooking(work, bookingId, {
      ...getBookingTimes(startAt, sumDurations(booking.items)),
      ...NO_PROPOSAL,
      // A move can bring a request's expiry forward, never put it back.
      expiresAt: expiryForNewStart < booking.expiresAt ? expiryForNewStart : booking.expiresAt,
      visitNoticeDueAt: booking.acceptedAt && getVisitNoticeTime(startAt, work.now),
      escalatedAt: null,
    });
    recordTimelineEvent(work, bookingId, {
      type: 'moved',
      actor: party.role,
      reason: `From ${getVisitLabels(booking).time}`,
    });
    const labels = getVisitLabels({ ...booking, startAt });
    announceToOtherParty(work, booking, party, {
      kind: 'move_accepted',
      title: 'Visit moved',
      body: `${labels[party.role]} agreed to ${labels.time}.`,
    });
  });
}

/** Declines the other party's proposal, or withdraws the caller's own. */
export function declineMove(context: AppContext, party: Party, bookingId: string): Promise<void> {
  return runInTransaction(context, async (work) => {
    const booking = await lockBooking(work, party, bookingId);
    if (!booking.moveStartAt) return;
    updateBooking(work, bookingId, NO_PROPOSAL);
    const labels = getVisitLabels(booking);
    announceToOtherParty(work, booking, party, {
      kind: 'move_declined',
      title: 'The time stays the same',
      body: `${labels[party.role]} is keeping the visit on ${labels.time}.`,
    });
  });
}
