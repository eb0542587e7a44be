import { type Fixture, type FixtureSnapshot, hasSameTeams, isReadyToPlay } from '@cinque/core';

import type { TransactionContext } from '../../database/transaction';
import { notifyUsers } from '../notifications/notifyUsers';
import { listSquads } from './competitionQueries';
import type { LockedCompetition } from './competitionWrites';

interface ChangedCompetition extends LockedCompetition {
  changedFixtures: Fixture[];
  actorId: string;
}

/** Notifies the two squads of each changed fixture that has an entered score or a new pairing. */
export async function notifySquads(
  transaction: TransactionContext,
  { tournament, competition, changedFixtures, actorId }: ChangedCompetition,
): Promise<void> {
  for (const fixture of changedFixtures) {
    const { scoreA, scoreB } = fixture;
    const isNewPairing = !competition.fixtures.some(
      (stored) => stored.id === fixture.id && hasSameTeams(stored, fixture),
    );
    if (scoreA !== null && scoreB !== null && !fixture.isAutomatic) {
      const audience = await getFixtureAudience(transaction, fixture);
      await notifyUsers(transaction, {
        type: 'result_entered',
        tournament,
        actorId,
        scoreA,
        scoreB,
        ...audience,
      });
    } else if (isNewPairing && isReadyToPlay(fixture)) {
      const audience = await getFixtureAudience(transaction, fixture);
      await notifyUsers(transaction, { type: 'fixture_paired', tournament, actorId, ...audience });
    }
  }
}

interface FixtureAudience {
  fixture: FixtureSnapshot;
  userIds: string[];
}

export async function getFixtureAudience(
  { database }: TransactionContext,
  { id, teamAId, teamBId }: Pick<Fixture, 'id' | 'teamAId' | 'teamBId'>,
): Promise<FixtureAudience> {
  const squads = await listSquads(database, [teamAId, teamBId]);
  return {
    fixture: {
      id,
      teamAName: squads.find((squad) => squad.id === teamAId)?.name ?? null,
      teamBName: squads.find((squad) => squad.id === teamBId)?.name ?? null,
    },
    userIds: squads.flatMap((squad) => squad.playerIds),
  };
}
