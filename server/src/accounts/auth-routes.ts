import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshInputSchema,
  tokenPairSchema,
} from '@hearthcut/core/schemas/accounts';
import { emptyReplySchema } from '@hearthcut/core/schemas/common';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { endSession, refreshSession } from './sessions';
import { sendSignInCode, signInWithCode } from './sign-in-codes';

export function registerAuthRoutes(app: App, context: AppContext): void {
  app.post('/auth/code', {
    config: { access: 'public' },
    schema: { body: codeRequestSchema, response: { 200: emptyReplySchema } },
    handler: async ({ body, ip }) => {
      await sendSignInCode(context, body.phone, ip);
      return {};
    },
  });

  app.post('/auth/verify', {
    config: { access: 'public' },
    schema: { body: codeVerificationSchema, response: { 200: tokenPairSchema } },
    handler: ({ body }) => signInWithCode(context, body),
  });

  app.post('/auth/refresh', {
    config: { access: 'public' },
    schema: { body: refreshInputSchema, response: { 200: tokenPairSchema } },
    handler: ({ body }) => refreshSession(context, body.refreshToken),
  });

  app.post('/auth/sign-out', {
    config: { access: 'public' },
    schema: { body: refreshInputSchema, response: { 200: emptyReplySchema } },
    handler: async ({ body }) => {
      await endSession(context, body.refreshToken);
      return {};
    },
  });
}
