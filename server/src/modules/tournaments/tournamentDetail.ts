import type { TournamentDetail, TournamentTeam } from '@cinque/core';
import { expressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { ServiceContext } from '../../context';
import type { DatabaseTables } from '../../database/tables';
import type { TransactionContext } from '../../database/transaction';
import { buildInvite } from '../invites/inviteService';
import { selectUserSummary, toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import { selectVenue } from '../venues/venueQueries';
import { ENTERED_REGISTRATION_STATUSES } from './registrationAccess';
import { IS_EXISTING_TEAM, selectRegistrationCount } from './registrationQueries';
import { acceptsReplacements, assertCanViewTournament, type TournamentAction } from './tournamentAccess';
import { incrementTournamentVersion } from './tournamentQueries';

export async function getTournament(
  context: ServiceContext,
  action: TournamentAction,
): Promise<TournamentDetail> {
  await assertCanViewTournament(context.database, action);
  return getTournamentDetail(context, action.tournamentId);
}

/** Reads the record in one statement, so its content agrees with its `version`. The caller checks access. */
export async function getTournamentDetail(
  context: ServiceContext,
  tournamentId: string,
): Promise<TournamentDetail> {
  const row = await context.database
    .selectFrom('tournaments')
    .selectAll()
    .select((builder) => [
      selectVenue(builder.ref('tournaments.venueId')).as('venue'),
      selectTeams(tournamentId).as('teams'),
      selectRegistrationCount('pending').as('pendingRegistrationCount'),
      jsonArrayFrom(
        builder
          .selectFrom('tournamentOrganizers')
          .innerJoin('users', 'users.id', 'tournamentOrganizers.userId')
          .select(USER_SUMMARY_COLUMNS)
          .where('tournamentId', '=', tournamentId)
          .orderBy('appointmentSequence'),
      ).as('organizers'),
      selectUserSummary(builder.ref('tournaments.mvpUserId')).as('mvp'),
    ])
    .where('id', '=', tournamentId)
    .executeTakeFirstOrThrow();

  return {
    id: row.id,
    version: row.version,
    name: row.name,
    sport: row.sport,
    format: row.format,
    legCount: row.legCount,
    groupSize: row.groupSize,
    advancePerGroup: row.advancePerGroup,
    bestNextPlacedCount: row.bestNextPlacedCount,
    hasThirdPlaceMatch: row.hasThirdPlaceMatch,
    maxTeams: row.maxTeams,
    teamSize: row.teamSize,
    isOfficial: row.isOfficial,
    level: row.level,
    visibility: row.visibility,
    registrationDeadline: row.registrationDeadline.toISOString(),
    startDate: row.startDate,
    endDate: row.endDate,
    status: row.status,
    venue: row.venue,
    invite: buildInvite(context, row.inviteCode),
    publicPageUrl: hasPublicPage(row) ? `${context.config.PUBLIC_URL}/live/${row.id}` : null,
    rulebook:
      row.rulebookKey === null
        ? null
        : { key: row.rulebookKey, fileName: row.rulebookFileName ?? '', pageCount: row.rulebookPageCount },
    organizers: row.organizers.map(toUserSummary),
    teams: row.teams,
    pendingRegistrationCount: row.pendingRegistrationCount,
    acceptsReplacements: acceptsReplacements(row),
    areStandingsPublished: row.areStandingsPublished,
    finishedAt: row.finishedAt?.toISOString() ?? null,
    championId: row.championId,
    mvp: row.mvp && toUserSummary(row.mvp),
  };
}

export function hasPublicPage({
  visibility,
  status,
}: Pick<TournamentDetail, 'visibility' | 'status'>): boolean {
  return visibility === 'public' && status !== 'draft';
}

function selectTeams(tournamentId: string): RawBuilder<TournamentTeam[]> {
  return jsonArrayFrom(
    expressionBuilder<DatabaseTables>()
      .selectFrom('registrations')
      .leftJoin('teams', (join) => join.on(IS_EXISTING_TEAM))
      .select([
        'registrations.id',
        'teams.id as teamId',
        'teams.captainId',
        'registrations.name',
        'registrations.primaryColor',
        'registrations.secondaryColor',
        'teams.crestKey',
        'registrations.status',
        'registrations.seed',
        'registrations.groupLabel',
        sql<string[]>`ARRAY(
          SELECT user_id FROM squad_members WHERE registration_id = registrations.id ORDER BY user_id
        )`.as('playerIds'),
      ])
      .where('registrations.tournamentId', '=', tournamentId)
      .where('registrations.status', 'in', ENTERED_REGISTRATION_STATUSES)
      .$narrowType<{ status: TournamentTeam['status'] }>()
      .orderBy('registrations.seed')
      .orderBy('registrations.entrySequence'),
  );
}

/** Ends a write to a locked tournament: increments its version and emits `tournament.updated` after the commit. */
export async function publishTournamentUpdate(
  transaction: TransactionContext,
  tournamentId: string,
): Promise<TournamentDetail> {
  await incrementTournamentVersion(transaction.database, tournamentId);
  const tournament = await getTournamentDetail(transaction, tournamentId);
  transaction.runAfterCommit(() =>
    transaction.realtime.emitToRoom(
      { topic: 'tournament', id: tournamentId },
      'tournament.updated',
      tournament,
    ),
  );
  return tournament;
}
