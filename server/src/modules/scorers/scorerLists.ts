import type { FixtureScorer, TopScorer } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { type FixtureAction, getFixtureReference } from '../competition/scheduleService';
import { assertCanViewTournament, type TournamentAction } from '../tournaments/tournamentAccess';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';

const TOP_SCORER_LIMIT = 50;

export async function listFixtureScorers(
  { database }: ServiceContext,
  action: FixtureAction,
): Promise<FixtureScorer[]> {
  const fixture = await getFixtureReference(database, action);
  const rows = await database
    .selectFrom('fixtureScorers')
    .innerJoin('fixtures', 'fixtures.id', 'fixtureScorers.fixtureId')
    .innerJoin('users', 'users.id', 'fixtureScorers.userId')
    .select([...USER_SUMMARY_COLUMNS, 'goalCount', 'registrationId', 'teamAId'])
    .where('fixtureId', '=', fixture.id)
    .orderBy('goalCount', 'desc')
    .orderBy('users.displayName')
    .execute();
  return rows.map((row) => ({
    user: toUserSummary(row),
    side: row.registrationId === row.teamAId ? 'A' : 'B',
    goalCount: row.goalCount,
  }));
}

export async function listTopScorers(
  { database }: ServiceContext,
  action: TournamentAction,
): Promise<TopScorer[]> {
  await assertCanViewTournament(database, action);
  const rows = await database
    .selectFrom('fixtureScorers')
    .innerJoin('registrations', 'registrations.id', 'fixtureScorers.registrationId')
    .innerJoin('users', 'users.id', 'fixtureScorers.userId')
    .select([...USER_SUMMARY_COLUMNS, 'registrationId'])
    .select(({ fn }) => fn.sum<number>('goalCount').as('goalTotal'))
    .where('registrations.tournamentId', '=', action.tournamentId)
    .groupBy(['users.id', 'registrationId'])
    .orderBy('goalTotal', 'desc')
    .orderBy('users.displayName')
    .limit(TOP_SCORER_LIMIT)
    .execute();
  return rows.map((row) => ({
    user: toUserSummary(row),
    teamId: row.registrationId,
    goalCount: row.goalTotal,
  }));
}
