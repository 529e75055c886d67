import type { RouteOptions } from 'fastify';
import { test as baseTest } from 'vitest';
import { startTestApi, type TestApi } from './test-api';

/** `routes` holds the product's routes by key, such as `GET /bookings/:id`. */
export type RouteApi = TestApi & { routes: Map<string, RouteOptions> };

async function startRouteApi(): Promise<RouteApi> {
  const routes = new Map<string, RouteOptions>();
  const api = await startTestApi({
    extendApp: (app) => {
      app.addHook('onRoute', (route) => {
        // Fastify derives each HEAD route from a GET route, with the same options.
        if (route.method !== 'HEAD') routes.set(`${route.method} ${route.url}`, route);
      });
    },
  });
  return { ...api, routes };
}

/** For tests that cover every registered route. The file's tests share one database. */
export const test = baseTest.extend<{ api: RouteApi }>({
  api: [
    async ({}, use) => {
      const api = await startRouteApi();
      await use(api);
      await api.stop();
    },
    { scope: 'file' },
  ],
});
