import {
  clientRecordSchema,
  clientRecordUpdateSchema,
} from '@hearthcut/core/schemas/client-records';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@hearthcut/core/schemas/common';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { getClientRecord, listClientRecords, updateClientRecord } from './client-records';

export function registerClientRecordRoutes(app: App, context: AppContext): void {
  app.get('/me/clients', {
    config: { access: ['stylist'] },
    schema: {
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(clientRecordSchema) },
    },
    handler: ({ viewer, query }) => listClientRecords(context.db, viewer.id, query.cursor),
  });

  app.get('/me/clients/:id', {
    config: { access: ['stylist'] },
    schema: { params: idParamsSchema, response: { 200: clientRecordSchema } },
    handler: ({ viewer, params }) => getClientRecord(context.db, viewer.id, params.id),
  });

  app.patch('/me/clients/:id', {
    config: { access: ['stylist'] },
    schema: {
      params: idParamsSchema,
      body: clientRecordUpdateSchema,
      response: { 200: clientRecordSchema },
    },
    handler: ({ viewer, params, body }) => updateClientRecord(context, viewer.id, params.id, body),
  });
}
