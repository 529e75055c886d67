import {
  createPageSchema,
  emptyReplySchema,
  idParamsSchema,
  pageQuerySchema,
} from '@hearthcut/core/schemas/common';
import {
  conversationSchema,
  messageInputSchema,
  messageSchema,
} from '@hearthcut/core/schemas/messages';
import type { AppContext } from '../context';
import { createQueryScope } from '../database/unit-of-work';
import type { App } from '../http/app';
import { listConversations, markConversationRead } from './conversations';
import { listMessages, sendMessage } from './messages';

export function registerMessageRoutes(app: App, context: AppContext): void {
  app.get('/bookings/:id/messages', {
    config: { access: ['client', 'stylist', 'admin'] },
    schema: {
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(messageSchema) },
    },
    handler: ({ viewer, params, query }) =>
      listMessages(context.db, viewer, params.id, query.cursor),
  });

  app.post('/bookings/:id/messages', {
    config: { access: ['client', 'stylist'] },
    schema: { params: idParamsSchema, body: messageInputSchema, response: { 200: messageSchema } },
    handler: ({ party, params, body }) => sendMessage(context, party, params.id, body),
  });

  app.post('/bookings/:id/messages/read', {
    config: { access: ['client', 'stylist'] },
    schema: { params: idParamsSchema, response: { 200: emptyReplySchema } },
    handler: async ({ party, params }) => {
      await markConversationRead(context.db, party, params.id);
      return {};
    },
  });

  app.get('/me/conversations', {
    config: { access: ['client', 'stylist'] },
    schema: {
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(conversationSchema) },
    },
    handler: ({ party, query }) =>
      listConversations(createQueryScope(context), party, query.cursor),
  });
}
