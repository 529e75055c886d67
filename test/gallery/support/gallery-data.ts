import type { Booking } from '@hearthcut/core/schemas/bookings';
import { DEMO_ACCOUNTS } from '../../../dev/demo/demo-logins';
import { LONDON_STYLISTS } from '../../../dev/demo/people/london-stylists';
import { UNLISTED_STYLISTS } from '../../../dev/demo/people/unlisted-stylists';
import { DECLINING_CARD_NUMBER } from '../../../dev/server/card-processor';
import type { TestApi } from '../../support/test-api';
import { createAccount, createClient, signIn, type TestUser } from '../../support/users';
import { payBooking } from '../../support/visits';

export type GalleryData = Awaited<ReturnType<typeof createGalleryData>>;
type Users = Awaited<ReturnType<typeof signInUsers>>;
export type UserKey = keyof Users;

const UNCOVERED_ADDRESS = { line: '2 Harbour View, St Ives', lat: 50.2114, lng: -5.4803 };

async function signInUsers(api: TestApi) {
  return {
    client: await signIn(api, DEMO_ACCOUNTS.sophie.phone),
    manchesterClient: await signIn(api, DEMO_ACCOUNTS.daniel.phone),
    uncoveredClient: await createClient(api, {
      name: 'Morwenna Pascoe',
      address: UNCOVERED_ADDRESS,
    }),
    newClient: await createAccount(api, 'client', 'Alex Morgan'),
    stylist: await signIn(api, DEMO_ACCOUNTS.amara.phone),
    manchesterStylist: await signIn(api, DEMO_ACCOUNTS.callum.phone),
    workingStylist: await signIn(api, LONDON_STYLISTS.harjit.phone),
    pendingStylist: await signIn(api, UNLISTED_STYLISTS.lena.phone),
    rejectedStylist: await signIn(api, UNLISTED_STYLISTS.bianca.phone),
    suspendedStylist: await signIn(api, UNLISTED_STYLISTS.vince.phone),
    newStylist: await createAccount(api, 'stylist', 'Robin Hale'),
    admin: await signIn(api, DEMO_ACCOUNTS.jordan.phone),
    userWithoutRole: await signIn(api),
  };
}

async function findBookingId(user: TestUser, fields: Partial<Booking>): Promise<string> {
  const { items } = await user.get('/me/bookings');
  const match = items.find((booking) =>
    Object.entries(fields).every(([key, value]) => booking[key] === value),
  );
  if (!match) throw new Error(`${user.name} has no booking with ${JSON.stringify(fields)}.`);
  return match.id;
}

/** The values of the `:name` parameters in the catalogue's paths. */
async function findIds({ client, manchesterClient, stylist, admin, ...users }: Users) {
  const { items: services } = await stylist.get('/me/services');
  const findServiceId = (name: string) => services.find((service) => service.name === name).id;
  const { items: applicants } = await admin.get('/admin/licences');
  return {
    stylist: stylist.id,
    suspendedStylist: users.suspendedStylist.id,
    duplicateApplicant: applicants.find(({ name }) => name === UNLISTED_STYLISTS.tom.name).id,
    cutService: findServiceId('Cut & finish'),
    colourService: findServiceId('Balayage'),
    address: (await client.get('/me/addresses')).items[0].id,
    requested: await findBookingId(client, { status: 'requested' }),
    confirmed: await findBookingId(client, { status: 'confirmed' }),
    onTheWay: await findBookingId(client, { status: 'on_the_way' }),
    arrived: await findBookingId(client, { status: 'arrived' }),
    inProgress: await findBookingId(client, { status: 'in_progress' }),
    declined: await findBookingId(client, { status: 'declined' }),
    cancelledLate: await findBookingId(client, { status: 'cancelled', paymentState: 'paid' }),
    unpaid: await findBookingId(client, { status: 'completed', paymentState: 'unpaid' }),
    paid: await findBookingId(client, { status: 'completed', paymentState: 'paid' }),
    reviewed: await findBookingId(client, { reviewRating: 5 }),
    refunded: await findBookingId(client, { paymentState: 'partially_refunded' }),
    cardDeclined: await findBookingId(manchesterClient, { status: 'completed' }),
    moveProposed: await findBookingId(manchesterClient, { status: 'confirmed' }),
    jobRequest: await findBookingId(stylist, { status: 'requested' }),
    confirmedJob: await findBookingId(stylist, { status: 'confirmed' }),
    disputed: (await admin.get('/admin/disputes')).items[0].booking.id,
  };
}

async function declineCard(client: TestUser, id: string) {
  const { items: cards } = await client.get('/me/payment-methods');
  const card = cards.find(({ last4 }) => DECLINING_CARD_NUMBER.endsWith(last4));
  await payBooking(client, { id }, { paymentMethodId: card.id });
}

async function proposeMove(user: TestUser, bookingId: string) {
  const { days } = await user.get(`/bookings/${bookingId}/slots`);
  const [startAt] = days.slice(7).flatMap((day) => day.starts);
  await user.post(`/bookings/${bookingId}/move`, { startAt });
}

async function updateAvailability(stylist: TestUser, changes: object) {
  await stylist.put('/me/availability', { ...(await stylist.get('/me/availability')), ...changes });
}

/** Adds the situations that the demo seed lacks, and returns what the catalogue refers to. */
export async function createGalleryData(api: TestApi) {
  const users = await signInUsers(api);
  const ids: Record<string, string> = await findIds(users);

  await declineCard(users.manchesterClient, ids.cardDeclined);
  await proposeMove(users.manchesterStylist, ids.moveProposed);
  // Blocks the day of a confirmed booking, which makes it a clash.
  await updateAvailability(users.manchesterStylist, { blackouts: ['2027-06-19'] });
  await updateAvailability(users.stylist, {
    blackouts: ['2027-06-25', '2027-06-26'],
    timeOff: [{ date: '2027-06-23', startMin: 780, endMin: 900 }],
  });
  const arrivedStylist = await signIn(api, LONDON_STYLISTS.carmen.phone);
  await arrivedStylist.post(`/bookings/${ids.arrived}/safety-report`, {
    text: 'A neighbour was shouting at me on the doorstep, so I went back to my car.',
  });

  const tokens = Object.fromEntries(Object.entries(users).map(([key, user]) => [key, user.tokens]));
  return { apiUrl: api.url, tokens, ids };
}
