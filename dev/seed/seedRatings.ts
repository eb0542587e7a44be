import { randomUUID } from 'node:crypto';

import { isRatingOpen, MAX_STARS, type Rating, type UserSummary } from '@cinque/core';
import type { AppearanceRow } from '@cinque/server/modules/ratings/playedMatch';
import { listRatees } from '@cinque/server/modules/ratings/ratingQueries';
import { submitRatings } from '@cinque/server/modules/ratings/ratingService';

import { createFakeClock } from '../fakes/server/fakeClock';
import { DEMO_USER_INDEXES } from './demoAccounts';
import type { SeedContext } from './seedContext';

const RATERS_PER_MATCH = { match: 4, fixture: 2 };
const COMMENT_INTERVAL = 5;
const BASE_STARS = 3.2;
const STARS_PER_LEVEL = 0.28;
const STAR_OFFSETS = [0.3, -0.4, 0.7, 0, -0.9, 0.5, -0.2];
const PRAISING_COMMENTS = [
  'Kept us in it all night',
  'Always finds the free player',
  'Never stops running. Where do you get the energy?',
  'That pass before the last goal!',
  'Calm on the ball and fair in every challenge',
  'Talks to everyone and keeps the team in shape',
  'First to arrive, and brought the bibs',
  'Tough to play against, great to have a drink with',
  'Best first touch on the pitch',
  'Made the new players feel welcome',
  'Come back next week, we need you',
];
const CRITICAL_COMMENTS = [
  'Good going forward, but track back a bit more',
  'Look up before you shoot, someone is usually free',
  'Slow start, much better after the break',
];

/** Rates the played matches and fixtures, and leaves the latest casual match for the demo accounts to rate. */
export async function seedRatings(context: SeedContext): Promise<void> {
  const appearances = await context.database
    .selectFrom('appearances')
    .innerJoin('users', 'users.id', 'appearances.userId')
    .selectAll('appearances')
    .orderBy('finishedAt')
    .orderBy('users.displayName')
    .execute();
  const demoUserIds = Object.values(DEMO_USER_INDEXES).map(context.getUserId);
  const unratedMatchId = appearances.findLast(({ matchType }) => matchType === 'match')?.matchId;

  const raterAppearances = appearances.filter((appearance) => {
    const { userId, matchType, matchId, finishedAt } = appearance;
    if (demoUserIds.includes(userId)) {
      return matchId !== unratedMatchId && isRatingOpen(finishedAt, context.clock.now());
    }
    const playerIndex = appearances.filter((other) => other.matchId === matchId).indexOf(appearance);
    return playerIndex < RATERS_PER_MATCH[matchType];
  });
  // The raters are seeded concurrently, so each needs its own clock.
  await Promise.all(
    raterAppearances.map((appearance, raterIndex) =>
      rateEveryone({ ...context, clock: createFakeClock() }, appearance, raterIndex),
    ),
  );
}

async function rateEveryone(
  context: SeedContext,
  appearance: AppearanceRow,
  raterIndex: number,
): Promise<void> {
  const ratees = await listRatees(context.database, appearance);
  context.clock.setTime(appearance.finishedAt);
  await submitRatings(context, {
    ...appearance,
    idempotencyKey: randomUUID(),
    ratings: ratees.map(({ user }, rateeIndex) => ({
      rateeId: user.id,
      ...buildRating(user, raterIndex + 3 * rateeIndex),
    })),
  });
}

/** The stars follow the ratee's level, varied by `ratingIndex`. */
function buildRating({ level }: UserSummary, ratingIndex: number): Rating {
  const offset = STAR_OFFSETS[ratingIndex % STAR_OFFSETS.length] ?? 0;
  const stars = Math.min(MAX_STARS, Math.round(BASE_STARS + STARS_PER_LEVEL * level + offset));
  const comments = stars >= 4 ? PRAISING_COMMENTS : CRITICAL_COMMENTS;
  const hasComment = ratingIndex % COMMENT_INTERVAL === 0;
  return { stars, comment: hasComment ? (comments[ratingIndex % comments.length] ?? '') : '' };
}
