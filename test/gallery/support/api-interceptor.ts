import { ERROR_CATALOG } from '@hearthcut/core/errors';
import type { Page, Request, Route } from '@playwright/test';

/** How the API appears to answer the page's reads. */
export type ReplyMode = 'full' | 'loading' | 'error' | 'empty' | 'long-names' | 'offline';

const LONG_NAME = 'Oluwadamilola-Alexandria Featherstonehaugh-Cholmondeley';
const LONG_FIRST_NAME = 'Oluwadamilola-Alexandria';
const LONG_ADDRESS = 'Apartment 1204, The Old Biscuit Factory, 100 Clements Road, London SE16 4DG';

const LONG_TEXTS = {
  name: LONG_NAME,
  adminName: LONG_NAME,
  clientName: LONG_NAME,
  stylistName: LONG_NAME,
  authorName: LONG_FIRST_NAME,
  firstName: LONG_FIRST_NAME,
  forName: LONG_FIRST_NAME,
  nameSnapshot: 'Full head of highlights with toner, cut and blow-dry',
  line: LONG_ADDRESS,
  baseLine: LONG_ADDRESS,
};

function lengthenText(this: object, key: string, value: unknown) {
  if (typeof value !== 'string') return value;
  const isServiceName = key === 'name' && 'priceCents' in this;
  return LONG_TEXTS[isServiceName ? 'nameSnapshot' : key] ?? value;
}

function emptyPage(this: object, key: string, value: unknown) {
  if (key === 'nextCursor') return null;
  return key === 'items' && 'nextCursor' in this ? [] : value;
}

const JSON_REVIVERS = { empty: emptyPage, 'long-names': lengthenText };

/**
 * Rewrites the API's replies to one page. Writes are acknowledged and dropped, so that opening a
 * screen (such as a chat, which marks its messages as read) cannot change what another shows.
 */
export async function interceptApi(page: Page, apiUrl: string, initialMode: ReplyMode) {
  let mode = initialMode;
  const heldRoutes: Route[] = [];
  const pendingRequests = new Set<Request>();

  async function answerRoute(route: Route) {
    const request = route.request();
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/photos/') || pathname === '/auth/refresh') return route.continue();
    if (mode === 'offline') return route.abort();
    if (request.method() !== 'GET') return route.fulfill({ json: {} });

    // The account is saved on the device at sign-in, so no screen waits for it.
    const isScreenData = pathname !== '/me' && pathname !== '/health';
    if (mode === 'loading' && isScreenData) {
      pendingRequests.delete(request);
      return heldRoutes.push(route);
    }
    if (mode === 'error' && isScreenData) {
      const [status, message] = ERROR_CATALOG.internal_error;
      return route.fulfill({ status, json: { code: 'internal_error', message } });
    }
    const reviver = JSON_REVIVERS[mode];
    if (!reviver) return route.continue();
    const response = await route.fetch();
    return route.fulfill({ response, json: JSON.parse(await response.text(), reviver) });
  }

  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  await page.route(`${apiUrl}/**`, answerRoute);

  return {
    hasPendingRequests: () => pendingRequests.size > 0,
    async setMode(nextMode: ReplyMode) {
      mode = nextMode;
      if (heldRoutes.length > 0) await Promise.all(heldRoutes.splice(0).map(answerRoute));
      // The app refetches what it shows whenever it returns to the foreground.
      else await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },
  };
}
