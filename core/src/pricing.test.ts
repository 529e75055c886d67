import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  calculateLateCancelFee,
  calculatePercentage,
  calculatePrice,
  calculateStylistEarnings,
  calculateStylistRefundShare,
} from './pricing';

describe('calculatePrice', () => {
  test('a £40 service with £5 travel comes to 40 + 5 + 4 = £49', () => {
    expect(calculatePrice([{ priceCents: 4000 }], 500)).toEqual({
      subtotalCents: 4000,
      travelFeeCents: 500,
      platformFeeCents: 400,
      totalCents: 4900,
    });
  });

  test.for([
    { priceCents: 1, feeCents: 0 },
    { priceCents: 4, feeCents: 0 },
    { priceCents: 5, feeCents: 1 },
    { priceCents: 25, feeCents: 3 },
    { priceCents: 1994, feeCents: 199 },
    { priceCents: 100_000, feeCents: 10_000 },
  ])('the fee on $priceCents rounds half up to $feeCents', ({ priceCents, feeCents }) => {
    expect(calculatePrice([{ priceCents }], 0).platformFeeCents).toBe(feeCents);
  });

  test('rounds the fee once on the subtotal, not once an item', () => {
    const items = [{ priceCents: 1995 }, { priceCents: 1995 }];
    expect(calculatePrice(items, 500)).toMatchObject({ platformFeeCents: 399, totalCents: 4889 });
  });
});

test('Rounding: a £19.95 service has a £2.00 platform fee and a £9.98 late-cancel fee', () => {
  expect(calculatePrice([{ priceCents: 1995 }], 500).platformFeeCents).toBe(200);
  expect(calculateLateCancelFee(1995)).toBe(998);
});

test('the stylist earns the subtotal, the travel fee and the whole tip', () => {
  const price = calculatePrice([{ priceCents: 4000 }], 500);
  expect(calculateStylistEarnings(price, calculatePercentage(4000, 15))).toBe(5100);
});

describe('calculateStylistRefundShare', () => {
  test.for([
    { refundCents: 1000, shareCents: 927 },
    { refundCents: 2750, shareCents: 2550 },
    { refundCents: 5500, shareCents: 5100 },
  ])('a stylist who earned 5100 of 5500 bears $shareCents of $refundCents', (row) => {
    const charge = { amountCents: 5500, stylistShareCents: 5100 };
    expect(calculateStylistRefundShare(row.refundCents, charge)).toBe(row.shareCents);
  });

  test('in any series of refunds, neither side gives back more than it received', () => {
    const stylistCents = fc.integer({ min: 1, max: 1_200_000 });
    const platformCents = fc.nat(100_000);
    const requests = fc.array(fc.integer({ min: 1, max: 100_000 }), { maxLength: 30 });

    const property = fc.property(stylistCents, platformCents, requests, (earned, fee, amounts) => {
      const remainder = { amountCents: earned + fee, stylistShareCents: earned };
      for (const requestedCents of [...amounts, Infinity]) {
        const refundCents = Math.min(requestedCents, remainder.amountCents);
        if (refundCents === 0) break;
        remainder.stylistShareCents -= calculateStylistRefundShare(refundCents, remainder);
        remainder.amountCents -= refundCents;
        expect(remainder.stylistShareCents).toBeGreaterThanOrEqual(0);
        expect(remainder.stylistShareCents).toBeLessThanOrEqual(remainder.amountCents);
      }
      expect(remainder).toEqual({ amountCents: 0, stylistShareCents: 0 });
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
