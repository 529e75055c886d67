import { test } from '@playwright/test';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { CATALOGUE } from './catalogue/catalogue';
import { emulateSafeArea, SCREENSHOTS_DIRECTORY } from './support/images';
import { enlargeText } from './support/large-text';
import { NARROW_VIEWPORT, openScreen, REGULAR_VIEWPORT } from './support/open-screen';

/** Runs in the page. Scrolls the sheet or screen, and returns whether that shows more content. */
function scrollToPage(pageIndex: number) {
  const MIN_SCROLL_DISTANCE = 40;
  const sheet = document.querySelector('[role=dialog]');
  const scroller = [...document.querySelectorAll('div:not([aria-hidden=true] *)')].findLast(
    (element) =>
      (!sheet || element.contains(sheet)) &&
      element.scrollHeight > element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto',
  );
  if (!scroller) return false;
  scroller.scrollTop = pageIndex * scroller.clientHeight;
  return scroller.scrollTop > MIN_SCROLL_DISTANCE;
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

// One page load serves every state and width of an entry.
for (const entry of CATALOGUE) {
  test(entry.name, async ({ page }) => {
    const outputDirectory = path.join(SCREENSHOTS_DIRECTORY, entry.name);
    await rm(outputDirectory, { recursive: true, force: true });
    const { states = [] } = entry;
    await emulateSafeArea(page);
    const screen = await openScreen(page, entry, states.includes('loading') ? 'loading' : 'full');

    async function captureState(state: string, viewports = [NARROW_VIEWPORT, REGULAR_VIEWPORT]) {
      for (const viewport of viewports) {
        await screen.setViewport(viewport);
        await page.screenshot({
          path: path.join(outputDirectory, `${state}-${viewport.width}.png`),
        });
      }
    }

    async function captureScrolledState(state: string) {
      if (await page.evaluate(scrollToPage, 1)) {
        await screen.waitUntilStable();
        await captureState(`${state}-scrolled`, [REGULAR_VIEWPORT]);
      }
      await page.evaluate(scrollToPage, 0);
      await screen.waitUntilStable();
    }

    for (const state of states.filter((state) => state !== 'empty')) {
      await screen.setReplyMode(state);
      await captureState(state);
    }

    await screen.showContent();
    await captureState('full');
    await captureScrolledState('full');

    const restoreText = await enlargeText(page);
    await screen.waitUntilStable();
    await captureState('large-text', [REGULAR_VIEWPORT]);
    await captureScrolledState('large-text');
    await restoreText();

    if (entry.user && !entry.isOffline) {
      await screen.setReplyMode('long-names');
      await captureState('long-names', [NARROW_VIEWPORT]);
    }
    // Last, because a screen forgets its selections when their rows disappear.
    if (states.includes('empty')) {
      await screen.setReplyMode('empty');
      await captureState('empty');
    }
  });
}
