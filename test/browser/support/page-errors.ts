import type { ConsoleMessage, Page } from '@playwright/test';

/** Chromium logs every refused or failed request as an error, even when the app handles it. */
function isHandledApiFailure(message: ConsoleMessage, apiUrl: string) {
  const text = message.text();
  if (text.startsWith(`WebSocket connection to '${apiUrl.replace('http', 'ws')}/`)) return true;
  return (
    message.location().url.startsWith(apiUrl) &&
    /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/.test(text)
  );
}

/** Appends the page's console errors and uncaught exceptions to `errors`. */
export function collectPageErrors(page: Page, apiUrl: string, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isHandledApiFailure(message, apiUrl)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
