import {
  bookingInputSchema,
  bookingListQuerySchema,
  bookingSchema,
  statusInputSchema,
} from '@hearthcut/core/schemas/bookings';
import {
  createPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '@hearthcut/core/schemas/common';
import * as z from 'zod';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import { createQueryScope } from '../database/unit-of-work';
import type { App } from '../http/app';
import { changeStatus, reportNoShow } from './change-status';
import { createBooking } from './create-booking';
import { getBooking, listBookings, listFamilyNames } from './read-bookings';

export function registerBookingRoutes(app: App, context: AppContext): void {
  app.post('/bookings', {
    config: { access: ['client'] },
    schema: {
      headers: idempotencyHeadersSchema,
      body: bookingInputSchema,
      response: { 200: bookingSchema },
    },
    handler: ({ party, headers, body }) =>
      createBooking(context, party, headers['idempotency-key'], body),
  });

  app.get('/bookings/:id', {
    config: { access: ['client', 'stylist', 'admin'] },
    schema: { params: idParamsSchema, response: { 200: bookingSchema } },
    handler: ({ viewer, params }) => getBooking(createQueryScope(context), viewer, params.id),
  });

  app.get('/me/bookings', {
    config: { access: ['client', 'stylist'] },
    schema: {
      querystring: bookingListQuerySchema,
      response: { 200: createPageSchema(bookingSchema) },
    },
    handler: ({ party, query }) => listBookings(createQueryScope(context), party, query),
  });

  app.post('/bookings/:id/status', {
    config: { access: ['client', 'stylist'] },
    schema: { params: idParamsSchema, body: statusInputSchema, response: { 200: bookingSchema } },
    handler: async ({ party, params, body }) => {
      await changeStatus(context, party, params.id, body);
      return getBooking(createQueryScope(context), party, params.id);
    },
  });

  app.post('/bookings/:id/no-show', {
    config: { access: ['client'] },
    schema: { params: idParamsSchema, response: { 200: bookingSchema } },
    handler: async ({ party, params }) => {
      await reportNoShow(context, party, params.id);
      return getBooking(createQueryScope(context), party, params.id);
    },
  });

  app.get('/me/family-names', {
    config: { access: ['client'] },
    schema: { response: { 200: createPageSchema(z.string()) } },
    handler: async ({ party }) => toSinglePage(await listFamilyNames(context.db, party.id)),
  });
}
