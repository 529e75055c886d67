import { addMilliseconds, HOUR_MS } from '@hearthcut/core/durations';
import fc from 'fast-check';
import { expect } from 'vitest';
import { DECLINING_CARD_NUMBER } from '../../../dev/server/card-processor';
import { test } from '../../../test/support/api-test';
import { WORKING_HOURS } from '../../../test/support/defaults';
import { countOutcomes } from '../../../test/support/outcomes';
import type { TestApi } from '../../../test/support/test-api';
import { recordPayout, refundBooking } from '../../../test/support/transfers';
import { createClient, createStylist, type TestStylist } from '../../../test/support/users';
import {
  advanceBooking,
  payBooking,
  requestBooking,
  setStatus,
} from '../../../test/support/visits';

const ALL_DAY_HOURS = WORKING_HOURS.map((rule) => ({ ...rule, startMin: 0, endMin: 1440 }));

const centsArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 99 }),
  fc.integer({ min: 1, max: 100_000 }),
);
/** A percentage of what is left. Over 100, the transfer must be refused. */
const percentArbitrary = fc.oneof(fc.integer({ min: 1, max: 99 }), fc.constantFrom(33, 100, 101));
const jobArbitrary = fc.record({
  isFirstStylist: fc.boolean(),
  isLateCancel: fc.boolean(),
  isDeclined: fc.constantFrom(false, false, false, true),
  priceCents: centsArbitrary,
  travelFeeCents: fc.nat(2000),
  tipCents: fc.oneof(fc.constant(0), centsArbitrary),
  refundPercents: fc.array(percentArbitrary, { maxLength: 3 }),
  payoutPercent: percentArbitrary,
});
type Job = typeof jobArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Takes the job up to its charge, and returns how the rules split that charge. */
async function chargeJob(api: TestApi, stylist: TestStylist, job: Job) {
  const { priceCents, travelFeeCents, tipCents } = job;
  const platformFeeCents = Math.round(priceCents / 10);
  const cardNumber = job.isDeclined ? DECLINING_CARD_NUMBER : undefined;
  const client = await createClient(api, { cardNumber });
  await stylist.patch(`/me/services/${stylist.service.id}`, { priceCents });
  await stylist.patch('/me/stylist', { travelFeeCents });
  const booking = await requestBooking(client, stylist, {
    startAt: addMilliseconds(api.clock.now(), 2 * HOUR_MS).toISOString(),
    expectedTotalCents: priceCents + travelFeeCents + platformFeeCents,
  });

  if (job.isLateCancel) {
    const expectedFeeCents = Math.round(priceCents / 2);
    await setStatus(client, booking, 'cancelled', { expectedFeeCents });
    return { booking, split: { stylistCents: expectedFeeCents, platformCents: 0 } };
  }
  await advanceBooking(stylist, booking, 'completed');
  await payBooking(client, booking, { tipCents });
  // A tip that was declined is not owed.
  const stylistCents = priceCents + travelFeeCents + (job.isDeclined ? 0 : tipCents);
  return { booking, split: { stylistCents, platformCents: platformFeeCents } };
}

/** Asks for `percent` of `limitCents`, checks that the limit holds, and returns what was moved. */
async function attemptTransfer(
  percent: number,
  limitCents: number,
  refusalCode: string,
  sendTransfer: (amountCents: number) => Promise<unknown>,
) {
  const amountCents = Math.max(1, Math.ceil((limitCents * percent) / 100));
  const isAllowed = amountCents <= limitCents;
  const outcomes = await countOutcomes([sendTransfer(amountCents)]);
  expect(outcomes).toEqual({ [isAllowed ? 'ok' : refusalCode]: 1 });
  return isAllowed ? amountCents : 0;
}

async function readProcessorNetCents(api: TestApi): Promise<number> {
  const { rows } = await api.pool.query(`
    select coalesce(sum(amount_cents - refunded_cents), 0)::int as net_cents
    from dev.charges where failure_reason is null`);
  return rows[0].net_cents;
}

async function createStylistAccount(api: TestApi) {
  const stylist = await createStylist(api, { rules: ALL_DAY_HOURS });
  return { stylist, expected: { earnedCents: 0, awaitingCents: 0, paidOutCents: 0 } };
}

test('charged − refunded equals the stylists’ share plus the platform’s, to the penny', async ({
  api,
  admin,
}) => {
  const first = await createStylistAccount(api);
  const second = await createStylistAccount(api);
  let platformCents = 0;

  for (const job of fc.sample(jobArbitrary, { seed: 1, numRuns: 40, unbiased: true })) {
    const { stylist, expected } = job.isFirstStylist ? first : second;
    const { booking, split } = await chargeJob(api, stylist, job);
    const net = job.isDeclined ? { stylistCents: 0, platformCents: 0 } : split;
    if (job.isDeclined) expected.awaitingCents += split.stylistCents;

    for (const percent of job.refundPercents) {
      const netCents = net.stylistCents + net.platformCents;
      const refundCents = await attemptTransfer(
        percent,
        netCents,
        'refund_exceeds_charge',
        (cents) => refundBooking(admin, booking, cents),
      );
      if (refundCents === 0) continue;
      const stylistPartCents = Math.round((refundCents * net.stylistCents) / netCents);
      net.stylistCents -= stylistPartCents;
      net.platformCents -= refundCents - stylistPartCents;
    }
    expected.earnedCents += net.stylistCents;
    platformCents += net.platformCents;
    expected.paidOutCents += await attemptTransfer(
      job.payoutPercent,
      expected.earnedCents - expected.paidOutCents,
      'payout_exceeds_balance',
      (cents) => recordPayout(admin, stylist, cents),
    );

    const jobLabel = JSON.stringify(job);
    expect(await stylist.get('/me/earnings'), jobLabel).toMatchObject(expected);
    expect(await readProcessorNetCents(api), jobLabel).toBe(
      first.expected.earnedCents + second.expected.earnedCents + platformCents,
    );
  }
});
