import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  createCentsSchema,
  createLineSchema,
  idSchema,
  replyIdSchema,
  replyInstantSchema,
} from './common';

/** The processor's card page redirects here when it is done, which returns control to the app. */
export const CARD_SETUP_RETURN_URL = 'hearthcut://card-saved';

export const cardSetupSchema = z.object({ setupId: z.string(), url: z.string() });
export type CardSetup = z.infer<typeof cardSetupSchema>;

export const paymentMethodInputSchema = z.object({ setupId: createLineSchema(255).min(1) });

export const paymentMethodSchema = z.object({
  id: replyIdSchema,
  brand: z.string(),
  last4: z.string(),
  isDefault: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const tipCentsSchema = createCentsSchema(0, LIMITS.maxTipCents);

/** The charge made with a late cancel. It leaves attempt 1 free for the client's first Pay. */
export const LATE_CANCEL_ATTEMPT = 0;

export const payInputSchema = z.object({
  tipCents: tipCentsSchema,
  /** From 1. `LATE_CANCEL_ATTEMPT` only asks for the result of that charge. */
  attempt: z.int().min(LATE_CANCEL_ATTEMPT).max(1_000_000),
  paymentMethodId: idSchema.optional(),
});
export type PayInput = z.infer<typeof payInputSchema>;

/** The state of a charge or a refund at the processor. */
export const transferStatusSchema = z.enum(['pending', 'settled', 'failed']);
export type TransferStatus = z.infer<typeof transferStatusSchema>;

export const paymentStatusSchema = z.enum([...transferStatusSchema.options, 'refunded']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const payResultSchema = z.object({
  status: transferStatusSchema,
  reason: z.string().optional(),
});
export type PayResult = z.infer<typeof payResultSchema>;

export const paymentKindSchema = z.enum(['visit', 'late_cancel_fee']);
export type PaymentKind = z.infer<typeof paymentKindSchema>;

export const refundSchema = z.object({
  id: replyIdSchema,
  amountCents: z.number(),
  reason: z.string(),
  status: transferStatusSchema,
  createdAt: replyInstantSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export const receiptSchema = z.object({
  /** Includes the tip. */
  amountCents: z.number(),
  tipCents: z.number(),
  /** The card is hidden from the stylist. */
  brand: z.string().nullable(),
  last4: z.string().nullable(),
  paidAt: replyInstantSchema,
  /** Settled refunds only. */
  refunds: z.array(refundSchema),
});
export type Receipt = z.infer<typeof receiptSchema>;
