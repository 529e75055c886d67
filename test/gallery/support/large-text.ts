import type { Page } from '@playwright/test';

const FONT_SCALE = 1.6;

const LARGE_TEXT_CSS = `[style*='--large-font-size'] {
  font-size: var(--large-font-size) !important;
  line-height: var(--large-line-height) !important;
}`;

/** Runs in the page. Stores each text's enlarged metrics in the variables of `LARGE_TEXT_CSS`. */
function measureLargeText(fontScale: number) {
  // react-native-web drops the two props that limit scaling, so they are read from React's tree.
  function getScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const selector = '[dir=auto], [dir=auto] span, input, textarea';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    const scaleLength = (length: string) =>
      length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
    element.style.setProperty('--large-font-size', scaleLength(fontSize));
    element.style.setProperty('--large-line-height', scaleLength(lineHeight));
  }
}

/** Imitates a phone's text size setting, which the web build lacks. Returns a function that undoes it. */
export async function enlargeText(page: Page) {
  await page.evaluate(measureLargeText, FONT_SCALE);
  const style = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  return () => style.evaluate((element: Element) => element.remove());
}
