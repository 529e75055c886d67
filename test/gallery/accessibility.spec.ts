import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { CATALOGUE } from './catalogue/catalogue';
import {
  listControlsWithoutRole,
  listOverflowingElements,
  listUnlabelledControls,
} from './support/dom-checks';
import { NARROW_VIEWPORT, openScreen } from './support/open-screen';

async function listSeriousViolations(page: Page) {
  // The default mode opens a second page for every scan, to reach into cross-origin frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

for (const entry of CATALOGUE) {
  test(`${entry.name} is accessible`, async ({ page }) => {
    const screen = await openScreen(page, entry);
    await screen.showContent();
    expect.soft(await listSeriousViolations(page), 'axe violations').toEqual([]);
    expect.soft(await listControlsWithoutRole(page), 'controls without a role').toEqual([]);
    expect.soft(await listUnlabelledControls(page), 'controls without a label').toEqual([]);

    await screen.setViewport(NARROW_VIEWPORT);
    expect.soft(await listOverflowingElements(page), 'overflow at 320 points').toEqual([]);
    await screen.setReplyMode('long-names');
    expect.soft(await listOverflowingElements(page), 'overflow with long names').toEqual([]);
  });
}
