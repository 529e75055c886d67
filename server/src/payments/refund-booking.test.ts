import { findAction } from '@hearthcut/core/booking-actions';
import { MINUTE_MS } from '@hearthcut/core/durations';
import { expect, vi } from 'vitest';
import { test } from '../../../test/support/api-test';
import { silenceErrorLog } from '../../../test/support/error-log';
import { countOutcomes } from '../../../test/support/outcomes';
import { REFUND_REASON, refundBooking } from '../../../test/support/transfers';
import { createBookingAt, payBooking } from '../../../test/support/visits';

test('the receipt keeps the charge and lists each refund', async ({ admin, client, stylist }) => {
  const booking = await createBookingAt('paid', client, stylist);

  await refundBooking(admin, booking, 1000);
  await refundBooking(admin, booking, 250);

  expect(await client.get(`/bookings/${booking.id}`)).toMatchObject({
    paymentState: 'partially_refunded',
    receipt: {
      amountCents: 4900,
      refunds: [{ amountCents: 1000, reason: REFUND_REASON }, { amountCents: 250 }],
    },
  });
});

test('the limit is the charge, tip included', async ({ admin, client, stylist }) => {
  const booking = await createBookingAt('completed', client, stylist);
  await payBooking(client, booking, { tipCents: 600 });

  await expect(refundBooking(admin, booking, 5501)).rejects.toMatchObject({
    code: 'refund_exceeds_charge',
    fields: { amountCents: expect.any(String) },
  });
  expect((await refundBooking(admin, booking, 5500)).paymentState).toBe('refunded');
});

test('a full refund never brings Pay back', async ({ admin, client, stylist }) => {
  const booking = await refundBooking(admin, await createBookingAt('paid', client, stylist), 4900);

  expect(findAction(await client.get(`/bookings/${booking.id}`), 'pay')).toBeUndefined();
  await expect(payBooking(client, booking, { attempt: 2 })).rejects.toMatchObject({
    code: 'nothing_due',
  });
});

test('simultaneous refunds never exceed the charge', async ({ api, admin, client, stylist }) => {
  const booking = await createBookingAt('paid', client, stylist);
  const refund = vi.spyOn(api.context.paymentProcessor, 'refund');

  const refunds = Array.from({ length: 10 }, () => refundBooking(admin, booking, 1000));

  expect(await countOutcomes(refunds)).toEqual({ ok: 4, refund_exceeds_charge: 6 });
  expect(refund).toHaveBeenCalledTimes(4);
});

test('a repeated key refunds once', async ({ admin, client, stylist }) => {
  const booking = await createBookingAt('paid', client, stylist);

  await Promise.all(Array.from({ length: 5 }, () => refundBooking(admin, booking, 490, 'key-1')));

  expect((await client.get(`/bookings/${booking.id}`)).receipt.refunds).toHaveLength(1);
  expect((await stylist.get('/me/earnings')).earnedCents).toBe(4500 - 450);
});

test('a refund that the processor refuses uses up nothing', async ({
  api,
  admin,
  client,
  stylist,
}) => {
  const booking = await createBookingAt('paid', client, stylist);
  const refund = vi.spyOn(api.context.paymentProcessor, 'refund');
  refund.mockResolvedValueOnce({ status: 'failed', reason: 'Insufficient balance' });

  await expect(refundBooking(admin, booking, 4900)).rejects.toMatchObject({
    code: 'refund_failed',
  });
  expect((await refundBooking(admin, booking, 4900)).receipt?.refunds).toHaveLength(1);
});

test('a refund with an unknown outcome is reserved until the server resolves it', async ({
  api,
  admin,
  client,
  stylist,
}) => {
  const booking = await createBookingAt('paid', client, stylist);
  silenceErrorLog(api);
  vi.spyOn(api.context.paymentProcessor, 'refund').mockRejectedValueOnce(new Error('Outage'));

  expect((await refundBooking(admin, booking, 4900)).paymentState).toBe('paid');
  await expect(refundBooking(admin, booking, 1)).rejects.toMatchObject({
    code: 'refund_exceeds_charge',
  });
  await api.advanceClock(MINUTE_MS);
  expect((await client.get(`/bookings/${booking.id}`)).paymentState).toBe('refunded');
});
