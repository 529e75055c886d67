import { test } from '@playwright/test';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { CATALOGUE } from './catalogue/catalogue';
import { joinImages, SCREENSHOTS_DIRECTORY } from './support/images';

const OUTPUT_DIRECTORY = path.join(SCREENSHOTS_DIRECTORY, 'contact-sheets');
const GRID = { columnCount: 6, gap: 16, background: 'dimgrey' };

/** Writes `caption` in the space of the status bar. */
function addCaption(imagePath: string, caption: string) {
  const svg = `<svg width="320" height="40">
    <text x="16" y="26" font-family="sans-serif" font-size="14" fill="silver">${caption}</text>
  </svg>`;
  return sharp(imagePath)
    .composite([{ input: Buffer.from(svg), gravity: 'northwest' }])
    .toBuffer();
}

test('joins the screenshots of each group, state and width', async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const imagesBySheet: Record<string, Buffer[]> = {};
  for (const { name } of CATALOGUE) {
    const directory = path.join(SCREENSHOTS_DIRECTORY, name);
    // A filtered run leaves some entries without a directory.
    for (const file of await readdir(directory).catch(() => [])) {
      const image = await addCaption(path.join(directory, file), name);
      (imagesBySheet[`${path.dirname(name)}-${file}`] ??= []).push(image);
    }
  }

  for (const [sheetName, images] of Object.entries(imagesBySheet)) {
    await joinImages(images, GRID).toFile(path.join(OUTPUT_DIRECTORY, sheetName));
  }
});
