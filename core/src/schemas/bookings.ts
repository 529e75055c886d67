import * as z from 'zod';
import { BOOKING_STATUSES, TRANSITION_NAMES } from '../lifecycle';
import { LIMITS } from '../limits';
import { partyRoleSchema, roleSchema } from './accounts';
import { addressSnapshotSchema } from './addresses';
import {
  createCentsSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  replyIdSchema,
  replyInstantSchema,
} from './common';
import { disputeSchema } from './disputes';
import { receiptSchema } from './payments';
import { serviceCategorySchema } from './services';

export const bookingStatusSchema = z.enum(BOOKING_STATUSES);
export const actorSchema = z.enum([...roleSchema.options, 'system']);

export const paymentStateSchema = z.enum(['unpaid', 'paid', 'refunded', 'partially_refunded']);
export type PaymentState = z.infer<typeof paymentStateSchema>;

/** When the client last had a patch test for hair colour. */
export const patchTestSchema = z.enum(['within_6_months', 'over_6_months', 'never']);
export type PatchTest = z.infer<typeof patchTestSchema>;

export const bookingNotesSchema = createTextSchema(LIMITS.maxNotesLength);
export const forNameSchema = createLineSchema(LIMITS.maxLabelLength);
const expectedAmountSchema = createCentsSchema(0, LIMITS.maxTransferCents);

export const bookingInputSchema = z.object({
  stylistId: idSchema,
  items: z
    .array(z.object({ serviceId: idSchema, forName: forNameSchema.nullish() }))
    .min(1, 'Choose a service.')
    .max(LIMITS.maxBookingItems, 'Choose at most 10 services.'),
  startAt: instantSchema,
  addressId: idSchema,
  paymentMethodId: idSchema,
  notes: bookingNotesSchema.nullish(),
  patchTest: patchTestSchema.nullish(),
  expectedTotalCents: expectedAmountSchema,
});
export type BookingInput = z.infer<typeof bookingInputSchema>;

export const statusInputSchema = z.object({
  status: bookingStatusSchema,
  reason: createTextSchema(LIMITS.maxReasonLength).optional(),
  expectedFeeCents: expectedAmountSchema.optional(),
});
export type StatusInput = z.infer<typeof statusInputSchema>;

export const moveInputSchema = z.object({ startAt: instantSchema });
export type MoveInput = z.infer<typeof moveInputSchema>;

/** The optional `startAt` guards against accepting a proposal that has since been replaced. */
export const moveAcceptanceSchema = moveInputSchema.partial().nullish();

/**
 * `upcoming`, `requests`, `scheduled` (accepted and unfinished) and `today` are sorted by earliest
 * start; `past` and `all` by latest start.
 */
export const bookingScopeSchema = z.enum([
  'all',
  'upcoming',
  'past',
  'requests',
  'scheduled',
  'today',
]);
export type BookingScope = z.infer<typeof bookingScopeSchema>;

export const bookingListQuerySchema = pageQuerySchema.extend({
  scope: bookingScopeSchema.default('all'),
});
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;

export const bookingItemSchema = z.object({
  serviceId: replyIdSchema,
  nameSnapshot: z.string(),
  category: serviceCategorySchema,
  priceCents: z.number(),
  durationMin: z.number(),
  forName: z.string().nullable(),
});
export type BookingItem = z.infer<typeof bookingItemSchema>;

export const bookingActionSchema = z.object({
  type: z.enum([
    ...TRANSITION_NAMES,
    'pay',
    'review',
    'message',
    'report_problem',
    'report_safety',
    'propose_move',
    'accept_move',
    'decline_move',
    'withdraw_move',
  ]),
  /** The status that a lifecycle action leads to. */
  status: bookingStatusSchema.optional(),
  /** Present while the action is not open yet. */
  opensAt: replyInstantSchema.optional(),
  closesAt: replyInstantSchema.optional(),
  /** On `cancel`: the fee as of now. */
  feeCents: z.number().optional(),
});
export type BookingAction = z.infer<typeof bookingActionSchema>;
export type BookingActionType = BookingAction['type'];

export const trackingSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  at: replyInstantSchema,
  /** Null once the position is stale. */
  etaMin: z.number().nullable(),
});
export type Tracking = z.infer<typeof trackingSchema>;

export const travelGapSchema = z.object({
  distanceKm: z.number(),
  gapMin: z.number(),
  /** Estimated travel plus changeover. */
  requiredMin: z.number(),
  isTooShort: z.boolean(),
});
export type TravelGap = z.infer<typeof travelGapSchema>;

/** What a stylist weighs before answering a request. */
export const requestContextSchema = z.object({
  completedVisitCount: z.number(),
  unpaidVisitCount: z.number(),
  gapBefore: travelGapSchema.nullable(),
  gapAfter: travelGapSchema.nullable(),
});
export type RequestContext = z.infer<typeof requestContextSchema>;

export const bookingPartySchema = z.object({
  name: z.string(),
  photoUrl: z.string().nullable(),
  /** Null unless contact details are shared. */
  phone: z.string().nullable(),
});
export type BookingParty = z.infer<typeof bookingPartySchema>;

export const bookingSchema = z.object({
  id: replyIdSchema,
  ref: z.string(),
  status: bookingStatusSchema,
  actions: z.array(bookingActionSchema),
  clientId: replyIdSchema,
  stylistId: replyIdSchema,
  client: bookingPartySchema,
  stylist: bookingPartySchema,

  startAt: replyInstantSchema,
  endAt: replyInstantSchema,
  timeZone: z.string(),
  createdAt: replyInstantSchema,
  /** Null unless the status is `requested`. */
  expiresAt: replyInstantSchema.nullable(),
  move: z.object({ startAt: replyInstantSchema, proposedBy: partyRoleSchema }).nullable(),

  /** Null for a stylist outside the sharing window, and after the client deletes their account. */
  addressSnapshot: addressSnapshotSchema.nullable(),
  /** For the client only: the saved address that was booked, which may since have been deleted. */
  addressId: replyIdSchema.nullable(),
  area: z.string(),
  /** For the stylist only: whole kilometres from their base. */
  distanceKm: z.number().nullable(),
  tracking: trackingSchema.nullable(),

  items: z.array(bookingItemSchema),
  notes: z.string().nullable(),
  patchTest: patchTestSchema.nullable(),
  /** For the stylist only, while the status is `requested`. */
  requestContext: requestContextSchema.nullable(),

  currency: z.string(),
  subtotalCents: z.number(),
  travelFeeCents: z.number(),
  platformFeeCents: z.number(),
  totalCents: z.number(),
  paymentState: paymentStateSchema,
  /** What the client owes now, before any tip. */
  dueCents: z.number(),
  isWaived: z.boolean(),
  /** For the client only, while money is due. */
  payment: z
    .object({
      /** The attempt number to send. While `isPending`, it is the attempt being checked. */
      attempt: z.number(),
      isPending: z.boolean(),
      declineReason: z.string().nullable(),
      /** The card chosen at booking, which may since have been removed. */
      paymentMethodId: replyIdSchema.nullable(),
    })
    .nullable(),
  receipt: receiptSchema.nullable(),
  /** For the stylist only, once paid: their share, net of refunds. */
  earnedCents: z.number().nullable(),
  reminderSentAt: replyInstantSchema.nullable(),

  cancelledBy: actorSchema.nullable(),
  /** A party's reason for cancelling or declining. */
  cancelReason: z.string().nullable(),
  cancelFeeCents: z.number(),
  isNoShow: z.boolean(),

  reviewRating: z.number().nullable(),
  /** A party sees only the disputes that they opened. */
  disputes: z.array(disputeSchema),
  hasMessages: z.boolean(),
  unreadMessageCount: z.number(),
});
export type Booking = z.infer<typeof bookingSchema>;
