import { DomainError } from '@hearthcut/core/errors';
import type { Role } from '@hearthcut/core/schemas/accounts';
import type { FastifyRequest } from 'fastify';
import { authenticateToken, type Session } from '../accounts/sessions';
import type { Party, Viewer } from '../accounts/viewer';
import type { AppContext } from '../context';
import type { App } from './app';

/** `signed_in` also admits an account that has not chosen a role. */
export type AccessRule = 'public' | 'signed_in' | readonly Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyRequest {
    /** Set unless the route is public. */
    session: Session;
    /** Set when the route's access rule is a list of roles. */
    viewer: Viewer;
    /** Set when that list has no `admin`. */
    party: Party;
  }
}

export function authenticateRequest(
  context: AppContext,
  request: FastifyRequest,
): Promise<Session> {
  const [, token = ''] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
  return authenticateToken(context, token);
}

/** Every route must state `config.access`; one that does not stops the server from starting. */
export function enforceAccessRules(app: App, context: AppContext): void {
  app.decorateRequest('session');
  app.decorateRequest('viewer');
  app.decorateRequest('party');

  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`Route ${route.method} ${route.url} has no config.access`);
    const security = access === 'public' ? [] : [{ bearer: [] }];
    route.schema = { ...route.schema, security, description: `Access: ${access}` };
  });

  app.addHook('onRequest', async (request) => {
    await context.rateLimiter.consume('requestsPerAddress', request.ip);
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;

    request.session = await authenticateRequest(context, request);
    const { userId, role } = request.session;
    await context.rateLimiter.consume('requestsPerUser', userId);
    if (access === 'signed_in') return;

    if (!role || !access?.includes(role)) throw new DomainError('forbidden');
    request.viewer = { id: userId, role };
    if (role !== 'admin') request.party = { id: userId, role };
  });
}
