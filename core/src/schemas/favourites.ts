import * as z from 'zod';
import { bookingItemSchema } from './bookings';
import { replyIdSchema, replyInstantSchema } from './common';
import { stylistSummarySchema } from './stylists';

export const favouriteSchema = stylistSummarySchema.extend({
  /** False shows as "Unavailable". */
  isBookable: z.boolean(),
  lastBooking: z
    .object({
      id: replyIdSchema,
      startAt: replyInstantSchema,
      timeZone: z.string(),
      items: z.array(bookingItemSchema),
    })
    .nullable(),
});
export type Favourite = z.infer<typeof favouriteSchema>;
