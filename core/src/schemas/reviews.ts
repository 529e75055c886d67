import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  queryNumberSchema,
  replyIdSchema,
  replyInstantSchema,
} from './common';

const RATING_MESSAGE = 'Choose from 1 to 5 stars.';
const ratingSchema = z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE);

export const reviewInputSchema = z.object({
  bookingId: idSchema,
  rating: ratingSchema,
  text: createTextSchema(LIMITS.maxLongTextLength).default(''),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewListQuerySchema = pageQuerySchema.extend({
  rating: queryNumberSchema.pipe(ratingSchema).optional(),
});
export type ReviewListQuery = z.infer<typeof reviewListQuerySchema>;

export const reviewSchema = z.object({
  id: replyIdSchema,
  /** The first name only. */
  authorName: z.string(),
  rating: z.number(),
  text: z.string(),
  createdAt: replyInstantSchema,
});
export type Review = z.infer<typeof reviewSchema>;
