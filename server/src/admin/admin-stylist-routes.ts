import {
  adminStylistQuerySchema,
  adminStylistSchema,
  stylistDecisionSchema,
  suspensionPreviewSchema,
} from '@hearthcut/core/schemas/admin';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@hearthcut/core/schemas/common';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { decideStylistStatus } from './stylist-decisions';
import { getAdminStylist, listPendingLicences, searchStylists } from './stylist-directory';
import { previewSuspension } from './suspension';

export function registerAdminStylistRoutes(app: App, context: AppContext): void {
  const { db } = context;

  app.get('/admin/licences', {
    config: { access: ['admin'] },
    schema: {
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(adminStylistSchema) },
    },
    handler: ({ query }) => listPendingLicences(db, query.cursor),
  });

  app.get('/admin/stylists', {
    config: { access: ['admin'] },
    schema: {
      querystring: adminStylistQuerySchema,
      response: { 200: createPageSchema(adminStylistSchema) },
    },
    handler: ({ query }) => searchStylists(db, query),
  });

  app.get('/admin/stylists/:id', {
    config: { access: ['admin'] },
    schema: { params: idParamsSchema, response: { 200: adminStylistSchema } },
    handler: ({ params }) => getAdminStylist(db, params.id),
  });

  app.get('/admin/stylists/:id/suspension-preview', {
    config: { access: ['admin'] },
    schema: { params: idParamsSchema, response: { 200: suspensionPreviewSchema } },
    handler: ({ params }) => previewSuspension(db, params.id),
  });

  app.post('/admin/stylists/:id/status', {
    config: { access: ['admin'] },
    schema: {
      params: idParamsSchema,
      body: stylistDecisionSchema,
      response: { 200: adminStylistSchema },
    },
    handler: async ({ viewer, params, body }) => {
      await decideStylistStatus(context, viewer.id, params.id, body);
      return getAdminStylist(db, params.id);
    },
  });
}
