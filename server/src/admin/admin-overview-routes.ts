import { adminLogEntrySchema, queueCountsSchema } from '@hearthcut/core/schemas/admin';
import { createPageSchema, pageQuerySchema } from '@hearthcut/core/schemas/common';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { listAdminLog } from './admin-log';
import { getQueueCounts } from './queue-counts';

export function registerAdminOverviewRoutes(app: App, { db }: AppContext): void {
  app.get('/admin/queue-counts', {
    config: { access: ['admin'] },
    schema: { response: { 200: queueCountsSchema } },
    handler: () => getQueueCounts(db),
  });

  app.get('/admin/log', {
    config: { access: ['admin'] },
    schema: {
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(adminLogEntrySchema) },
    },
    handler: ({ query }) => listAdminLog(db, query.cursor),
  });
}
