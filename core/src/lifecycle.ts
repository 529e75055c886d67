import { addMilliseconds, HOUR_MS, MINUTE_MS } from './durations';
import { DomainError } from './errors';
import { calculateLateCancelFee } from './pricing';
import type { Role } from './schemas/accounts';

/** The statuses listed under Upcoming; every other status is Past. */
export const ACTIVE_STATUSES = [
  'requested',
  'confirmed',
  'on_the_way',
  'arrived',
  'in_progress',
] as const;
export const CALLED_OFF_STATUSES = ['cancelled', 'declined', 'expired'] as const;
export const BOOKING_STATUSES = [...ACTIVE_STATUSES, 'completed', ...CALLED_OFF_STATUSES] as const;

export const CANCELLABLE_STATUSES = ['requested', 'confirmed', 'on_the_way'] as const;
/** Accepted and not yet completed. */
export const UNFINISHED_STATUSES = ['confirmed', 'on_the_way', 'arrived', 'in_progress'] as const;

export type BookingStatus = (typeof BOOKING_STATUSES)[number];
export type Actor = Role | 'system';

export interface Transition {
  from: readonly BookingStatus[];
  to: BookingStatus;
  actors: readonly Actor[];
  /** When the transition opens, relative to the booking's start. Absent means at any time. */
  opensAfterStartMs?: number;
}

export const DEPARTURE_OPENS_BEFORE_START_MS = 3 * HOUR_MS;

const transitionTable = {
  accept: { from: ['requested'], to: 'confirmed', actors: ['stylist', 'system'] },
  decline: { from: ['requested'], to: 'declined', actors: ['stylist'] },
  expire: { from: ['requested'], to: 'expired', actors: ['system'] },
  depart: {
    from: ['confirmed'],
    to: 'on_the_way',
    actors: ['stylist'],
    opensAfterStartMs: -DEPARTURE_OPENS_BEFORE_START_MS,
  },
  arrive: { from: ['on_the_way'], to: 'arrived', actors: ['stylist'], opensAfterStartMs: -HOUR_MS },
  start: { from: ['arrived'], to: 'in_progress', actors: ['stylist'] },
  complete: { from: ['in_progress'], to: 'completed', actors: ['stylist'] },
  cancel: { from: CANCELLABLE_STATUSES, to: 'cancelled', actors: ['client', 'stylist'] },
  report_no_show: {
    from: ['confirmed', 'on_the_way'],
    to: 'cancelled',
    actors: ['client'],
    opensAfterStartMs: 30 * MINUTE_MS,
  },
  settle_cancelled: {
    from: [...ACTIVE_STATUSES, 'completed'],
    to: 'cancelled',
    actors: ['admin'],
  },
  settle_completed: {
    from: [...UNFINISHED_STATUSES, 'cancelled'],
    to: 'completed',
    actors: ['admin'],
    opensAfterStartMs: -HOUR_MS,
  },
} as const satisfies Record<string, Transition>;

export type TransitionName = keyof typeof transitionTable;

/** The one lifecycle table. The app never copies it: it draws buttons from a booking's `actions`. */
export const TRANSITIONS: Record<TransitionName, Transition> = transitionTable;
export const TRANSITION_NAMES = Object.keys(TRANSITIONS) as TransitionName[];

const REQUEST_LIFETIME_MS = 2 * HOUR_MS;
const REQUEST_CUTOFF_BEFORE_START_MS = HOUR_MS;
const FREE_CANCEL_CUTOFF_BEFORE_START_MS = 12 * HOUR_MS;

export interface LifecycleState {
  status: BookingStatus;
  startAt: Date;
  expiresAt: Date;
  paidAt: Date | null;
  isNoShow: boolean;
}

export function hasStatus(
  booking: { status: BookingStatus },
  statuses: readonly BookingStatus[],
): boolean {
  return statuses.includes(booking.status);
}

export function getRequestExpiry(createdAt: Date, startAt: Date): Date {
  const lifetimeEnd = addMilliseconds(createdAt, REQUEST_LIFETIME_MS);
  const cutoff = addMilliseconds(startAt, -REQUEST_CUTOFF_BEFORE_START_MS);
  return lifetimeEnd < cutoff ? lifetimeEnd : cutoff;
}

/** True from the deadline on, even if the sweep has not yet stored `expired`. */
export function isRequestOverdue(booking: LifecycleState, now: Date): boolean {
  return booking.status === 'requested' && now >= booking.expiresAt;
}

/** The last instant at which the client can cancel without a fee. */
export function getFreeCancelDeadline(startAt: Date): Date {
  return addMilliseconds(startAt, -FREE_CANCEL_CUTOFF_BEFORE_START_MS);
}

export function quoteCancelFee(
  booking: { startAt: Date; subtotalCents: number },
  actor: Actor,
  now: Date,
): number {
  const isLate = actor === 'client' && now > getFreeCancelDeadline(booking.startAt);
  return isLate ? calculateLateCancelFee(booking.subtotalCents) : 0;
}

/** The transition that `actor` means by asking for `status`: the first match in the table. */
export function findTransitionName(
  status: BookingStatus,
  actor: Actor,
): TransitionName | undefined {
  return TRANSITION_NAMES.find(
    (name) => TRANSITIONS[name].to === status && TRANSITIONS[name].actors.includes(actor),
  );
}

/** Whether the transition applies to this booking and actor, time gates aside. */
export function isTransitionApplicable(
  name: TransitionName,
  booking: LifecycleState,
  actor: Actor,
): boolean {
  const { from, actors } = TRANSITIONS[name];
  if (!actors.includes(actor) || !from.includes(booking.status)) return false;
  // A cancellation is reversed only to correct a false no-show, and a paid visit is refunded instead.
  if (booking.status === 'cancelled') return booking.isNoShow;
  return booking.paidAt === null;
}

/** The instant at which a gated transition opens, or undefined if it is open at `now`. */
export function getOpeningTime(name: TransitionName, startAt: Date, now: Date): Date | undefined {
  const { opensAfterStartMs } = TRANSITIONS[name];
  if (opensAfterStartMs === undefined) return undefined;
  const opensAt = addMilliseconds(startAt, opensAfterStartMs);
  return now < opensAt ? opensAt : undefined;
}

export function assertTransitionAllowed(
  name: TransitionName,
  booking: LifecycleState,
  actor: Actor,
  now: Date,
): void {
  if (booking.status === 'expired' || (name !== 'expire' && isRequestOverdue(booking, now))) {
    throw new DomainError('request_expired');
  }
  if (!isTransitionApplicable(name, booking, actor)) throw new DomainError('action_unavailable');
  if (getOpeningTime(name, booking.startAt, now)) throw new DomainError('action_not_open_yet');
}
