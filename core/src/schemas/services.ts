import * as z from 'zod';
import { LIMITS } from '../limits';
import { createCentsSchema, createLineSchema, replyIdSchema } from './common';

export const SERVICE_CATEGORIES = ['mens', 'beard', 'womens', 'colour', 'kids'] as const;
export const serviceCategorySchema = z.enum(SERVICE_CATEGORIES, 'Choose a category.');
export type ServiceCategory = z.infer<typeof serviceCategorySchema>;

export const serviceInputSchema = z.object({
  category: serviceCategorySchema,
  name: createLineSchema(LIMITS.maxNameLength).min(1, 'Give the service a name.'),
  priceCents: createCentsSchema(LIMITS.minPriceCents, LIMITS.maxPriceCents),
  durationMin: z
    .int('Enter the length in whole minutes.')
    .min(LIMITS.minDurationMin, 'A service takes at least 15 minutes.')
    .max(LIMITS.maxDurationMin, 'A service takes at most 8 hours.'),
});
export type ServiceInput = z.infer<typeof serviceInputSchema>;

export const serviceUpdateSchema = serviceInputSchema.partial();
export type ServiceUpdate = z.infer<typeof serviceUpdateSchema>;

export const serviceSchema = z.object({
  id: replyIdSchema,
  category: serviceCategorySchema,
  name: z.string(),
  priceCents: z.number(),
  durationMin: z.number(),
});
export type Service = z.infer<typeof serviceSchema>;
