import * as z from 'zod';
import { MINUTES_PER_DAY } from '../durations';
import { LIMITS } from '../limits';
import { dateSchema, idSchema, replyDateSchema, replyIdSchema, replyInstantSchema } from './common';

export const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY);

export const wallClockRangeSchema = z
  .object({ startMin: minuteOfDaySchema, endMin: minuteOfDaySchema })
  .refine((range) => range.startMin < range.endMin, {
    path: ['endMin'],
    message: 'The end must be after the start.',
  });

/** Weekday 0 is Sunday. */
export const availabilityRuleSchema = wallClockRangeSchema.safeExtend({
  weekday: z.int().min(0).max(6),
});
export type AvailabilityRule = z.infer<typeof availabilityRuleSchema>;

export const timeOffSchema = wallClockRangeSchema.safeExtend({ date: dateSchema });
export type TimeOff = z.infer<typeof timeOffSchema>;

export const availabilitySchema = z.object({
  rules: z.array(availabilityRuleSchema).max(LIMITS.maxAvailabilityRules),
  blackouts: z.array(dateSchema).max(LIMITS.maxBlackouts),
  timeOff: z.array(timeOffSchema).max(LIMITS.maxTimeOffRanges),
});
export type Availability = z.infer<typeof availabilitySchema>;

/** Omitting `timeOff` keeps the stored ranges. */
export const availabilityInputSchema = availabilitySchema.partial({ timeOff: true });
export type AvailabilityInput = z.infer<typeof availabilityInputSchema>;

/** An upcoming booking that the stylist's current settings would no longer allow. */
export const clashSchema = z.object({
  bookingId: replyIdSchema,
  clientName: z.string(),
  startAt: replyInstantSchema,
  timeZone: z.string(),
  causes: z.array(z.enum(['hours', 'radius', 'service'])),
});
export type Clash = z.infer<typeof clashSchema>;

export const slotsQuerySchema = z.object({
  serviceIds: z
    .string('Choose a service.')
    .transform((ids) => ids.split(',').map((id) => id.trim()))
    .pipe(z.array(idSchema).max(LIMITS.maxBookingItems)),
});

export const slotsSchema = z.object({
  timeZone: z.string(),
  days: z.array(z.object({ date: replyDateSchema, starts: z.array(replyInstantSchema) })),
});
export type Slots = z.infer<typeof slotsSchema>;
