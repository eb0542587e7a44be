import { createTestPhoto } from '@cinque/dev/testing/factories/galleries';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';

import { getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { addGalleryPhotos, getPhotoTiles } from '../support/pictures';

const PAGE_SIZE = 48;

async function createGallery(server) {
  const { match, host, players } = await createTestMatch(server, { participantCount: 2 });
  return {
    host,
    player: players[0],
    owner: { ownerType: 'match', ownerId: match.id },
    path: `/matches/${match.id}?tab=gallery`,
  };
}

test('photos that failed offline are sent by Retry, without picking again', async ({ server, openPhone }) => {
  const { player, path } = await createGallery(server);
  const { page, setOnline } = await openPhone({ user: player, path, permissions: { photos: 'granted' } });
  await expect(getText(page, 'No photos yet')).toBeVisible();
  await setOnline(false);
  await addGalleryPhotos(page, ['Sunset', 'Trophy']);
  await expect(getText(page, /^2 photos weren't sent/)).toBeVisible();

  await setOnline(true);
  await pressButton(page, 'Retry');

  await expect(getPhotoTiles(page)).toHaveCount(2);
});

test('the viewer stays on its photo when another one is added', async ({ server, openPhone }) => {
  const { host, player, owner, path } = await createGallery(server);
  await createTestPhoto(server, player, owner);
  const { page } = await openPhone({ user: host, path });
  await getPhotoTiles(page).click();

  await createTestPhoto(server, host, owner);

  await expect(getText(page, '2 of 2')).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Photo viewer' })).toContainText(player.displayName);
});

test('a zoomed photo stays zoomed when a dialog opens and closes', async ({ server, openPhone }) => {
  const { host, owner, path } = await createGallery(server);
  await createTestPhoto(server, host, owner);
  const { page } = await openPhone({ user: host, path });
  await getPhotoTiles(page).click();
  const image = page.getByRole('dialog', { name: 'Photo viewer' }).locator('img').last();
  const getImageWidth = async () => (await image.boundingBox()).width;
  const fittedWidth = await getImageWidth();
  await image.dblclick({ force: true });
  await expect.poll(getImageWidth).toBeGreaterThan(fittedWidth);

  await pressButton(page, 'Delete photo');
  await pressButton(page, 'Cancel');

  expect(await getImageWidth()).toBeGreaterThan(fittedWidth);
});

test('swiping in the viewer continues into the next page', async ({ server, openPhone }) => {
  const { host, owner, path } = await createGallery(server);
  await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createTestPhoto(server, host, owner)));
  const { page } = await openPhone({ user: host, path });
  await getPhotoTiles(page).first().click();
  await expect(getText(page, '1 of 48+')).toBeVisible();
  for (let position = 1; position < PAGE_SIZE; position++) {
    await getText(page, new RegExp(`^${position} of `)).waitFor();
    await pressButton(page, 'Next photo');
  }
  await expect(getText(page, '48 of 49')).toBeVisible();

  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(40, 420, { steps: 10 });
  await page.mouse.up();

  await expect(getText(page, '49 of 49')).toBeVisible();
});

test('a gallery of 500 photos opens with less than one page of thumbnails', async ({ server, openPhone }) => {
  const { host, owner, path } = await createGallery(server);
  for (let batchIndex = 0; batchIndex < 25; batchIndex++) {
    await Promise.all(Array.from({ length: 20 }, () => createTestPhoto(server, host, owner)));
  }

  const { page } = await openPhone({ user: host, path });

  await expect(getPhotoTiles(page).nth(11).locator('img')).toBeVisible();
  expect(await getPhotoTiles(page).count()).toBeLessThan(PAGE_SIZE);
});
