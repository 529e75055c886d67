import { calculatePercentage } from '@hearthcut/core/pricing';
import type { PartyRole } from '@hearthcut/core/schemas/accounts';
import type { StatusInput } from '@hearthcut/core/schemas/bookings';
import { changeStatus } from '@hearthcut/server/bookings/change-status';
import { markConversationRead } from '@hearthcut/server/messages/conversations';
import { sendMessage } from '@hearthcut/server/messages/messages';
import { payBooking } from '@hearthcut/server/payments/pay-booking';
import { createReview } from '@hearthcut/server/reviews/reviews';
import { scheduleRequest, type BookingPlan, type DemoBooking } from './booking-requests';
import type { Demo } from './demo';
import { addMinutes } from './timeline';

interface StatusChange extends StatusInput {
  at: Date;
  /** Defaults to the stylist. */
  actor?: PartyRole;
}

export function scheduleStatusChange(
  { context, timeline }: Demo,
  booking: DemoBooking,
  { at, actor = 'stylist', ...input }: StatusChange,
): void {
  timeline.scheduleAction(at, () => changeStatus(context, booking[actor], booking.id, input));
}

/** Schedules a request and each of the stylist's steps, up to and including `lastStatus`. */
export function scheduleVisit(
  demo: Demo,
  { lastStatus = 'completed', ...plan }: BookingPlan & { lastStatus?: StatusInput['status'] },
): DemoBooking {
  const booking = scheduleRequest(demo, plan);
  const changes: StatusChange[] = [
    { status: 'confirmed', at: addMinutes(booking.requestedAt, 12) },
    { status: 'on_the_way', at: addMinutes(booking.startAt, -35) },
    { status: 'arrived', at: addMinutes(booking.startAt, -4) },
    { status: 'in_progress', at: addMinutes(booking.startAt, 2) },
    { status: 'completed', at: booking.endAt },
  ];
  for (const change of changes) {
    scheduleStatusChange(demo, booking, change);
    if (change.status === lastStatus) break;
  }
  return booking;
}

interface PaidVisitPlan extends BookingPlan {
  tipPercent: number;
  /** Defaults to just after the visit. */
  paidAt?: Date;
  review?: { rating: number; text: string };
}

export function schedulePaidVisit(demo: Demo, plan: PaidVisitPlan): DemoBooking {
  const { context, timeline } = demo;
  const { client, review } = plan;
  const booking = scheduleVisit(demo, plan);
  const paidAt = plan.paidAt ?? addMinutes(booking.endAt, 8);
  const tipCents = calculatePercentage(booking.subtotalCents, plan.tipPercent);
  timeline.scheduleAction(paidAt, () =>
    payBooking(context, client, booking.id, { tipCents, attempt: 1 }),
  );
  if (review) {
    timeline.scheduleAction(addMinutes(paidAt, 25), () =>
      createReview(context, client, { ...review, bookingId: booking.id }),
    );
  }
  return booking;
}

/** The messages are two minutes apart. Each sender has read the messages before theirs. */
export function scheduleMessages(
  { context, timeline }: Demo,
  booking: DemoBooking,
  firstSentAt: Date,
  messages: [sender: PartyRole, text: string][],
): void {
  for (const [index, [sender, text]] of messages.entries()) {
    timeline.scheduleAction(addMinutes(firstSentAt, 2 * index), async () => {
      await markConversationRead(context.db, booking[sender], booking.id);
      await sendMessage(context, booking[sender], booking.id, { text });
    });
  }
}
