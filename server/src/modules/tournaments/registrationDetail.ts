import { ACTIVE_TOURNAMENT_STATUSES, type DocumentStatus, type Registration } from '@cinque/core';
import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { ServiceContext } from '../../context';
import type { DatabaseTables } from '../../database/tables';
import { ROLE_ORDER } from '../teams/memberQueries';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import { ACTIVE_REGISTRATION_STATUSES, ENTERED_REGISTRATION_STATUSES } from './registrationAccess';
import { IS_EXISTING_TEAM } from './registrationQueries';
import { assertCanViewTournament, isTournamentOrganizer, type TournamentAction } from './tournamentAccess';

/** The document status of the row of `squad_members` in the enclosing query. */
export const DOCUMENT_STATUS = sql<DocumentStatus>`CASE
  WHEN NOT EXISTS (SELECT FROM identity_documents WHERE user_id = squad_members.user_id) THEN 'missing'
  WHEN squad_members.has_shared_documents THEN 'shared'
  ELSE 'not_shared'
END`;

/** The condition that the enclosing query's registration is active and its tournament is official. */
export const NEEDS_DOCUMENTS = sql<boolean>`(
  tournaments.is_official
  AND tournaments.status = ANY(${ACTIVE_TOURNAMENT_STATUSES})
  AND registrations.status = ANY(${ACTIVE_REGISTRATION_STATUSES})
)`;

const SQUAD = jsonArrayFrom(
  expressionBuilder<DatabaseTables, 'registrations'>()
    .selectFrom('squadMembers')
    .innerJoin('users', 'users.id', 'squadMembers.userId')
    .leftJoin('teamMembers', (join) =>
      join
        .onRef('teamMembers.teamId', '=', 'registrations.teamId')
        .onRef('teamMembers.userId', '=', 'users.id'),
    )
    .select([
      ...USER_SUMMARY_COLUMNS,
      'teamMembers.role',
      'teamMembers.shirtNumber',
      DOCUMENT_STATUS.as('documentStatus'),
    ])
    .whereRef('squadMembers.registrationId', '=', 'registrations.id')
    .orderBy(ROLE_ORDER)
    .orderBy('teamMembers.shirtNumber')
    .orderBy('users.displayName'),
);

/**
 * Returns the registrations that `userId` may see, in order of entry. A pending or refused one is visible to
 * the organizers and its own team; document statuses are visible to the organizers and its captain.
 */
export async function listRegistrations(
  { database }: ServiceContext,
  { userId, tournamentId }: TournamentAction,
): Promise<Registration[]> {
  await assertCanViewTournament(database, { userId, tournamentId });
  const rows = await database
    .selectFrom('registrations')
    .innerJoin('tournaments', 'tournaments.id', 'registrations.tournamentId')
    .leftJoin('teams', (join) => join.on(IS_EXISTING_TEAM))
    .selectAll('registrations')
    .select((builder) => [
      'teams.id as existingTeamId',
      'teams.captainId',
      'teams.crestKey',
      SQUAD.as('squad'),
      builder.parens(isTournamentOrganizer(tournamentId, userId)).as('isOrganizer'),
      NEEDS_DOCUMENTS.as('needsDocuments'),
    ])
    .where('registrations.tournamentId', '=', tournamentId)
    .orderBy('registrations.entrySequence')
    .execute();

  return rows.flatMap((row): Registration[] => {
    const isManager = Boolean(row.isOrganizer) || row.captainId === userId;
    const isEntered = ENTERED_REGISTRATION_STATUSES.includes(row.status);
    if (!isManager && !isEntered && !row.squad.some((member) => member.id === userId)) {
      return [];
    }
    return [
      {
        id: row.id,
        teamId: row.existingTeamId,
        captainId: row.captainId,
        name: row.name,
        primaryColor: row.primaryColor,
        secondaryColor: row.secondaryColor,
        crestKey: row.crestKey,
        status: row.status,
        refusalReason: row.refusalReason,
        submittedAt: row.submittedAt.toISOString(),
        squad: row.squad.map((member) => ({
          user: toUserSummary(member),
          role: member.role,
          shirtNumber: member.shirtNumber,
          documentStatus: isManager && row.needsDocuments ? member.documentStatus : undefined,
        })),
      },
    ];
  });
}
