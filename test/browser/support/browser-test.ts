import type { Point } from '@hearthcut/core/geo';
import type { TokenPair } from '@hearthcut/core/schemas/accounts';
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
import { collectPageErrors } from './page-errors';

// The keys used by dev/browser/token-store.ts and mobile/store/offline/snapshot-storage.ts.
const TOKENS_KEY = 'hearthcut/tokens';
const INSTALL_MARKER_KEY = 'hearthcut/installed';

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

/** Runs in the page on every load, but seeds only the first, so that a sign-out survives a reload. */
function seedStorage([markerKey, tokensKey, tokens]: readonly [string, string, TokenPair?]) {
  if (sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  sessionStorage.setItem(tokensKey, JSON.stringify(tokens));
  localStorage.setItem(markerKey, 'true');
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
      await page.addInitScript(
        (hearthcutDevSettings) => Object.assign(globalThis, { hearthcutDevSettings }),
        { apiUrl: proxy.url, hasPanel },
      );
      if (user) {
        // Refresh tokens rotate, so the page cannot share the test's own sign-in.
        const { tokens } = await signIn(api, user.phone);
        await page.addInitScript(seedStorage, [INSTALL_MARKER_KEY, TOKENS_KEY, tokens] as const);
      }
      await page.goto(path);
      return Object.assign(page, { setNetworkMode: proxy.setMode });
    });

    for (const teardown of teardowns) await teardown();
    expect(pageErrors, 'console errors and uncaught exceptions').toEqual([]);
  },
});
