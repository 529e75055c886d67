import { HOUR_MS, MINUTE_MS } from '@hearthcut/core/durations';
import { ERROR_CATALOG } from '@hearthcut/core/errors';
import { createLogger } from '@hearthcut/server/logger';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { test as apiTest } from '../support/api-test';
import { VISIT_START } from '../support/defaults';
import { startTestApi, type TestApi } from '../support/test-api';
import { generatePhone, type TestClient, type TestStylist, type TestUser } from '../support/users';
import { createBookingAt, payBooking, requestBooking, setStatus } from '../support/visits';
import { waitUntil } from '../support/wait-until';

// With one pooled connection, a call that held it would block every other request.
const test = apiTest.extend<{ fileApi: TestApi }>({
  fileApi: [
    async ({}, use) => {
      const api = await startTestApi({
        environment: { DATABASE_POOL_SIZE: '1' },
        logger: createLogger('silent'),
      });
      await use(api);
      await api.stop();
    },
    { scope: 'file' },
  ],
});

const SHORT_TIMEOUT_MS = 50;
const LONG_TIMEOUT_MS = 3 * MINUTE_MS;

function setAdapterTimeout(api: TestApi, timeoutMs: number) {
  api.context.settings.ADAPTER_TIMEOUT_MS = timeoutMs;
}

test.beforeEach(({ api }) => setAdapterTimeout(api, LONG_TIMEOUT_MS));

function refundBooking(admin: TestUser, booking: { id: string }) {
  return admin.post(`/admin/bookings/${booking.id}/refunds`, {
    amountCents: 4900,
    reason: 'Wrong cut',
  });
}

describe.each([
  ['hangs', () => new Promise<never>(() => undefined)],
  ['throws', () => Promise.reject(new Error('Vendor error'))],
])('when the adapter %s', (_description, failCall) => {
  test('asking for a code says that no text was sent', async ({ api }) => {
    setAdapterTimeout(api, SHORT_TIMEOUT_MS);
    vi.spyOn(api.context.smsSender, 'sendSms').mockImplementation(failCall);

    await expect(api.stranger.post('/auth/code', { phone: generatePhone() })).rejects.toMatchObject(
      {
        status: 503,
        message: ERROR_CATALOG.sms_unavailable[1],
      },
    );
  });

  test('adding a card says that the processor is unreachable', async ({ api, client }) => {
    setAdapterTimeout(api, SHORT_TIMEOUT_MS);
    vi.spyOn(api.context.paymentProcessor, 'beginCardSetup').mockImplementation(failCall);

    await expect(client.post('/me/payment-methods/setup')).rejects.toMatchObject({
      status: 503,
      message: ERROR_CATALOG.processor_unavailable[1],
    });
  });

  test('a charge stays pending until the processor is back', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);
    setAdapterTimeout(api, SHORT_TIMEOUT_MS);
    vi.spyOn(api.context.paymentProcessor, 'charge').mockImplementationOnce(failCall);
    expect(await payBooking(client, booking)).toEqual({ status: 'pending' });

    setAdapterTimeout(api, LONG_TIMEOUT_MS);
    await api.advanceClock(LONG_TIMEOUT_MS);

    expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({ paymentState: 'paid' });
  });

  test('a refund stays pending until the processor is back', async ({
    api,
    admin,
    client,
    stylist,
  }) => {
    const booking = await createBookingAt('paid', client, stylist);
    setAdapterTimeout(api, SHORT_TIMEOUT_MS);
    vi.spyOn(api.context.paymentProcessor, 'refund').mockImplementationOnce(failCall);
    expect(await refundBooking(admin, booking)).toMatchObject({ paymentState: 'paid' });

    setAdapterTimeout(api, LONG_TIMEOUT_MS);
    await api.advanceClock(LONG_TIMEOUT_MS);

    expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({ paymentState: 'refunded' });
  });

  test('a push does not fail the action that caused it', async ({ api, client, stylist }) => {
    setAdapterTimeout(api, SHORT_TIMEOUT_MS);
    vi.spyOn(api.context.notifier, 'send').mockImplementation(failCall);

    const booking = await requestBooking(client, stylist);
    await api.readOutbox();

    const { items } = await stylist.get('/me/notifications');
    expect(items[0]).toMatchObject({ kind: 'new_request', bookingId: booking.id });
  });
});

interface Users {
  admin: TestUser;
  client: TestClient;
  stylist: TestStylist;
}

async function cancelLate({ client, stylist }: Users) {
  const booking = await createBookingAt('confirmed', client, stylist);
  await client.post('/dev/clock', { now: new Date(Date.parse(VISIT_START) - 6 * HOUR_MS) });
  await setStatus(client, booking, 'cancelled', { expectedFeeCents: 2000 });
}

test.for([
  [
    'sign-in code',
    'smsSender',
    'sendSms',
    ({ client }: Users) => client.post('/auth/code', { phone: client.phone }),
  ],
  [
    'card set-up',
    'paymentProcessor',
    'beginCardSetup',
    ({ client }: Users) => client.post('/me/payment-methods/setup'),
  ],
  [
    'charge',
    'paymentProcessor',
    'charge',
    ({ client, stylist }: Users) => createBookingAt('paid', client, stylist),
  ],
  ['late-cancel fee', 'paymentProcessor', 'charge', cancelLate],
  [
    'refund',
    'paymentProcessor',
    'refund',
    async ({ admin, client, stylist }: Users) =>
      refundBooking(admin, await createBookingAt('paid', client, stylist)),
  ],
  ['push', 'notifier', 'send', ({ client, stylist }: Users) => requestBooking(client, stylist)],
] as const)(
  'a hung %s holds no lock or pooled connection',
  async ([, adapterName, method, causeCall], { api, admin, client, stylist }) => {
    await api.readOutbox();
    const adapter: Record<string, () => Promise<unknown>> = Object(api.context[adapterName]);
    const call = vi.spyOn(adapter, method);
    let failCall = () => {};
    call.mockImplementationOnce(() => new Promise((_resolve, reject) => (failCall = reject)));
    const request = Promise.allSettled([causeCall({ admin, client, stylist })]);
    onTestFinished(async () => {
      failCall();
      await request;
    });
    await waitUntil(() => call.mock.calls.length > 0);

    expect(await client.get('/me')).toMatchObject({ id: client.id });
    const openTransactionsQuery = `select from pg_stat_activity
      where datname = current_database() and state like 'idle in transaction%'`;
    await waitUntil(async () => (await api.pool.query(openTransactionsQuery)).rowCount === 0);
  },
);
