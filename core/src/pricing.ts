export const PLATFORM_FEE_PERCENT = 10;
export const LATE_CANCEL_FEE_PERCENT = 50;
export const TIP_PERCENTS = [0, 10, 15, 20] as const;

export interface PriceBreakdown {
  subtotalCents: number;
  travelFeeCents: number;
  platformFeeCents: number;
  totalCents: number;
}

function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function calculatePercentage(amountCents: number, percent: number): number {
  return divideRoundingHalfUp(amountCents * percent, 100);
}

/** The one price formula, used for quotes in the app and for the totals frozen on a booking. */
export function calculatePrice(
  items: readonly { priceCents: number }[],
  travelFeeCents: number,
): PriceBreakdown {
  const subtotalCents = items.reduce((sum, item) => sum + item.priceCents, 0);
  const platformFeeCents = calculatePercentage(subtotalCents, PLATFORM_FEE_PERCENT);
  const totalCents = subtotalCents + travelFeeCents + platformFeeCents;
  return { subtotalCents, travelFeeCents, platformFeeCents, totalCents };
}

export function calculateLateCancelFee(subtotalCents: number): number {
  return calculatePercentage(subtotalCents, LATE_CANCEL_FEE_PERCENT);
}

export function calculateStylistEarnings(
  price: Pick<PriceBreakdown, 'subtotalCents' | 'travelFeeCents'>,
  tipCents: number,
): number {
  return price.subtotalCents + price.travelFeeCents + tipCents;
}

/**
 * The part of a refund that the stylist bears. The proportion comes from the unrefunded remainder
 * of the charge, so rounding cannot accumulate and the last refund brings both shares to zero.
 */
export function calculateStylistRefundShare(
  refundCents: number,
  remainder: { amountCents: number; stylistShareCents: number },
): number {
  return divideRoundingHalfUp(refundCents * remainder.stylistShareCents, remainder.amountCents);
}
