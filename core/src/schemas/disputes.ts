import * as z from 'zod';
import { LIMITS } from '../limits';
import { partyRoleSchema } from './accounts';
import { createTextSchema, replyIdSchema, replyInstantSchema } from './common';

export const disputeInputSchema = z.object({
  text: createTextSchema(LIMITS.maxLongTextLength).min(1, 'Tell us what happened.'),
});
export type DisputeInput = z.infer<typeof disputeInputSchema>;

/** "I had to leave" needs no text: the reporter may have no time to write. */
export const safetyReportInputSchema = z.object({
  text: createTextSchema(LIMITS.maxLongTextLength).default(''),
});
export type SafetyReportInput = z.infer<typeof safetyReportInputSchema>;

/** A party opens `problem` and `safety` (urgent); the server opens the other two. */
export const disputeKindSchema = z.enum(['problem', 'safety', 'unfinished', 'suspension']);
export type DisputeKind = z.infer<typeof disputeKindSchema>;

export const disputeOutcomeSchema = z.enum([
  'refunded',
  'waived',
  'settled_cancelled',
  'settled_completed',
  'no_action',
]);
export type DisputeOutcome = z.infer<typeof disputeOutcomeSchema>;

export const disputeSchema = z.object({
  id: replyIdSchema,
  kind: disputeKindSchema,
  reporterRole: partyRoleSchema.nullable(),
  text: z.string(),
  createdAt: replyInstantSchema,
  /** Null while the dispute is open. */
  outcome: disputeOutcomeSchema.nullable(),
  resolution: z.string().nullable(),
});
export type Dispute = z.infer<typeof disputeSchema>;
