import { createdSchema, createPageSchema, idParamsSchema } from '@hearthcut/core/schemas/common';
import {
  serviceInputSchema,
  serviceSchema,
  serviceUpdateSchema,
} from '@hearthcut/core/schemas/services';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import type { App } from '../http/app';
import { createService, listServices, updateService } from './services';

export function registerServiceRoutes(app: App, context: AppContext): void {
  const { db } = context;

  app.get('/me/services', {
    config: { access: ['stylist'] },
    schema: { response: { 200: createPageSchema(serviceSchema) } },
    handler: async ({ viewer }) => toSinglePage(await listServices(db, viewer.id)),
  });

  app.post('/me/services', {
    config: { access: ['stylist'] },
    schema: { body: serviceInputSchema, response: { 200: serviceSchema } },
    handler: ({ viewer, body }) => createService(context, viewer.id, body),
  });

  app.patch('/me/services/:id', {
    config: { access: ['stylist'] },
    schema: { params: idParamsSchema, body: serviceUpdateSchema, response: { 200: serviceSchema } },
    handler: ({ viewer, params, body }) => updateService(db, viewer.id, params.id, body),
  });

  app.delete('/me/services/:id', {
    config: { access: ['stylist'] },
    schema: { params: idParamsSchema, response: { 200: createdSchema } },
    handler: ({ viewer, params }) => updateService(db, viewer.id, params.id, { active: false }),
  });
}
