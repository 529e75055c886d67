import { fromEpochMinute, toEpochMinute } from '@hearthcut/core/durations';
import { SLOT_STEP_MIN } from '@hearthcut/core/slots';
import { createAddress } from '@hearthcut/server/addresses/addresses';
import { recordLocationPing } from '@hearthcut/server/tracking/location-pings';
import type { BookingPlan } from '../booking-requests';
import { scheduleMessages, schedulePaidVisit, scheduleVisit } from '../booking-steps';
import type { Demo } from '../demo';
import { addMinutes, getDayTime } from '../timeline';

/** A start `offsetMin` from the latest quarter hour, whatever the time of day. */
function planStart(demo: Demo, offsetMin: number): Pick<BookingPlan, 'startAt' | 'isExactStart'> {
  const stepCount = Math.floor(toEpochMinute(demo.timeline.present) / SLOT_STEP_MIN);
  return { startAt: fromEpochMinute(stepCount * SLOT_STEP_MIN + offsetMin), isExactStart: true };
}

/** Amara has finished one job, is on the way to Sophie, and has another job after that. */
function scheduleMainStylistJobs(demo: Demo): void {
  const { context, timeline, clients } = demo;
  const stylist = demo.stylists.amara;
  schedulePaidVisit(demo, {
    ...planStart(demo, -120),
    client: clients.priya,
    stylist,
    items: [{ service: 'curlyCut' }],
    tipPercent: 15,
    // Gives this week some earnings even in the first minute of Monday.
    paidAt: timeline.present,
  });

  const booking = scheduleVisit(demo, {
    ...planStart(demo, 30),
    client: clients.sophie,
    stylist,
    items: [{ service: 'cut' }],
    notes: 'Same shape as last time, please.',
  });
  scheduleMessages(demo, booking, getDayTime(timeline, -1, 18.2), [
    ['client', 'Hi Amara! Should I wash my hair before you come?'],
    ['stylist', 'Yes please, and leave it damp. A chair near a window is ideal.'],
    ['client', 'Will do. There’s free parking at the end of the mews.'],
  ]);
  scheduleMessages(demo, booking, addMinutes(timeline.present, -4), [
    ['stylist', 'Just setting off. See you soon!'],
  ]);
  timeline.scheduleAction(timeline.present, () =>
    recordLocationPing(context, stylist.id, { bookingId: booking.id, lat: 51.5262, lng: -0.1088 }),
  );

  const nextBooking = scheduleVisit(demo, {
    ...planStart(demo, 150),
    client: clients.nadia,
    stylist,
    items: [{ service: 'blowDry' }],
  });
  scheduleMessages(demo, nextBooking, addMinutes(timeline.present, -20), [
    ['client', 'The doorbell has packed up, so give the door a good knock.'],
  ]);
}

/** At Sophie's parents' home, one stylist has arrived and another is at work. */
async function scheduleFamilyVisits(demo: Demo): Promise<void> {
  const client = demo.clients.sophie;
  const { id: addressId } = await createAddress(demo.context, client.id, {
    label: 'Mum and Dad’s',
    line: '27 Hawthorn Terrace, London SW4',
    lat: 51.4635,
    lng: -0.1382,
  });
  scheduleVisit(demo, {
    ...planStart(demo, -15),
    client,
    addressId,
    stylist: demo.stylists.harjit,
    items: [{ service: 'mensCut', forName: 'Dad' }],
  });
  scheduleVisit(demo, {
    ...planStart(demo, 0),
    client,
    addressId,
    stylist: demo.stylists.carmen,
    items: [{ service: 'roots', forName: 'Mum' }],
    lastStatus: 'arrived',
  });
}

export async function scheduleCurrentVisits(demo: Demo): Promise<void> {
  scheduleMainStylistJobs(demo);
  await scheduleFamilyVisits(demo);
}
