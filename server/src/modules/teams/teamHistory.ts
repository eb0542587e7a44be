import { getSideOutcome, type TeamHistory, type UndrawnRegistration } from '@cinque/core';
import { sql } from 'kysely';

import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { ENTERED_REGISTRATION_STATUSES } from '../tournaments/registrationAccess';
import { canViewTournament } from '../tournaments/tournamentAccess';
import { getTeamRow, type TeamAction } from './teamAccess';

/** Covers only the tournaments that `userId` may view. */
export async function getTeamHistory(
  { database }: ServiceContext,
  { userId, teamId }: TeamAction,
): Promise<TeamHistory> {
  await getTeamRow(database, teamId);
  const registrations = database
    .selectFrom('registrations')
    .innerJoin('tournaments', 'tournaments.id', 'registrations.tournamentId')
    .where('registrations.teamId', '=', teamId)
    .where('registrations.status', 'in', ENTERED_REGISTRATION_STATUSES)
    .where('tournaments.status', 'in', ['running', 'finished'])
    .where(canViewTournament(userId))
    .orderBy('tournaments.startDate', 'desc')
    .orderBy('tournaments.id');

  const tournaments = await registrations
    .select(['tournaments.id', 'tournaments.name', 'registrations.id as registrationId'])
    .execute();
  const results = await registrations
    .innerJoin('fixtures', 'fixtures.tournamentId', 'tournaments.id')
    .select([
      'registrations.id as registrationId',
      'teamAId',
      'scoreA',
      'scoreB',
      'penaltiesA',
      'penaltiesB',
      'fixtures.status',
    ])
    .where('registrations.id', 'in', sql<string>`(team_a_id, team_b_id)`)
    .where('fixtures.status', 'in', ['played', 'forfeit', 'double_forfeit'])
    .orderBy('fixtures.sequence', 'desc')
    .execute();

  const outcomes = results.map((result) =>
    getSideOutcome(result, result.teamAId === result.registrationId ? 'A' : 'B'),
  );
  const undrawnRegistrations = await listUndrawnRegistrations(database, { userId, teamId });
  return { undrawnRegistrations, tournaments, outcomes };
}

function listUndrawnRegistrations(
  database: Database,
  { userId, teamId }: TeamAction,
): Promise<UndrawnRegistration[]> {
  return database
    .selectFrom('registrations')
    .innerJoin('tournaments', 'tournaments.id', 'registrations.tournamentId')
    .innerJoin('teams', 'teams.id', 'registrations.teamId')
    .select([
      'registrations.id as registrationId',
      'registrations.status',
      'registrations.tournamentId',
      'tournaments.name as tournamentName',
      'tournaments.startDate',
      'tournaments.endDate',
    ])
    .where('registrations.teamId', '=', teamId)
    .where('tournaments.status', '=', 'registration')
    .where(canViewTournament(userId))
    .where((builder) =>
      builder.or([
        builder('registrations.status', '=', 'approved'),
        builder('teams.captainId', '=', userId),
        builder.exists(
          builder
            .selectFrom('squadMembers')
            .select('squadMembers.userId')
            .whereRef('squadMembers.registrationId', '=', 'registrations.id')
            .where('squadMembers.userId', '=', userId),
        ),
      ]),
    )
    .orderBy('tournaments.startDate')
    .orderBy('tournaments.id')
    .execute();
}
