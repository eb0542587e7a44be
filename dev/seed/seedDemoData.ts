import type { ServiceContext } from '@cinque/server/context';

import { createFakeClock } from '../fakes/server/fakeClock';
import { seedCompetitions } from './seedCompetitions';
import { seedChat } from './seedChat';
import type { SeedContext } from './seedContext';
import { seedGalleries } from './seedGalleries';
import { seedMatches } from './seedMatches';
import { seedMvp } from './seedMvp';
import { seedNotifications } from './seedNotifications';
import { seedRatings } from './seedRatings';
import { seedTeams } from './seedTeams';
import { seedTournaments } from './seedTournaments';
import { seedUsers } from './seedUsers';

const SEED_STEPS: ((context: SeedContext) => Promise<void>)[] = [
  seedMatches,
  seedTeams,
  seedTournaments,
  seedMvp,
  seedCompetitions,
  seedRatings,
  seedGalleries,
  seedChat,
  seedNotifications,
];

/** Fills an empty database with a busy week in Bologna. */
export async function seedDemoData(context: ServiceContext): Promise<void> {
  const userIds = await seedUsers(context);
  function getUserId(userIndex: number): string {
    const userId = userIds[userIndex];
    if (userId === undefined) {
      throw new RangeError(`userIndex ${userIndex} is not below ${userIds.length}`);
    }
    return userId;
  }

  for (const runStep of SEED_STEPS) {
    await runStep({ ...context, clock: createFakeClock(), getUserId });
  }
}
