import { expect, test } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';
import { CATALOGUE } from './catalogue/catalogue';
import { emulateSafeArea, joinImages } from './support/images';
import { openScreen } from './support/open-screen';

const OUTPUT_PATH = path.resolve(import.meta.dirname, '../../docs/images/screens.png');
const ENTRY_NAMES = ['client/home', 'booking/form', 'booking/tracking', 'stylist/today'];
const MAX_FILE_BYTES = 500_000;

function roundCorners(screenshot: Buffer) {
  const mask = '<svg width="780" height="1688"><rect width="100%" height="100%" rx="56"/></svg>';
  return sharp(screenshot)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

test.use({ deviceScaleFactor: 2 });
test.skip(!process.env.UPDATE_README_IMAGE, 'Set UPDATE_README_IMAGE=1 to rewrite the image.');

test('README image', async ({ browser }) => {
  const screenshots: Buffer[] = [];
  for (const entry of CATALOGUE.filter(({ name }) => ENTRY_NAMES.includes(name))) {
    const page = await browser.newPage();
    await emulateSafeArea(page, { top: 14, bottom: 8 });
    const screen = await openScreen(page, entry);
    await screen.showContent();
    screenshots.push(await roundCorners(await page.screenshot()));
    await page.close();
  }

  const grid = { columnCount: ENTRY_NAMES.length, gap: 40, background: 'transparent' };
  const { size } = await joinImages(screenshots, grid)
    .png({ palette: true, dither: 0 })
    .toFile(OUTPUT_PATH);
  expect(size).toBeLessThan(MAX_FILE_BYTES);
});
