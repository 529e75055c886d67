import { balanceSchema, payoutInputSchema } from '@hearthcut/core/schemas/admin';
import {
  createPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@hearthcut/core/schemas/common';
import { payoutSchema } from '@hearthcut/core/schemas/earnings';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { getBalance, listBalances } from './balances';
import { listPayouts, recordPayout } from './payouts';

export function registerPayoutRoutes(app: App, context: AppContext): void {
  const { db } = context;

  app.get('/me/payouts', {
    config: { access: ['stylist'] },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(payoutSchema) } },
    handler: ({ viewer, query }) => listPayouts(db, viewer.id, query.cursor),
  });

  app.get('/admin/balances', {
    config: { access: ['admin'] },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(balanceSchema) } },
    handler: ({ query }) => listBalances(db, query.cursor),
  });

  app.get('/admin/balances/:id', {
    config: { access: ['admin'] },
    schema: { params: idParamsSchema, response: { 200: balanceSchema } },
    handler: ({ params }) => getBalance(db, params.id),
  });

  app.get('/admin/stylists/:id/payouts', {
    config: { access: ['admin'] },
    schema: {
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(payoutSchema) },
    },
    handler: ({ params, query }) => listPayouts(db, params.id, query.cursor),
  });

  app.post('/admin/stylists/:id/payouts', {
    config: { access: ['admin'] },
    schema: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: payoutInputSchema,
      response: { 200: payoutSchema },
    },
    handler: ({ viewer, params, headers, body }) =>
      recordPayout(context, {
        ...body,
        stylistId: params.id,
        adminId: viewer.id,
        idempotencyKey: headers['idempotency-key'],
      }),
  });
}
