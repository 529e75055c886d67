import * as z from 'zod';
import { dateSchema, replyDateSchema, replyIdSchema, replyInstantSchema } from './common';
import { paymentKindSchema } from './payments';

export const earningsSummarySchema = z.object({
  /** All time, net of refunds. */
  earnedCents: z.number(),
  /** The stylist's share of what clients still owe. */
  awaitingCents: z.number(),
  paidOutCents: z.number(),
  lastPayoutAt: replyInstantSchema.nullable(),
  timeZone: z.string(),
});
export type EarningsSummary = z.infer<typeof earningsSummarySchema>;

export const earningsEntrySchema = z.object({
  id: replyIdSchema,
  kind: z.enum([...paymentKindSchema.options, 'refund']),
  bookingId: replyIdSchema,
  ref: z.string(),
  clientName: z.string(),
  serviceNames: z.array(z.string()),
  /** The day, in the stylist's time zone, on which it settled; for an unpaid job, the visit's day. */
  date: replyDateSchema,
  /** The stylist's share; negative for a refund. */
  amountCents: z.number(),
  /** The parts of `amountCents` for a visit; 0 for the other kinds. */
  servicesCents: z.number(),
  travelCents: z.number(),
  tipCents: z.number(),
});
export type EarningsEntry = z.infer<typeof earningsEntrySchema>;

/** Any day of the week; today if omitted. */
export const earningsWeekQuerySchema = z.object({ date: dateSchema.optional() });

export const earningsWeekSchema = z.object({
  /** Monday to Sunday. */
  days: z.array(z.object({ date: replyDateSchema, amountCents: z.number() })),
  entries: z.array(earningsEntrySchema),
});
export type EarningsWeek = z.infer<typeof earningsWeekSchema>;

export const payoutSchema = z.object({
  id: replyIdSchema,
  amountCents: z.number(),
  reference: z.string(),
  createdAt: replyInstantSchema,
});
export type Payout = z.infer<typeof payoutSchema>;
