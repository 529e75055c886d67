import type { Point } from '@hearthcut/core/geo';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { startTestApi, type TestApi } from '../../support/test-api';
import {
  createAdmin,
  createClient,
  createStylist,
  signIn,
  type TestClient,
  type TestStylist,
  type TestUser,
} from '../../support/users';
import { startApiProxy, type NetworkMode } from './api-proxy';
import { prepareAppPage } from './app-page';
import { collectPageErrors } from './page-errors';

interface AppOptions {
  /** The device's zone. Defaults to Europe/London. */
  timeZone?: string;
  /** The device's position. Without it, the location permission is denied. */
  position?: Point;
  hasPanel?: boolean;
}

export type AppPage = Page & {
  /** Affects only the API, so `reload()` while offline is a cold start without a network. */
  setNetworkMode(mode: NetworkMode): void;
};

interface Fixtures {
  api: TestApi;
  admin: TestUser;
  client: TestClient;
  stylist: TestStylist;
  /** Opens the app on a device of its own, signed in as `user` or signed out. */
  openApp(user?: { phone: string } | null, path?: string, options?: AppOptions): Promise<AppPage>;
}

/** Each test has its own API and database, and fails on any console error or uncaught exception. */
export const test = baseTest.extend<Fixtures>({
  api: async ({}, use) => {
    const api = await startTestApi();
    await use(api);
    await api.stop();
  },
  admin: async ({ api }, use) => use(await createAdmin(api)),
  client: async ({ api }, use) => use(await createClient(api)),
  stylist: async ({ api, admin }, use) => use(await createStylist(api, { admin })),

  openApp: async ({ api, browser }, use) => {
    const pageErrors: string[] = [];
    const teardowns: (() => unknown)[] = [];

    await use(async (user, path = '/', { timeZone, position, hasPanel = false } = {}) => {
      const proxy = await startApiProxy(api.url);
      const context = await browser.newContext({
        baseURL: process.env.APP_URL,
        ...(timeZone && { timezoneId: timeZone }),
        permissions: position ? ['geolocation'] : [],
        geolocation: position && { latitude: position.lat, longitude: position.lng },
      });
      teardowns.push(() => context.close(), proxy.stop);

      const page = await context.newPage();
      collectPageErrors(page, proxy.url, pageErrors);
      // Refresh tokens rotate, so the page cannot share the test's own sign-in.
      const session = user && (await signIn(api, user.phone));
      await prepareAppPage(page, { apiUrl: proxy.url, hasPanel }, session?.tokens);
      await page.goto(path);
      return Object.assign(page, { setNetworkMode: proxy.setMode });
    });

    for (const teardown of teardowns) await teardown();
    expect(pageErrors, 'console errors and uncaught exceptions').toEqual([]);
  },
});
