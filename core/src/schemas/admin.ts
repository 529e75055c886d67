import * as z from 'zod';
import { LIMITS } from '../limits';
import { actorSchema, bookingSchema, bookingStatusSchema } from './bookings';
import {
  createCentsSchema,
  createLineSchema,
  instantSchema,
  pageQuerySchema,
  reasonSchema,
  replyIdSchema,
  replyInstantSchema,
} from './common';
import { disputeSchema } from './disputes';
import { paymentKindSchema, paymentStatusSchema, refundSchema } from './payments';
import { licenceSchema, stylistStatusSchema } from './stylist-settings';
import { stylistSummarySchema } from './stylists';

/** Each count stops at this value, which a badge shows as "99+". */
export const MAX_QUEUE_COUNT = 100;

export const queueCountsSchema = z.object({
  pendingLicenceCount: z.number(),
  openDisputeCount: z.number(),
});
export type QueueCounts = z.infer<typeof queueCountsSchema>;

export const adminStylistQuerySchema = pageQuerySchema.extend({
  /** Part of a name, or a whole phone or licence number. */
  search: createLineSchema(LIMITS.maxNameLength).optional(),
  status: stylistStatusSchema.optional(),
});
export type AdminStylistQuery = z.infer<typeof adminStylistQuerySchema>;

export const adminStylistSchema = stylistSummarySchema.extend({
  phone: z.string().nullable(),
  status: stylistStatusSchema,
  rejectReason: z.string().nullable(),
  licence: licenceSchema.nullable(),
  ownEquipment: z.boolean(),
  /** Other stylists with the same licence number, ignoring case and punctuation. */
  licenceDuplicates: z.array(z.object({ id: replyIdSchema, name: z.string() })),
});
export type AdminStylist = z.infer<typeof adminStylistSchema>;

export const stylistDecisionSchema = z
  .object({
    status: stylistStatusSchema.extract(['approved', 'rejected', 'suspended']),
    reason: reasonSchema.optional(),
    /** The `submittedAt` that the admin saw; the decision is refused if the licence has changed. */
    expectedSubmittedAt: instantSchema.optional(),
  })
  .refine((decision) => decision.status === 'approved' || decision.reason !== undefined, {
    path: ['reason'],
    message: 'Give a reason.',
  });
export type StylistDecision = z.infer<typeof stylistDecisionSchema>;

export const bookingSummarySchema = z.object({
  id: replyIdSchema,
  ref: z.string(),
  status: bookingStatusSchema,
  clientName: z.string(),
  stylistName: z.string(),
  startAt: replyInstantSchema,
  timeZone: z.string(),
  totalCents: z.number(),
});
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

export const suspensionPreviewSchema = z.object({
  toCancel: z.array(bookingSummarySchema),
  /** Visits under way, which become disputes. */
  toEscalate: z.array(bookingSummarySchema),
});
export type SuspensionPreview = z.infer<typeof suspensionPreviewSchema>;

export const disputeListQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'closed']).default('open'),
});
export type DisputeListQuery = z.infer<typeof disputeListQuerySchema>;

export const adminDisputeSchema = disputeSchema.extend({ booking: bookingSummarySchema });
export type AdminDispute = z.infer<typeof adminDisputeSchema>;

export const bookingSearchQuerySchema = z.object({
  ref: createLineSchema(LIMITS.maxLabelLength)
    .overwrite((ref) => ref.toUpperCase().replace(/^REF(ERENCE)?\b|[^A-Z0-9]/g, ''))
    .length(8, 'A reference has 8 letters and digits.'),
});

export const timelineEventSchema = z.object({
  type: z.enum([...bookingStatusSchema.options, 'moved', 'waived']),
  actor: actorSchema,
  reason: z.string().nullable(),
  createdAt: replyInstantSchema,
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

const adminPaymentSchema = z.object({
  id: replyIdSchema,
  kind: paymentKindSchema,
  attempt: z.number(),
  status: paymentStatusSchema,
  amountCents: z.number(),
  tipCents: z.number(),
  brand: z.string().nullable(),
  last4: z.string().nullable(),
  failureReason: z.string().nullable(),
  createdAt: replyInstantSchema,
});

export const adminBookingSchema = z.object({
  booking: bookingSchema,
  timeline: z.array(timelineEventSchema),
  payments: z.array(adminPaymentSchema),
  refunds: z.array(refundSchema),
  refundableCents: z.number(),
});
export type AdminBooking = z.infer<typeof adminBookingSchema>;

export const transferCentsSchema = createCentsSchema(1, LIMITS.maxTransferCents);

export const refundInputSchema = z.object({
  amountCents: transferCentsSchema,
  reason: reasonSchema,
});
export type RefundInput = z.infer<typeof refundInputSchema>;

export const settlementInputSchema = z.object({
  status: bookingStatusSchema.extract(['cancelled', 'completed']),
  reason: reasonSchema,
});
export type SettlementInput = z.infer<typeof settlementInputSchema>;

export const balanceSchema = z.object({
  stylistId: replyIdSchema,
  name: z.string(),
  photoUrl: z.string().nullable(),
  earnedCents: z.number(),
  paidOutCents: z.number(),
  /** Negative when a refund followed a payout. */
  owedCents: z.number(),
  lastPayoutAt: replyInstantSchema.nullable(),
});
export type Balance = z.infer<typeof balanceSchema>;

export const payoutInputSchema = z.object({
  amountCents: transferCentsSchema,
  reference: createLineSchema(LIMITS.maxNameLength).min(1, 'Enter the transfer’s reference.'),
});
export type PayoutInput = z.infer<typeof payoutInputSchema>;

export const adminActionTypeSchema = z.enum([
  'approve_licence',
  'reject_licence',
  'suspend_stylist',
  'reinstate_stylist',
  'settle_cancelled',
  'settle_completed',
  'refund',
  'waive_debt',
  'close_dispute',
  'record_payout',
  'grant_admin',
  'revoke_admin',
]);
export type AdminActionType = z.infer<typeof adminActionTypeSchema>;

export const adminLogEntrySchema = z.object({
  id: z.number(),
  type: adminActionTypeSchema,
  /** Null for a server command. */
  adminName: z.string().nullable(),
  subjectId: replyIdSchema.nullable(),
  subjectName: z.string().nullable(),
  bookingId: replyIdSchema.nullable(),
  bookingRef: z.string().nullable(),
  amountCents: z.number().nullable(),
  reason: z.string().nullable(),
  createdAt: replyInstantSchema,
});
export type AdminLogEntry = z.infer<typeof adminLogEntrySchema>;
