import type { GalleryOwner } from '@cinque/core';
import { addPhoto } from '@cinque/server/modules/galleries/galleryService';

import { DEMO_PICTURES, type DemoPicture } from '../pictures/demoPictures';
import { uploadPicture } from '../pictures/uploadPicture';
import { DEMO_USER_INDEXES } from './demoAccounts';
import type { SeedContext } from './seedContext';

const { aerialView, ball, changingRoom, nightMatch, sunset, teamPhoto, trophy } = DEMO_PICTURES;
const { captain, host, organizer, player } = DEMO_USER_INDEXES;

/** Fills the galleries of the running tournament and of the demo host's latest finished match. */
export async function seedGalleries(context: SeedContext): Promise<void> {
  const tournament = await context.database
    .selectFrom('tournaments')
    .select('id')
    .where('name', '=', 'Coppa dei Portici')
    .executeTakeFirstOrThrow();
  await seedGallery(context, { ownerType: 'tournament', ownerId: tournament.id }, [
    [organizer, trophy],
    [organizer, aerialView],
    [captain, changingRoom],
    [player, ball],
    [host, sunset],
    [player, nightMatch],
    [captain, teamPhoto],
  ]);

  const match = await context.database
    .selectFrom('matches')
    .innerJoin('matchParticipants', 'matchId', 'matches.id')
    .select(['matches.id', 'startsAt'])
    .where('userId', '=', context.getUserId(host))
    .where('status', '=', 'finished')
    .orderBy('startsAt', 'desc')
    .executeTakeFirstOrThrow();
  context.clock.setTime(match.startsAt);
  context.clock.advanceBy({ minutes: 82 });
  await seedGallery(context, { ownerType: 'match', ownerId: match.id }, [
    [player, sunset],
    [captain, ball],
    [host, nightMatch],
  ]);
}

async function seedGallery(
  context: SeedContext,
  owner: GalleryOwner,
  photos: [userIndex: number, picture: DemoPicture][],
): Promise<void> {
  const uploads = await Promise.all(
    photos.map(async ([userIndex, picture]) => {
      const userId = context.getUserId(userIndex);
      return { userId, key: await uploadPicture(context, userId, 'gallery_photo', picture.drawSvg()) };
    }),
  );
  for (const upload of uploads) {
    await addPhoto(context, { ...owner, ...upload });
  }
}
