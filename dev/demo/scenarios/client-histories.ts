import { getRequestExpiry } from '@hearthcut/core/lifecycle';
import { calculateLateCancelFee } from '@hearthcut/core/pricing';
import { applyBookingTimers } from '@hearthcut/server/bookings/booking-timers';
import { addFavourite } from '@hearthcut/server/favourites/favourites';
import { updateClientRecord } from '@hearthcut/server/stylists/client-records';
import { scheduleRequest } from '../booking-requests';
import { schedulePaidVisit, scheduleStatusChange, scheduleVisit } from '../booking-steps';
import type { Demo } from '../demo';
import { addMinutes, getDayTime } from '../timeline';

/** Sophie has one visit reviewed, one to review and one to pay. Daniel also has one to pay. */
function scheduleCompletedVisits(demo: Demo): void {
  const { context, timeline } = demo;
  const { sophie, daniel } = demo.clients;
  const { amara, marcus, callum } = demo.stylists;
  const firstVisit = schedulePaidVisit(demo, {
    client: sophie,
    stylist: amara,
    items: [{ service: 'cut' }],
    startAt: getDayTime(timeline, -42, 14),
    tipPercent: 10,
    review: { rating: 5, text: 'Amara is a marvel. A proper salon cut, in my slippers.' },
  });
  timeline.scheduleAction(firstVisit.endAt, () =>
    updateClientRecord(context, amara.id, sophie.id, {
      notes: 'Collarbone length with long layers. Parts on the left. No scented products.',
    }),
  );
  schedulePaidVisit(demo, {
    client: sophie,
    stylist: marcus,
    items: [{ service: 'kidsCut', forName: 'Alfie' }],
    startAt: getDayTime(timeline, -12, 16),
    tipPercent: 15,
  });

  const unpaidVisits = [
    { client: sophie, stylist: amara, service: 'blowDry', dayOffset: -2 },
    { client: daniel, stylist: callum, service: 'beardTrim', dayOffset: -6 },
  ] as const;
  for (const { service, dayOffset, ...parties } of unpaidVisits) {
    const startAt = getDayTime(timeline, dayOffset, 16);
    const { endAt } = scheduleVisit(demo, { ...parties, items: [{ service }], startAt });
    // Sends the payment reminder that evening.
    timeline.scheduleAction(addMinutes(endAt, 120), () => applyBookingTimers(context));
  }
}

/** Sophie has a declined request, an expired one, a free cancellation and a late one. */
function scheduleCalledOffBookings(demo: Demo): void {
  const { context, timeline, stylists } = demo;
  const plan = {
    client: demo.clients.sophie,
    stylist: stylists.amara,
    items: [{ service: 'blowDry' as const }],
  };

  const declined = scheduleRequest(demo, { ...plan, startAt: getDayTime(timeline, -20, 16) });
  scheduleStatusChange(demo, declined, {
    status: 'declined',
    at: addMinutes(declined.requestedAt, 25),
    reason: 'Sorry, I’m with a wedding party across town that day.',
  });

  const expired = scheduleRequest(demo, { ...plan, startAt: getDayTime(timeline, -33, 11) });
  timeline.scheduleAction(getRequestExpiry(expired.requestedAt, expired.startAt), () =>
    applyBookingTimers(context),
  );

  const cancelled = scheduleRequest(demo, { ...plan, startAt: getDayTime(timeline, -27, 12) });
  scheduleStatusChange(demo, cancelled, {
    status: 'cancelled',
    actor: 'client',
    at: addMinutes(cancelled.requestedAt, 5),
    reason: 'I picked the wrong day.',
  });

  const cancelledLate = scheduleVisit(demo, {
    ...plan,
    stylist: stylists.yasmin,
    startAt: getDayTime(timeline, -15, 17.25),
    lastStatus: 'confirmed',
  });
  scheduleStatusChange(demo, cancelledLate, {
    status: 'cancelled',
    actor: 'client',
    at: addMinutes(cancelledLate.startAt, -180),
    reason: 'I’m stuck at work, so sorry.',
    expectedFeeCents: calculateLateCancelFee(cancelledLate.subtotalCents),
  });
}

/** Vince is suspended later, which leaves Sophie with an unavailable favourite. */
function scheduleFavourites({ context, timeline, clients, stylists }: Demo): void {
  timeline.scheduleAction(getDayTime(timeline, -30, 20), async () => {
    for (const stylist of [stylists.vince, stylists.marcus, stylists.amara]) {
      await addFavourite(context.db, clients.sophie.id, stylist.id);
    }
    await addFavourite(context.db, clients.daniel.id, stylists.callum.id);
  });
}

export function scheduleClientHistories(demo: Demo): void {
  scheduleCompletedVisits(demo);
  scheduleCalledOffBookings(demo);
  scheduleFavourites(demo);
}
