import { slotsSchema } from '@hearthcut/core/schemas/availability';
import {
  bookingSchema,
  moveAcceptanceSchema,
  moveInputSchema,
} from '@hearthcut/core/schemas/bookings';
import { idParamsSchema } from '@hearthcut/core/schemas/common';
import type { AppContext } from '../context';
import { createQueryScope } from '../database/unit-of-work';
import type { App } from '../http/app';
import { acceptMove, declineMove, listMoveSlots, proposeMove } from './moves';
import { getBooking } from './read-bookings';
import { sendSlots } from './slots-reply';

export function registerMoveRoutes(app: App, context: AppContext): void {
  app.get('/bookings/:id/slots', {
    config: { access: ['client', 'stylist'] },
    schema: { params: idParamsSchema, response: { 200: slotsSchema } },
    handler: async ({ party, params }, reply) =>
      sendSlots(reply, await listMoveSlots(createQueryScope(context), party, params.id)),
  });

  app.post('/bookings/:id/move', {
    config: { access: ['client', 'stylist'] },
    schema: { params: idParamsSchema, body: moveInputSchema, response: { 200: bookingSchema } },
    handler: async ({ party, params, body }) => {
      await proposeMove(context, party, params.id, new Date(body.startAt));
      return getBooking(createQueryScope(context), party, params.id);
    },
  });

  app.post('/bookings/:id/move/accept', {
    config: { access: ['client', 'stylist'] },
    schema: {
      params: idParamsSchema,
      body: moveAcceptanceSchema,
      response: { 200: bookingSchema },
    },
    handler: async ({ party, params, body }) => {
      await acceptMove(context, party, params.id, body?.startAt);
      return getBooking(createQueryScope(context), party, params.id);
    },
  });

  app.post('/bookings/:id/move/decline', {
    config: { access: ['client', 'stylist'] },
    schema: { params: idParamsSchema, response: { 200: bookingSchema } },
    handler: async ({ party, params }) => {
      await declineMove(context, party, params.id);
      return getBooking(createQueryScope(context), party, params.id);
    },
  });
}
