import { slotsQuerySchema, slotsSchema } from '@hearthcut/core/schemas/availability';
import { idParamsSchema } from '@hearthcut/core/schemas/common';
import {
  browsePageSchema,
  browseQuerySchema,
  stylistProfileSchema,
} from '@hearthcut/core/schemas/stylists';
import { sendSlots } from '../bookings/slots-reply';
import type { AppContext } from '../context';
import { createQueryScope } from '../database/unit-of-work';
import type { App } from '../http/app';
import { browseStylists } from './browse-stylists';
import { getPublicProfile, getPublicSlots } from './public-profiles';

export function registerBrowseRoutes(app: App, context: AppContext): void {
  app.get('/stylists', {
    config: { access: ['client', 'stylist', 'admin'] },
    schema: { querystring: browseQuerySchema, response: { 200: browsePageSchema } },
    handler: ({ viewer, query }) => browseStylists(createQueryScope(context), viewer.id, query),
  });

  app.get('/stylists/:id', {
    config: { access: ['client', 'stylist', 'admin'] },
    schema: { params: idParamsSchema, response: { 200: stylistProfileSchema } },
    handler: ({ viewer, params }) => getPublicProfile(context.db, viewer, params.id),
  });

  app.get('/stylists/:id/slots', {
    config: { access: ['client', 'stylist', 'admin'] },
    schema: {
      params: idParamsSchema,
      querystring: slotsQuerySchema,
      response: { 200: slotsSchema },
    },
    handler: async ({ viewer, params, query }, reply) => {
      const scope = createQueryScope(context);
      return sendSlots(reply, await getPublicSlots(scope, viewer, params.id, query.serviceIds));
    },
  });
}
