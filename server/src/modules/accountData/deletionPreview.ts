import {
  ACTIVE_TOURNAMENT_STATUSES,
  type DeletionPreview,
  type MatchSuccession,
  type TeamSuccession,
} from '@cinque/core';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { MATCH_END } from '../matches/matchQueries';
import { IS_VISIBLE_USER } from '../users/userQueries';
import { selectVenue } from '../venues/venueQueries';

export async function getDeletionPreview(context: ServiceContext, userId: string): Promise<DeletionPreview> {
  const { database, clock } = context;
  const totals = await database
    .selectNoFrom([
      // With the filter in WHERE, PostgreSQL would start from all open matches instead of the user's few.
      sql<number>`(
        SELECT count(*) FILTER (WHERE status = 'open' AND starts_at > ${clock.now()})
        FROM match_participants JOIN matches ON matches.id = match_id WHERE user_id = ${userId}
      )`.as('upcomingSpotCount'),
      sql<number>`(SELECT count(*) FROM media_files WHERE uploader_id = ${userId})`.as('fileCount'),
      sql<number>`(
        SELECT count(*) FROM messages WHERE sender_id = ${userId} AND text <> ''
      )`.as('messageCount'),
      sql<number>`(SELECT count(*) FROM ratings WHERE rater_id = ${userId})`.as('givenRatingCount'),
      sql<boolean>`EXISTS (SELECT FROM identity_documents WHERE user_id = ${userId})`.as('hasDocuments'),
    ])
    .executeTakeFirstOrThrow();

  return {
    ...totals,
    blockingTournaments: await listBlockingTournaments(database, userId),
    hostedMatches: await listMatchSuccessions(context, userId),
    captainedTeams: await listTeamSuccessions(database, userId),
  };
}

/** Lists the active tournaments whose only organizer is `userId`. */
export function listBlockingTournaments(
  database: Database,
  userId: string,
): Promise<DeletionPreview['blockingTournaments']> {
  const hasNoOtherOrganizer = sql<boolean>`NOT EXISTS (
    SELECT FROM tournament_organizers AS others
    WHERE others.tournament_id = tournaments.id AND others.user_id <> ${userId}
  )`;
  return database
    .selectFrom('tournamentOrganizers')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentId')
    .select(['id', 'name'])
    .where('userId', '=', userId)
    .where('status', 'in', ACTIVE_TOURNAMENT_STATUSES)
    .where(hasNoOtherOrganizer)
    .orderBy('startDate')
    .orderBy('id')
    .execute();
}

/** Lists the hosted matches that have not ended or whose series continues, each with its earliest other participant. */
export async function listMatchSuccessions(
  { database, clock }: ServiceContext,
  hostId: string,
): Promise<MatchSuccession[]> {
  const rows = await database
    .selectFrom('matches')
    .select((builder) => [
      'id',
      'title',
      'sport',
      'startsAt',
      selectVenue(builder.ref('matches.venueId')).as('venue'),
      jsonObjectFrom(
        builder
          .selectFrom('matchParticipants')
          .innerJoin('users', 'users.id', 'userId')
          .select(['users.id', 'displayName'])
          .whereRef('matchId', '=', 'matches.id')
          .where('userId', '!=', hostId)
          .where(IS_VISIBLE_USER)
          .orderBy('joinSequence')
          .limit(1),
      ).as('successor'),
    ])
    .where('hostId', '=', hostId)
    .where('status', '=', 'open')
    .where((builder) => builder(MATCH_END, '>', clock.now()).or('repeatsWeekly', '=', true))
    .orderBy('startsAt')
    .execute();
  return rows.map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
}

/** Lists the captained teams, each with its longest-serving other member. A suspended member comes last. */
export function listTeamSuccessions(database: Database, captainId: string): Promise<TeamSuccession[]> {
  return database
    .selectFrom('teams')
    .select(['id', 'name', 'primaryColor', 'secondaryColor', 'crestKey'])
    .select((builder) =>
      jsonObjectFrom(
        builder
          .selectFrom('teamMembers')
          .innerJoin('users', 'users.id', 'userId')
          .select(['users.id', 'displayName'])
          .whereRef('teamId', '=', 'teams.id')
          .where('userId', '!=', captainId)
          .where('status', '=', 'active')
          .orderBy(IS_VISIBLE_USER, 'desc')
          .orderBy('statusChangedAt')
          .orderBy('userId')
          .limit(1),
      ).as('successor'),
    )
    .where('captainId', '=', captainId)
    .where('deletedAt', 'is', null)
    .orderBy('name')
    .execute();
}
