import { DEMO_PICTURES } from '@cinque/dev/pictures/demoPictures';
import { createTestPhoto } from '@cinque/dev/testing/factories/galleries';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getField, getText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { addGalleryPhotos, getPhotoTiles, pauseUploads } from '../support/pictures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

const SCENES = Object.values(DEMO_PICTURES).slice(0, 7).reverse();

test('adding a profile photo', async ({ server, openPhone }) => {
  const { page, setOnline } = await openPhone({
    user: await createTestUser(server, { displayName: '' }),
    permissions: { camera: 'denied', photos: 'granted' },
  });
  await getField(page, 'Name').fill('Anna Verdi');
  await pressButton(page, 'Add a photo');
  await captureScreen(page, 'media/source');
  await pressButton(page, 'Take a photo');
  await expect(getText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'media/camera-denied');
  await pressButton(page, 'Choose from library');

  await setOnline(false);
  await pressButton(page, 'Portrait');
  await expect(getText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'media/upload-failed');
  await setOnline(true);
  const resumeUploads = await pauseUploads(page);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'media/uploading');
  resumeUploads();
  await expect(getText(page, 'Change photo')).toBeVisible();
  await captureScreen(page, 'media/profile-photo');
  await pressButton(page, 'Change photo');
  await captureScreen(page, 'media/source-with-remove');
  await pressButton(page, 'Close');

  await pressButton(page, "Let's play");
  await openTab(page, 'Profile');
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
});

test('filling the gallery of a match', async ({ server, openPhone }) => {
  const { match, host, players } = await createTestMatch(server, { participantCount: 2 });
  const { page, setOnline } = await openPhone({
    user: host,
    path: `/matches/${match.id}?tab=gallery`,
    permissions: { photos: 'granted' },
  });
  await expect(getText(page, 'No photos yet')).toBeVisible();
  await captureScreen(page, 'gallery/empty');

  for (const picture of SCENES.slice(0, 4)) {
    await createTestPhoto(server, players[0], { ownerType: 'match', ownerId: match.id }, picture);
  }
  await expect(getPhotoTiles(page).locator('img')).toHaveCount(4);
  await setOnline(false);
  await addGalleryPhotos(page, ['Sunset', 'Night match', 'Team photo']);
  await expect(getText(page, /^3 photos weren't sent/)).toBeVisible();
  await captureScreen(page, 'gallery/uploads-failed');
  await setOnline(true);
  const resumeUploads = await pauseUploads(page);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'gallery/uploading');
  resumeUploads();
  await expect(getPhotoTiles(page)).toHaveCount(7);
  await captureScreen(page, 'gallery/grid');

  await page
    .getByRole('button', { name: `Photo by ${players[0].displayName}` })
    .first()
    .click();
  await expect(page.getByRole('dialog').locator('img').first()).toBeAttached();
  await captureScreen(page, 'gallery/viewer');
  await page.mouse.dblclick(195, 420);
  await captureScreen(page, 'gallery/viewer-zoomed');
  await pressButton(page, 'Share');
  await expect(getText(page, /^cinque-.*\.jpg$/)).toBeVisible();
  await pressButton(page.getByRole('dialog', { name: 'Share' }), 'Close');
  await pressButton(page, 'Report photo');
  await captureScreen(page, 'gallery/report');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await pressButton(page, 'Send report');
  await getText(page, /^Thanks/).waitFor();
  await pressButton(page, 'Delete photo');
  await expect(getText(page, /^Thanks/)).toBeHidden();
  await captureScreen(page, 'gallery/delete');
  await pressButton(page, 'Delete');
  await expect(getPhotoTiles(page)).toHaveCount(6);
  await captureLoadingAndError(page, 'gallery/grid', '**/api/matches/*/photos*');
});

test('a gallery before joining, and without access to the library', async ({ server, openPhone }) => {
  const { match } = await createTestMatch(server);
  const user = await createTestUser(server);
  const { page } = await openPhone({
    user,
    path: `/matches/${match.id}?tab=gallery`,
    permissions: { photos: 'denied' },
  });
  await expect(getText(page, 'Only participants can add photos.')).toBeVisible();
  await captureScreen(page, 'gallery/empty-spectator');

  await user.api.post(`/matches/${match.id}/participants`);
  await pressButton(page, 'Add photos');
  await pressButton(page, 'Choose from library');
  await expect(getText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'media/library-denied');
});

test("a tournament's gallery for a spectator on a small phone", async ({ server, openPhone }) => {
  const organizer = await createTestUser(server, { displayName: 'Maria Chiara Bentivoglio Malvezzi Pepoli' });
  const { tournament } = await createTestTournament(server, { organizer });
  for (const picture of SCENES) {
    await createTestPhoto(server, organizer, { ownerType: 'tournament', ownerId: tournament.id }, picture);
  }
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: `/tournaments/${tournament.id}?tab=gallery`,
    isSmallItalian: true,
  });
  await expect(getPhotoTiles(page).first().locator('img')).toBeVisible();
  await captureScreen(page, 'gallery/spectator-small');
  await getPhotoTiles(page).first().click();
  await captureScreen(page, 'gallery/viewer-small');
});
