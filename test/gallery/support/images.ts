import type { Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';

export const SCREENSHOTS_DIRECTORY = path.resolve(import.meta.dirname, '../../../screenshots');

/** Reserves the space of a phone's status bar and home indicator. */
export async function emulateSafeArea(page: Page, insets = { top: 47, bottom: 34 }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

interface GridOptions {
  columnCount: number;
  gap: number;
  background: string;
}

/** Lays `images` out in a grid. */
export function joinImages(images: Buffer[], { columnCount, gap, background }: GridOptions) {
  // sharp refuses to join a single image.
  if (images.length === 1) return sharp(images[0]);
  const across = Math.min(columnCount, images.length);
  return sharp(images, { join: { across, shim: gap, background } });
}
