import { createPageSchema, emptyReplySchema, idParamsSchema } from '@hearthcut/core/schemas/common';
import {
  cardSetupSchema,
  payInputSchema,
  paymentMethodInputSchema,
  paymentMethodSchema,
  payResultSchema,
} from '@hearthcut/core/schemas/payments';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import type { App } from '../http/app';
import { beginCardSetup, finishCardSetup } from './card-setup';
import { payBooking } from './pay-booking';
import {
  listPaymentMethods,
  removePaymentMethod,
  setDefaultPaymentMethod,
} from './payment-methods';

export function registerPaymentRoutes(app: App, context: AppContext): void {
  app.get('/me/payment-methods', {
    config: { access: ['client'] },
    schema: { response: { 200: createPageSchema(paymentMethodSchema) } },
    handler: async ({ viewer }) => toSinglePage(await listPaymentMethods(context.db, viewer.id)),
  });

  app.post('/me/payment-methods/setup', {
    config: { access: ['client'] },
    schema: { response: { 200: cardSetupSchema } },
    handler: ({ viewer }) => beginCardSetup(context, viewer.id),
  });

  app.post('/me/payment-methods', {
    config: { access: ['client'] },
    schema: { body: paymentMethodInputSchema, response: { 200: paymentMethodSchema } },
    handler: ({ viewer, body }) => finishCardSetup(context, viewer.id, body.setupId),
  });

  app.post('/me/payment-methods/:id/default', {
    config: { access: ['client'] },
    schema: { params: idParamsSchema, response: { 200: emptyReplySchema } },
    handler: async ({ viewer, params }) => {
      await setDefaultPaymentMethod(context, viewer.id, params.id);
      return {};
    },
  });

  app.delete('/me/payment-methods/:id', {
    config: { access: ['client'] },
    schema: { params: idParamsSchema, response: { 200: emptyReplySchema } },
    handler: async ({ viewer, params }) => {
      await removePaymentMethod(context, viewer.id, params.id);
      return {};
    },
  });

  app.post('/bookings/:id/pay', {
    config: { access: ['client'] },
    schema: { params: idParamsSchema, body: payInputSchema, response: { 200: payResultSchema } },
    handler: ({ party, params, body }) => payBooking(context, party, params.id, body),
  });
}
