import type { DocumentRequest } from '@cinque/core';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import { executeSubquery, type ListScope } from '../../database/subqueries';
import type { DatabaseTables } from '../../database/tables';
import { DOCUMENT_STATUS, NEEDS_DOCUMENTS } from '../tournaments/registrationDetail';

/** Starts a query over the squad memberships of `playerId` in active registrations of official tournaments. */
export function selectOfficialEntries(
  database: Database,
  playerId: ListScope['userId'],
): SelectQueryBuilder<DatabaseTables, 'squadMembers' | 'registrations' | 'tournaments', object> {
  return database
    .selectFrom('squadMembers')
    .innerJoin('registrations', 'registrations.id', 'squadMembers.registrationId')
    .innerJoin('tournaments', 'tournaments.id', 'squadMembers.tournamentId')
    .where('squadMembers.userId', '=', playerId)
    .where(NEEDS_DOCUMENTS);
}

export function selectDocumentRequests(
  database: Database,
  userId: ListScope['userId'],
): RawBuilder<DocumentRequest[]> {
  return jsonArrayFrom(
    selectOfficialEntries(database, userId)
      .select([
        'tournaments.id as tournamentId',
        'tournaments.name as tournamentName',
        'registrations.name as teamName',
        DOCUMENT_STATUS.as('status'),
      ])
      .orderBy('tournaments.startDate')
      .orderBy('tournaments.id'),
  );
}

export function listDocumentRequests(database: Database, userId: string): Promise<DocumentRequest[]> {
  return executeSubquery(database, selectDocumentRequests(database, userId));
}
