import { DAY_MS } from '@hearthcut/core/durations';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { HOME_ADDRESS, STYLIST_BASE } from '../support/defaults';
import type { HttpReply } from '../support/http-client';
import { test, type RouteApi } from '../support/route-test';
import { sendSampleRequest } from '../support/sample-requests';
import { createScenario, type Scenario } from '../support/scenario';
import { connectSocket } from '../support/sockets';
import { createAdmin, type TestUser } from '../support/users';
import { advanceBooking, payBooking, requestBooking, setStatus } from '../support/visits';

const LIVE_POSITION = { lat: 51.53871, lng: -0.12291 };
const BASE_LINE = '3 Juniper Row';
const PRIVATE_NOTES = 'Guard size two';

const CLIENT_CONTACT = ['phone', 'addressLine', 'addressNotes', 'lat', 'lng'];

function listClientSecrets({ client }: Scenario) {
  const { lat, lng } = HOME_ADDRESS;
  return {
    phone: client.phone,
    addressLine: 'Alder Mews',
    addressNotes: 'Green door',
    lat,
    lng,
    surname: 'Hartley',
    card: `"${client.card.last4}"`,
  };
}

function listStylistSecrets({ stylist }: Scenario) {
  return {
    phone: stylist.phone,
    position: LIVE_POSITION.lat,
    baseLat: STYLIST_BASE.lat,
    baseLng: STYLIST_BASE.lng,
    baseLine: BASE_LINE,
    licenceNumber: stylist.settings.licence.number,
    licencePhoto: stylist.licencePhoto.id,
    privateNotes: PRIVATE_NOTES,
  };
}

function findSecrets(text: string, secrets: Record<string, string | number>) {
  return Object.keys(secrets).filter((name) => text.includes(String(secrets[name])));
}

async function readReplyText({ headers, body }: HttpReply) {
  if (headers.get('content-type') === 'application/pdf') {
    return (await extractText(new Uint8Array(body), { mergePages: true })).text;
  }
  return Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
}

/** The user's pushes, and every GET route's reply for the id of the booking and of each party. */
async function readEverything(
  api: RouteApi,
  scenario: Scenario,
  user: TestUser,
  bookingId?: string,
) {
  const querystring = { lat: 51.5, lng: -0.1, serviceIds: scenario.stylist.service.id };
  const { pushes } = await api.readOutbox();
  const texts = [JSON.stringify(pushes.filter(({ userId }) => userId === user.id))];
  for (const [routeKey, { method, url }] of api.routes) {
    if (method !== 'GET' || /^\/(admin|openapi)/.test(url)) continue;
    const ids = url.includes(':id') ? [bookingId, scenario.client.id, scenario.stylist.id] : [null];
    for (const id of ids) {
      texts.push(
        await readReplyText(
          await sendSampleRequest(user, routeKey, { params: { id }, querystring }),
        ),
      );
    }
  }
  return texts.join('\n');
}

async function findVisibleSecrets(api: RouteApi, scenario: Scenario, bookingId?: string) {
  return {
    toStylist: findSecrets(
      await readEverything(api, scenario, scenario.stylist, bookingId),
      listClientSecrets(scenario),
    ),
    toClient: findSecrets(
      await readEverything(api, scenario, scenario.client, bookingId),
      listStylistSecrets(scenario),
    ),
  };
}

async function createParties(api: RouteApi) {
  await api.reset();
  const scenario = await createScenario(api, await createAdmin(api));
  await scenario.stylist.patch('/me/stylist', { baseLine: BASE_LINE });
  await scenario.client.put(`/me/favourites/${scenario.stylist.id}`);
  return scenario;
}

async function requestVisit({ client, stylist }: Scenario) {
  const booking = await requestBooking(client, stylist);
  await client.post(`/bookings/${booking.id}/messages`, { text: 'Hello' });
  await stylist.patch(`/me/clients/${client.id}`, { notes: PRIVATE_NOTES });
  return booking;
}

async function startJourney({ stylist }: Scenario, booking: Booking) {
  await advanceBooking(stylist, booking, 'on_the_way');
  await stylist.post(`/bookings/${booking.id}/location`, LIVE_POSITION);
}

const NOTHING_SHARED = { toStylist: [], toClient: [] };
const CONTACT_SHARED = { toStylist: CLIENT_CONTACT, toClient: ['phone'] };

test('contact details are shared only from acceptance until 24 h after the end', async ({
  api,
}) => {
  const scenario = await createParties(api);
  expect(await findVisibleSecrets(api, scenario), 'browsing').toEqual(NOTHING_SHARED);

  const booking = await requestVisit(scenario);
  const findVisible = () => findVisibleSecrets(api, scenario, booking.id);
  expect(await findVisible(), 'requested').toEqual(NOTHING_SHARED);

  await advanceBooking(scenario.stylist, booking, 'confirmed');
  expect(await findVisible(), 'confirmed').toEqual(CONTACT_SHARED);

  await startJourney(scenario, booking);
  expect(await findVisible(), 'on the way').toEqual({
    ...CONTACT_SHARED,
    toClient: ['phone', 'position'],
  });

  await advanceBooking(scenario.stylist, booking, 'arrived');
  expect(await findVisible(), 'arrived').toEqual(CONTACT_SHARED);

  await advanceBooking(scenario.stylist, booking, 'completed');
  await payBooking(scenario.client, booking);
  await scenario.client.post('/reviews', { bookingId: booking.id, rating: 5 });
  await api.moveClockTo(Date.parse(booking.endAt) + DAY_MS - 1);
  expect(await findVisible(), 'just under 24 h later').toEqual(CONTACT_SHARED);

  await api.advanceClock(1);
  expect(await findVisible(), '24 h later').toEqual(NOTHING_SHARED);
});

const ENDINGS: Record<string, (scenario: Scenario, booking: Booking) => Promise<unknown>> = {
  declined: ({ stylist }, booking) => setStatus(stylist, booking, 'declined'),
  expired: ({ api }) => api.advanceClock(DAY_MS),
  'cancelled on the way': async (scenario, booking) => {
    await startJourney(scenario, booking);
    await setStatus(scenario.stylist, booking, 'cancelled', { reason: 'Flat tyre' });
  },
  'left unfinished for 24 h': async (scenario, booking) => {
    await startJourney(scenario, booking);
    await scenario.api.moveClockTo(Date.parse(booking.endAt) + DAY_MS);
  },
};

test.for(Object.entries(ENDINGS))(
  'nothing is shared once a booking is %s',
  async ([, endBooking], { api }) => {
    const scenario = await createParties(api);
    const booking = await requestVisit(scenario);

    await endBooking(scenario, booking);

    expect(await findVisibleSecrets(api, scenario, booking.id)).toEqual(NOTHING_SHARED);
  },
);

test('socket events carry nothing personal but the live position', async ({ api }) => {
  const scenario = await createParties(api);
  const clientSocket = await connectSocket(scenario.client);
  const stylistSocket = await connectSocket(scenario.stylist);

  const booking = await requestVisit(scenario);
  await startJourney(scenario, booking);
  await advanceBooking(scenario.stylist, booking, 'completed');
  for (const { waitForEvent } of [clientSocket, stylistSocket]) {
    await waitForEvent('booking:status', ({ status }) => status === 'completed');
  }

  expect(findSecrets(JSON.stringify(stylistSocket.events), listClientSecrets(scenario))).toEqual(
    [],
  );
  expect(findSecrets(JSON.stringify(clientSocket.events), listStylistSecrets(scenario))).toEqual([
    'position',
  ]);
});
