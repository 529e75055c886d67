import { emptyReplySchema, idParamsSchema } from '@hearthcut/core/schemas/common';
import { positionSchema } from '@hearthcut/core/schemas/socket-events';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { recordLocationPing } from './location-pings';

export function registerTrackingRoutes(app: App, context: AppContext): void {
  // The equivalent of `location:ping` for the app's background task, which has no socket.
  app.post('/bookings/:id/location', {
    config: { access: ['stylist'] },
    schema: { params: idParamsSchema, body: positionSchema, response: { 200: emptyReplySchema } },
    handler: async ({ viewer, params, body }) => {
      await recordLocationPing(context, viewer.id, { bookingId: params.id, ...body });
      return {};
    },
  });
}
