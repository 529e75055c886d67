import { createLogger } from '@hearthcut/server/logger';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { APPROVED_CARD_NUMBER, HOME_ADDRESS, STYLIST_BASE } from '../support/defaults';
import { startTestApi, type TestApi } from '../support/test-api';
import { createAdmin, createClient, createStylist } from '../support/users';
import { advanceBooking, createBookingAt, payBooking } from '../support/visits';

const DEVICE = { token: 'device-token-of-the-client', platform: 'ios' };

const logLines: string[] = [];
const secrets: string[] = [];
let api: TestApi;

const parseLogEntries = () => logLines.map((line) => JSON.parse(line));

async function runJourneyWithErrors() {
  const admin = await createAdmin(api);
  const client = await createClient(api);
  const stylist = await createStylist(api, { admin });
  const users = [admin, client, stylist];
  const collectCredentials = () =>
    secrets.push(
      ...users.flatMap(({ phone, tokens }) => [phone.slice(3), ...Object.values(tokens!)]),
    );
  collectCredentials();

  await client.post('/me/devices', DEVICE);
  await client.get(`/geocode?text=${encodeURIComponent(HOME_ADDRESS.line)}`);
  await client.get(`/stylists?lat=${HOME_ADDRESS.lat}&lng=${HOME_ADDRESS.lng}`);
  await admin.get(`/admin/stylists?search=${encodeURIComponent(stylist.phone)}`);
  const booking = await createBookingAt('on_the_way', client, stylist);
  await stylist.post(`/bookings/${booking.id}/location`, STYLIST_BASE);

  const vendorError = new Error(`Rejected ${client.phone} and ${DEVICE.token}`);
  vi.spyOn(api.context.smsSender, 'sendSms').mockRejectedValueOnce(vendorError);
  vi.spyOn(api.context.notifier, 'send').mockRejectedValueOnce(vendorError);
  vi.spyOn(api.context.paymentProcessor, 'charge').mockRejectedValueOnce(vendorError);
  // PostgreSQL's message for this failure quotes the address.
  vi.spyOn(api.context.geocoder, 'geocode').mockImplementationOnce(async (text) => {
    await sql`select ${text}::integer`.execute(api.context.db);
    return [];
  });
  await client.post(`/bookings/${booking.id}/messages`, { text: HOME_ADDRESS.line });
  await client.send('GET', `/geocode?text=${encodeURIComponent(HOME_ADDRESS.line)}`);
  await client.send('POST', '/auth/code', { phone: client.phone });
  await client.send('POST', '/auth/verify', { phone: client.phone, code: 'wrong' });
  await client.send('POST', '/me/addresses', { ...HOME_ADDRESS, label: 7 });
  await client.send('GET', `/missing/${client.phone}?token=${client.tokens!.accessToken}`);
  await client.send('GET', `/bookings/%zz?lat=${HOME_ADDRESS.lat}`);

  await advanceBooking(stylist, booking, 'completed');
  await payBooking(client, booking);
  await payBooking(client, booking);
  await client.get('/me/export');
  collectCredentials();
  await client.delete('/me');
}

beforeAll(async () => {
  api = await startTestApi({
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  });
  await runJourneyWithErrors();
  await api.readOutbox();
});
afterAll(() => api.stop());

test('every line is JSON with a level, a time and a message', () => {
  const expected = { level: expect.any(Number), time: expect.any(Number), msg: expect.any(String) };
  for (const entry of parseLogEntries()) expect(entry).toMatchObject(expected);
});

test('a request is logged under the id in its reply', async () => {
  const { headers } = await api.stranger.send('GET', '/me');

  expect(parseLogEntries()).toContainEqual(
    expect.objectContaining({
      reqId: headers.get('x-request-id'),
      req: { method: 'GET', route: '/me' },
    }),
  );
});

test('an unexpected error is logged with its request id, code and stack', () => {
  expect(parseLogEntries().filter(({ msg }) => msg === 'request failed')).toMatchObject([
    { reqId: expect.any(String), err: { code: '22P02', stack: expect.stringContaining(' at ') } },
  ]);
});

test('a vendor’s failure is logged with its operation', () => {
  const operations = parseLogEntries().flatMap(({ operation }) => operation ?? []);

  expect(operations.sort()).toEqual(['charge', 'send', 'sendSms']);
});

test('no line holds a token, phone number, card, address or coordinate', async () => {
  const { rows: cards } = await api.pool.query('select token from dev.cards');
  const forbiddenTexts = [
    ...secrets,
    ...cards.map(({ token }) => token),
    ...[HOME_ADDRESS.lat, HOME_ADDRESS.lng, STYLIST_BASE.lat, STYLIST_BASE.lng].map(String),
    APPROVED_CARD_NUMBER,
    DEVICE.token,
    'Alder',
    '2XQ',
    HOME_ADDRESS.notes,
  ];

  const logText = JSON.stringify(parseLogEntries().map(({ responseTime, ...entry }) => entry));
  expect(forbiddenTexts.filter((text) => logText.includes(text))).toEqual([]);
});

test('no line holds a sign-in code', async () => {
  const codes = (await api.readOutbox()).sms.map(({ text }) => text.slice(0, 6));

  const logText = JSON.stringify(parseLogEntries().map(({ responseTime, pid, ...entry }) => entry));
  expect(logText).not.toMatch(new RegExp(`\\b(${codes.join('|')})\\b`));
});
