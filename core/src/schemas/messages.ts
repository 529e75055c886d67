import * as z from 'zod';
import { LIMITS } from '../limits';
import { partyRoleSchema } from './accounts';
import { bookingPartySchema, bookingStatusSchema } from './bookings';
import { createTextSchema, idSchema, replyIdSchema, replyInstantSchema } from './common';

export const messageInputSchema = z.object({
  text: createTextSchema(LIMITS.maxLongTextLength).min(1, 'Write a message.'),
  /** Chosen by the sender, so that a retry after a lost reply does not send the message twice. */
  id: idSchema.optional(),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z.object({
  id: replyIdSchema,
  senderRole: partyRoleSchema,
  text: z.string(),
  createdAt: replyInstantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const conversationSchema = z.object({
  bookingId: replyIdSchema,
  status: bookingStatusSchema,
  startAt: replyInstantSchema,
  timeZone: z.string(),
  otherParty: bookingPartySchema,
  lastMessage: messageSchema,
  unreadCount: z.number(),
});
export type Conversation = z.infer<typeof conversationSchema>;
