import { adminDisputeSchema, disputeListQuerySchema } from '@hearthcut/core/schemas/admin';
import {
  createdSchema,
  createPageSchema,
  emptyReplySchema,
  idParamsSchema,
  reasonInputSchema,
} from '@hearthcut/core/schemas/common';
import { disputeInputSchema, safetyReportInputSchema } from '@hearthcut/core/schemas/disputes';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { closeDisputeWithoutAction } from './close-disputes';
import { listDisputes } from './dispute-queue';
import { reportBooking } from './open-dispute';

export function registerDisputeRoutes(app: App, context: AppContext): void {
  app.post('/bookings/:id/disputes', {
    config: { access: ['client', 'stylist'] },
    schema: { params: idParamsSchema, body: disputeInputSchema, response: { 200: createdSchema } },
    handler: ({ party, params, body }) =>
      reportBooking(context, party, params.id, { kind: 'problem', text: body.text }),
  });

  app.post('/bookings/:id/safety-report', {
    config: { access: ['client', 'stylist'] },
    schema: {
      params: idParamsSchema,
      body: safetyReportInputSchema,
      response: { 200: createdSchema },
    },
    handler: ({ party, params, body }) =>
      reportBooking(context, party, params.id, { kind: 'safety', text: body.text }),
  });

  app.get('/admin/disputes', {
    config: { access: ['admin'] },
    schema: {
      querystring: disputeListQuerySchema,
      response: { 200: createPageSchema(adminDisputeSchema) },
    },
    handler: ({ query }) => listDisputes(context.db, query),
  });

  app.post('/admin/disputes/:id/close', {
    config: { access: ['admin'] },
    schema: {
      params: idParamsSchema,
      body: reasonInputSchema,
      response: { 200: emptyReplySchema },
    },
    handler: async ({ viewer, params, body }) => {
      await closeDisputeWithoutAction(context, viewer.id, params.id, body.reason);
      return {};
    },
  });
}
