import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hearthcut/core/durations';
import { describe, expect, vi } from 'vitest';
import { DECLINING_CARD_NUMBER } from '../../../dev/server/card-processor';
import { test } from '../../../test/support/api-test';
import { silenceErrorLog } from '../../../test/support/error-log';
import { countOutcomes, listCharges, listPushes } from '../../../test/support/outcomes';
import type { TestApi } from '../../../test/support/test-api';
import { saveCard, type TestClient, type TestStylist } from '../../../test/support/users';
import {
  createBookingAt,
  payBooking,
  requestBooking,
  setStatus,
} from '../../../test/support/visits';

const DECLINED = { status: 'failed', reason: 'Your card was declined.' };

/** The processor takes the next charge, but its reply is lost. */
function dropNextChargeReply(api: TestApi) {
  silenceErrorLog(api);
  const { paymentProcessor } = api.context;
  const { charge } = paymentProcessor;
  vi.spyOn(paymentProcessor, 'charge').mockImplementationOnce(async (request) => {
    await charge(request);
    throw new Error('Connection reset');
  });
}

describe('paying for a visit', () => {
  test('is possible months later, with a receipt', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);
    await api.advanceClock(80 * DAY_MS);

    expect(await payBooking(client, booking, { tipCents: 400 })).toEqual({ status: 'settled' });
    expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({
      dueCents: 0,
      payment: null,
      receipt: { amountCents: 5300, tipCents: 400, paidAt: api.clock.now().toISOString() },
    });
  });

  test.for(['in_progress', 'paid'] as const)(
    'is refused for a booking that is %s',
    async (stage, { client, stylist }) => {
      const booking = await createBookingAt(stage, client, stylist);

      await expect(payBooking(client, booking, { attempt: 2 })).rejects.toMatchObject({
        status: 409,
        code: 'nothing_due',
      });
    },
  );

  test('names a tip or attempt that is out of range', async ({ client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);
    const inputs = [{ tipCents: -1 }, { tipCents: 0.5 }, { tipCents: 100_001 }, { attempt: 0 }];

    for (const input of inputs) {
      const error = await payBooking(client, booking, input).catch((thrown) => thrown);
      expect([error.status, Object.keys(error.fields)]).toEqual([400, Object.keys(input)]);
    }
  });
});

describe('one charge a booking', () => {
  test.for([
    { numbers: 'equal', attempts: [1, 1, 1, 1, 1, 1, 1, 1] },
    { numbers: 'mixed', attempts: [7, 1, 2, 2, 3, 99, 1, 1000] },
  ])('for simultaneous calls with $numbers attempts', async (row, { api, client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);

    const { ok = 0, nothing_due: refusedCount = 0 } = await countOutcomes(
      row.attempts.map((attempt) => payBooking(client, booking, { attempt })),
    );

    expect(ok + refusedCount).toBe(row.attempts.length);
    expect(await listCharges(api)).toMatchObject([{ amountCents: 4900, status: 'settled' }]);
    expect((await stylist.get('/me/earnings')).earnedCents).toBe(4500);
  });

  test('for an attempt repeated with another tip', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('paid', client, stylist);

    expect(await payBooking(client, booking, { tipCents: 900 })).toEqual({ status: 'settled' });
    expect(await listCharges(api)).toMatchObject([{ amountCents: 4900 }]);
  });

  test('is enforced by the database too', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('paid', client, stylist);

    const insert = api.pool.query(
      `insert into payments (booking_id, attempt, kind, status, amount_cents, tip_cents,
         stylist_share_cents, provider_token, created_at)
       values ($1, 2, 'visit', 'pending', 4900, 0, 4500, 'token', now())`,
      [booking.id],
    );

    await expect(insert).rejects.toMatchObject({ constraint: 'payments_one_live' });
  });
});

describe('a declined card', () => {
  async function createDeclinedVisit(client: TestClient, stylist: TestStylist) {
    const { id: paymentMethodId } = await saveCard(client, DECLINING_CARD_NUMBER);
    const booking = await createBookingAt('completed', client, stylist, { paymentMethodId });
    expect(await payBooking(client, booking)).toEqual(DECLINED);
    return client.get(`/bookings/${booking.id}`);
  }

  test('leaves the booking unpaid, with the reason and Pay', async ({ client, stylist }) => {
    expect(await createDeclinedVisit(client, stylist)).toMatchObject({
      paymentState: 'unpaid',
      receipt: null,
      payment: { attempt: 2, declineReason: DECLINED.reason },
      actions: expect.arrayContaining([{ type: 'pay' }]),
    });
  });

  test('is retried with another card under a new attempt only', async ({ client, stylist }) => {
    const booking = await createDeclinedVisit(client, stylist);
    const retryPayment = (attempt: number) =>
      payBooking(client, booking, { attempt, paymentMethodId: client.card.id });

    expect(await retryPayment(1)).toEqual(DECLINED);
    expect(await retryPayment(2)).toEqual({ status: 'settled' });
    expect((await client.get(`/bookings/${booking.id}`)).receipt.last4).toBe('4242');
  });
});

describe('an unknown outcome', () => {
  async function createPendingVisit(api: TestApi, client: TestClient, stylist: TestStylist) {
    const booking = await createBookingAt('completed', client, stylist);
    dropNextChargeReply(api);
    expect(await payBooking(client, booking)).toEqual({ status: 'pending' });
    return booking;
  }

  test('is resolved, not repeated, by the next attempt', async ({ api, client, stylist }) => {
    const booking = await createPendingVisit(api, client, stylist);

    expect(await payBooking(client, booking, { attempt: 2 })).toEqual({ status: 'settled' });
    expect(await listCharges(api)).toHaveLength(1);
  });

  test('is resolved by the server without a tap', async ({ api, client, stylist }) => {
    const booking = await createPendingVisit(api, client, stylist);

    await api.advanceClock(MINUTE_MS);

    expect((await client.get(`/bookings/${booking.id}`)).paymentState).toBe('paid');
    expect(await listCharges(api)).toHaveLength(1);
  });

  test('stays pending, with no reminder, during an outage', async ({ api, client, stylist }) => {
    const booking = await createPendingVisit(api, client, stylist);
    vi.spyOn(api.context.paymentProcessor, 'findCharge').mockRejectedValue(new Error('Outage'));

    await api.advanceClock(3 * HOUR_MS);

    const { payment } = await client.get(`/bookings/${booking.id}`);
    expect(payment).toMatchObject({ attempt: 1, isPending: true });
    expect(await listPushes(api, 'payment_reminder')).toEqual([]);
  });

  test('is resent with the same key if it never arrived', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);
    silenceErrorLog(api);
    const charge = vi.spyOn(api.context.paymentProcessor, 'charge');
    charge.mockRejectedValueOnce(new Error('Connection refused'));
    await payBooking(client, booking);

    await api.advanceClock(MINUTE_MS);

    expect(charge.mock.lastCall).toEqual(charge.mock.calls[0]);
    expect(await listCharges(api)).toMatchObject([{ amountCents: 4900, status: 'settled' }]);
  });
});

describe('a late-cancel fee', () => {
  async function cancelLate(client: TestClient, stylist: TestStylist, cardNumber?: string) {
    const booking = await requestBooking(client, stylist, {
      startAt: '2027-06-14T14:00:00Z',
      paymentMethodId: (await saveCard(client, cardNumber)).id,
    });
    await setStatus(client, booking, 'cancelled', { expectedFeeCents: 2000 });
    return client.get(`/bookings/${booking.id}`);
  }

  test('that is declined still cancels, and offers Pay', async ({ client, stylist }) => {
    expect(await cancelLate(client, stylist, DECLINING_CARD_NUMBER)).toMatchObject({
      status: 'cancelled',
      dueCents: 2000,
      payment: { declineReason: DECLINED.reason },
      actions: expect.arrayContaining([{ type: 'pay' }]),
    });
  });

  test('that is declined is paid by the client’s first attempt', async ({ client, stylist }) => {
    const booking = await cancelLate(client, stylist, DECLINING_CARD_NUMBER);

    await payBooking(client, booking, { attempt: 1, paymentMethodId: client.card.id });

    expect((await client.get(`/bookings/${booking.id}`)).receipt?.amountCents).toBe(2000);
  });

  test('takes no tip', async ({ client, stylist }) => {
    const booking = await cancelLate(client, stylist, DECLINING_CARD_NUMBER);

    await expect(payBooking(client, booking, { tipCents: 100 })).rejects.toMatchObject({
      fields: { tipCents: expect.any(String) },
    });
  });

  test('that is pending is checked by repeating its attempt', async ({ api, client, stylist }) => {
    dropNextChargeReply(api);
    const booking = await cancelLate(client, stylist);

    const result = await payBooking(client, booking, { attempt: booking.payment.attempt });

    expect(result).toEqual({ status: 'settled' });
    expect(await listCharges(api)).toHaveLength(1);
  });
});
