import type { TokenPair } from '@hearthcut/core/schemas/accounts';
import type { Page } from '@playwright/test';
import type { DevSettings } from '../../../dev/panel/dev-settings';

// The keys used by dev/browser/token-store.ts and mobile/store/offline/snapshot-storage.ts.
const TOKENS_KEY = 'hearthcut/tokens';
const INSTALL_MARKER_KEY = 'hearthcut/installed';

/** Runs in the page on every load, but seeds only the first, so that a sign-out survives a reload. */
function seedStorage([markerKey, tokensKey, tokens]: readonly [string, string, TokenPair?]) {
  if (sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  sessionStorage.setItem(tokensKey, JSON.stringify(tokens));
  localStorage.setItem(markerKey, 'true');
}

/** Makes the app start with `settings`, and signed in if `tokens` are given. */
export async function prepareAppPage(page: Page, settings: DevSettings, tokens?: TokenPair) {
  await page.addInitScript(
    (hearthcutDevSettings) => Object.assign(globalThis, { hearthcutDevSettings }),
    settings,
  );
  if (tokens) {
    await page.addInitScript(seedStorage, [INSTALL_MARKER_KEY, TOKENS_KEY, tokens] as const);
  }
}
