import { scheduleRequest } from '../booking-requests';
import { scheduleMessages, scheduleVisit } from '../booking-steps';
import type { Demo } from '../demo';
import { addMinutes, getDayTime } from '../timeline';

function scheduleOpenRequests(demo: Demo): void {
  const { timeline, clients, stylists } = demo;
  scheduleRequest(demo, {
    client: clients.hannah,
    stylist: stylists.amara,
    items: [{ service: 'cut' }, { service: 'kidsCut', forName: 'Isla' }],
    startAt: getDayTime(timeline, 2, 11),
    requestedAt: addMinutes(timeline.present, -6),
    notes: 'Isla is five and a little shy, so she may like to watch me go first.',
  });
  scheduleRequest(demo, {
    client: clients.sophie,
    stylist: stylists.freya,
    items: [{ service: 'highlights' }],
    startAt: getDayTime(timeline, 9, 10),
    requestedAt: addMinutes(timeline.present, -9),
  });
  scheduleRequest(demo, {
    client: clients.lewis,
    stylist: stylists.callum,
    items: [{ service: 'fade' }],
    startAt: getDayTime(timeline, 1, 16),
    requestedAt: addMinutes(timeline.present, -14),
  });
}

function scheduleConfirmedVisits(demo: Demo): void {
  const { timeline, clients, stylists } = demo;
  const requestedAt = getDayTime(timeline, -1, 12.3);
  const kidsBooking = scheduleVisit(demo, {
    client: clients.sophie,
    stylist: stylists.marcus,
    items: [
      { service: 'kidsCut', forName: 'Alfie' },
      { service: 'kidsCut', forName: 'Max' },
    ],
    startAt: getDayTime(timeline, 3, 16),
    requestedAt,
  });
  scheduleMessages(demo, kidsBooking, addMinutes(requestedAt, 20), [
    ['stylist', 'Booked in. Does Alfie still want the lightning bolt?'],
    ['client', 'He does, but school doesn’t. Just a tidy-up for both, please!'],
  ]);
  scheduleVisit(demo, {
    client: clients.imogen,
    stylist: stylists.amara,
    items: [{ service: 'balayage' }],
    startAt: getDayTime(timeline, 4, 10),
    requestedAt,
  });
  scheduleVisit(demo, {
    client: clients.daniel,
    stylist: stylists.callum,
    items: [{ service: 'fade' }, { service: 'beardTrim' }],
    startAt: getDayTime(timeline, 2, 10),
    requestedAt,
  });
}

export function scheduleUpcomingVisits(demo: Demo): void {
  scheduleOpenRequests(demo);
  scheduleConfirmedVisits(demo);
}
