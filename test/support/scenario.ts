import { addDays } from '@hearthcut/core/calendar-dates';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { TestApi } from './test-api';
import { createClient, createStylist, type TestUser } from './users';
import { createBookingAt } from './visits';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type BookingStage = Parameters<typeof createBookingAt>[0];

/** A client and a stylist who can be given any number of bookings, one a day. */
export async function createScenario(api: TestApi, admin: TestUser) {
  const [client, stylist] = await Promise.all([createClient(api), createStylist(api, { admin })]);
  let lastBooking: Booking | undefined;

  /** Moves the clock to the next morning, and returns a free start on that day. */
  async function startNextDay() {
    const date = addDays(api.clock.now().toISOString().slice(0, 10), 1);
    // Settling keeps the client under the limit on unpaid bookings; a paid one refuses it.
    if (lastBooking) {
      await admin.send('POST', `/admin/bookings/${lastBooking.id}/settle`, {
        status: 'cancelled',
        reason: 'Superseded',
      });
    }
    await api.moveClockTo(`${date}T08:00:00Z`);
    return `${date}T13:00:00Z`;
  }

  async function createBooking(stage: BookingStage) {
    lastBooking = await createBookingAt(stage, client, stylist, { startAt: await startNextDay() });
    return lastBooking;
  }

  return { api, admin, client, stylist, startNextDay, createBooking };
}

/** Whether a successful call can leave the scenario's client unable to book its stylist. */
export function invalidatesScenario(routeKey: string) {
  return /^(POST|PUT|PATCH|DELETE) \/me(\/(setup|licence|stylist|availability|services|addresses|clients\/:id))?$/.test(
    routeKey,
  );
}
