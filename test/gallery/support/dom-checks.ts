import type { Page } from '@playwright/test';

const CONTROL_ROLES = 'button|checkbox|link|radio|searchbox|slider|switch|tab|textbox';

/** The lines of the accessibility tree that have a control's role but no name. */
export async function listUnlabelledControls(page: Page) {
  const tree = await page.locator('body').ariaSnapshot();
  return tree.match(new RegExp(`^ *- '?(${CONTROL_ROLES})\\b(?! ").*`, 'gm')) ?? [];
}

/** The markup of each element that takes focus, as every `Pressable` does, but has no role. */
export function listControlsWithoutRole(page: Page) {
  return page
    .locator('div[tabindex="0"]:not([role], [aria-hidden=true], [aria-hidden=true] *)')
    .filter({ visible: true })
    .evaluateAll((elements) => elements.map((element) => element.outerHTML.slice(0, 200)));
}

/** Each text or control that crosses a side of the screen, outside a map or a sideways scroller. */
export function listOverflowingElements(page: Page) {
  return page
    .locator(':is([dir=auto], [tabindex], input, textarea):not([aria-hidden=true] *)')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function canPanSideways(element: Element | null): boolean {
        if (!element) return false;
        const isScroller = getComputedStyle(element).overflow === 'auto hidden';
        const isMap = element.ariaLabel?.startsWith('Map ');
        return isScroller || isMap || canPanSideways(element.parentElement);
      }

      return elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return (left < -1 || right > innerWidth + 1) && !canPanSideways(element.parentElement);
        })
        .map((element) => element.ariaLabel ?? element.textContent);
    });
}
