import { createPageSchema, idParamsSchema } from '@hearthcut/core/schemas/common';
import {
  reviewInputSchema,
  reviewListQuerySchema,
  reviewSchema,
} from '@hearthcut/core/schemas/reviews';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { createReview, listReviews } from './reviews';

export function registerReviewRoutes(app: App, context: AppContext): void {
  app.post('/reviews', {
    config: { access: ['client'] },
    schema: { body: reviewInputSchema, response: { 200: reviewSchema } },
    handler: ({ viewer, body }) => createReview(context, viewer, body),
  });

  app.get('/stylists/:id/reviews', {
    config: { access: ['client', 'stylist', 'admin'] },
    schema: {
      params: idParamsSchema,
      querystring: reviewListQuerySchema,
      response: { 200: createPageSchema(reviewSchema) },
    },
    handler: ({ viewer, params, query }) => listReviews(context.db, viewer, params.id, query),
  });
}
