import type { RegistrationStatus } from '@cinque/core';
import {
  type AliasableExpression,
  expressionBuilder,
  type Insertable,
  type Selectable,
  sql,
  type Updateable,
} from 'kysely';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';
import type { TournamentTables } from './tournamentTables';

export type RegistrationRow = Selectable<TournamentTables['registrations']>;

/** Joins `registrations` to `teams`. A deleted team has no match, like one added by name. */
export const IS_EXISTING_TEAM = sql<boolean>`teams.id = registrations.team_id AND teams.deleted_at IS NULL`;

/** Returns a subquery that counts the registrations in `status` of the row of `tournaments` in the enclosing query. */
export function selectRegistrationCount(status: RegistrationStatus): AliasableExpression<number> {
  return expressionBuilder<DatabaseTables, 'tournaments'>()
    .selectFrom('registrations')
    .select((builder) => builder.fn.countAll<number>().as('count'))
    .whereRef('registrations.tournamentId', '=', 'tournaments.id')
    .where('registrations.status', '=', status)
    .$asScalar();
}

/** Returns the rows in order of entry. */
export function listRegistrationRows(
  database: Database,
  tournamentId: string,
  statuses: readonly RegistrationStatus[],
): Promise<RegistrationRow[]> {
  return database
    .selectFrom('registrations')
    .selectAll()
    .where('tournamentId', '=', tournamentId)
    .where('status', 'in', statuses)
    .orderBy('entrySequence')
    .execute();
}

export async function insertRegistrations(
  database: Database,
  registrations: Insertable<TournamentTables['registrations']>[],
): Promise<void> {
  await database.insertInto('registrations').values(registrations).execute();
}

export async function updateRegistrationRow(
  database: Database,
  registrationId: string,
  changes: Updateable<TournamentTables['registrations']>,
): Promise<void> {
  await database.updateTable('registrations').set(changes).where('id', '=', registrationId).execute();
}

export async function deleteRegistration(database: Database, registrationId: string): Promise<void> {
  await database.deleteFrom('registrations').where('id', '=', registrationId).execute();
}
