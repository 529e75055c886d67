import { createPageSchema, pageQuerySchema } from '@hearthcut/core/schemas/common';
import {
  earningsEntrySchema,
  earningsSummarySchema,
  earningsWeekQuerySchema,
  earningsWeekSchema,
} from '@hearthcut/core/schemas/earnings';
import type { AppContext } from '../context';
import { createQueryScope } from '../database/unit-of-work';
import type { App } from '../http/app';
import { getStylistRow } from '../stylists/stylist-rows';
import { listAwaitingEntries } from './earnings-entries';
import { getEarningsSummary, getEarningsWeek } from './earnings-totals';

export function registerEarningsRoutes(app: App, context: AppContext): void {
  const { db } = context;

  app.get('/me/earnings', {
    config: { access: ['stylist'] },
    schema: { response: { 200: earningsSummarySchema } },
    handler: ({ viewer }) => getEarningsSummary(db, viewer.id),
  });

  app.get('/me/earnings/week', {
    config: { access: ['stylist'] },
    schema: { querystring: earningsWeekQuerySchema, response: { 200: earningsWeekSchema } },
    handler: ({ viewer, query }) =>
      getEarningsWeek(createQueryScope(context), viewer.id, query.date),
  });

  app.get('/me/earnings/awaiting', {
    config: { access: ['stylist'] },
    schema: {
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(earningsEntrySchema) },
    },
    handler: async ({ viewer, query }) =>
      listAwaitingEntries(db, await getStylistRow(db, viewer.id), query.cursor),
  });
}
