import { expect, type Page } from '@playwright/test';
import { prepareAppPage } from '../../browser/support/app-page';
import type { CatalogueEntry } from '../catalogue/entry';
import { interceptApi, type ReplyMode } from './api-interceptor';
import type { GalleryData } from './gallery-data';

export const REGULAR_VIEWPORT = { width: 390, height: 844 };
export const NARROW_VIEWPORT = { width: 320, height: 693 };

/** Where the demo's stylist is on her way to the demo's client. */
const STYLIST_POSITION = { latitude: 51.5262, longitude: -0.1088 };

/** Runs in the page. Resolves to whether it stayed unchanged for several frames. */
async function isPageStable() {
  const STABLE_FRAME_COUNT = 6;
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (let frame = 0; frame < STABLE_FRAME_COUNT; frame++) await new Promise(requestAnimationFrame);
  observer.disconnect();

  const isAnimating = document
    .getAnimations()
    .some(
      ({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations === 1,
    );
  return !hasChanged && !isAnimating;
}

/** Loads the entry's path as its user, with the API answering in `initialMode`. */
export async function openScreen(
  page: Page,
  entry: CatalogueEntry,
  initialMode: ReplyMode = 'full',
) {
  const { apiUrl, tokens, ids }: GalleryData = JSON.parse(process.env.GALLERY_DATA ?? '');
  const interceptor = await interceptApi(page, apiUrl, initialMode);
  const loadingIndicators = page.getByRole('progressbar', { name: 'Loading' });
  let mode = initialMode;

  async function waitUntilStable() {
    if (mode === 'loading') await loadingIndicators.first().waitFor();
    else await expect(loadingIndicators).toHaveCount(0);
    const isStable = async () =>
      (await page.evaluate(isPageStable)) && !interceptor.hasPendingRequests();
    await expect.poll(isStable, { intervals: [0] }).toBe(true);
  }

  async function setReplyMode(nextMode: ReplyMode) {
    if (nextMode === mode) return;
    mode = nextMode;
    await interceptor.setMode(nextMode);
    await waitUntilStable();
  }

  async function setViewport(viewport: typeof REGULAR_VIEWPORT) {
    if (viewport.width === page.viewportSize()?.width) return;
    await page.setViewportSize(viewport);
    await waitUntilStable();
  }

  /** Loads the data, takes the entry's steps and waits for its expected text. */
  async function showContent() {
    await setReplyMode('full');
    for (const step of entry.steps ?? []) {
      await step(page);
      await waitUntilStable();
    }
    if (entry.isOffline) await setReplyMode('offline');
    await page.getByText(entry.text).filter({ visible: true }).first().waitFor();
    await waitUntilStable();
  }

  if (entry.hasLocation) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation(STYLIST_POSITION);
  }
  await prepareAppPage(page, { apiUrl, hasPanel: false }, entry.user && tokens[entry.user]);
  await page.goto(process.env.APP_URL + entry.path.replace(/:(\w+)/g, (_match, name) => ids[name]));
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await waitUntilStable();
  return { setReplyMode, setViewport, showContent, waitUntilStable };
}
