import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@hearthcut/core/durations';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createApiCluster, type ApiCluster, type ClusterProcess } from '../support/api-cluster';
import { VISIT_START } from '../support/defaults';
import {
  createAdmin,
  createClient,
  createStylist,
  type TestClient,
  type TestStylist,
  type TestUser,
} from '../support/users';
import { createBookingAt, payBooking, setStatus } from '../support/visits';

let cluster: ApiCluster;
let api: ClusterProcess;
let admin: TestUser;
let client: TestClient;
let stylist: TestStylist;
let startAt = VISIT_START;

beforeAll(async () => {
  cluster = await createApiCluster();
  api = await cluster.startProcess();
});
afterAll(() => cluster.destroy());

// Each test inherits the process that the last one restarted, and books the following day.
beforeEach(async () => {
  admin = await createAdmin(api);
  client = await createClient(api);
  stylist = await createStylist(api, { admin });
  startAt = addMilliseconds(new Date(startAt), DAY_MS).toISOString();
});

async function readRecords(bookingId: string) {
  const { payments, refunds } = await admin.get(`/admin/bookings/${bookingId}`);
  const { earnedCents } = await stylist.get('/me/earnings');
  const { rows: processorCharges } = await cluster.pool.query(
    `select amount_cents as "amountCents", refunded_cents as "refundedCents"
     from dev.charges where booking_id = $1`,
    [bookingId],
  );
  return { payments, refunds, earnedCents, processorCharges };
}

describe.each([
  ['before the processor receives it', 'call'],
  ['between the processor settling it and our recording it', 'return'],
  ['after it is acknowledged', null],
] as const)('killed %s', (_description, position) => {
  async function crashDuring(method: 'charge' | 'refund', sendRequest: () => Promise<unknown>) {
    // No push is in flight, so that the killed process leaves no job locked.
    await cluster.readOutbox();
    if (position) {
      const breakpoint = await api.setBreakpoint({ adapter: 'paymentProcessor', method, position });
      await Promise.all([
        expect(sendRequest()).rejects.toThrow('fetch failed'),
        breakpoint.reached.then(() => api.stop('SIGKILL')),
      ]);
    } else {
      await sendRequest();
      await cluster.readOutbox();
      await api.stop('SIGKILL');
    }

    api = await cluster.startProcess();
    for (const user of [admin, client, stylist]) user.apiUrl = api.url;
    await cluster.advanceClock(5 * MINUTE_MS);
  }

  /** The records must be right without the user's help, and stay so when the user retries. */
  async function expectRecords(bookingId: string, retry: () => Promise<unknown>, expected: object) {
    expect(await readRecords(bookingId)).toMatchObject(expected);
    await retry();
    expect(await readRecords(bookingId)).toMatchObject(expected);
  }

  test('a charge settles once', async () => {
    const booking = await createBookingAt('completed', client, stylist, { startAt });
    const pay = () => payBooking(client, booking, { tipCents: 600 });

    await crashDuring('charge', pay);

    await expectRecords(booking.id, pay, {
      payments: [{ kind: 'visit', status: 'settled', amountCents: 5500 }],
      processorCharges: [{ amountCents: 5500, refundedCents: 0 }],
      earnedCents: 5100,
    });
  });

  test('a late-cancel fee settles once', async () => {
    const booking = await createBookingAt('confirmed', client, stylist, { startAt });
    await cluster.setNow(addMilliseconds(new Date(startAt), -6 * HOUR_MS));
    const cancel = () => setStatus(client, booking, 'cancelled', { expectedFeeCents: 2000 });

    await crashDuring('charge', cancel);

    await expectRecords(booking.id, cancel, {
      payments: [{ kind: 'late_cancel_fee', status: 'settled', amountCents: 2000 }],
      processorCharges: [{ amountCents: 2000, refundedCents: 0 }],
      earnedCents: 2000,
    });
  });

  test('a refund settles once', async () => {
    const booking = await createBookingAt('paid', client, stylist, { startAt });
    const refund = () =>
      admin.post(
        `/admin/bookings/${booking.id}/refunds`,
        { amountCents: 980, reason: 'Uneven fringe' },
        { 'idempotency-key': booking.id },
      );

    await crashDuring('refund', refund);

    await expectRecords(booking.id, refund, {
      refunds: [{ status: 'settled', amountCents: 980 }],
      processorCharges: [{ amountCents: 4900, refundedCents: 980 }],
      earnedCents: 3600,
    });
  });
});
