import { test } from '@playwright/test';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { colors } from '../../mobile/constants/theme';
import { CATALOGUE } from './catalogue/catalogue';
import { joinImages, SCREENSHOTS_DIRECTORY } from './support/images';

const OUTPUT_DIRECTORY = path.join(SCREENSHOTS_DIRECTORY, 'contact-sheets');
const GRID = { columnCount: 6, gap: 16, background: colors.outline };

test('joins the screenshots of each group, state and width', async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const imagesBySheet: Record<string, string[]> = {};
  for (const { name } of CATALOGUE) {
    const directory = path.join(SCREENSHOTS_DIRECTORY, name);
    // A filtered run leaves some entries without a directory.
    for (const file of await readdir(directory).catch(() => [])) {
      (imagesBySheet[`${path.dirname(name)}-${file}`] ??= []).push(path.join(directory, file));
    }
  }

  for (const [sheetName, images] of Object.entries(imagesBySheet)) {
    await joinImages(images, GRID).toFile(path.join(OUTPUT_DIRECTORY, sheetName));
  }
});
