import {
  adminBookingSchema,
  bookingSearchQuerySchema,
  bookingSummarySchema,
  refundInputSchema,
  settlementInputSchema,
} from '@hearthcut/core/schemas/admin';
import { bookingSchema } from '@hearthcut/core/schemas/bookings';
import {
  createPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  reasonInputSchema,
} from '@hearthcut/core/schemas/common';
import { getBooking } from '../bookings/read-bookings';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import { createQueryScope } from '../database/unit-of-work';
import type { App } from '../http/app';
import { refundBooking } from '../payments/refund-booking';
import { getAdminBooking, settleBooking, waiveDebt } from './admin-bookings';
import { findBookingsByRef } from './booking-summaries';

export function registerAdminBookingRoutes(app: App, context: AppContext): void {
  app.get('/admin/bookings', {
    config: { access: ['admin'] },
    schema: {
      querystring: bookingSearchQuerySchema,
      response: { 200: createPageSchema(bookingSummarySchema) },
    },
    handler: async ({ query }) => toSinglePage(await findBookingsByRef(context.db, query.ref)),
  });

  app.get('/admin/bookings/:id', {
    config: { access: ['admin'] },
    schema: { params: idParamsSchema, response: { 200: adminBookingSchema } },
    handler: ({ viewer, params }) => getAdminBooking(createQueryScope(context), viewer, params.id),
  });

  app.post('/admin/bookings/:id/refunds', {
    config: { access: ['admin'] },
    schema: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: refundInputSchema,
      response: { 200: bookingSchema },
    },
    handler: async ({ viewer, params, headers, body }) => {
      await refundBooking(context, viewer, {
        ...body,
        bookingId: params.id,
        idempotencyKey: headers['idempotency-key'],
      });
      return getBooking(createQueryScope(context), viewer, params.id);
    },
  });

  app.post('/admin/bookings/:id/waive', {
    config: { access: ['admin'] },
    schema: { params: idParamsSchema, body: reasonInputSchema, response: { 200: bookingSchema } },
    handler: async ({ viewer, params, body }) => {
      await waiveDebt(context, viewer, params.id, body.reason);
      return getBooking(createQueryScope(context), viewer, params.id);
    },
  });

  app.post('/admin/bookings/:id/settle', {
    config: { access: ['admin'] },
    schema: {
      params: idParamsSchema,
      body: settlementInputSchema,
      response: { 200: bookingSchema },
    },
    handler: async ({ viewer, params, body }) => {
      await settleBooking(context, viewer, params.id, body);
      return getBooking(createQueryScope(context), viewer, params.id);
    },
  });
}
