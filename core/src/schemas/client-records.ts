import * as z from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, replyIdSchema } from './common';

export const clientNotesSchema = createTextSchema(LIMITS.maxLongTextLength);

export const clientRecordUpdateSchema = z
  .object({ notes: clientNotesSchema, isBlocked: z.boolean() })
  .partial();
export type ClientRecordUpdate = z.infer<typeof clientRecordUpdateSchema>;

/** What a stylist privately keeps about one client. The client never sees it. */
export const clientRecordSchema = z.object({
  clientId: replyIdSchema,
  firstName: z.string(),
  notes: z.string(),
  isBlocked: z.boolean(),
});
export type ClientRecord = z.infer<typeof clientRecordSchema>;
