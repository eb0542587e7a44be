import { randomUUID } from 'node:crypto';

import { DEFAULT_SPORT, getMatchEnd, type MatchDetail } from '@cinque/core';
import { runInTransaction } from '@cinque/server/database/transaction';
import { grantViewAccess } from '@cinque/server/modules/invites/inviteService';
import { addGuest, joinWaitlist } from '@cinque/server/modules/matches/joinMatch';
import { createMatch, getMatch } from '@cinque/server/modules/matches/matchService';
import { saveMatchScore } from '@cinque/server/modules/matches/saveMatchScore';

import { createFakeClock } from '../fakes/server/fakeClock';
import { DEMO_MATCHES, type DemoLineUp, type DemoMatch } from './demoMatches';
import { getDemoVenueId } from './demoVenues';
import { getDemoTime, type SeedContext } from './seedContext';

const JOIN_INTERVAL_MINUTES = 23;

export async function seedMatches(context: SeedContext): Promise<void> {
  // The matches are seeded concurrently, so each needs its own clock.
  await Promise.all(
    DEMO_MATCHES.map((demoMatch) => seedMatch({ ...context, clock: createFakeClock() }, demoMatch)),
  );
}

async function seedMatch(context: SeedContext, demoMatch: DemoMatch): Promise<void> {
  const [dayOffset, time] = demoMatch.start;
  const userId = context.getUserId(demoMatch.userIndexes[0]);
  context.clock.setTime(getDemoTime(Math.min(dayOffset, 0) - 3, '12:00'));

  const firstMatch = await createMatch(context, {
    userId,
    idempotencyKey: randomUUID(),
    title: '',
    sport: DEFAULT_SPORT,
    startsAt: getDemoTime(dayOffset, time).toISOString(),
    durationMinutes: 60,
    venueId: await getDemoVenueId(context, demoMatch.venueName),
    capacity: 10,
    level: 3,
    visibility: 'public',
    ...demoMatch.settings,
  });

  let { nextMatchId } = await seedLineUp(context, firstMatch, demoMatch);
  for (const lineUp of demoMatch.followingWeeks ?? []) {
    if (nextMatchId === null) {
      throw new Error('followingWeeks requires repeatsWeekly and a score for the preceding week');
    }
    ({ nextMatchId } = await seedLineUp(
      context,
      await getMatch(context, { userId, matchId: nextMatchId }),
      lineUp,
    ));
  }
}

async function seedLineUp(
  context: SeedContext,
  match: MatchDetail,
  { userIndexes, guestName, score }: DemoLineUp,
): Promise<MatchDetail> {
  const hostAction = { userId: match.host.id, matchId: match.id };
  const userIds = userIndexes.slice(1).map(context.getUserId);

  await runInTransaction(context, (transaction) =>
    grantViewAccess(transaction, { targetId: match.id, userIds }),
  );
  for (const userId of userIds) {
    context.clock.advanceBy({ minutes: JOIN_INTERVAL_MINUTES });
    await joinWaitlist(context, { userId, matchId: match.id });
  }
  if (guestName !== undefined) {
    await addGuest(context, { ...hostAction, name: guestName, idempotencyKey: randomUUID() });
  }
  if (score === undefined) {
    return match;
  }

  const [scoreA, scoreB] = score;
  context.clock.setTime(getMatchEnd(match));
  return saveMatchScore(context, { ...hostAction, scoreA, scoreB, noShowIds: [] });
}
