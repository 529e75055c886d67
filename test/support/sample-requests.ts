import { HAIRCUT, HOME_ADDRESS, STYLIST_BASE, WORKING_HOURS } from './defaults';
import type { HttpClient } from './http-client';
import type { BookingStage, Scenario } from './scenario';
import {
  createJpeg,
  createPendingStylist,
  generatePhone,
  readLatestCode,
  saveCard,
  signIn,
  uploadPhoto,
} from './users';
import { buildBookingInput } from './visits';

/** The keys match those of a Fastify route's schema. */
export interface SampleRequest {
  params?: { id: unknown };
  querystring?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
}

type SampleFactory = (scenario: Scenario) => SampleRequest | Promise<SampleRequest>;

const reason = 'Agreed by phone';

function targetRecord({ id }: { id: string }, body?: unknown): SampleRequest {
  return { params: { id }, body };
}

function targetBooking(stage: BookingStage, body?: unknown): SampleFactory {
  return async ({ createBooking }) => targetRecord(await createBooking(stage), body);
}

function buildMove(booking: { startAt: string }) {
  return { startAt: booking.startAt.replace('T13', 'T14') };
}

const targetStylist: SampleFactory = ({ stylist }) => targetRecord(stylist);
const targetNewCard: SampleFactory = async ({ client }) => targetRecord(await saveCard(client));
const targetNewPhoto: SampleFactory = async ({ stylist }) =>
  targetRecord(await uploadPhoto(stylist, 'portfolio'));
const targetNewSession: SampleFactory = async ({ api }) => ({ body: (await signIn(api)).tokens });
const targetProposedMove: SampleFactory = async ({ stylist, createBooking }) => {
  const booking = await createBooking('confirmed');
  await stylist.post(`/bookings/${booking.id}/move`, buildMove(booking));
  return targetRecord(booking, buildMove(booking));
};

/** Routes that need no input are left out. */
const SAMPLE_FACTORIES: Record<string, SampleFactory> = {
  'POST /auth/code': () => ({ body: { phone: generatePhone() } }),
  'POST /auth/verify': async ({ api }) => {
    const phone = generatePhone();
    await api.stranger.post('/auth/code', { phone });
    return { body: { phone, code: await readLatestCode(api, phone) } };
  },
  'POST /auth/refresh': targetNewSession,
  'POST /auth/sign-out': targetNewSession,
  'POST /me/setup': () => ({ body: { role: 'client', name: 'Sophie Hartley' } }),
  'PATCH /me': () => ({ body: { name: 'Sam Hartley' } }),
  'POST /me/devices': () => ({ body: { token: 'push-token', platform: 'ios' } }),

  'POST /photos': async () => {
    const body = new FormData();
    body.set('file', new Blob([await createJpeg()]), 'photo.jpg');
    return { querystring: { kind: 'avatar' }, body };
  },
  'GET /photos/:id': targetNewPhoto,
  'GET /photos/:id/thumbnail': targetNewPhoto,
  'DELETE /photos/:id': targetNewPhoto,

  'PATCH /me/stylist': () => ({ body: { bio: 'Curls and fades' } }),
  'PUT /me/licence': ({ stylist }) => ({
    body: { number: 'HD-1', region: 'Kent', photoId: stylist.licencePhoto.id, ownEquipment: true },
  }),
  'PUT /me/availability': () => ({
    body: {
      rules: WORKING_HOURS,
      blackouts: ['2099-01-01'],
      timeOff: [{ date: '2099-01-02', startMin: 600, endMin: 660 }],
    },
  }),
  'POST /me/services': () => ({ body: HAIRCUT }),
  'PATCH /me/services/:id': async ({ stylist }) =>
    targetRecord(await stylist.post('/me/services', HAIRCUT), HAIRCUT),
  'DELETE /me/services/:id': async ({ stylist }) =>
    targetRecord(await stylist.post('/me/services', HAIRCUT)),
  'GET /me/clients/:id': async ({ client, createBooking }) => {
    await createBooking('confirmed');
    return targetRecord(client);
  },
  'PATCH /me/clients/:id': async ({ client, createBooking }) => {
    await createBooking('confirmed');
    return targetRecord(client, { notes: 'Guard 2' });
  },

  'GET /geocode': () => ({ querystring: { text: 'Leeds' } }),
  'POST /me/addresses': () => ({ body: HOME_ADDRESS }),
  'PUT /me/addresses/:id': async ({ client }) =>
    targetRecord(await client.post('/me/addresses', HOME_ADDRESS), HOME_ADDRESS),
  'DELETE /me/addresses/:id': async ({ client }) =>
    targetRecord(await client.post('/me/addresses', HOME_ADDRESS)),
  'POST /me/payment-methods': async ({ client }) => ({
    body: await client.post('/me/payment-methods/setup'),
  }),
  'POST /me/payment-methods/:id/default': targetNewCard,
  'DELETE /me/payment-methods/:id': targetNewCard,
  'PUT /me/favourites/:id': targetStylist,
  'DELETE /me/favourites/:id': targetStylist,

  'GET /stylists': () => ({ querystring: STYLIST_BASE }),
  'GET /stylists/:id': targetStylist,
  'GET /stylists/:id/reviews': targetStylist,
  'GET /stylists/:id/slots': ({ stylist }) => ({
    ...targetRecord(stylist),
    querystring: { serviceIds: stylist.service.id },
  }),

  'POST /bookings': async ({ client, stylist, startNextDay }) => ({
    body: buildBookingInput(client, stylist, { startAt: await startNextDay() }),
  }),
  'GET /bookings/:id': targetBooking('confirmed'),
  'GET /bookings/:id/calendar.ics': targetBooking('confirmed'),
  'GET /bookings/:id/receipt.pdf': targetBooking('paid'),
  'POST /bookings/:id/status': targetBooking('confirmed', {
    status: 'cancelled',
    expectedFeeCents: 2000,
  }),
  'POST /bookings/:id/no-show': targetBooking('confirmed'),
  'POST /bookings/:id/location': targetBooking('on_the_way', STYLIST_BASE),
  'POST /bookings/:id/pay': targetBooking('completed', { tipCents: 400, attempt: 1 }),
  'GET /bookings/:id/slots': targetBooking('confirmed'),
  'POST /bookings/:id/move': targetProposedMove,
  'POST /bookings/:id/move/accept': targetProposedMove,
  'POST /bookings/:id/move/decline': targetProposedMove,
  'POST /bookings/:id/disputes': targetBooking('confirmed', { text: 'No reply' }),
  'POST /bookings/:id/safety-report': targetBooking('on_the_way', { text: 'I left' }),
  'GET /bookings/:id/messages': targetBooking('confirmed'),
  'POST /bookings/:id/messages': targetBooking('confirmed', { text: 'Hello' }),
  'POST /bookings/:id/messages/read': targetBooking('confirmed'),
  'POST /reviews': async ({ createBooking }) => ({
    body: { bookingId: (await createBooking('paid')).id, rating: 5, text: 'Lovely' },
  }),

  'GET /admin/stylists/:id': targetStylist,
  'GET /admin/stylists/:id/suspension-preview': targetStylist,
  'POST /admin/stylists/:id/status': async ({ api }) =>
    targetRecord(await createPendingStylist(api), { status: 'rejected', reason }),
  'POST /admin/disputes/:id/close': async ({ client, createBooking }) => {
    const { id } = await createBooking('confirmed');
    return targetRecord(await client.post(`/bookings/${id}/disputes`, { text: 'Late' }), {
      reason,
    });
  },
  'GET /admin/bookings': () => ({ querystring: { ref: 'ABCD2345' } }),
  'GET /admin/bookings/:id': targetBooking('confirmed'),
  'POST /admin/bookings/:id/refunds': targetBooking('paid', { amountCents: 1, reason }),
  'POST /admin/bookings/:id/waive': targetBooking('completed', { reason }),
  'POST /admin/bookings/:id/settle': targetBooking('arrived', { status: 'completed', reason }),
  'GET /admin/balances/:id': targetStylist,
  'GET /admin/stylists/:id/payouts': targetStylist,
  'POST /admin/stylists/:id/payouts': async ({ stylist, createBooking }) => {
    await createBooking('paid');
    return targetRecord(stylist, { amountCents: 1, reference: 'June' });
  },
};

/** A valid request, after creating the records that it names for the scenario's users. */
export async function createSampleRequest(
  routeKey: string,
  scenario: Scenario,
): Promise<SampleRequest> {
  return SAMPLE_FACTORIES[routeKey]?.(scenario) ?? {};
}

export function sendSampleRequest(caller: HttpClient, routeKey: string, request: SampleRequest) {
  const [method = '', url = ''] = routeKey.split(' ');
  const query = new URLSearchParams();
  for (const [name, values] of Object.entries(request.querystring ?? {})) {
    for (const value of [values ?? []].flat()) query.append(name, String(value));
  }
  // The round trip through UTF-8 replaces lone surrogates, which a URL cannot carry.
  const id = encodeURIComponent(Buffer.from(String(request.params?.id)).toString());
  return caller.send(method, `${url.replace(':id', id)}?${query}`, request.body, request.headers);
}
