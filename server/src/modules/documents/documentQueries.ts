import type { DocumentRequest } from '@cinque/core';
import type { Expression } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../../database/database';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import type { DatabaseTables } from '../../database/tables';
import { DOCUMENT_STATUS, NEEDS_DOCUMENTS } from '../tournaments/registrationDetail';

/** Starts a query over the squad memberships of `playerId` in active registrations of official tournaments. */
export function selectOfficialEntries(
  database: Database,
  playerId: Expression<string> | string,
): SelectQueryBuilder<DatabaseTables, 'squadMembers' | 'registrations' | 'tournaments', object> {
  return database
    .selectFrom('squadMembers')
    .innerJoin('registrations', 'registrations.id', 'squadMembers.registrationId')
    .innerJoin('tournaments', 'tournaments.id', 'squadMembers.tournamentId')
    .where('squadMembers.userId', '=', playerId)
    .where(NEEDS_DOCUMENTS);
}

const fetchDocumentRequestRows = precompileQuery((database, bindValue: BindValue<{ userId: string }>) =>
  selectOfficialEntries(database, bindValue('userId'))
    .select([
      'tournaments.id as tournamentId',
      'tournaments.name as tournamentName',
      'registrations.name as teamName',
      DOCUMENT_STATUS.as('status'),
    ])
    .orderBy('tournaments.startDate')
    .orderBy('tournaments.id'),
);

export function listDocumentRequests(database: Database, userId: string): Promise<DocumentRequest[]> {
  return fetchDocumentRequestRows(database, { userId });
}
