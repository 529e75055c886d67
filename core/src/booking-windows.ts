import { addMilliseconds, DAY_MS } from './durations';
import { ACTIVE_STATUSES, hasStatus, UNFINISHED_STATUSES, type LifecycleState } from './lifecycle';

export const CONTACT_SHARING_AFTER_END_MS = DAY_MS;
const MESSAGING_AFTER_END_MS = DAY_MS;
const REVIEW_WINDOW_MS = 30 * DAY_MS;
const REPORT_WINDOW_MS = 30 * DAY_MS;

export interface BookingState extends LifecycleState {
  endAt: Date;
  acceptedAt: Date | null;
  /** When the booking left the active statuses. */
  closedAt: Date | null;
  dueCents: number;
}

/** Whether the parties see each other's phone, and the stylist sees the client's address. */
export function isContactShared(
  booking: Pick<BookingState, 'status' | 'endAt'>,
  now: Date,
): boolean {
  const isAccepted = hasStatus(booking, UNFINISHED_STATUSES) || booking.status === 'completed';
  return isAccepted && now < addMilliseconds(booking.endAt, CONTACT_SHARING_AFTER_END_MS);
}

/** A completed visit ends no earlier than scheduled; a called-off one ends when it is called off. */
function getEffectiveEnd({ status, endAt, closedAt }: BookingState): Date {
  if (!closedAt) return endAt;
  return status === 'completed' && endAt > closedAt ? endAt : closedAt;
}

export function isMessagingOpen(booking: BookingState, now: Date): boolean {
  return now < addMilliseconds(getEffectiveEnd(booking), MESSAGING_AFTER_END_MS);
}

/** Null unless the visit is completed and paid. */
export function getReviewDeadline(booking: BookingState): Date | null {
  if (booking.status !== 'completed' || !booking.paidAt) return null;
  return addMilliseconds(booking.paidAt, REVIEW_WINDOW_MS);
}

export function isReportingOpen(booking: BookingState, now: Date): boolean {
  if (booking.dueCents > 0) return true;
  if (booking.paidAt && now <= addMilliseconds(booking.paidAt, REPORT_WINDOW_MS)) return true;
  if (!booking.acceptedAt) return false;
  if (hasStatus(booking, ACTIVE_STATUSES)) return true;
  return now <= addMilliseconds(getEffectiveEnd(booking), REPORT_WINDOW_MS);
}
