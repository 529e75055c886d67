import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import type { HttpClient } from '../../../test/support/http-client';
import { capturePushes, countOutcomes } from '../../../test/support/outcomes';
import { connectSocket } from '../../../test/support/sockets';
import { REFUND_REASON, refundBooking } from '../../../test/support/transfers';
import {
  advanceBooking,
  createBookingAt,
  payBooking,
  requestBooking,
  setStatus,
} from '../../../test/support/visits';

const REASON = 'We spoke to both of you.';

function reportProblem(reporter: HttpClient, booking: { id: string }) {
  return reporter.post(`/bookings/${booking.id}/disputes`, { text: 'Something went wrong.' });
}

function reportSafety(reporter: HttpClient, booking: { id: string }) {
  return reporter.post(`/bookings/${booking.id}/safety-report`, {});
}

function closeDispute(admin: HttpClient, dispute: { id: string }) {
  return admin.post(`/admin/disputes/${dispute.id}/close`, { reason: REASON });
}

describe('"Report a problem"', () => {
  test('needs an accepted booking', async ({ client, stylist }) => {
    const booking = await requestBooking(client, stylist);

    await expect(reportProblem(client, booking)).rejects.toMatchObject({ status: 409 });
  });

  test('opens one dispute for each party', async ({ admin, client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);

    const reports = [client, client, stylist].map((reporter) => reportProblem(reporter, booking));

    expect(await countOutcomes(reports)).toEqual({ ok: 2, dispute_already_open: 1 });
    expect((await admin.get('/admin/disputes')).items).toHaveLength(2);
  });

  test.for([
    ['refunded', 'paid', 'refunds', { amountCents: 500 }],
    ['waived', 'completed', 'waive', {}],
    ['settled_cancelled', 'arrived', 'settle', { status: 'cancelled' }],
    ['settled_completed', 'arrived', 'settle', { status: 'completed' }],
  ] as const)(
    'ends as %s with a reason that the reporter sees',
    async ([outcome, stage, action, details], { admin, client, stylist }) => {
      const booking = await createBookingAt(stage, client, stylist);
      await reportProblem(client, booking);

      await admin.post(`/admin/bookings/${booking.id}/${action}`, { ...details, reason: REASON });

      const { disputes } = await client.get(`/bookings/${booking.id}`);
      expect(disputes).toMatchObject([{ outcome, resolution: REASON }]);
    },
  );

  test('is closed once with no action, and leaves the queue', async ({
    admin,
    client,
    stylist,
  }) => {
    const dispute = await reportProblem(
      client,
      await createBookingAt('confirmed', client, stylist),
    );

    const closures = [closeDispute(admin, dispute), closeDispute(admin, dispute)];

    expect(await countOutcomes(closures)).toEqual({ ok: 1, dispute_already_closed: 1 });
    expect((await admin.get('/admin/disputes')).items).toEqual([]);
    expect((await admin.get('/admin/disputes?state=closed')).items).toMatchObject([
      { id: dispute.id, outcome: 'no_action', resolution: REASON },
    ]);
  });
});

describe('"I had to leave"', () => {
  test('goes to the front of the operator’s queue', async ({ admin, client, stylist }) => {
    const booking = await createBookingAt('in_progress', client, stylist);
    await reportProblem(client, booking);

    await reportSafety(stylist, booking);

    expect((await admin.get('/admin/disputes')).items).toMatchObject([
      { kind: 'safety', reporterRole: 'stylist' },
      { kind: 'problem', reporterRole: 'client' },
    ]);
  });

  test('causes no change or push for the other party', async ({ api, admin, client, stylist }) => {
    const booking = await createBookingAt('in_progress', client, stylist);

    const pushes = await capturePushes(api, async () => {
      const dispute = await reportSafety(stylist, booking);
      expect(await client.get(`/bookings/${booking.id}`)).toEqual(booking);
      await closeDispute(admin, dispute);
    });

    expect(new Set(pushes.map((push) => push.userId))).toEqual(new Set([admin.id, stylist.id]));
  });

  test('causes no socket event for the other party', async ({ admin, client, stylist }) => {
    const booking = await createBookingAt('arrived', client, stylist);
    const socket = await connectSocket(client);

    // The two status events enclose any event that the report causes.
    await setStatus(stylist, booking, 'in_progress');
    await closeDispute(admin, await reportSafety(stylist, booking));
    await setStatus(stylist, booking, 'completed');

    await socket.waitForEvent('booking:status', ({ status }) => status === 'completed');
    expect(socket.events.at(-2)?.payload).toMatchObject({ status: 'in_progress' });
  });

  describe('followed by a refund', () => {
    const refundTest = test.extend<{ bookingPath: string }>({
      bookingPath: async ({ admin, client, stylist }, provide) => {
        const booking = await createBookingAt('in_progress', client, stylist);
        await reportSafety(client, booking);
        await advanceBooking(stylist, booking, 'completed');
        await payBooking(client, booking);
        await refundBooking(admin, booking, 4900);
        await provide(`/bookings/${booking.id}`);
      },
    });

    refundTest('stays open', async ({ bookingPath, client }) => {
      expect((await client.get(bookingPath)).disputes).toMatchObject([{ outcome: null }]);
    });

    refundTest(
      'hides the reason from the other party',
      async ({ bookingPath, client, stylist }) => {
        expect(JSON.stringify(await client.get(bookingPath))).toContain(REFUND_REASON);
        expect(JSON.stringify(await stylist.get(bookingPath))).not.toContain(REFUND_REASON);
      },
    );
  });
});
