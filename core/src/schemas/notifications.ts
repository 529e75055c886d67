import * as z from 'zod';
import { createLineSchema, replyIdSchema, replyInstantSchema } from './common';

export const notificationKindSchema = z.enum([
  'new_request',
  'accepted',
  'declined',
  'expired',
  'cancelled',
  'on_the_way',
  'arrived',
  'visit_tomorrow',
  'payment_reminder',
  'payment_received',
  'refund',
  'debt_waived',
  'booking_settled',
  'payout',
  'new_review',
  'message',
  'move_proposed',
  'move_accepted',
  'move_declined',
  'licence_submitted',
  'licence_approved',
  'licence_rejected',
  'suspended',
  'reinstated',
  'dispute_opened',
  'dispute_closed',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** The data that a push adapter must deliver with each push, for the app to open a screen. */
export const pushDataSchema = z.object({
  userId: z.string(),
  kind: notificationKindSchema,
  bookingId: z.string().optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;

export interface PushMessage extends PushData {
  title: string;
  body: string;
}

export const inboxItemSchema = z.object({
  id: replyIdSchema,
  kind: notificationKindSchema,
  bookingId: replyIdSchema.nullable(),
  title: z.string(),
  body: z.string(),
  createdAt: replyInstantSchema,
  isRead: z.boolean(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

/** Each count stops at this value, which a badge shows as "99+". */
export const MAX_UNREAD_COUNT = 100;

export const unreadCountsSchema = z.object({
  notificationCount: z.number(),
  messageCount: z.number(),
});
export type UnreadCounts = z.infer<typeof unreadCountsSchema>;

export const deviceSchema = z.object({
  /** The native APNs or FCM token. */
  token: createLineSchema(512).min(1),
  platform: z.enum(['ios', 'android']),
});
export type Device = z.infer<typeof deviceSchema>;
