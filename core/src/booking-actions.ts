import {
  getReviewDeadline,
  isMessagingOpen,
  isReportingOpen,
  type BookingState,
} from './booking-windows';
import { DomainError } from './errors';
import {
  getOpeningTime,
  hasStatus,
  isRequestOverdue,
  isTransitionApplicable,
  quoteCancelFee,
  TRANSITION_NAMES,
  TRANSITIONS,
  UNFINISHED_STATUSES,
} from './lifecycle';
import type { PartyRole, Role } from './schemas/accounts';
import type { BookingAction, BookingActionType } from './schemas/bookings';

export interface BookingActionState extends BookingState {
  subtotalCents: number;
  moveProposedBy: PartyRole | null;
  reviewRating: number | null;
}

function listStatusActions(booking: BookingActionState, role: Role, now: Date): BookingAction[] {
  return TRANSITION_NAMES.filter((name) => isTransitionApplicable(name, booking, role)).map(
    (name) => ({
      type: name,
      status: TRANSITIONS[name].to,
      opensAt: getOpeningTime(name, booking.startAt, now)?.toISOString(),
      feeCents: name === 'cancel' ? quoteCancelFee(booking, role, now) : undefined,
    }),
  );
}

function listMoveActions(booking: BookingActionState, role: PartyRole): BookingAction[] {
  if (!hasStatus(booking, ['requested', 'confirmed'])) return [];
  if (booking.moveProposedBy === null) return [{ type: 'propose_move' }];
  if (booking.moveProposedBy === role) return [{ type: 'propose_move' }, { type: 'withdraw_move' }];
  return [{ type: 'propose_move' }, { type: 'accept_move' }, { type: 'decline_move' }];
}

function listClientActions(booking: BookingActionState, now: Date): BookingAction[] {
  if (booking.dueCents > 0) return [{ type: 'pay' }];
  const reviewDeadline = getReviewDeadline(booking);
  if (reviewDeadline && now <= reviewDeadline && booking.reviewRating === null) {
    return [{ type: 'review', closesAt: reviewDeadline.toISOString() }];
  }
  return [];
}

/** Includes `confirmed` from the time departure opens: a stylist may arrive without saying so. */
function isVisitCurrent(booking: BookingActionState, now: Date): boolean {
  return hasStatus(booking, UNFINISHED_STATUSES) && !getOpeningTime('depart', booking.startAt, now);
}

/** What `role` can do with the booking at `now`. An action with `opensAt` is not open yet. */
export function listBookingActions(
  booking: BookingActionState,
  role: Role,
  now: Date,
): BookingAction[] {
  if (isRequestOverdue(booking, now)) return [];
  const actions = listStatusActions(booking, role, now);
  if (role === 'admin') return actions;

  actions.push(...listMoveActions(booking, role));
  if (role === 'client') actions.push(...listClientActions(booking, now));
  if (isMessagingOpen(booking, now)) actions.push({ type: 'message' });
  if (isReportingOpen(booking, now)) actions.push({ type: 'report_problem' });
  if (isVisitCurrent(booking, now)) actions.push({ type: 'report_safety' });
  return actions;
}

export function findAction(
  booking: { actions: readonly BookingAction[] },
  type: BookingActionType,
): BookingAction | undefined {
  return booking.actions.find((action) => action.type === type);
}

export function assertActionOffered(
  type: BookingActionType,
  booking: BookingActionState,
  role: Role,
  now: Date,
): void {
  const actions = listBookingActions(booking, role, now);
  if (!findAction({ actions }, type)) throw new DomainError('action_unavailable');
}
