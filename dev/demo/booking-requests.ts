import { randomUUID } from 'node:crypto';
import {
  fromEpochMinute,
  MINUTES_PER_DAY,
  sumDurations,
  toEpochMinute,
} from '@hearthcut/core/durations';
import { calculatePrice } from '@hearthcut/core/pricing';
import type { Service } from '@hearthcut/core/schemas/services';
import { listFreeStarts } from '@hearthcut/core/slots';
import { createBooking } from '@hearthcut/server/bookings/create-booking';
import { saveWorkingHours, type DemoClient, type DemoStylist } from './accounts';
import type { Demo } from './demo';
import type { ServiceKey } from './services';
import { addMinutes } from './timeline';
import { DEMO_TIME_ZONE, WORKING_HOURS } from './working-hours';

const SLOT_SEARCH_RANGE_MIN = 7 * MINUTES_PER_DAY;
const DEFAULT_NOTICE_MIN = 2 * MINUTES_PER_DAY;

export interface BookingPlan {
  client: DemoClient;
  stylist: DemoStylist;
  items: { service: ServiceKey; forName?: string }[];
  /** Moved to the nearest free time, away from the present, unless `isExactStart` is set. */
  startAt: Date;
  /** Books `startAt` even if it is outside the stylist's working hours. */
  isExactStart?: boolean;
  /** Defaults to two days before the start. */
  requestedAt?: Date;
  /** Defaults to the client's home. */
  addressId?: string;
  notes?: string;
}

export interface DemoBooking extends BookingPlan {
  /** Empty until the timeline reaches `requestedAt`, so read it only inside an action. */
  id: string;
  requestedAt: Date;
  endAt: Date;
  subtotalCents: number;
}

function getService(stylist: DemoStylist, key: ServiceKey): Service {
  const service = stylist.services.get(key);
  if (!service) throw new Error(`${stylist.name} has no service "${key}".`);
  return service;
}

function findFreeStart(
  { client, stylist, startAt }: BookingPlan,
  durationMin: number,
  present: Date,
): Date {
  const calendar = {
    timeZone: DEMO_TIME_ZONE,
    rules: WORKING_HOURS[stylist.hours],
    blackouts: [],
    timeOff: [],
    booked: [...stylist.booked, ...client.booked],
  };
  const target = toEpochMinute(startAt);
  const isPast = startAt < present;
  const range = isPast
    ? { start: target - SLOT_SEARCH_RANGE_MIN, end: target + 1 }
    : { start: target, end: target + SLOT_SEARCH_RANGE_MIN };
  const start = listFreeStarts(calendar, durationMin, range).at(isPast ? -1 : 0);
  if (start === undefined) {
    throw new Error(`${stylist.name} has no free start near ${startAt.toISOString()}.`);
  }
  return fromEpochMinute(start);
}

/** Schedules a client's booking request, and reserves its time in later plans. */
export function scheduleRequest({ context, timeline }: Demo, plan: BookingPlan): DemoBooking {
  const { client, stylist, isExactStart } = plan;
  const items = plan.items.map(({ service, forName }) => ({
    ...getService(stylist, service),
    forName,
  }));
  const { subtotalCents, totalCents } = calculatePrice(items, stylist.travel.travelFeeCents);
  const durationMin = sumDurations(items);
  const startAt = isExactStart ? plan.startAt : findFreeStart(plan, durationMin, timeline.present);
  const endAt = addMinutes(startAt, durationMin);
  const requestedAt = plan.requestedAt ?? addMinutes(startAt, -DEFAULT_NOTICE_MIN);
  const booking = { ...plan, id: '', requestedAt, startAt, endAt, subtotalCents };

  for (const party of [client, stylist]) {
    party.booked.push({ start: toEpochMinute(startAt), end: toEpochMinute(endAt) });
  }
  timeline.scheduleAction(requestedAt, async () => {
    if (isExactStart) await saveWorkingHours(context, stylist.id, 'allHours');
    const created = await createBooking(context, { id: client.id, role: 'client' }, randomUUID(), {
      stylistId: stylist.id,
      items: items.map(({ id, forName }) => ({ serviceId: id, forName })),
      startAt: startAt.toISOString(),
      addressId: plan.addressId ?? client.addressId,
      paymentMethodId: client.paymentMethodId,
      notes: plan.notes,
      patchTest: items.some((item) => item.category === 'colour') ? 'within_6_months' : null,
      expectedTotalCents: totalCents,
    });
    booking.id = created.id;
    if (isExactStart) await saveWorkingHours(context, stylist.id, stylist.hours);
  });
  return booking;
}
