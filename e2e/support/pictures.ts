import type { Page } from '@playwright/test';

import { pressButton } from './actions';

/** Picks one picture of the preview's library, from the open source sheet. */
export async function pickPicture(page: Page, title: string) {
  await pressButton(page, 'Choose from library');
  await pressButton(page, title);
}

export async function addGalleryPhotos(page: Page, titles: string[]) {
  for (const name of ['Add photos', 'Choose from library', ...titles, 'Add']) {
    await pressButton(page, name);
  }
}

/** Holds back every upload until the returned function is called. */
export async function pauseUploads(page: Page) {
  let resumeUploads;
  const resumption = new Promise((resolve) => (resumeUploads = resolve));
  await page.route('**/api/media', (route) => resumption.then(() => route.fallback()));
  return resumeUploads;
}

export function getPhotoTiles(page: Page) {
  return page.getByRole('button', { name: /^(Photo by|Foto di) / });
}
