import { calculatePrice } from '@hearthcut/core/pricing';
import type { Booking, BookingInput } from '@hearthcut/core/schemas/bookings';
import { VISIT_START } from './defaults';
import type { HttpClient } from './http-client';
import type { TestClient, TestStylist } from './users';

const STYLIST_STEPS = ['confirmed', 'on_the_way', 'arrived', 'in_progress', 'completed'] as const;
type StylistStep = (typeof STYLIST_STEPS)[number];

/** The stylist's first service at `VISIT_START`, with the total that the app would show. */
export function buildBookingInput(
  client: TestClient,
  stylist: TestStylist,
  overrides: Partial<BookingInput> = {},
): BookingInput {
  const items = overrides.items ?? [{ serviceId: stylist.service.id }];
  const services = items.map((item) => stylist.services.find(({ id }) => id === item.serviceId));
  return {
    stylistId: stylist.id,
    items,
    startAt: VISIT_START,
    addressId: client.address.id,
    paymentMethodId: client.card.id,
    expectedTotalCents: calculatePrice(services, stylist.settings.travelFeeCents).totalCents,
    ...overrides,
  };
}

export function requestBooking(
  client: TestClient,
  stylist: TestStylist,
  overrides?: Partial<BookingInput>,
): Promise<Booking> {
  return client.post('/bookings', buildBookingInput(client, stylist, overrides));
}

export function setStatus(
  user: HttpClient,
  booking: { id: string },
  status: string,
  details = {},
): Promise<Booking> {
  return user.post(`/bookings/${booking.id}/status`, { status, ...details });
}

export function payBooking(client: HttpClient, booking: { id: string }, overrides = {}) {
  return client.post(`/bookings/${booking.id}/pay`, { tipCents: 0, attempt: 1, ...overrides });
}

/** Takes the stylist's steps up to `status`. Setting off moves the clock forward to the start. */
export async function advanceBooking(
  stylist: HttpClient,
  { id }: { id: string },
  status: StylistStep,
) {
  const booking = await stylist.get(`/bookings/${id}`);
  const steps = STYLIST_STEPS.slice(
    STYLIST_STEPS.indexOf(booking.status) + 1,
    STYLIST_STEPS.indexOf(status) + 1,
  );
  for (const step of steps) {
    // The reply is ignored, because the clock may already be past the start.
    if (step === 'on_the_way') await stylist.send('POST', '/dev/clock', { now: booking.startAt });
    await setStatus(stylist, booking, step);
  }
}

/** A booking brought to `stage`, as its client sees it. */
export async function createBookingAt(
  stage: StylistStep | 'paid',
  client: TestClient,
  stylist: TestStylist,
  overrides?: Partial<BookingInput>,
): Promise<Booking> {
  const booking = await requestBooking(client, stylist, overrides);
  await advanceBooking(stylist, booking, stage === 'paid' ? 'completed' : stage);
  if (stage === 'paid') await payBooking(client, booking);
  return client.get(`/bookings/${booking.id}`);
}
