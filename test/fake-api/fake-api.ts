import { DomainError } from '@hearthcut/core/errors';
import { SERVER_TIME_HEADER } from '@hearthcut/core/schemas/common';
import { URL } from 'node:url';
import { ZodError } from 'zod';
import { defineRoute, type RouteContext } from './route';
import { accountRoutes } from './routes/account-routes';
import { adminRoutes } from './routes/admin-routes';
import { bookingActionRoutes } from './routes/booking-action-routes';
import { bookingRoutes } from './routes/booking-routes';
import { browseRoutes } from './routes/browse-routes';
import { businessRoutes } from './routes/business-routes';
import { constantRoutes } from './routes/constant-routes';
import { paymentRoutes } from './routes/payment-routes';
import { authenticateToken } from './sessions';
import { createState } from './state';

export const FAKE_API_URL = 'https://api.hearthcut.invalid';

export interface FakeClock {
  now(): Date;
  setNow(now: Date): void;
}

export interface FakeRequest {
  method: string;
  url: string;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body?: unknown;
}

export interface FakeResponse {
  status: number;
  headers: Record<string, string>;
  json: string;
}

export type FakeApi = ReturnType<typeof createFakeApi>;

/** `METHOD /path`, without the query. */
export function getEndpoint({ method, url }: FakeRequest) {
  return `${method} ${new URL(url, FAKE_API_URL).pathname}`;
}

/** Rethrows any error that is not a refusal, so that a gap in the fake fails the test. */
function toDomainError(error: unknown) {
  if (error instanceof DomainError) return error;
  if (!(error instanceof ZodError)) throw error;
  const fields = error.issues.map(({ path, message }) => [path.join('.'), message]);
  return new DomainError('invalid_input', { fields: Object.fromEntries(fields) });
}

/**
 * The API in memory, with core's rules and no I/O. It has no paging, quotas, timers, inbox or
 * pushes. test/contract/ checks it against the real API.
 */
export function createFakeApi(clock: FakeClock) {
  const state = createState();
  const repliesByIdempotencyKey = new Map<string, unknown>();
  const routes = [
    ...accountRoutes,
    ...adminRoutes,
    ...bookingActionRoutes,
    ...bookingRoutes,
    ...browseRoutes,
    ...businessRoutes,
    ...constantRoutes,
    ...paymentRoutes,
    defineRoute('POST /dev/clock', 'public', ({ body, now }) => {
      const requestedTime = new Date((body as { now: string }).now);
      if (requestedTime > now) clock.setNow(requestedTime);
    }),
  ];

  function routeRequest(request: FakeRequest) {
    const endpoint = getEndpoint(request);
    const route = routes.find(({ pattern }) => pattern.test(endpoint));
    if (!route) throw new Error(`The fake API has no route for ${endpoint}.`);

    const now = clock.now();
    const context = {
      state,
      now,
      id: route.pattern.exec(endpoint)?.[1],
      query: Object.fromEntries(new URL(request.url, FAKE_API_URL).searchParams),
      body: request.body,
    } as RouteContext;
    if (route.access === 'public') return route.handleRequest(context);

    const accessToken = request.headers.authorization?.replace('Bearer ', '');
    const { session } = authenticateToken(state, accessToken, now);
    const { user } = session;
    const isAllowed =
      route.access === 'signed_in' || route.access.some((role) => role === user.role);
    if (!isAllowed) throw new DomainError('forbidden');
    return route.handleRequest(Object.assign(context, { session, user, role: user.role }));
  }

  /** `result` is a reply's body, or a refusal. */
  function createResponse(result: unknown): FakeResponse {
    const isRefusal = result instanceof DomainError;
    return {
      status: isRefusal ? result.httpStatus : 200,
      headers: { [SERVER_TIME_HEADER]: clock.now().toISOString() },
      json: JSON.stringify(isRefusal ? result.toBody() : result),
    };
  }

  function handleRequest(request: FakeRequest): FakeResponse {
    const key = request.headers['idempotency-key'] ?? '';
    try {
      const reply = repliesByIdempotencyKey.get(key) ?? routeRequest(request) ?? {};
      if (key) repliesByIdempotencyKey.set(key, reply);
      return createResponse(reply);
    } catch (error) {
      return createResponse(toDomainError(error));
    }
  }

  return { state, clock, createResponse, handleRequest };
}
