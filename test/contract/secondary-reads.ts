import { deletionPreviewSchema, type Role } from '@hearthcut/core/schemas/accounts';
import { addressSchema } from '@hearthcut/core/schemas/addresses';
import {
  adminBookingSchema,
  adminDisputeSchema,
  adminLogEntrySchema,
  adminStylistSchema,
  balanceSchema,
  queueCountsSchema,
} from '@hearthcut/core/schemas/admin';
import { availabilitySchema, clashSchema, slotsSchema } from '@hearthcut/core/schemas/availability';
import { clientRecordSchema } from '@hearthcut/core/schemas/client-records';
import { createPageSchema } from '@hearthcut/core/schemas/common';
import {
  earningsEntrySchema,
  earningsWeekSchema,
  payoutSchema,
} from '@hearthcut/core/schemas/earnings';
import { favouriteSchema } from '@hearthcut/core/schemas/favourites';
import { conversationSchema } from '@hearthcut/core/schemas/messages';
import { inboxItemSchema, unreadCountsSchema } from '@hearthcut/core/schemas/notifications';
import { paymentMethodSchema } from '@hearthcut/core/schemas/payments';
import { photoSchema } from '@hearthcut/core/schemas/photos';
import { reviewSchema } from '@hearthcut/core/schemas/reviews';
import { serviceSchema } from '@hearthcut/core/schemas/services';
import { stylistSettingsSchema } from '@hearthcut/core/schemas/stylist-settings';
import * as z from 'zod';

/** The reads that the fake serves only so that screens can load. */
export const SECONDARY_READS: [role: Role, path: string, schema: z.ZodType][] = [
  ['client', '/bookings/:bookingId/slots', slotsSchema],
  ['client', '/me/addresses', createPageSchema(addressSchema)],
  ['client', '/me/conversations', createPageSchema(conversationSchema)],
  ['client', '/me/deletion-preview', deletionPreviewSchema],
  ['client', '/me/family-names', createPageSchema(z.string())],
  ['client', '/me/favourites', createPageSchema(favouriteSchema)],
  ['client', '/me/notifications', createPageSchema(inboxItemSchema)],
  ['client', '/me/payment-methods', createPageSchema(paymentMethodSchema)],
  ['client', '/me/unread', unreadCountsSchema],
  ['client', '/stylists/:stylistId/reviews', createPageSchema(reviewSchema)],
  ['stylist', '/me/availability', availabilitySchema],
  ['stylist', '/me/clashes', createPageSchema(clashSchema)],
  ['stylist', '/me/clients', createPageSchema(clientRecordSchema)],
  ['stylist', '/me/clients/:clientId', clientRecordSchema],
  ['stylist', '/me/earnings/awaiting', createPageSchema(earningsEntrySchema)],
  ['stylist', '/me/earnings/week', earningsWeekSchema],
  ['stylist', '/me/payouts', createPageSchema(payoutSchema)],
  ['stylist', '/me/portfolio', createPageSchema(photoSchema)],
  ['stylist', '/me/services', createPageSchema(serviceSchema)],
  ['stylist', '/me/stylist', stylistSettingsSchema],
  ['admin', '/admin/balances', createPageSchema(balanceSchema)],
  ['admin', '/admin/balances/:stylistId', balanceSchema],
  ['admin', '/admin/bookings/:bookingId', adminBookingSchema],
  ['admin', '/admin/disputes', createPageSchema(adminDisputeSchema)],
  ['admin', '/admin/licences', createPageSchema(adminStylistSchema)],
  ['admin', '/admin/log', createPageSchema(adminLogEntrySchema)],
  ['admin', '/admin/queue-counts', queueCountsSchema],
  ['admin', '/admin/stylists', createPageSchema(adminStylistSchema)],
  ['admin', '/admin/stylists/:stylistId', adminStylistSchema],
  ['admin', '/admin/stylists/:stylistId/payouts', createPageSchema(payoutSchema)],
];
