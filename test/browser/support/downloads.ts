import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Presses the button named `buttonName` and returns the text of the file that it shares. */
export async function downloadText(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}
