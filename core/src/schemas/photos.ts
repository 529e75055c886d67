import * as z from 'zod';
import { replyIdSchema } from './common';

export const photoKindSchema = z.enum(['avatar', 'portfolio', 'licence']);
export type PhotoKind = z.infer<typeof photoKindSchema>;

export const photoUploadQuerySchema = z.object({ kind: photoKindSchema });

/** Every photo URL in the API is relative to the API's address. */
export const photoSchema = z.object({
  id: replyIdSchema,
  url: z.string(),
  thumbnailUrl: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;
