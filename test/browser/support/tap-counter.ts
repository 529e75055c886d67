import type { Page } from '@playwright/test';

/** Returns a function that reads how many taps the page has received since this call. */
export async function startTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
