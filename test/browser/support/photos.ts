import type { Page } from '@playwright/test';
import { createJpeg } from '../../support/users';

/** Picks generated photos in the open photo source sheet. */
export async function pickGalleryPhotos(page: Page, photoCount = 1) {
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles(Array(photoCount).fill(file));
}
