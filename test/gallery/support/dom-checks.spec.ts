import { expect, test } from '@playwright/test';
import {
  listControlsWithoutRole,
  listOverflowingElements,
  listUnlabelledControls,
} from './dom-checks';

test('the label check reports a control without a name', async ({ page }) => {
  await page.setContent('<button>Pay</button><div role="switch"></div>');
  expect(await listUnlabelledControls(page)).toEqual(['- switch']);
});

test('the role check reports a focusable element without a role', async ({ page }) => {
  await page.setContent('<div tabindex="0" role="button">Pay</div><div tabindex="0">Book</div>');
  expect(await listControlsWithoutRole(page)).toEqual(['<div tabindex="0">Book</div>']);
});

test('the overflow check reports wide text in a list, but not in a sideways scroller', async ({
  page,
}) => {
  await page.setContent(`
    <div style="overflow: auto"><div dir="auto" style="width: 200vw">List</div></div>
    <div style="overflow: auto hidden"><div dir="auto" style="width: 200vw">Strip</div></div>`);
  expect(await listOverflowingElements(page)).toEqual(['List']);
});
