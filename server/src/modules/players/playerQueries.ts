import type { MvpAward, PlayerTeam } from '@cinque/core';
import type { NotNull } from 'kysely';

import type { Database } from '../../database/database';
import type { AppearanceRow } from '../ratings/playedMatch';

export function listPublicAppearances(database: Database, playerId: string): Promise<AppearanceRow[]> {
  return database
    .selectFrom('appearances')
    .selectAll()
    .where('userId', '=', playerId)
    .where('visibility', '=', 'public')
    .orderBy('finishedAt', 'desc')
    .execute();
}

export async function countPublicGoals(database: Database, playerId: string): Promise<number> {
  const { goalCount } = await database
    .selectFrom('fixtureScorers')
    .innerJoin('registrations', 'registrations.id', 'fixtureScorers.registrationId')
    .innerJoin('tournaments', 'tournaments.id', 'registrations.tournamentId')
    .select((builder) => builder.fn.sum<number | null>('fixtureScorers.goalCount').as('goalCount'))
    .where('fixtureScorers.userId', '=', playerId)
    .where('tournaments.visibility', '=', 'public')
    .executeTakeFirstOrThrow();
  return goalCount ?? 0;
}

export function listPublicMvpAwards(database: Database, playerId: string): Promise<MvpAward[]> {
  return database
    .selectFrom('tournaments')
    .select(['id as tournamentId', 'name as tournamentName', 'endDate'])
    .where('mvpUserId', '=', playerId)
    .where('visibility', '=', 'public')
    .orderBy('finishedAt', 'desc')
    .execute();
}

/** Lists the teams of which `playerId` is an active member, longest membership first. */
export function listPlayerTeams(database: Database, playerId: string): Promise<PlayerTeam[]> {
  return database
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .select(['id', 'name', 'sport', 'primaryColor', 'secondaryColor', 'crestKey', 'captainId'])
    .select(['role', 'shirtNumber'])
    .where('userId', '=', playerId)
    .where('status', '=', 'active')
    .where('deletedAt', 'is', null)
    .$narrowType<{ role: NotNull }>()
    .orderBy('statusChangedAt')
    .execute();
}
