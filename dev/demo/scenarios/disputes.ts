import { randomUUID } from 'node:crypto';
import { reportBooking } from '@hearthcut/server/disputes/open-dispute';
import { refundBooking } from '@hearthcut/server/payments/refund-booking';
import type { DemoBooking } from '../booking-requests';
import { scheduleMessages, schedulePaidVisit } from '../booking-steps';
import type { Demo } from '../demo';
import { addMinutes, getDayTime } from '../timeline';

/** One dispute that ended in a partial refund, and one that is still open. */
export function scheduleDisputes(demo: Demo): void {
  const { context, timeline, admin, clients, stylists } = demo;

  function scheduleReport(booking: DemoBooking, at: Date, text: string): void {
    timeline.scheduleAction(at, () =>
      reportBooking(context, booking.client, booking.id, { kind: 'problem', text }),
    );
  }

  const refunded = schedulePaidVisit(demo, {
    client: clients.sophie,
    stylist: stylists.rosie,
    items: [{ service: 'cut' }, { service: 'kidsCut', forName: 'Max' }],
    startAt: getDayTime(timeline, -23, 11),
    tipPercent: 0,
  });
  scheduleReport(
    refunded,
    addMinutes(refunded.endAt, 90),
    'Max had a temperature and missed his haircut, but I paid for both of us.',
  );
  timeline.scheduleAction(getDayTime(timeline, -22, 9.5), () =>
    refundBooking(context, admin, {
      bookingId: refunded.id,
      idempotencyKey: randomUUID(),
      amountCents: 1600,
      reason: 'Rosie confirmed that the child’s cut didn’t go ahead, so we’ve refunded it.',
    }),
  );

  const disputed = schedulePaidVisit(demo, {
    client: clients.chloe,
    stylist: stylists.niamh,
    items: [{ service: 'highlights' }],
    startAt: getDayTime(timeline, -2, 10),
    tipPercent: 10,
  });
  scheduleMessages(demo, disputed, addMinutes(disputed.endAt, 150), [
    ['client', 'Now that it’s dry it looks quite brassy at the back. Is that normal?'],
    ['stylist', 'It should calm down after a wash. Let me know if it doesn’t.'],
  ]);
  scheduleReport(
    disputed,
    addMinutes(timeline.present, -50),
    'I asked for ash blonde and the back is still orange after two washes. I’ll have to pay for a toner, so I’d like part of the price back.',
  );
}
