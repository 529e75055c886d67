import {
  accountSchema,
  accountSetupSchema,
  accountUpdateSchema,
  deletionPreviewSchema,
  tokenPairSchema,
} from '@hearthcut/core/schemas/accounts';
import { emptyReplySchema } from '@hearthcut/core/schemas/common';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { deleteAccount, previewDeletion } from './account-deletion';
import { getAccount, renameAccount, setUpAccount } from './accounts';
import { reissueTokens } from './sessions';

export function registerAccountRoutes(app: App, context: AppContext): void {
  app.post('/me/setup', {
    config: { access: 'signed_in' },
    schema: { body: accountSetupSchema, response: { 200: tokenPairSchema } },
    handler: async ({ session, body }) => {
      await setUpAccount(context, session.userId, body);
      return reissueTokens(context, { ...session, role: body.role });
    },
  });

  app.get('/me', {
    config: { access: 'signed_in' },
    schema: { response: { 200: accountSchema } },
    handler: ({ session }) => getAccount(context, session.userId),
  });

  app.patch('/me', {
    config: { access: 'signed_in' },
    schema: { body: accountUpdateSchema, response: { 200: accountSchema } },
    handler: ({ session, body }) => renameAccount(context, session.userId, body.name),
  });

  app.get('/me/deletion-preview', {
    config: { access: 'signed_in' },
    schema: { response: { 200: deletionPreviewSchema } },
    handler: ({ session }) => previewDeletion(context.db, session.userId),
  });

  app.delete('/me', {
    config: { access: 'signed_in' },
    schema: { response: { 200: emptyReplySchema } },
    handler: async ({ session }) => {
      await deleteAccount(context, session.userId);
      return {};
    },
  });
}
