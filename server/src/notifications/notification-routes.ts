import {
  createPageSchema,
  emptyReplySchema,
  pageQuerySchema,
} from '@hearthcut/core/schemas/common';
import {
  deviceSchema,
  inboxItemSchema,
  unreadCountsSchema,
} from '@hearthcut/core/schemas/notifications';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { getUnreadCounts, listInbox, markInboxRead } from './inbox';
import { registerDevice } from './push-delivery';

export function registerNotificationRoutes(app: App, context: AppContext): void {
  app.get('/me/notifications', {
    config: { access: 'signed_in' },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(inboxItemSchema) } },
    handler: ({ session, query }) => listInbox(context.db, session.userId, query.cursor),
  });

  app.post('/me/notifications/read', {
    config: { access: 'signed_in' },
    schema: { response: { 200: emptyReplySchema } },
    handler: async ({ session }) => {
      await markInboxRead(context.db, session.userId);
      return {};
    },
  });

  app.get('/me/unread', {
    config: { access: 'signed_in' },
    schema: { response: { 200: unreadCountsSchema } },
    handler: ({ session }) => getUnreadCounts(context.db, session.userId),
  });

  app.post('/me/devices', {
    config: { access: 'signed_in' },
    schema: { body: deviceSchema, response: { 200: emptyReplySchema } },
    handler: async ({ session, body }) => {
      await registerDevice(context, session, body);
      return {};
    },
  });
}
